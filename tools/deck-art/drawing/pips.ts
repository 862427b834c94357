import type { Suit } from '../cards';
import type { Point } from '../geometry/math';
import { traceEllipse } from '../geometry/paths';
import { createPatch, placeShapes, type Shape } from './shape';

const PIP_HEIGHT = 100;
const STEM = 'M-3 5Q-4 38-19 50H19Q4 38 3 5Z';

const PIP_PATHS: Record<Suit, string[]> = {
  '♥': ['M0 50C-12 24-47 2-47-24C-47-54-8-58 0-26C8-58 47-54 47-24C47 2 12 24 0 50Z'],
  '♦': ['M0-52Q17-23 40 0Q17 23 0 52Q-17 23-40 0Q-17-23 0-52Z'],
  '♠': ['M0-52C-12-28-44-10-44 13C-44 38-10 42 0 16C10 42 44 38 44 13C44-10 12-28 0-52Z', STEM],
  '♣': [
    traceEllipse([0, -27], 23),
    traceEllipse([-26, 11], 23),
    traceEllipse([26, 11], 23),
    traceEllipse([0, 2], 12),
    STEM,
  ],
};

export function isRedSuit(suit: Suit): boolean {
  return suit === '♥' || suit === '♦';
}

export function drawPip(
  suit: Suit,
  center: Point,
  height: number,
  color: string,
  rotation = 0,
): Shape[] {
  return placeShapes([createPatch(PIP_PATHS[suit], color)], center, height / PIP_HEIGHT, rotation);
}
