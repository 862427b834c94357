import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import { z } from 'zod';

import { formatCardNumber } from '../cards';
import type { Point } from '../geometry/math';
import { placeShapes, type Shape, transformShapes } from './shape';

const SUBJECT_DIRECTORY = path.join(__dirname, '../subjects');
const SUBJECT_CENTER_X = 300;
const SUBJECT_BASELINE = 580;

const attributesSchema = z.object({
  'data-color-token': z.string(),
  'data-flat': z.stringbool().optional(),
  'data-tone': z.coerce.number().default(0.06),
  'data-half-shading': z.stringbool().optional(),
  'data-texture': z.enum(['fur', 'leaf']).optional(),
  'data-angle': z.coerce.number().optional(),
  'data-outline': z.stringbool().optional(),
  'data-ground': z.stringbool().optional(),
  'data-nocturne-tone': z.enum(['bright', 'mid', 'dark']).optional(),
  'data-carnival-ink': z.string().optional(),
  'stroke-width': z.coerce.number().optional(),
  'clip-path': z.string().optional(),
});

function readPaths(element: Element): string[] {
  return Array.from(element.getElementsByTagName('path'), (child) => child.getAttribute('d') ?? '');
}

function parseShape(group: Element, clipPathsByUrl: Map<string, string[]>): Shape {
  const attributes = attributesSchema.parse(
    Object.fromEntries(Array.from(group.attributes, ({ name, value }) => [name, value])),
  );
  return {
    paths: readPaths(group),
    color: attributes['data-color-token'],
    flatTone: attributes['data-flat'] ? attributes['data-tone'] : undefined,
    halfShading: attributes['data-half-shading'],
    texture: attributes['data-texture'],
    hatchAngle: attributes['data-angle'],
    outline: attributes['data-outline'],
    ground: attributes['data-ground'],
    nocturneTone: attributes['data-nocturne-tone'],
    carnivalInk: attributes['data-carnival-ink'],
    strokeWidth: attributes['stroke-width'],
    clipPaths: clipPathsByUrl.get(attributes['clip-path'] ?? ''),
  };
}

function readShapes(filePath: string): Shape[] {
  const svg = new DOMParser().parseFromString(readFileSync(filePath, 'utf8'), 'image/svg+xml');
  const clipPathsByUrl = new Map(
    Array.from(svg.getElementsByTagName('clipPath'), (element) => [
      `url(#${element.getAttribute('id')})`,
      readPaths(element),
    ]),
  );
  return Array.from(svg.getElementsByTagName('g'), (group) => parseShape(group, clipPathsByUrl));
}

/** Loads the deck's own variant of a subject when the file exists, and the base drawing otherwise. */
export function loadSubject(deckId: string, cardNumber: number) {
  const fileName = `${formatCardNumber(cardNumber)}.svg`;
  const variantPath = path.join(SUBJECT_DIRECTORY, deckId, fileName);
  const isVariant = existsSync(variantPath);
  const shapes = readShapes(isVariant ? variantPath : path.join(SUBJECT_DIRECTORY, fileName));
  return { shapes, isVariant };
}

/** Moves the midpoint of the subject's baseline to `position`. */
export function placeSubject(
  shapes: Shape[],
  position: Point,
  scale: number,
  rotation = 0,
): Shape[] {
  const centered = transformShapes(shapes, `translate(${-SUBJECT_CENTER_X} ${-SUBJECT_BASELINE})`);
  return placeShapes(centered, position, scale, rotation);
}

/** Stretches terrain sideways and downwards, past the edges of the subject box. */
export function extendGround(shapes: Shape[]): Shape[] {
  const stretch = 'translate(300 305) scale(1.5 1.6) translate(-300 -305)';
  return shapes.flatMap((shape) => (shape.ground ? transformShapes([shape], stretch) : shape));
}
