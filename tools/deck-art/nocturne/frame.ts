import type { Card } from '../cards';
import { drawPip } from '../drawing/pips';
import { addHalfTurn, addMirrorImage, createLine, createPatch, type Shape } from '../drawing/shape';
import { CINZEL, traceText } from '../drawing/text';
import { repeat } from '../geometry/math';
import { traceEllipse, traceRay, traceRectangle, traceSparkle } from '../geometry/paths';
import { CENTER_X } from '../raster/canvas';

const NUMBER_Y = 104;
const RANK_Y = 966;

export function drawBorder(): Shape[] {
  const cornerRays = repeat(7, (index) =>
    traceRay([40, 40], 46, index % 2 ? 62 : 78, 9 + index * 12),
  );
  const corner = [
    createLine('M375 40H78A38 38 0 0 1 40 78V525', 'foil', 1.2),
    createLine(cornerRays, 'foil', 1, { opacity: 0.7 }),
    createPatch(traceSparkle([51, 51], 14), 'foil'),
  ];
  return [
    createLine(traceRectangle([26, 26], 698, 998, 20), 'foil', 3),
    ...addHalfTurn(addMirrorImage(corner)),
  ];
}

/** Three moons on each side of the card's axis, waning outwards from `innerOffset`. */
export function drawMoonPhases(y: number, innerOffset: number, radius: number): Shape[] {
  const moons = [0.55, 0, -0.5].flatMap((terminator, index) => {
    const x = CENTER_X - innerOffset - index * radius * 3.1;
    const size = radius - index * 1.2;
    const litSide =
      `M${x} ${y - size}A${size} ${size} 0 0 0 ${x} ${y + size}` +
      `A${size * Math.abs(terminator)} ${size} 0 0 ${terminator > 0 ? 0 : 1} ${x} ${y - size}Z`;
    return [
      createPatch(traceEllipse([x, y], size + 5), 'night'),
      createLine(traceEllipse([x, y], size), 'foil', 1.1),
      createPatch(litSide, 'foil'),
    ];
  });
  return addMirrorImage(moons);
}

export function drawLabels({ number, name, rank, suit }: Card): Shape[] {
  const numeral = traceText(String(number), [CENTER_X, NUMBER_Y + 17], { font: CINZEL, size: 48 });
  const titleStyle = { font: CINZEL, size: 62, letterSpacing: 0.13, maxWidth: 560 };
  const rankText = traceText(rank, [CENTER_X - 19, RANK_Y + 14], { font: CINZEL, size: 40 });
  return [
    createPatch(traceEllipse([CENTER_X, NUMBER_Y], 52), 'night'),
    createLine(traceEllipse([CENTER_X, NUMBER_Y], 43), 'foil', 2),
    createPatch(numeral.path, 'foil'),
    ...drawMoonPhases(NUMBER_Y, 80, 14),
    createPatch(traceText(name.toUpperCase(), [CENTER_X, 916], titleStyle).path, 'foil'),
    createPatch(rankText.path, 'foil'),
    ...drawPip(suit, [CENTER_X + Math.min(rankText.width, 34) / 2 + 6, RANK_Y], 31, 'foil'),
    ...addMirrorImage([
      createLine(`M186 ${RANK_Y}H310`, 'foil', 1.2),
      createPatch([traceSparkle([180, RANK_Y], 11), traceEllipse([310, RANK_Y], 2.5)], 'foil'),
    ]),
  ];
}
