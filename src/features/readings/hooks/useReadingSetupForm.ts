import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ROUTES } from '@/constants/routes';
import { DEFAULT_SPREAD } from '@/content/spreads';
import { READING_MODES } from '@/domain/entities/Reading';
import { createReading } from '@/domain/readings/createReading';
import { useDefaultDeck } from '@/queries/decks';
import { useSpreads } from '@/queries/spreads';
import { useServices } from '@/services/useServices';
import { stageReading } from '@/state/readingEditStore';
import { setReadingSetup } from '@/state/readingFlowStore';

import { readingSetupSchema } from '../services/readingSchemas';

export function useReadingSetupForm() {
  const router = useRouter();
  const { clock, random } = useServices();
  const parameters = useLocalSearchParams<{ spreadId?: string; mode?: string }>();
  const spreads = useSpreads();
  const getSpread = (id?: string) => spreads.find((spread) => spread.id === id) ?? DEFAULT_SPREAD;
  // The id is fixed for the whole flow, so that a double tap cannot make two readings.
  const [readingId] = useState(random.createId);

  const form = useForm({
    resolver: zodResolver(readingSetupSchema),
    mode: 'onChange',
    defaultValues: {
      spreadId: getSpread(parameters.spreadId).id,
      deckId: useDefaultDeck().id,
      question: '',
      clientName: '',
      mode: READING_MODES.find((mode) => mode === parameters.mode) ?? 'shuffle',
      significator: null,
    },
  });
  const spread = getSpread(useWatch({ control: form.control, name: 'spreadId' }));

  const submit = form.handleSubmit(({ spreadId, ...values }) => {
    const setup = { ...values, id: readingId, spread: getSpread(spreadId) };
    if (setup.mode === 'manual') {
      stageReading(createReading(setup, null, clock.getNow().getTime()));
      router.replace(ROUTES.pick(readingId));
    } else {
      setReadingSetup(setup);
      router.navigate(ROUTES.shuffle);
    }
  });

  return { control: form.control, spread, submit };
}
