import { drawDaisy, drawRose, drawSprig } from '../../drawing/botanicals';
import { createFlat, createLine, createPatch, createSolid, type Shape } from '../../drawing/shape';
import { getCyclicItem, interpolate, type Point, repeat } from '../../geometry/math';
import { samplePath, traceEllipse, traceLeaf, traceTube } from '../../geometry/paths';
import { createRandom } from '../../geometry/random';
import { applyHaze } from './depth';

const GRASS_COLORS = ['green', 'lightGreen', '#9dbb70'];

function drawBlades(count: number, height: number): Shape[] {
  const random = createRandom(count + height);
  return repeat(count, (index) => {
    const x = random(-34, 34);
    const length = height * random(0.5, 1);
    const spine = `M${x} 0q${x * 0.1} ${-length * 0.7} ${x * 0.9 + random(-16, 16)} ${-length}`;
    return createSolid(traceTube(spine, 11, 0.6), getCyclicItem(GRASS_COLORS, index), {
      halfShading: true,
    });
  });
}

export function drawWildflowers(...colors: string[]): Shape[] {
  const heads: Point[] = [
    [-26, -96],
    [12, -74],
    [50, -52],
    [-12, -44],
    [26, -26],
  ];
  return [
    ...drawBlades(10, 84),
    createLine(
      heads.map(([x, y]) => `M${x * 0.4} 0Q${x * 0.5} ${y * 0.6} ${x} ${y}`),
      'darkGreen',
      2.4,
    ),
    ...heads.flatMap((head, index) => {
      const color = getCyclicItem(colors, index);
      return drawDaisy(head, 22 - index, color, color === 'white' ? 10 : 6);
    }),
  ];
}

export function drawReeds(): Shape[] {
  const tips: Point[] = [
    [-18, -190],
    [16, -226],
    [44, -160],
  ];
  return [
    ...tips.flatMap(([x, y]) => [
      createLine(`M${x * 0.3} 0Q${x * 0.5} ${y * 0.6} ${x} ${y - 36}`, 'darkGreen', 2.4),
      createSolid(traceEllipse([x * 0.93, y], 6, 23), 'darkBrown'),
    ]),
    ...drawBlades(13, 170),
  ];
}

export function drawFern(): Shape[] {
  const fronds = [
    'M0 0Q-20-90 10-150',
    'M0 0Q20-96 84-112',
    'M0 0Q-36-66-76-80',
    'M0 0Q56-54 112-40',
  ];
  return fronds.flatMap((spine, frondIndex) => {
    const leaflets = samplePath(spine, 10).flatMap(({ point, angle, fraction }) =>
      [-64, 64].map((spread) =>
        traceLeaf(point, 33 - 24 * fraction, 13 - 5 * fraction, angle + spread),
      ),
    );
    return [
      createSolid(leaflets, getCyclicItem(GRASS_COLORS, frondIndex), { halfShading: true }),
      createLine(spine, 'ink', 1),
    ];
  });
}

export function drawToadstools(): Shape[] {
  const stools = [
    { x: 0, size: 28 },
    { x: 34, size: 18 },
  ];
  return stools.flatMap(({ x, size }) => {
    const capY = -size * 1.2;
    const spots: Point[] = [
      [-0.5, -0.25],
      [0, -0.55],
      [0.45, -0.3],
      [-0.05, -0.15],
    ];
    return [
      createSolid(traceTube(`M${x} 0q-3 ${capY / 2} 0 ${capY}`, size * 0.5, size * 0.34), 'white'),
      createSolid(
        `M${x - size} ${capY}a${size} ${size * 0.85} 0 0 1 ${2 * size} 0q${-size} 8 ${-2 * size} 0Z`,
        'red',
      ),
      createPatch(
        spots.map(([dx, dy]) => traceEllipse([x + dx * size, capY + dy * size], size * 0.1)),
        'white',
      ),
    ];
  });
}

export function drawRoseBush(color: string): Shape[] {
  const stems = ['M0 0Q-24-60-14-120', 'M0 0Q20-60 56-92', 'M0 0Q50-30 96-26', 'M0 0Q-30-30-54-60'];
  return [
    ...stems.flatMap((stem) => drawSprig(stem, 7, 30)),
    ...drawRose([-6, -88], 21, color),
    ...drawRose([56, -36], 19, color),
    ...drawRose([10, -40], 25, color),
  ];
}

export function drawHaystack(): Shape[] {
  return [
    createLine('M0-90V-116', 'darkBrown', 3),
    createSolid('M-52 0C-58-50-30-84 0-98C30-84 58-50 52 0Q0 10-52 0Z', 'gold', {
      texture: 'fur',
      hatchAngle: 85,
    }),
  ];
}

/** A band of standing wheat whose ears reach `top`. */
export function drawWheatField(top: number): Shape[] {
  const random = createRandom(top);
  return repeat(3, (row) => {
    const y = top + row * 26;
    const ears = repeat(78, (index) =>
      createFlat(
        traceLeaf([30 + index * 9, y + 26 + random(-7, 7)], 26 + row * 3, 8, random(-96, -72)),
        index % 3 ? '#f3d37c' : '#e6b95e',
        0.1,
      ),
    );
    const stalks = createFlat(`M0 ${y + 20}H750V900H0Z`, '#e9c878', 0.2, { hatchAngle: 95 });
    return applyHaze([stalks, ...ears], 0.8 - row * 0.06);
  });
}

/** Small flower heads scattered on the ground below `top`. */
export function drawFlowerScatter(top: number, ...colors: string[]): Shape[] {
  const random = createRandom(top);
  const flowers = repeat(64, (index) => {
    const fraction = random();
    const radius = interpolate(2, 5, fraction);
    const center: Point = [random(40, 710), interpolate(top, 936, fraction)];
    return createFlat(traceEllipse(center, radius, radius * 0.75), getCyclicItem(colors, index));
  });
  return applyHaze(flowers, 0.55);
}
