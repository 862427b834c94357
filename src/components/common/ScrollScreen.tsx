import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './Screen';

/** Space between the keyboard and the caret: enough for a footer and an error or suggestions. */
const KEYBOARD_CLEARANCE = 152;

interface ScrollScreenProps extends ScreenProps {
  /** The screen scrolls to its top whenever this changes. */
  scrollResetKey?: string | number;
}

/** A screen whose children scroll between the gutters and stay clear of the keyboard. */
export function ScrollScreen({ scrollResetKey, children, ...screenProps }: ScrollScreenProps) {
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <Screen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        // Focusable, so that a keyboard can scroll a screen that holds only text.
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: screenProps.footer ? 0 : insets.bottom,
        }}
      >
        <View className="grow gap-3 px-4 pb-4">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
