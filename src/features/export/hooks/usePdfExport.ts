import type { Deck } from '@/domain/entities/Deck';
import type { ExportedReading } from '@/domain/export/ExportedReading';
import { fitPdfPage } from '@/domain/export/fitPdfPage';
import { getExportFileName } from '@/domain/export/getExportFileName';
import { useSingleMutation } from '@/hooks/useSingleMutation';
import { useSettings } from '@/queries/settings';
import { useServices } from '@/services/useServices';
import { exportStrings } from '@/strings/exports';

import { buildPdfHtml } from '../services/buildPdfHtml';
import { describeExportError } from '../services/describeExportError';
import { writeExportFile } from '../services/writeExportFile';
import { useBoardCapture } from './useBoardCapture';

/** Makes the PDF and opens the share sheet, unless the caller has unmounted in between. */
export function usePdfExport(reading: ExportedReading, deck: Deck, onShareSheetClosed: () => void) {
  const { exportFiles, printer, sharing } = useServices();
  const { paperSize } = useSettings();
  const { captureBoard, exportView } = useBoardCapture();

  async function createPdf() {
    const page = fitPdfPage(reading, paperSize);
    const scene = { deck, cards: reading.cards, canvas: page.image };
    const imageBase64 = await captureBoard(scene, 'jpg', (image) => image.readBase64());
    const bytes = await printer.printPdf(buildPdfHtml(reading, page, imageBase64), page);
    return writeExportFile(exportFiles, getExportFileName(reading, 'pdf'), bytes);
  }

  const share = useSingleMutation(
    (uri: string) => sharing.shareFile(uri, 'application/pdf'),
    onShareSheetClosed,
  );
  const creation = useSingleMutation(createPdf, share.run);

  function exportPdf() {
    if (share.isPending) return;
    share.reset();
    creation.run();
  }

  const errorMessage = creation.error
    ? describeExportError(creation.error, exportStrings.pdfFailed)
    : share.error && exportStrings.shareFailed;
  return { exportPdf, exportView, errorMessage, isPending: creation.isPending || share.isPending };
}
