import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { commonStrings } from '@/strings/common';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A longer title is set smaller, so that it fits beside the actions. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Use 1 for a subtitle that keeps changing, so that the content below it never shifts. */
  subtitleLineCount?: number;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, subtitleLineCount = 2, actions }: HeaderProps) {
  const goBack = useGoBack();
  const isCrowded = !!actions && title.length > MAX_LARGE_TITLE_LENGTH;
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <View className="flex-row items-center gap-2.5 px-4 pb-3 pt-2">
      <IconButton icon="back" label={commonStrings.back} onPress={goBack} />
      <View className="flex-1">
        <AppText role="heading" variant={isCrowded ? 'compactTitle' : 'title'} {...textProps}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="label" tone="muted" {...textProps} numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}
