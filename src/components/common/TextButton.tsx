import { Pressable } from 'react-native';

import type { IconName } from '@/theme/icons';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export function TextButton({ label, onPress, icon }: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60"
    >
      {icon && <Icon name={icon} size={16} tone="primary" />}
      <AppText variant="labelStrong" tone="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}
