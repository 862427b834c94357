import { Resvg } from '@resvg/resvg-js';

import type { Shape } from '../drawing/shape';
import { CARD_HEIGHT, CARD_WIDTH } from './canvas';

export interface Paint {
  color: string;
  opacity?: number;
  gradient?: string[];
  glow?: boolean;
  /** Drawn below the fill, so the paths of one shape share a single outline. */
  outline?: { color: string; width: number; offset?: number };
}

/** Returns the paint of a shape in one render pass, or undefined to omit the shape. */
type PaintSelector = (shape: Shape, shapeIndex: number) => Paint | undefined;

function serializePaths(paths: string[]): string {
  return paths.map((path) => `<path d="${path}"/>`).join('');
}

function serializeGradient({ color, gradient, glow }: Paint, id: string): string {
  if (glow) {
    const stops = [1, 0.55, 0.18, 0].map(
      (opacity, index) =>
        `<stop offset="${index / 3}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    );
    return `<radialGradient id="${id}">${stops.join('')}</radialGradient>`;
  }
  const stops = gradient?.map(
    (stop, index) => `<stop offset="${index / (gradient.length - 1)}" stop-color="${stop}"/>`,
  );
  return stops ? `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>` : '';
}

function serializeShape(shape: Shape, paint: Paint, shapeIndex: number): string {
  const { outline, opacity = 1 } = paint;
  const paths = serializePaths(shape.paths);
  const gradient = serializeGradient(paint, `fill${shapeIndex}`);
  const color = gradient ? `url(#fill${shapeIndex})` : paint.color;
  const body = shape.strokeWidth
    ? `<g fill="none" stroke="${color}" stroke-width="${shape.strokeWidth}" stroke-opacity="${opacity}">${paths}</g>`
    : `<g fill="${color}" opacity="${opacity}">${paths}</g>`;
  const border = outline
    ? `<g fill="none" stroke="${outline.color}" stroke-width="${2 * outline.width + (shape.strokeWidth ?? 0)}"
        transform="translate(${outline.offset ?? 0} ${outline.offset ?? 0})">${paths}</g>`
    : '';
  if (!shape.clipPaths) return gradient + border + body;
  return `${gradient}<clipPath id="clip${shapeIndex}">${serializePaths(shape.clipPaths)}</clipPath>
    <g clip-path="url(#clip${shapeIndex})">${border}${body}</g>`;
}

export function serializeShapes(shapes: Shape[], selectPaint: PaintSelector): string {
  const elements = shapes.map((shape, shapeIndex) => {
    const paint = selectPaint(shape, shapeIndex);
    return paint ? serializeShape(shape, paint, shapeIndex) : '';
  });
  return `<g stroke-linejoin="round" stroke-linecap="round">${elements.join('')}</g>`;
}

/** Renders SVG `markup` over `background` to a card-sized RGBA buffer. */
export function rasterizeMarkup(markup: string, background: string): Uint8Array {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
    width="${CARD_WIDTH}" height="${CARD_HEIGHT}">${markup}</svg>`;
  return new Resvg(svg, { background, font: { loadSystemFonts: false } }).render().pixels;
}
