import type { AppSettings } from '@/domain/entities/AppSettings';
import type { Cell } from '@/domain/entities/Spread';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';
import type { PageSize } from '@/domain/services/Printer';

import type { ExportCanvas } from './ExportCanvas';
import type { ExportedReading } from './ExportedReading';
import { measurePdfText } from './measurePdfText';
import { getPdfTextStyles, PDF_METRICS } from './pdfMetrics';

export interface PdfPage extends PageSize {
  fontSize: number;
  image: ExportCanvas;
}

const PAPER_SIZES: Record<AppSettings['paperSize'], PageSize> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
/** A tenth stays empty after rounding, since a full page can make a phone add a blank one. */
const USABLE_HEIGHT_RATIO = 0.895;

/** Tried in order. Each font size lets the image shrink to a fraction of its preferred height. */
const FIT_STEPS = [
  { fontSize: 11, minImageRatio: 0.9 },
  { fontSize: 10, minImageRatio: 0.8 },
  { fontSize: 9, minImageRatio: 0.55 },
];
const TALL_PAGE_FONT_SIZE = 10;

/** 288 pixels per inch. */
const IMAGE_SCALE = 4;
const IMAGE_PADDING = 14;
const MAX_CARD_WIDTH = 150;
/** The preferred image height is the base plus the increment for each row of cards. */
const IMAGE_HEIGHT = { base: 210, rowIncrement: 45 };

/** Returns the paper size if the reading fits it at 9 points or more, or else a taller page. */
export function fitPdfPage(reading: ExportedReading, paperSize: AppSettings['paperSize']): PdfPage {
  const { margin, sectionGap } = PDF_METRICS;
  const paper = PAPER_SIZES[paperSize];
  const contentWidth = paper.width - 2 * margin;
  const preferredImage = layOutPreferredImage(reading.cards, contentWidth);
  const measureWithoutImage = (fontSize: number) =>
    margin + sectionGap + measurePdfText(reading, contentWidth, getPdfTextStyles(fontSize));

  for (const { fontSize, minImageRatio } of FIT_STEPS) {
    const freeHeight = Math.floor(
      paper.height * USABLE_HEIGHT_RATIO - measureWithoutImage(fontSize),
    );
    if (freeHeight >= preferredImage.height * minImageRatio) {
      const imageHeight = Math.min(freeHeight, preferredImage.height);
      return { ...paper, fontSize, image: layOutImage(reading.cards, contentWidth, imageHeight) };
    }
  }

  const usedHeight = measureWithoutImage(TALL_PAGE_FONT_SIZE) + preferredImage.height;
  const height = Math.ceil(usedHeight / USABLE_HEIGHT_RATIO);
  return { width: paper.width, height, fontSize: TALL_PAGE_FONT_SIZE, image: preferredImage };
}

function layOutPreferredImage(cells: Cell[], width: number): ExportCanvas {
  const rows = cells.map((cell) => cell.y);
  const rowCount = Math.max(...rows) - Math.min(...rows) + 1;
  return layOutImage(cells, width, IMAGE_HEIGHT.base + rowCount * IMAGE_HEIGHT.rowIncrement);
}

function layOutImage(cells: Cell[], width: number, maxHeight: number): ExportCanvas {
  const board = fitBoardLayout(cells, {
    maxWidth: width - 2 * IMAGE_PADDING,
    maxHeight: maxHeight - 2 * IMAGE_PADDING,
    maxCardWidth: MAX_CARD_WIDTH,
  });
  const height = Math.round(board.height + 2 * IMAGE_PADDING);
  return { width, height, scale: IMAGE_SCALE, board, boardTop: IMAGE_PADDING };
}
