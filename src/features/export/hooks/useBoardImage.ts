import { useEffect, useEffectEvent, useState } from 'react';

import type { Deck } from '@/domain/entities/Deck';
import { getPixelSize } from '@/domain/export/ExportCanvas';
import type { ExportedReading } from '@/domain/export/ExportedReading';
import { getExportFileName } from '@/domain/export/getExportFileName';
import { layOutBoardImage } from '@/domain/export/layOutBoardImage';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { useSettings } from '@/queries/settings';
import { useServices } from '@/services/useServices';
import { exportedStrings } from '@/strings/exports';

import { formatExportDate } from '../services/formatExportDate';
import { writeExportFile } from '../services/writeExportFile';
import { useBoardCapture } from './useBoardCapture';

/** Writes the PNG of the board once, when the caller mounts. */
export function useBoardImage(reading: ExportedReading, deck: Deck) {
  const { exportFiles } = useServices();
  const { exportQuality } = useSettings();
  const { captureBoard, exportView } = useBoardCapture();
  const [uri, setUri] = useState<string>();
  const { title, createdAt, readerName, cards } = reading;
  const subtitle = exportedStrings.byline(formatExportDate(createdAt), readerName);
  const heading = { title, subtitle };
  const canvas = layOutBoardImage(cards, heading, exportQuality);

  const creation = useSingleMutation(async () => {
    const scene = { deck, cards, canvas, heading };
    const bytes = await captureBoard(scene, 'png', (image) => image.readBytes());
    return writeExportFile(exportFiles, getExportFileName(reading, 'png'), bytes);
  }, setUri);
  const createImage = useEffectEvent(() => creation.run());
  useEffect(() => createImage(), []);

  return {
    exportView,
    pixelSize: getPixelSize(canvas),
    uri,
    error: creation.error,
    retry: creation.retry,
  };
}
