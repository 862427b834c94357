import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { FieldError } from '@/components/forms/FieldError';
import { wizardStrings } from '@/strings/spreads';
import { COMPACT_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/ThemeScope';

import {
  MAX_COUNTS,
  parseCount,
  type CountFieldName,
  type SpreadFormValues,
} from '../services/spreadFormSchema';

/** A count of the layout that can be typed or stepped. */
export function CountField({ name }: { name: CountFieldName }) {
  const palette = usePalette();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<SpreadFormValues, `layout.${CountFieldName}`>({
    name: `layout.${name}`,
    // Each count affects whether the grid holds the cards.
    rules: { deps: 'layout' },
  });
  const label = wizardStrings[name];
  const count = parseCount(value);
  const maximum = MAX_COUNTS[name];

  return (
    <View className="gap-1 py-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} className="grow">
          {label}
        </AppText>
        <View className="flex-row gap-2">
          <IconButton
            icon="subtract"
            label={wizardStrings.decrease(label)}
            disabled={count <= 1}
            onPress={() => onChange(String(Math.min(count - 1, maximum)))}
          />
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            cursorColor={palette.primary}
            className={`h-11 w-14 rounded-xl border bg-background p-0 text-center font-text-strong text-[18px] text-foreground ${error ? 'border-danger' : 'border-border'}`}
          />
          <IconButton
            icon="add"
            label={wizardStrings.increase(label)}
            disabled={count >= maximum}
            onPress={() => onChange(String(count + 1))}
          />
        </View>
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}
