import { CARD_COUNT } from '@/domain/entities/Card';
import type { Spread, SpreadPosition } from '@/domain/entities/Spread';
import { getItemAt } from '@/domain/getItemAt';
import { centerCells } from '@/domain/layout/freeCells';
import { listSupportedTechniques } from '@/domain/techniques/techniques';
import { wizardStrings } from '@/strings/spreads';

import { createLayoutCells, getFilledGridSize } from './layoutValues';
import type { SpreadFormValues } from './spreadFormSchema';

const DEFAULT_COUNT = 3;

export type SpreadContent = Omit<Spread, 'id' | 'builtIn'>;

export const BLANK_FORM_VALUES: SpreadFormValues = {
  name: '',
  purpose: '',
  layout: {
    layoutType: 'line',
    cardCount: String(DEFAULT_COUNT),
    rowCount: String(DEFAULT_COUNT),
    columnCount: String(DEFAULT_COUNT),
    freeCells: [],
  },
  positionTexts: createPositionTexts([]),
  excludedTechniques: [],
};

export function toFormValues(spread: SpreadContent): SpreadFormValues {
  const { name, purpose, layoutType, positions, allowedTechniques } = spread;
  return {
    name,
    purpose,
    layout: {
      layoutType,
      cardCount: String(positions.length),
      rowCount: String(spread.rows ?? DEFAULT_COUNT),
      columnCount: String(spread.cols ?? DEFAULT_COUNT),
      freeCells: layoutType === 'free' ? centerCells(positions) : [],
    },
    positionTexts: createPositionTexts(positions),
    excludedTechniques: listSupportedTechniques(layoutType, positions.length).filter(
      (techniqueId) => !allowedTechniques.includes(techniqueId),
    ),
  };
}

/** `values.layout` must be valid. A blank label becomes "Card 1", "Card 2" and so on. */
export function toSpreadContent(values: SpreadFormValues): SpreadContent {
  const { layout, positionTexts, excludedTechniques } = values;
  const { layoutType } = layout;
  const positions = createLayoutCells(layout).map((cell, index) => {
    const { label, prompt } = getItemAt(positionTexts, index);
    return {
      ...cell,
      label: label.trim() || wizardStrings.defaultLabel(index + 1),
      prompt: prompt.trim(),
    };
  });
  return {
    name: values.name.trim(),
    purpose: values.purpose.trim(),
    layoutType,
    ...(layoutType === 'grid' ? getFilledGridSize(layout) : { rows: null, cols: null }),
    positions,
    allowedTechniques: listSupportedTechniques(layoutType, positions.length).filter(
      (techniqueId) => !excludedTechniques.includes(techniqueId),
    ),
  };
}

function createPositionTexts(positions: SpreadPosition[]) {
  return Array.from({ length: CARD_COUNT }, (_, index) => ({
    label: positions[index]?.label ?? '',
    prompt: positions[index]?.prompt ?? '',
  }));
}
