import { useEffect, useEffectEvent } from 'react';

import type { Deck } from '@/domain/entities/Deck';
import { getPixelSize } from '@/domain/export/ExportCanvas';
import type { ExportedReading } from '@/domain/export/ExportedReading';
import { getExportFileName } from '@/domain/export/getExportFileName';
import { layOutBoardImage } from '@/domain/export/layOutBoardImage';
import { useSettings } from '@/queries/settings';
import { useServices } from '@/services/useServices';
import { exportedStrings } from '@/strings/exports';

import { formatExportDate } from '../services/formatExportDate';
import { writeExportFile } from '../services/writeExportFile';
import { useBoardCapture } from './useBoardCapture';
import { useExclusiveMutation } from './useExclusiveMutation';

/** Writes the PNG of the board once, when the caller mounts. */
export function useBoardImage(reading: ExportedReading, deck: Deck) {
  const { exportFiles } = useServices();
  const { exportQuality } = useSettings();
  const { captureBoard, exportView } = useBoardCapture();
  const { title, createdAt, readerName, cards } = reading;
  const subtitle = exportedStrings.byline(formatExportDate(createdAt), readerName);
  const heading = { title, subtitle };
  const canvas = layOutBoardImage(cards, heading, exportQuality);

  const creation = useExclusiveMutation(async () => {
    const scene = { deck, cards, canvas, heading };
    const bytes = await captureBoard(scene, 'png', (image) => image.readBytes());
    return writeExportFile(exportFiles, getExportFileName(reading, 'png'), bytes);
  });
  const createImage = useEffectEvent(() => creation.mutate());
  useEffect(() => createImage(), []);

  return {
    exportView,
    pixelSize: getPixelSize(canvas),
    uri: creation.data,
    error: creation.error,
    retry: () => creation.mutate(),
  };
}
