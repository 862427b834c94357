import type { Cell, LayoutType } from '@/domain/entities/Spread';
import { createGridCells, createLineCells } from '@/domain/layout/createCells';
import { centerCells, resizeCells } from '@/domain/layout/freeCells';

import { layoutSchema, parseCount, type LayoutValues } from './spreadFormSchema';

export function isLayoutValid(layout: LayoutValues): boolean {
  return layoutSchema.safeParse(layout).success;
}

/** Returns the rows and columns that the cards fill, which can be fewer than those entered. */
export function getFilledGridSize(layout: LayoutValues) {
  const cardCount = parseCount(layout.cardCount);
  const cols = Math.min(parseCount(layout.columnCount), cardCount);
  return { rows: Math.ceil(cardCount / cols), cols };
}

/** `layout` must be valid. */
export function createLayoutCells(layout: LayoutValues): Cell[] {
  const cardCount = parseCount(layout.cardCount);
  switch (layout.layoutType) {
    case 'line':
      return createLineCells(cardCount);
    case 'grid':
      return createGridCells(cardCount, getFilledGridSize(layout).cols);
    case 'free':
      return resizeCells(layout.freeCells, cardCount);
  }
}

/**
 * Changes the layout type. A grid that is too small for the cards becomes the smallest near-square
 * one, and a canvas that has no arrangement yet starts from the current layout.
 */
export function changeLayoutType(layout: LayoutValues, layoutType: LayoutType): LayoutValues {
  const changedLayout = { ...layout, layoutType };
  if (layoutType === layout.layoutType || !isLayoutValid(layout)) return changedLayout;

  if (layoutType === 'free' && layout.freeCells.length === 0) {
    return { ...changedLayout, freeCells: centerCells(createLayoutCells(layout)) };
  }
  if (layoutType === 'grid' && !isLayoutValid(changedLayout)) {
    const cardCount = parseCount(layout.cardCount);
    const columnCount = Math.ceil(Math.sqrt(cardCount));
    const rowCount = Math.ceil(cardCount / columnCount);
    return { ...changedLayout, rowCount: String(rowCount), columnCount: String(columnCount) };
  }
  return changedLayout;
}
