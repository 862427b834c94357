import {
  applyStyle,
  createFlat,
  createLine,
  createPatch,
  createSolid,
  type Shape,
} from '../../drawing/shape';
import { getPolarPoint, type Point, repeat } from '../../geometry/math';
import { traceEllipse, traceLeaf, tracePolygon, traceSparkle } from '../../geometry/paths';
import { createRandom } from '../../geometry/random';
import { CARD_PATH } from '../../raster/canvas';

const SKY_GRADIENTS = {
  day: ['#7fb8e0', '#b5d9ec', '#e8f3f0', '#fffae2'],
  dawn: ['#86b6e6', '#d3dff6', '#ffe4dc', '#ffcfa8'],
  gold: ['#e9bf70', '#f8dfa2', '#fff2c8', '#fffae4'],
  dusk: ['#9592c6', '#cdb8d6', '#f9d4cc', '#ffe2b4'],
  deep: ['#5590c6', '#74acd4', '#9cc8de', '#e2eee6'],
  night: ['#263868', '#304a82', '#45649c', '#7f95b8'],
};

export function drawSky(kind: keyof typeof SKY_GRADIENTS): Shape {
  const stops = SKY_GRADIENTS[kind];
  return createFlat(CARD_PATH, 'white', 0.26, {
    // The last colour is reached at the horizon, three quarters of the way down.
    gradient: [...stops, ...stops.slice(-1)],
    texture: 'sky',
    hatchAngle: 0,
    depth: 1,
  });
}

/** A cumulus cloud with a level base centred on `position`. */
export function drawCloud([x, y]: Point, width: number, color = 'white'): Shape[] {
  const random = createRandom(x * 7 + y);
  const banks = [
    { offset: random(-0.2, 0), spread: 0.42, rise: random(0.08, 0.22) },
    { offset: random(0.08, 0.24), spread: 0.46, rise: random(0.06, 0.18) },
    { offset: random(-0.22, 0.1), spread: 0.56, rise: 0.04 },
  ].map(({ offset, spread, rise }) => {
    const puffs = repeat(9, (index) => {
      const envelope = Math.sin(((index + 0.5) / 9) * Math.PI);
      const radius = width * (0.022 + 0.05 * envelope) * random(0.8, 1.25);
      const puffX = x + width * (offset + spread * (index / 8 - 0.5));
      const lift = width * rise * envelope ** 2 * random(0.75, 1.1);
      return [1, 0.5, 0].map((fraction) =>
        traceEllipse([puffX, y - radius * 0.7 - lift * fraction], radius * 1.15, radius),
      );
    });
    const streak = traceLeaf([x + width * (offset - 0.44), y - 2], width * 0.88, width * 0.06, 0);
    return createSolid([...puffs, streak], color, { hatchAngle: 0 });
  });
  const wisps = repeat(2, (index) => {
    const start: Point = [x + width * random(-0.5, 0), y + 18 + index * 15];
    return traceLeaf(start, width * random(0.3, 0.6), width * 0.025, 0);
  });
  return applyStyle([...banks, createPatch(wisps, color, { opacity: 0.7 })], { depth: 0.78 });
}

export function drawGlow(center: Point, radius: number, color: string, opacity = 1): Shape {
  return createPatch(traceEllipse(center, radius), color, { glow: true, opacity });
}

export function drawSunbeams(center: Point): Shape[] {
  const beams = repeat(24, (index) =>
    tracePolygon([
      center,
      getPolarPoint(center, 1000, index * 15 + 4),
      getPolarPoint(center, 1000, index * 15 + 11),
    ]),
  );
  return [createPatch(beams, '#fffbe6', { opacity: 0.26 }), drawGlow(center, 330, '#fffbe0')];
}

export function drawLowSun(center: Point): Shape[] {
  return [
    ...drawSunbeams(center),
    createFlat(traceEllipse(center, 44), '#ffe59a', 0, { depth: 0.95 }),
  ];
}

export function drawNightStars(seed: number): Shape[] {
  const random = createRandom(seed);
  return repeat(150, (index) => {
    const position: Point = [random(40, 710), random(40, 740)];
    const path =
      index % 8 ? traceEllipse(position, random(0.8, 2)) : traceSparkle(position, random(6, 11));
    return createPatch(path, '#fff1bf', { opacity: random(0.5, 1) });
  });
}

export function drawFlock([x, y]: Point, birdCount: number): Shape {
  const random = createRandom(x + y);
  const birds = repeat(birdCount, (index) => {
    const span = random(7, 12);
    const start = `M${x + index * 24 + random(-6, 6)} ${y + random(-30, 30)}`;
    return `${start}q${span * 0.6} ${-span * 0.5} ${span} ${span * 0.3}q${span * 0.3} ${-span * 0.9} ${span} ${-span * 0.6}`;
  });
  return createLine(birds, 'ink', 1.7, { depth: 0.4 });
}

export function drawRainbow(center: Point, radius: number): Shape[] {
  return ['#ee8f7c', '#f8d57c', '#a9d398', '#8fb4dd', '#b79fd0'].map((color, index) =>
    createLine(traceEllipse(center, radius - index * 13), color, 13, { opacity: 0.55 }),
  );
}

export function drawSnowfall(): Shape {
  const random = createRandom(14);
  const flakes = repeat(130, () =>
    traceEllipse([random(40, 710), random(40, 800)], random(1.4, 3.2)),
  );
  return createPatch(flakes, '#ffffff');
}
