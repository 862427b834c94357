import { Pressable } from 'react-native';

import type { IconName } from '@/theme/icons';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  trailingIcon,
}: ChipProps) {
  const tone = isSelected ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={`min-h-11 flex-row items-center gap-1 rounded-full border pl-4 active:opacity-70 ${trailingIcon ? 'pr-3' : 'pr-4'} ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
    >
      <AppText
        variant="labelStrong"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink"
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Pressable>
  );
}
