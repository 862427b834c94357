import { View } from 'react-native';

import { commonStrings } from '@/strings/common';

export function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label={commonStrings.loading} className="gap-3">
      <View className="h-24 rounded-2xl bg-border opacity-60" />
      <View className="h-24 rounded-2xl bg-border opacity-40" />
      <View className="h-24 rounded-2xl bg-border opacity-20" />
    </View>
  );
}
