import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

/** A row that scrolls through the gutters to the edges of the screen. */
export function HorizontalScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
