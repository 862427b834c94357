import type { AppSettings } from '@/domain/entities/AppSettings';
import type { Cell } from '@/domain/entities/Spread';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';
import type { PageSize } from '@/domain/services/Printer';

import type { ExportCanvas } from './ExportCanvas';
import type { ExportedReading } from './ExportedReading';
import { measurePdfText } from './measurePdfText';
import type { TextStyle } from './measureText';
import { getPdfTextStyles, PDF_METRICS } from './pdfMetrics';

export interface PdfPage extends PageSize {
  fontSize: number;
  image: ExportCanvas;
}

/** The number under each card of the spread image, which the legend repeats. */
export const POSITION_NUMBER_STYLE: TextStyle = { face: 'text', fontSize: 9, lineHeight: 12 };

const PAPER_SIZES: Record<AppSettings['paperSize'], PageSize> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
/** A tenth stays empty after rounding, since a full page can make a phone add a blank one. */
const USABLE_HEIGHT_RATIO = 0.895;

/** Tried in order until one fits the paper. */
const FIT_STEPS = [
  { fontSize: 11, cardScale: 1 },
  { fontSize: 10.5, cardScale: 0.9 },
  { fontSize: 10, cardScale: 0.8 },
  { fontSize: 9, cardScale: 0.8 },
  { fontSize: 9, cardScale: 0.7 },
  { fontSize: 9, cardScale: 0.55 },
];
const TALL_PAGE_STEP = { fontSize: 10, cardScale: 1 };

/** 288 pixels per inch. */
const IMAGE_SCALE = 4;
const IMAGE_PADDING = 14;
const PREFERRED_BOARD_HEIGHT = 350;
const CARD_WIDTH_RANGE = { min: 30, preferredMin: 50, max: 140 };

/** Returns the paper size if the reading fits it at 9 points or more, or else a taller page. */
export function fitPdfPage(reading: ExportedReading, paperSize: AppSettings['paperSize']): PdfPage {
  const paper = PAPER_SIZES[paperSize];
  for (const step of FIT_STEPS) {
    const page = layOutPage(reading, paper.width, step);
    if (page.height <= paper.height) return { ...page, height: paper.height };
  }
  return layOutPage(reading, paper.width, TALL_PAGE_STEP);
}

/** Returns the shortest page that holds the reading. */
function layOutPage(
  reading: ExportedReading,
  width: number,
  { fontSize, cardScale }: typeof TALL_PAGE_STEP,
): PdfPage {
  const { margin, sectionGap } = PDF_METRICS;
  const contentWidth = width - 2 * margin;
  const image = layOutImage(reading.cards, contentWidth, cardScale);
  const textHeight = measurePdfText(reading, contentWidth, getPdfTextStyles(fontSize));
  const usedHeight = margin + textHeight + sectionGap + image.height;
  return { width, height: Math.ceil(usedHeight / USABLE_HEIGHT_RATIO), fontSize, image };
}

function layOutImage(cells: Cell[], width: number, cardScale: number): ExportCanvas {
  const { min, preferredMin, max } = CARD_WIDTH_RANGE;
  const fitBoard = (maxHeight: number, maxCardWidth: number) =>
    fitBoardLayout(cells, {
      maxWidth: width - 2 * IMAGE_PADDING,
      maxHeight,
      maxCardWidth,
      labelHeight: POSITION_NUMBER_STYLE.lineHeight,
      labelWidth: maxCardWidth * 1.2,
    });
  const preferredWidth = Math.max(preferredMin, fitBoard(PREFERRED_BOARD_HEIGHT, max).cardWidth);
  const board = fitBoard(Infinity, Math.max(min, preferredWidth * cardScale));
  // The last row of numbers takes the place of half the bottom padding.
  const height = Math.ceil(board.height + 1.5 * IMAGE_PADDING);
  return { width, height, scale: IMAGE_SCALE, board, boardTop: IMAGE_PADDING };
}
