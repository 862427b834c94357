import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/state/toastStore';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DURATION_MS = 2200;
const FOOTER_CLEARANCE = 92;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + FOOTER_CLEARANCE, pointerEvents: 'none' }}
    >
      <View className="flex-row items-center gap-2 rounded-full bg-foreground px-4 py-3">
        <Icon name="check" size={16} tone="on-primary" />
        <AppText variant="labelStrong" tone="on-primary" className="shrink">
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}
