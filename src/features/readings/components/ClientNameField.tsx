import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { HorizontalScroller } from '@/components/common/HorizontalScroller';
import { FormTextField } from '@/components/forms/FormTextField';
import { useClientNames } from '@/queries/readingLists';
import { setupStrings } from '@/strings/readings';

import type { ReadingSetupValues } from '../services/readingSchemas';
import { suggestClientNames } from '../services/suggestClientNames';

export function ClientNameField({ control }: { control: Control<ReadingSetupValues> }) {
  const { field } = useController({ control, name: 'clientName' });
  const suggestions = suggestClientNames(useClientNames().data ?? [], field.value);

  return (
    <View className="gap-2">
      <FormTextField
        control={control}
        name="clientName"
        label={setupStrings.client}
        placeholder={setupStrings.clientPlaceholder}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <HorizontalScroller>
          {suggestions.map((name) => (
            <Chip key={name} label={name} onPress={() => field.onChange(name)} />
          ))}
        </HorizontalScroller>
      )}
    </View>
  );
}
