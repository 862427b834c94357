import {
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  type Shape,
} from '../../drawing/shape';
import { getCyclicItem, interpolate, type Point, repeat } from '../../geometry/math';
import { traceEllipse, tracePolygon, traceScallop, traceTube } from '../../geometry/paths';
import { createRandom, sampleFractalNoise, sampleNoise } from '../../geometry/random';
import { mixColors } from '../../raster/color';
import { applyHaze } from './depth';

const GROUND_GRADIENTS = {
  meadow: ['#e6e8b4', '#cbd68e', '#a4bd72'],
  lawn: ['#d6e3ac', '#b4cf8e', '#92b878'],
  stubble: ['#f8e6ae', '#efd188', '#dcb468'],
  sand: ['#f8ecc8', '#f0dcab', '#e2c48e'],
  snow: ['#ffffff', '#f4f7fb', '#dde6f2'],
  heath: ['#dfdcae', '#cfc48e', '#aca670'],
  night: ['#4d7078', '#3c5f64', '#2d4a50'],
};
const FIELD_COLORS = ['#cfdc9c', '#f1df9e', '#b5cd92', '#e3d3a0', '#dbe3a8'];

function getRidgeY(x: number, baseY: number, amplitude: number): number {
  return baseY - amplitude * (0.5 + 0.62 * sampleNoise(x / 210 + baseY, baseY));
}

function traceRidge(baseY: number, amplitude: number, roughness = 0): string {
  const crest = repeat<Point>(126, (index) => {
    const x = index * 6;
    return [[x, getRidgeY(x, baseY, amplitude) + roughness * sampleFractalNoise(x / 46, baseY)]];
  });
  return tracePolygon([...crest, [750, 960], [0, 960]]);
}

export function drawHills(baseY: number, amplitude: number, color = '#b4cde0'): Shape[] {
  return [
    createFlat(
      traceRidge(baseY - 22, amplitude * 1.3, 14),
      mixColors(color, '#f4f1e6', 0.35),
      0.08,
      {
        hatchAngle: -24,
        depth: 0.97,
      },
    ),
    createFlat(traceRidge(baseY, amplitude, 7), color, 0.15, { hatchAngle: 18, depth: 0.9 }),
  ];
}

/** Snow-capped peaks, each given as the position of its summit. */
export function drawPeaks(summits: Point[], baseY: number): Shape[] {
  const peaks = summits.flatMap(([x, y]) => {
    const traceSlope = (direction: number, roughness: number) =>
      repeat<Point>(13, (step) => {
        const drop = ((baseY - y) * step) / 12;
        const jitter = step ? roughness * sampleNoise(step * 1.7 + x, direction * 9) : 0;
        return [[x + direction * drop + jitter, y + drop]];
      });
    const outline = tracePolygon([...traceSlope(-0.95, 13).reverse(), ...traceSlope(0.95, 13)]);
    const shadedFace = tracePolygon([...traceSlope(0.1, 22).reverse(), ...traceSlope(0.95, 13)]);
    const snow = traceScallop([x, y], [120, (baseY - y) * 0.32], 17, createRandom(x));
    return [
      createFlat(outline, '#97abd8', 0.08, { hatchAngle: -55 }),
      createFlat(shadedFace, '#6b7fb8', 0.3, { hatchAngle: 55 }),
      createPatch(snow, '#ffffff', { clipPaths: [outline], opacity: 0.8 }),
    ];
  });
  return applyHaze(peaks, 0.8);
}

/** Three rolling bands of fields, divided by hedgerows. */
export function drawFields(baseY: number): Shape[] {
  const random = createRandom(baseY);
  return repeat(3, (bandIndex) => {
    const bandY = baseY + bandIndex * 33;
    const band = traceRidge(bandY, 36);
    const plots = repeat(6, (index) => {
      const x = index * 170 - 150 + random(-40, 40);
      const color = getCyclicItem(FIELD_COLORS, index * 2 + bandIndex);
      const plot = `M${x} ${bandY - 50}H900V960H${x + (bandIndex % 2 ? 500 : -500)}Z`;
      return createFlat(plot, color, 0.13, { clipPaths: [band], hatchAngle: random(-28, 28) });
    });
    const hedgerow = repeat(70, (index) => {
      const x = index * 11;
      if (sampleNoise(x / 55, bandY) < 0.15) return [];
      const radius = random(4, 7) + bandIndex * 1.6;
      const center: Point = [x, getRidgeY(x, bandY, 36) - radius * 0.4];
      return createSolid(traceScallop(center, [radius * 1.2, radius], 7, random), 'green');
    });
    return applyHaze([createFlat(band, '#d5dfa4'), ...plots, ...hedgerow], 0.82 - bandIndex * 0.08);
  });
}

export function drawGround(baseY: number, kind: keyof typeof GROUND_GRADIENTS): Shape[] {
  const random = createRandom(baseY);
  const hasGrass = kind !== 'snow' && kind !== 'sand';
  const marks = repeat(hasGrass ? 90 : 36, () => {
    const [x, fraction] = [random(40, 710), random()];
    const y = interpolate(baseY + 8, 940, fraction);
    const size = interpolate(4, 13, fraction);
    if (!hasGrass) return `M${x} ${y}q${size * 2} ${-size * 0.4} ${size * 4} 0`;
    return repeat(4, (blade) => {
      const lean = (blade - 1.3) * size * 0.36;
      return `M${x + blade * 2.4} ${y}q0 ${-size * 0.5} ${lean} ${-size * random(0.6, 1.2)}`;
    });
  });
  const style = { gradient: GROUND_GRADIENTS[kind], texture: 'grain', hatchAngle: -3 } as const;
  return applyStyle(
    [
      createFlat(traceRidge(baseY, 22), 'cream', kind === 'snow' ? 0.01 : 0.08, style),
      createLine(marks, 'ink', 1),
    ],
    { depth: 0.6 },
  );
}

/** A track that widens along `spine`, from the distance to the foreground. */
export function drawTrack(spine: string, endWidth: number, color = '#f3e2b8'): Shape {
  return createFlat(traceTube(spine, 5, endWidth), color, 0.05, {
    texture: 'grain',
    hatchAngle: 0,
    depth: 0.66,
  });
}

export function drawRocks(color = '#c4bcae'): Shape[] {
  return [
    createSolid('M-46 0L-40-34L-16-56L18-50L40-24L44 0Q0 8-46 0Z', color, { hatchAngle: 60 }),
    createLine('M-16-56L-6-28L-18-6M-6-28L22-22', 'ink', 1),
    createSolid('M24 6L32-18L56-24L74-8L76 6Q50 11 24 6Z', color),
    createSolid([traceEllipse([-56, 6], 13, 8), traceEllipse([6, 12], 8, 5)], color),
  ];
}
