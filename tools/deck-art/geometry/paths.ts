import { svgPathProperties } from 'svg-path-properties';
import svgpath from 'svgpath';

import { getPolarPoint, interpolate, type Point, repeat } from './math';
import type { Random } from './random';

export function formatPoint([x, y]: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function tracePolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function tracePolygon(points: Point[]): string {
  return `${tracePolyline(points)}Z`;
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

export function traceRectangle([x, y]: Point, width: number, height: number, radius = 0): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`
  );
}

/** A rectangle with a semicircular top whose apex is at `top`. */
export function traceArch([x, top]: Point, radius: number, bottom: number): string {
  return `M${x - radius} ${bottom}V${top + radius}a${radius} ${radius} 0 0 1 ${2 * radius} 0V${bottom}Z`;
}

export function traceRay(center: Point, start: number, end: number, angle: number): string {
  return tracePolyline([getPolarPoint(center, start, angle), getPolarPoint(center, end, angle)]);
}

export function traceStar(center: Point, outer: number, inner: number, tipCount: number): string {
  return tracePolygon(
    repeat(2 * tipCount, (index) => [
      getPolarPoint(center, index % 2 ? inner : outer, (index * 180) / tipCount - 90),
    ]),
  );
}

/** A four-pointed star with concave sides. */
export function traceSparkle([x, y]: Point, radius: number): string {
  const waist = radius * 0.1;
  return (
    `M${x} ${y - radius}Q${x + waist} ${y - waist} ${x + radius * 0.8} ${y}` +
    `Q${x + waist} ${y + waist} ${x} ${y + radius}` +
    `Q${x - waist} ${y + waist} ${x - radius * 0.8} ${y}` +
    `Q${x - waist} ${y - waist} ${x} ${y - radius}Z`
  );
}

/** An ellipse bounded by `lobeCount` outward arcs, jittered when `random` is given. */
export function traceScallop(
  [x, y]: Point,
  [radiusX, radiusY]: Point,
  lobeCount: number,
  random?: Random,
): string {
  const points = repeat<Point>(lobeCount, (index) => {
    const angle = ((index + (random?.(-0.28, 0.28) ?? 0)) * 360) / lobeCount - 90;
    const [unitX, unitY] = getPolarPoint([0, 0], random?.(0.86, 1.1) ?? 1, angle);
    return [[x + unitX * radiusX, y + unitY * radiusY]];
  });
  const arcs = points.map((start, index) => {
    const end = points[(index + 1) % lobeCount] ?? start;
    const radius = (0.6 * Math.hypot(end[0] - start[0], end[1] - start[1])).toFixed(2);
    return `${index ? '' : `M${formatPoint(start)}`}A${radius} ${radius} 0 0 1 ${formatPoint(end)}`;
  });
  return `${arcs.join('')}Z`;
}

/** A pointed leaf that starts at `base` and extends `length` towards `angle`. */
export function traceLeaf(base: Point, length: number, width: number, angle: number): string {
  return svgpath('M0 0C.15-.72 .62-.66 1 0C.62 .66 .15 .72 0 0Z')
    .scale(length, width)
    .rotate(angle)
    .translate(...base)
    .round(2)
    .toString();
}

interface PathSample {
  point: Point;
  angle: number;
  fraction: number;
}

/** Returns `count` evenly spaced samples of `path`, including both ends. */
export function samplePath(path: string, count: number): PathSample[] {
  const properties = new svgPathProperties(path);
  const totalLength = properties.getTotalLength();
  return repeat(count, (index) => {
    const fraction = index / (count - 1);
    const distance = totalLength * interpolate(0.001, 0.999, fraction);
    const { x, y, tangentX, tangentY } = properties.getPropertiesAtLength(distance);
    return { point: [x, y], angle: (Math.atan2(tangentY, tangentX) * 180) / Math.PI, fraction };
  });
}

/** The outline of `spine` with a width that tapers from `startWidth` to `endWidth`. */
export function traceTube(spine: string, startWidth: number, endWidth: number): string {
  const samples = samplePath(spine, 60);
  const getEdge = (side: number) =>
    samples.map(({ point, angle, fraction }) =>
      getPolarPoint(point, interpolate(startWidth, endWidth, fraction) / 2, angle + side * 90),
    );
  return tracePolygon([...getEdge(-1), ...getEdge(1).reverse()]);
}
