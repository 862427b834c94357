import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FormTextField } from '@/components/forms/FormTextField';
import {
  MAX_POSITION_LABEL_LENGTH,
  MAX_POSITION_PROMPT_LENGTH,
  type Cell,
} from '@/domain/entities/Spread';
import { wizardStrings } from '@/strings/spreads';

import { createLayoutCells } from '../../services/layoutValues';
import type { SpreadFormValues } from '../../services/spreadFormSchema';
import { LayoutPreview } from '../LayoutPreview';

export function PositionsStep() {
  const cells = createLayoutCells(useFormContext<SpreadFormValues>().getValues('layout'));
  return (
    <>
      <LabelledPreview cells={cells} />
      <AppText variant="label" tone="muted">
        {wizardStrings.positionsHint}
      </AppText>
      {cells.map((_, index) => (
        <PositionFields key={index} index={index} />
      ))}
    </>
  );
}

/** Watches the labels separately, so that typing does not re-render every field. */
function LabelledPreview({ cells }: { cells: Cell[] }) {
  const positionTexts = useWatch<SpreadFormValues, 'positionTexts'>({ name: 'positionTexts' });
  return <LayoutPreview cells={cells} labels={positionTexts.map(({ label }) => label)} />;
}

function PositionFields({ index }: { index: number }) {
  const { control, setFocus } = useFormContext<SpreadFormValues>();
  const promptName = `positionTexts.${index}.prompt` as const;
  return (
    <View className="gap-1 border-t border-border pb-1 pt-2">
      <FormTextField
        control={control}
        name={`positionTexts.${index}.label`}
        label={wizardStrings.positionLabel(index + 1)}
        placeholder={wizardStrings.defaultLabel(index + 1)}
        characterLimit={MAX_POSITION_LABEL_LENGTH}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus(promptName)}
      />
      <FormTextField
        control={control}
        name={promptName}
        label={wizardStrings.positionPrompt(index + 1)}
        placeholder={wizardStrings.promptPlaceholder}
        characterLimit={MAX_POSITION_PROMPT_LENGTH}
        multiline
      />
    </View>
  );
}
