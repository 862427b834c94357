import { Pressable, View } from 'react-native';

import { COMPACT_FONT_SCALE } from '@/theme/metrics';

import { AppText } from '../common/AppText';

export interface SegmentedControlProps<Value extends string> {
  label: string;
  /** Labels by value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-2xl border border-border bg-surface"
    >
      {(Object.keys(options) as Value[]).map((option) => (
        <Pressable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className="min-h-11 shrink grow p-[3px] active:opacity-70"
        >
          <View
            className={`grow items-center justify-center rounded-[13px] px-3 py-1 ${option === value ? 'bg-primary' : 'bg-surface'}`}
          >
            <AppText
              variant="labelStrong"
              tone={option === value ? 'on-primary' : 'muted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              className="text-center"
            >
              {options[option]}
            </AppText>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
