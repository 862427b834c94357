import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormTextField';
import { setupStrings } from '@/strings/readings';

import type { ReadingSetupValues } from '../services/readingSchemas';

export function ClientNameField({ control }: { control: Control<ReadingSetupValues> }) {
  return (
    <FormTextField
      control={control}
      name="clientName"
      label={setupStrings.client}
      placeholder={setupStrings.clientPlaceholder}
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}
