import { Redirect, useRouter } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { ROUTES } from '@/constants/routes';
import type { ShuffleSettings } from '@/domain/entities/AppSettings';
import { createReading } from '@/domain/readings/createReading';
import { useReadingDeck } from '@/queries/decks';
import { useSettings } from '@/queries/settings';
import { useServices } from '@/services/useServices';
import { stageReading } from '@/state/readingEditStore';
import {
  setShuffleSettings,
  takeReadingSetup,
  useReadingFlowStore,
} from '@/state/readingFlowStore';
import { shuffleStrings } from '@/strings/readings';

import { ShuffleControls } from '../components/ShuffleControls';
import { ShuffleStack } from '../components/ShuffleStack';
import { useShuffleForm } from '../hooks/useShuffleForm';

export function ShuffleScreen() {
  const router = useRouter();
  const { clock, random, haptics } = useServices();
  // These are read once, because dealing changes them while the screen is still visible.
  const [{ setup, shuffleSettings }] = useState(useReadingFlowStore.getState);
  const defaultSettings = useSettings().shuffle;
  const { control, handleSubmit } = useShuffleForm(shuffleSettings ?? defaultSettings);
  const isSeedFixed = useWatch({ control, name: 'seedMode' }) === 'fixed';
  const deck = useReadingDeck(setup?.deckId ?? '');

  function dealCards(settings: ShuffleSettings) {
    const pendingSetup = takeReadingSetup();
    if (!pendingSetup) return;

    const { passes, cut, fixedSeed } = settings;
    const shuffle = { seed: fixedSeed ?? random.createSeed(), passes, cut };
    const reading = createReading(pendingSetup, shuffle, clock.getNow().getTime());
    stageReading(reading);
    setShuffleSettings(settings);
    haptics.play('deal');
    router.replace(reading.mode === 'guided' ? ROUTES.guided(reading.id) : ROUTES.deal(reading.id));
  }

  if (!setup) return <Redirect href={ROUTES.newReading()} />;
  return (
    <ScrollScreen
      header={
        <Header title={shuffleStrings.title} subtitle={`${setup.spread.name} · ${deck.name}`} />
      }
      footer={
        <Button
          label={isSeedFixed ? shuffleStrings.dealFixed : shuffleStrings.deal}
          onPress={handleSubmit(dealCards)}
        />
      }
    >
      <ShuffleStack deck={deck} />
      <ShuffleControls control={control} />
    </ScrollScreen>
  );
}
