import type { CustomSpread } from '@/domain/entities/Spread';

export function buildCustomSpread(overrides: Partial<CustomSpread> = {}): CustomSpread {
  return {
    id: 'spread-1',
    builtIn: false,
    name: 'Stay or go',
    purpose: 'For weighing up a move.',
    layoutType: 'line',
    rows: null,
    cols: null,
    allowedTechniques: ['pairs'],
    positions: [
      { label: 'Stay', prompt: 'What keeps you here?', x: 0, y: 0 },
      { label: 'Go', prompt: 'What calls you away?', x: 1, y: 0 },
    ],
    createdAt: 1000,
    updatedAt: 1000,
    ...overrides,
  };
}
