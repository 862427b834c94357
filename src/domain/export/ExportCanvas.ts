import type { BoardLayout } from '@/domain/layout/fitBoardLayout';

/** A picture of the board. Its lengths are in layout units, which are `scale` pixels each. */
export interface ExportCanvas {
  width: number;
  height: number;
  scale: number;
  /** Centred horizontally, at `boardTop`. */
  board: BoardLayout;
  boardTop: number;
}

export function getPixelSize({ width, height, scale }: ExportCanvas) {
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
