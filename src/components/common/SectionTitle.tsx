import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** The label above a group of controls, with an optional action or counter on the right. */
export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }) {
  return (
    <View className="min-h-8 flex-row items-center justify-between gap-3">
      <AppText role="heading" variant="bodyStrong" className="shrink">
        {title}
      </AppText>
      {trailing}
    </View>
  );
}
