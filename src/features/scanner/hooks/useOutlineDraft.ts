import { useEffect, useRef, useState } from 'react';

import { straightenCard, type CardOutline } from '@/domain/decks/cardOutline';
import { storeSlotImage, type SlotAddress } from '@/domain/decks/slotImages';
import type { DeckImage } from '@/domain/entities/Deck';
import type { Imaging, Photo } from '@/domain/services/Imaging';
import { useDeckMutation } from '@/features/decks/hooks/useDeckMutation';
import { useServices } from '@/services/useServices';

export type OutlineDraft = ReturnType<typeof useOutlineDraft>;

interface OutlineDraftOptions {
  address: SlotAddress;
  source: DeckImage['source'];
  detectOutline: (imaging: Imaging, photo: Photo) => Promise<CardOutline>;
  onSaved: () => void;
}

/** Holds the outline that the user adjusts, and deletes its temporary photo once it is dropped. */
export function useOutlineDraft({ address, source, detectOutline, onSaved }: OutlineDraftOptions) {
  const services = useServices();
  const { imaging, temporaryPhotos } = services;
  const [outline, setOutline] = useState<CardOutline | null>(null);
  const [nudgedCornerIndex, setNudgedCornerIndex] = useState<number | null>(null);
  const isMountedRef = useRef(false);
  const photoUri = outline?.photo.uri;

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (photoUri) temporaryPhotos.deleteFile(photoUri);
    };
  }, [photoUri, temporaryPhotos]);

  const saving = useDeckMutation(
    async (confirmedOutline: CardOutline) =>
      storeSlotImage(services, address, await straightenCard(imaging, confirmedOutline), source),
    onSaved,
  );

  async function load(uri: string) {
    const photo = await imaging.normalizePhoto(uri);
    const detectedOutline = await detectOutline(imaging, photo).catch((error: unknown) => {
      temporaryPhotos.deleteFile(photo.uri);
      throw error;
    });
    if (isMountedRef.current) setOutline(detectedOutline);
    else temporaryPhotos.deleteFile(photo.uri);
  }

  function discard() {
    if (saving.error) saving.reset();
    setOutline(null);
    setNudgedCornerIndex(null);
  }

  return { outline, setOutline, nudgedCornerIndex, setNudgedCornerIndex, load, discard, saving };
}
