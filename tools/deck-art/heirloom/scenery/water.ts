import {
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  type Shape,
} from '../../drawing/shape';
import { interpolate, repeat } from '../../geometry/math';
import { traceEllipse, traceLeaf, traceRectangle, traceTube } from '../../geometry/paths';
import { createRandom } from '../../geometry/random';
import { mixColors } from '../../raster/color';

/** Still water from `top` down, with ripples that lengthen towards the viewer. */
export function drawLake(top: number, gradient = ['#dcecea', '#a9d0dc', '#7fb4cc']): Shape[] {
  const random = createRandom(top);
  const ripples = repeat(70, () => {
    const fraction = random() ** 1.5;
    const y = interpolate(top + 5, 940, fraction);
    return traceLeaf([random(0, 710), y], interpolate(24, 84, fraction), 1.5 + fraction * 3, 0);
  });
  const style = { gradient, texture: 'grain', hatchAngle: 0, depth: 0.78 } as const;
  return [
    createFlat(traceRectangle([0, top], 750, 960 - top), 'lightBlue', 0.12, style),
    createPatch(ripples, '#ffffff', { opacity: 0.6 }),
  ];
}

/** Rows of foam-capped waves from `top` to `bottom`, larger and darker towards the viewer. */
export function drawWaves(top: number, bottom: number): Shape[] {
  const random = createRandom(top);
  const rows: Shape[] = [];
  for (let y = top; y < bottom; y += 9 + (y - 660) * 0.11) {
    const nearness = Math.min(1, (y - 660) / 280);
    const crests = repeat(28, () => {
      const width = interpolate(34, 132, nearness) * random(0.8, 1.2);
      const height = width * 0.17;
      return `c${width * 0.05} ${height * 1.5} ${width * 0.55} ${height * 1.3} ${width * 0.8} ${height * 0.1}q${width * 0.12} ${-height * 0.5} ${width * 0.2} ${-height * 0.1}`;
    });
    const crestLine = `M${random(-120, -20)} ${y}${crests.join('')}`;
    const body = `${crestLine}V960H-120Z`;
    const color = mixColors('#a5cfd6', rows.length % 4 ? '#4c93a4' : '#4a80b0', nearness);
    const row = [
      createFlat(body, color, 0.14 + 0.1 * nearness, { texture: 'grain', hatchAngle: -6 }),
      createLine(crestLine, '#f4fbf8', 3 + 8 * nearness, { clipPaths: [body] }),
    ];
    rows.push(...applyStyle(row, { depth: 0.8 - 0.55 * nearness }));
  }
  return rows;
}

export function drawSailboat(): Shape[] {
  return [
    createFlat(['M2-14V-92Q34-50 40-14Z', 'M-3-14V-78Q-26-44-34-14Z'], 'white', 0.1),
    createFlat('M-42-10H46L32 4H-32Z', 'darkBrown', 0.2),
    createFlat('M2-92V-104L20-98Z', 'red'),
  ];
}

export function drawLilyPads(): Shape[] {
  const pad = (x: number, y: number) => `M${x} ${y}l30 7a38 12 0 1 1 7-9Z`;
  return [
    createFlat([pad(0, 0), pad(66, 16)], 'green', 0.14, { hatchAngle: 10 }),
    ...[-160, -20, -128, -52, -90].map((angle) =>
      createSolid(traceLeaf([-6, 0], 28, 14, angle), 'rose', { halfShading: true }),
    ),
  ];
}

export function drawSeaweed(seed: number): Shape[] {
  const random = createRandom(seed);
  return repeat(5, (index) => {
    const step = random(36, 76);
    const spine = `M${index * 13 - 26} 0q${random(-36, -12)} ${-step / 2} ${index * 3 - 6} ${-step}t0 ${-step}t4 ${-step}t0 ${-step}`;
    return createSolid(traceTube(spine, 15, 2), index % 2 ? 'darkGreen' : 'green');
  });
}

export function drawBubbles(seed: number): Shape {
  const random = createRandom(seed);
  const bubbles = repeat(30, () => traceEllipse([random(50, 700), random(380, 860)], random(2, 7)));
  return createLine(bubbles, '#ffffff', 1.4, { opacity: 0.75 });
}

export function drawShell(): Shape[] {
  return [-150, -30, -126, -54, -102, -78].map((angle) =>
    createSolid(
      traceTube(`M0 0l${Math.cos(angle / 57.3) * 34} ${Math.sin(angle / 57.3) * 34}`, 3, 15),
      'blush',
    ),
  );
}
