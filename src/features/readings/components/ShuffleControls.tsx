import Slider from '@react-native-community/slider';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { FormTextField } from '@/components/forms/FormTextField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { MAX_PASSES, MIN_PASSES } from '@/domain/shuffle/shuffleDeck';
import { shuffleStrings } from '@/strings/readings';
import { usePalette } from '@/theme/ThemeScope';

import type { ShuffleForm } from '../hooks/useShuffleForm';

export function ShuffleControls({ control }: Pick<ShuffleForm, 'control'>) {
  const passes = useController({ control, name: 'passes' }).field;
  const cut = useController({ control, name: 'cut' }).field;
  const seedMode = useController({ control, name: 'seedMode' }).field;

  return (
    <RowGroup>
      <PassesSlider value={passes.value} onChange={passes.onChange} />
      <SwitchRow title={shuffleStrings.cut} value={cut.value} onChange={cut.onChange} />
      <View className="gap-1 py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <AppText variant="bodyStrong">{shuffleStrings.seed}</AppText>
          <View className="grow basis-48">
            <SegmentedControl
              label={shuffleStrings.seed}
              options={shuffleStrings.seedModes}
              value={seedMode.value}
              onChange={seedMode.onChange}
            />
          </View>
        </View>
        {seedMode.value === 'fixed' && (
          <FormTextField
            control={control}
            name="seedText"
            label={shuffleStrings.fixedSeed}
            hint={shuffleStrings.fixedSeedHint}
            inputMode="numeric"
            returnKeyType="done"
          />
        )}
      </View>
      <ListRow title={shuffleStrings.reversals} value={shuffleStrings.reversalsValue} />
    </RowGroup>
  );
}

function PassesSlider({ value, onChange }: { value: number; onChange: (value: number) => void }) {
  const palette = usePalette();
  return (
    <View className="pt-3">
      <View className="flex-row justify-between">
        <AppText variant="bodyStrong">{shuffleStrings.passes}</AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <Slider
        accessibilityLabel={shuffleStrings.passes}
        aria-valuemin={MIN_PASSES}
        aria-valuemax={MAX_PASSES}
        aria-valuenow={value}
        minimumValue={MIN_PASSES}
        maximumValue={MAX_PASSES}
        step={1}
        value={value}
        onValueChange={onChange}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.border}
        thumbTintColor={palette.primary}
        style={{ height: 44 }}
      />
    </View>
  );
}
