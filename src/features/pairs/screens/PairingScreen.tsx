import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { WriteErrorBanner } from '@/components/common/WriteErrorBanner';
import { ROUTES } from '@/constants/routes';
import {
  drawPair,
  isSamePair,
  parsePair,
  swapPair,
  type CardPair,
} from '@/domain/pairing/cardPair';
import { useSavedPairs, useSavePair } from '@/queries/savedPairs';
import { useServices } from '@/services/useServices';
import { showToast } from '@/state/toastStore';
import { commonStrings } from '@/strings/common';
import { pairStrings } from '@/strings/pairs';

import { PairReading } from '../components/PairReading';
import { PairTable } from '../components/PairTable';

/** Starts with the pair that the route names, or with a random one. */
export function PairingScreen() {
  const router = useRouter();
  const { random, haptics } = useServices();
  const { subject, modifier } = useLocalSearchParams<{ subject?: string; modifier?: string }>();
  const [pair, setPair] = useState(
    () => parsePair(subject, modifier) ?? drawPair(random.createSeed()),
  );
  const savePair = useSavePair();
  const isSaved = useSavedPairs().data?.some((savedPair) => isSamePair(savedPair, pair)) ?? false;

  function showPair(nextPair: CardPair) {
    haptics.play('pick');
    savePair.reset();
    setPair(nextPair);
  }

  function saveCurrentPair() {
    savePair.mutate(pair, { onSuccess: () => showToast(pairStrings.pairSaved) });
  }

  const actions = (
    <IconButton
      icon="saved"
      label={pairStrings.savedPairs}
      onPress={() => router.navigate(ROUTES.savedPairs)}
    />
  );
  const footer = (
    <>
      <WriteErrorBanner error={savePair.error} onRetry={saveCurrentPair} />
      <View className="flex-row gap-2.5">
        <Button
          variant="secondary"
          icon={isSaved ? 'check' : 'saved'}
          label={isSaved ? pairStrings.saved : commonStrings.save}
          disabled={isSaved}
          onPress={saveCurrentPair}
          className="flex-[2]"
        />
        <Button
          icon="shuffle"
          label={pairStrings.anotherPair}
          onPress={() => showPair(drawPair(random.createSeed(), pair))}
          className="flex-[3]"
        />
      </View>
    </>
  );

  return (
    <ScrollScreen header={<Header title={pairStrings.title} actions={actions} />} footer={footer}>
      <PairTable pair={pair} onSwap={() => showPair(swapPair(pair))} />
      <PairReading pair={pair} />
    </ScrollScreen>
  );
}
