import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FOOTER_PADDING = 12;

export interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** The frame of every screen. Its children fill the space between the header and the footer. */
export function Screen({ header, footer, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="w-full max-w-content flex-1 self-center">
        {header}
        {children}
      </View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

export function ScreenFooter({ children }: PropsWithChildren) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, FOOTER_PADDING);
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - FOOTER_PADDING }}>
      <View className="border-t border-border bg-background" style={{ paddingBottom }}>
        <View className="w-full max-w-content gap-3 self-center px-4 pt-3">{children}</View>
      </View>
    </KeyboardStickyView>
  );
}
