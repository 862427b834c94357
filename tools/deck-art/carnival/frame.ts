import type { Card } from '../cards';
import { drawPip, isRedSuit } from '../drawing/pips';
import { createFlat, createPatch, type Shape } from '../drawing/shape';
import { ABRIL_FATFACE, traceText, YOUNG_SERIF } from '../drawing/text';
import { traceEllipse, traceRectangle } from '../geometry/paths';
import { CARD_PATH, CENTER_X } from '../raster/canvas';
import { type InkName, isLightInk } from './inks';

const FRAME_STYLE = { depth: 0.01 };

export function drawBorder(): Shape {
  return createFlat(CARD_PATH + traceRectangle([24, 24], 702, 1002, 20), 'paper', 0, FRAME_STYLE);
}

export function drawLabels({ number, name, rank, suit }: Card, groundInk: InkName): Shape[] {
  const suitInk = isRedSuit(suit) ? 'coral' : 'navy';
  const title = traceText(name, [CENTER_X, 968], { font: YOUNG_SERIF, size: 92, maxWidth: 470 });
  const numeral = traceText(String(number), [92, 111], { font: ABRIL_FATFACE, size: 54 });
  return [
    createPatch(title.path, isLightInk(groundInk) ? 'navy' : 'paper'),
    createFlat(traceEllipse([92, 92], 45), 'paper', 0, FRAME_STYLE),
    createPatch(numeral.path, 'navy'),
    createFlat(traceRectangle([632, 47], 70, 100, 12), 'paper', 0, FRAME_STYLE),
    createPatch(traceText(rank, [667, 91], { font: ABRIL_FATFACE, size: 44 }).path, suitInk),
    ...drawPip(suit, [667, 120], 34, suitInk),
  ];
}
