import * as playingCards from '@letele/playing-cards/dist/index.esm.js';
import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

import type { Card, Suit } from '../cards';
import { drawPip, isRedSuit } from '../drawing/pips';
import { createFlat, createPatch, type Shape } from '../drawing/shape';
import { traceRectangle } from '../geometry/paths';
import { CENTER_X } from '../raster/canvas';
import { INK } from './palette';
import { getPipPositions } from './pipLayouts';

const WIDTH = 144;
const HEIGHT = 200;
const LEFT = CENTER_X - WIDTH / 2;
const TOP = 54;
const COURT_MARGIN = 7;
const COURT_RANKS = ['J', 'Q', 'K'];
const SUIT_INITIALS: Record<Suit, string> = { '♥': 'H', '♦': 'D', '♣': 'C', '♠': 'S' };

/** The blank playing card, with its pips unless it is a court card. */
export function drawInset({ rank, suit }: Card): Shape[] {
  const color = isRedSuit(suit) ? '#c0392b' : INK;
  const pips = COURT_RANKS.includes(rank) ? [] : getPipPositions(rank);
  return [
    createPatch(traceRectangle([LEFT + 4, TOP + 5], WIDTH, HEIGHT, 9), INK, { opacity: 0.25 }),
    createFlat(traceRectangle([LEFT, TOP], WIDTH, HEIGHT, 8), '#ffffff'),
    ...pips.flatMap(([column, row]) =>
      drawPip(
        suit,
        [CENTER_X + column * WIDTH * 0.27, TOP + HEIGHT * (0.5 + row * 0.345)],
        rank === 'A' ? 76 : 35,
        color,
        row > 0 ? 180 : 0,
      ),
    ),
  ];
}

/** SVG markup of the court figure, or an empty string for a pip card. */
export function serializeCourtFigure({ rank, suit }: Card): string {
  const component = playingCards[SUIT_INITIALS[suit] + rank.toLowerCase()];
  if (!COURT_RANKS.includes(rank) || !component) return '';
  const figure = createElement(component, {
    x: LEFT + COURT_MARGIN,
    y: TOP + COURT_MARGIN,
    width: WIDTH - 2 * COURT_MARGIN,
    height: HEIGHT - 2 * COURT_MARGIN,
    viewBox: '-82 -130 164 260',
  });
  return renderToStaticMarkup(figure)
    .replaceAll('stroke="#44F"', `stroke="${INK}"`)
    .replaceAll('"#44F"', '"#5583ab"')
    .replaceAll('"red"', '"#c9452f"')
    .replaceAll('"#FC4"', '"#edc258"');
}
