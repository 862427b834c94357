import type { AppSettings } from '@/domain/entities/AppSettings';
import { fitBoardLayout } from '@/domain/layout/fitBoardLayout';

import type { ExportCanvas } from './ExportCanvas';
import type { ExportedCard } from './ExportedReading';
import { measureTextHeight, type TextStyle } from './measureText';

const IMAGE_SCALES: Record<AppSettings['exportQuality'], number> = { normal: 2, high: 3 };

export const IMAGE_TEXT_STYLES = {
  title: { face: 'heading', fontSize: 32, lineHeight: 42 },
  subtitle: { face: 'text', fontSize: 16, lineHeight: 24 },
  cardName: { face: 'heading', fontSize: 18, lineHeight: 24 },
  label: { face: 'text', fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export const IMAGE_MARGIN = 44;
/** The space above, below and between captions. */
export const CAPTION_GAP = 6;

/** iOS can capture a larger view as a blank image. */
const MAX_PIXEL_LENGTH = 4096;
const MIN_WIDTH = 520;
const MIN_CARD_WIDTH = 124;
const COLUMN_GAP = 20;
const HEADING_GAP = 26;
/** Small spreads enlarge their cards to fill this box. */
const SMALL_BOARD_CONSTRAINTS = { maxWidth: 660, maxHeight: 760, maxCardWidth: 300 };

export interface ImageHeading {
  title: string;
  subtitle: string;
}

/** Lays out the heading and the whole board, with room for every label in full. */
export function layOutBoardImage(
  cards: ExportedCard[],
  heading: ImageHeading,
  quality: AppSettings['exportQuality'],
): ExportCanvas {
  const board = layOutBoard(cards);
  const width = Math.max(MIN_WIDTH, Math.ceil(board.width + 2 * IMAGE_MARGIN));
  const headingWidth = width - 2 * IMAGE_MARGIN;
  const boardTop =
    IMAGE_MARGIN +
    measureTextHeight(heading.title, headingWidth, IMAGE_TEXT_STYLES.title) +
    measureTextHeight(heading.subtitle, headingWidth, IMAGE_TEXT_STYLES.subtitle) +
    HEADING_GAP;
  const height = Math.ceil(boardTop + board.height + IMAGE_MARGIN);

  // An oversized board shrinks by the same factor at both qualities, so they keep their ratio.
  const shrinkFactor = Math.min(1, MAX_PIXEL_LENGTH / IMAGE_SCALES.high / Math.max(width, height));
  return { width, height, scale: IMAGE_SCALES[quality] * shrinkFactor, board, boardTop };
}

function layOutBoard(cards: ExportedCard[]) {
  const { cardName, label } = IMAGE_TEXT_STYLES;
  const cardWidth = Math.max(
    MIN_CARD_WIDTH,
    fitBoardLayout(cards, SMALL_BOARD_CONSTRAINTS).cardWidth,
  );
  const columnWidth = cardWidth + COLUMN_GAP;
  const labelWidth = getCaptionWidth(columnWidth);
  const labelHeights = cards.map((card) => measureTextHeight(card.label, labelWidth, label));
  return fitBoardLayout(cards, {
    maxWidth: Infinity,
    maxHeight: Infinity,
    maxCardWidth: cardWidth,
    labelHeight: 2 * CAPTION_GAP + cardName.lineHeight + Math.max(...labelHeights),
    labelWidth: columnWidth,
  });
}

/** Leaves a gap between the captions of neighbouring columns. */
export function getCaptionWidth(columnWidth: number): number {
  return columnWidth - CAPTION_GAP;
}
