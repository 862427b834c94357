import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { registerOpenSheet } from '@/state/sheetStore';
import { commonStrings } from '@/strings/common';
import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/metrics';
import { usePalette } from '@/theme/ThemeScope';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TOP_MARGIN = 24;
/** Without it, the sheet's drag takes sideways swipes from a row that scrolls, on Android. */
const DRAG_OFFSET_RANGE: [number, number] = [-8, 8];

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal outside the
 * screen's navigation context. Text is edited on full screens, so a sheet holds no text field.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useAndroidBackButton(onClose);
  useScreenBlur(onClose);
  useAnnouncement(title);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    const unregisterSheet = registerOpenSheet();
    return () => {
      isMountedRef.current = false;
      unregisterSheet();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      activeOffsetY={DRAG_OFFSET_RANGE}
      maxDynamicContentSize={height - insets.top - TOP_MARGIN}
      // Unmounting also dismisses the modal, and by then another sheet may be open.
      onDismiss={() => isMountedRef.current && onClose()}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={{
        marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2),
        overflow: 'hidden',
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: palette.border,
        backgroundColor: palette.background,
      }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          className="gap-3 px-4 pt-2"
          style={{ paddingBottom: insets.bottom + GUTTER }}
        >
          <View className="h-1 w-9 self-center rounded-full bg-outline opacity-50" />
          <View className="flex-row items-center gap-3">
            <AppText role="heading" variant="title" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
    />
  );
}

/** The portal lies above the navigator, so a sheet would cover a screen that a link opens. */
function useScreenBlur(onBlur: () => void) {
  const navigation = useNavigation();
  const handleBlur = useEffectEvent(onBlur);
  useEffect(() => navigation.addListener('blur', () => handleBlur()), [navigation]);
}

function useAndroidBackButton(onPress: () => void) {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
