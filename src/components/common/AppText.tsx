import { Text, type TextProps } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/theme/metrics';

const VARIANT_CLASSES = {
  display: 'font-heading-strong text-[30px] leading-[36px]',
  title: 'font-heading-strong text-[21px] leading-[26px]',
  compactTitle: 'font-heading-strong text-[17px] leading-[22px]',
  heading: 'font-heading text-[18px] leading-[24px]',
  body: 'font-text text-[16px] leading-[24px]',
  bodyStrong: 'font-text-strong text-[16px] leading-[24px]',
  label: 'font-text text-[14px] leading-[19px]',
  labelStrong: 'font-text-strong text-[14px] leading-[19px]',
  caption: 'font-text text-[13px] leading-[18px]',
  micro: 'font-text text-[11px] leading-[14px]',
  overline: 'font-text-strong text-[12px] uppercase leading-[16px] tracking-[1.2px]',
};

const TONE_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  primary: 'text-primary',
  accent: 'text-accent',
  danger: 'text-danger',
  highlight: 'text-highlight',
  ink: 'text-ink',
  'on-primary': 'text-on-primary',
  'on-table': 'text-on-table',
  'on-table-muted': 'text-on-table-muted',
};

export type Tone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: Tone;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  className = '',
  ...textProps
}: AppTextProps) {
  return (
    <Text
      // At twice its size, one word of display text can be wider than a phone.
      maxFontSizeMultiplier={variant === 'display' ? COMPACT_FONT_SCALE : 2}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
