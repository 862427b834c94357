import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/FormTextField';
import { MAX_DECK_NAME_LENGTH } from '@/domain/entities/Deck';
import { createTextSchema } from '@/features/readings/services/readingSchemas';
import { deckStrings } from '@/strings/decks';

const deckNameSchema = z.object({
  name: createTextSchema(MAX_DECK_NAME_LENGTH).min(1, deckStrings.nameMissing),
});

export function useDeckNameForm(name: string) {
  return useForm({ resolver: zodResolver(deckNameSchema), defaultValues: { name } });
}

export function DeckNameField({ control }: { control: Control<z.infer<typeof deckNameSchema>> }) {
  return (
    <FormTextField
      control={control}
      name="name"
      label={deckStrings.nameLabel}
      placeholder={deckStrings.namePlaceholder}
      characterLimit={MAX_DECK_NAME_LENGTH}
      returnKeyType="done"
    />
  );
}
