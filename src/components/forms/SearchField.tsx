import { Pressable, TextInput, View } from 'react-native';

import { commonStrings } from '@/strings/common';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/ThemeScope';

import { Icon } from '../common/Icon';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  /** Serves as both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const palette = usePalette();
  return (
    <View className="flex-row items-center gap-3 rounded-2xl border border-border bg-surface pl-4">
      <Icon name="search" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        className="min-h-12 min-w-0 flex-1 font-text text-[16px] text-foreground outline-none"
      />
      {value !== '' && (
        <Pressable
          role="button"
          aria-label={commonStrings.clearSearch}
          onPress={() => onChangeText('')}
          className="h-11 w-11 items-center justify-center active:opacity-60"
        >
          <Icon name="close" size={18} tone="muted" />
        </Pressable>
      )}
    </View>
  );
}
