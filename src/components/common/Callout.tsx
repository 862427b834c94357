import { View } from 'react-native';

import { AppText } from './AppText';

export function Callout({ title, text }: { title: string; text: string }) {
  return (
    <View className="gap-1.5 rounded-2xl bg-selected p-4">
      <AppText variant="overline" tone="accent">
        {title}
      </AppText>
      <AppText variant="heading">{text}</AppText>
    </View>
  );
}
