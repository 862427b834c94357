import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { commonStrings } from '@/strings/common';
import { usePalette } from '@/theme/ThemeScope';

import { AppText } from '../common/AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it does not cut pasted text short. */
  characterLimit?: number;
  minHeight?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  characterLimit,
  multiline,
  minHeight = multiline ? 76 : 52,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;
  const borderClass = isFocused ? 'border-primary' : 'border-border';

  return (
    <View className="gap-2">
      <View className="min-h-8 flex-row items-center justify-between gap-3">
        <AppText variant="bodyStrong" className="shrink">
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText variant="label" tone={length > characterLimit ? 'danger' : 'muted'}>
            {commonStrings.characterCount(length, characterLimit)}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        cursorColor={palette.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-2xl border bg-surface px-4 py-3 font-text text-[16px] text-foreground outline-none ${error ? 'border-danger' : borderClass}`}
        style={{ minHeight }}
        {...inputProps}
      />
      <FieldError message={error} />
      {!!hint && !error && (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
