import type { Quadrilateral } from '@/domain/scanner/types';

export function createQuadrilateral(...coordinates: [x: number, y: number][]): Quadrilateral {
  return coordinates.map(([x, y]) => ({ x, y })) as Quadrilateral;
}
