import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TableSurface } from '@/components/common/TableSurface';

interface FigureProps extends PropsWithChildren {
  caption: string;
  /** Shown between the table and the caption. */
  controls?: ReactNode;
}

/** An illustration of a lesson: cards on the table, above a caption. */
export function Figure({ caption, controls, children }: FigureProps) {
  return (
    <View className="gap-2 py-1">
      <TableSurface className="items-center gap-3 rounded-3xl py-4">{children}</TableSurface>
      {controls}
      <AppText variant="label" tone="muted" className="px-2 text-center">
        {caption}
      </AppText>
    </View>
  );
}
