import { ActivityIndicator, Pressable } from 'react-native';

import type { IconName } from '@/theme/icons';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/ThemeScope';

import { AppText } from './AppText';
import { Icon } from './Icon';

const VARIANTS = {
  primary: { classes: 'border-primary bg-primary', tone: 'on-primary' },
  secondary: { classes: 'border-border bg-surface', tone: 'foreground' },
  tinted: { classes: 'border-selected bg-selected', tone: 'primary' },
  danger: { classes: 'border-danger bg-danger', tone: 'on-primary' },
  dangerOutline: { classes: 'border-border bg-surface', tone: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, when another button on the screen has the same one. */
  accessibleName?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibleName = label,
  variant = 'primary',
  icon,
  disabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const { classes, tone } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-[54px] flex-row items-center justify-center gap-2 rounded-2xl border px-3 py-2 active:opacity-75 ${classes} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} />}
      <AppText
        variant="bodyStrong"
        tone={tone}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
}
