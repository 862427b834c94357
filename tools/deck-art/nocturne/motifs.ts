import { drawSprig } from '../drawing/botanicals';
import {
  addMirrorImage,
  applyStyle,
  createFlat,
  createLine,
  placeShapes,
  type Shape,
} from '../drawing/shape';
import { getPolarPoint, type Point, repeat } from '../geometry/math';
import { formatPoint, traceEllipse } from '../geometry/paths';
import { HALO_CENTER, HALO_RADIUS } from './halo';

export type Motif = 'waves' | 'clouds' | 'laurel';

function traceArc(radius: number, startAngle: number, endAngle: number): string {
  const start = formatPoint(getPolarPoint(HALO_CENTER, radius, startAngle));
  const end = formatPoint(getPolarPoint(HALO_CENTER, radius, endAngle));
  return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
}

/** Rows of concentric arcs that fill the bottom of the halo. */
function drawWaves(): Shape[] {
  const scales = repeat(4 * 9, (index) => {
    const row = Math.floor(index / 9);
    const center: Point = [HALO_CENTER[0] + ((index % 9) - 4 + (row % 2) / 2) * 72, 762 + row * 22];
    const arcs = [31, 21, 11].map((radius) => traceEllipse(center, radius));
    return [createFlat(traceEllipse(center, 41), 'navy'), createLine(arcs, 'gold', 1.2)];
  });
  const clipPaths = [traceEllipse(HALO_CENTER, HALO_RADIUS)];
  return [
    ...applyStyle(scales, { clipPaths }),
    createLine(traceArc(HALO_RADIUS, 48, 132), 'orange', 3),
  ];
}

function drawScrollCloud(): Shape[] {
  const outline =
    'M-112 0Q-84-4-70-12C-82-40-48-58-30-42C-26-80 30-82 38-44C62-56 84-34 74-14Q92-4 124 0Q10 12-112 0Z';
  const curls = [
    'M-30-42C-16-28-28-10-44-14C-56-18-52-32-42-29',
    'M38-44C42-20 14-10 2-24C-8-38 8-52 18-42C22-36 16-30 12-33',
    'M74-14C66-4 48-8 50-22',
  ];
  return [createFlat(outline, 'navy'), createLine([...curls, 'M-70 16H30M48 16H76'], 'gold', 1.5)];
}

function drawClouds(): Shape[] {
  return [
    ...placeShapes(drawScrollCloud(), [160, 770], 0.88),
    ...placeShapes(drawScrollCloud(), [596, 792], -0.76),
    ...placeShapes(drawScrollCloud(), [608, 262], 0.62),
  ];
}

function drawLaurel(): Shape[] {
  return addMirrorImage(drawSprig(traceArc(HALO_RADIUS + 8, 93, 152), 13, 44, ['orange', 'gold']));
}

/** Ornaments on the halo. Waves cover the subject, and the others lie behind it. */
export function addMotif(subject: Shape[], motif?: Motif): Shape[] {
  if (motif === 'waves') return [...subject, ...drawWaves()];
  if (motif === 'clouds') return [...drawClouds(), ...subject];
  return motif === 'laurel' ? [...drawLaurel(), ...subject] : subject;
}
