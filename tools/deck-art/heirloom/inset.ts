import * as playingCards from '@letele/playing-cards/dist/index.esm.js';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import type { Card, Suit } from '../cards';
import { drawPip, isRedSuit } from '../drawing/pips';
import { createFlat, createPatch, type Shape, transformShapes } from '../drawing/shape';
import { ABRIL_FATFACE, traceText } from '../drawing/text';
import { traceRectangle } from '../geometry/paths';
import { CENTER_X } from '../raster/canvas';
import { INK } from './palette';
import { getPipPositions } from './pipLayouts';

const WIDTH = 144;
const HEIGHT = 200;
const LEFT = CENTER_X - WIDTH / 2;
const TOP = 54;
const COURT_MARGIN_X = 27;
const COURT_MARGIN_Y = 22;
const COURT_RANKS = ['J', 'Q', 'K'];
const SUIT_INITIALS: Record<Suit, string> = { '♥': 'H', '♦': 'D', '♣': 'C', '♠': 'S' };

/** The rank and suit, in the top left corner and rotated 180 degrees in the bottom right corner. */
function drawCornerIndices({ rank, suit }: Card, color: string): Shape[] {
  const x = LEFT + 15;
  const letter = traceText(rank, [x, TOP + 28], { font: ABRIL_FATFACE, size: 27 });
  const cornerIndex = [
    createPatch(letter.path, color),
    drawPip(suit, [x, TOP + 45], 16, color),
  ].flat();
  const halfTurn = `rotate(180 ${CENTER_X} ${TOP + HEIGHT / 2})`;
  return [...cornerIndex, ...transformShapes(cornerIndex, halfTurn)];
}

function drawPips({ rank, suit }: Card, color: string): Shape[] {
  return getPipPositions(rank).flatMap(([column, row]) =>
    drawPip(
      suit,
      [CENTER_X + column * WIDTH * 0.27, TOP + HEIGHT * (0.5 + row * 0.345)],
      rank === 'A' ? 76 : 35,
      color,
      row > 0 ? 180 : 0,
    ),
  );
}

/** The playing card with its pips, or with only its corner indices if it is a court card. */
export function drawInset(card: Card): Shape[] {
  const color = isRedSuit(card.suit) ? '#c0392b' : INK;
  return [
    createPatch(traceRectangle([LEFT + 4, TOP + 5], WIDTH, HEIGHT, 9), INK, { opacity: 0.25 }),
    createFlat(traceRectangle([LEFT, TOP], WIDTH, HEIGHT, 8), '#ffffff'),
    ...(COURT_RANKS.includes(card.rank) ? drawCornerIndices(card, color) : drawPips(card, color)),
  ];
}

/** SVG markup of the court figure, or an empty string for a pip card. */
export function serializeCourtFigure({ rank, suit }: Card): string {
  const component = playingCards[SUIT_INITIALS[suit] + rank.toLowerCase()];
  if (!COURT_RANKS.includes(rank) || !component) return '';
  const figure = createElement(component, {
    x: LEFT + COURT_MARGIN_X,
    y: TOP + COURT_MARGIN_Y,
    width: WIDTH - 2 * COURT_MARGIN_X,
    height: HEIGHT - 2 * COURT_MARGIN_Y,
    viewBox: '-82 -130 164 260',
  });
  return renderToStaticMarkup(figure)
    .replaceAll('stroke="#44F"', `stroke="${INK}"`)
    .replaceAll('"#44F"', '"#5583ab"')
    .replaceAll('"red"', '"#c9452f"')
    .replaceAll('"#FC4"', '"#edc258"');
}
