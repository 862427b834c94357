import { useFormContext } from 'react-hook-form';

import { FormTextField } from '@/components/forms/FormTextField';
import { MAX_SPREAD_NAME_LENGTH, MAX_SPREAD_PURPOSE_LENGTH } from '@/domain/entities/Spread';
import { wizardStrings } from '@/strings/spreads';

import type { SpreadFormValues } from '../../services/spreadFormSchema';

export function NameStep() {
  const { control, setFocus } = useFormContext<SpreadFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={wizardStrings.name}
        placeholder={wizardStrings.namePlaceholder}
        characterLimit={MAX_SPREAD_NAME_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('purpose')}
      />
      <FormTextField
        control={control}
        name="purpose"
        label={wizardStrings.purpose}
        placeholder={wizardStrings.purposePlaceholder}
        characterLimit={MAX_SPREAD_PURPOSE_LENGTH}
        minHeight={124}
        multiline
      />
    </>
  );
}
