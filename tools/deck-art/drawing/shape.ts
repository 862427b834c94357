import svgpath from 'svgpath';

import type { Point } from '../geometry/math';
import { CARD_HEIGHT, CARD_WIDTH } from '../raster/canvas';

interface ShapeStyle {
  /** Makes the shape a stroked line instead of a fill. */
  strokeWidth?: number;
  clipPaths?: string[];
  /** Constant shading in [0, 1]. A shape with `flatTone` has no height map. */
  flatTone?: number;
  halfShading?: boolean;
  texture?: 'fur' | 'leaf' | 'sky' | 'grain';
  hatchAngle?: number;
  /** When false, the shape has no outline and inherits the shading of the shape below it. */
  outline?: boolean;
  /** Marks terrain that a deck extends to the card edges. */
  ground?: boolean;
  opacity?: number;
  /** Colour stops from top to bottom, which replace `color`. */
  gradient?: string[];
  /** Fades the fill radially to transparent. */
  glow?: boolean;
  /** Distance in [0, 1] behind the subject. Shadows fall only between shapes of equal depth. */
  depth?: number;
  nocturneTone?: 'bright' | 'mid' | 'dark';
  carnivalInk?: string;
}

export interface Shape extends ShapeStyle {
  paths: string[];
  /** A colour token, or a value that the deck's palette resolves. */
  color: string;
}

type Paths = string | string[];

export function createSolid(paths: Paths, color: string, style?: ShapeStyle): Shape {
  return { paths: [paths].flat(), color, ...style };
}

export function createFlat(paths: Paths, color: string, flatTone = 0, style?: ShapeStyle): Shape {
  return createSolid(paths, color, { flatTone, ...style });
}

export function createPatch(paths: Paths, color: string, style?: ShapeStyle): Shape {
  return createSolid(paths, color, { outline: false, ...style });
}

export function createLine(paths: Paths, color: string, width: number, style?: ShapeStyle): Shape {
  return createSolid(paths, color, { strokeWidth: width, ...style });
}

export function isOutlinedFill(shape: Shape): boolean {
  return shape.strokeWidth === undefined && shape.outline !== false;
}

export function applyStyle(shapes: Shape[], style: ShapeStyle): Shape[] {
  return shapes.map((shape) => ({ ...style, ...shape }));
}

/** Applies an SVG `transform` list, and multiplies stroke widths by `strokeScale`. */
export function transformShapes(shapes: Shape[], transform: string, strokeScale = 1): Shape[] {
  const transformPath = (path: string) => svgpath(path).transform(transform).round(2).toString();
  return shapes.map((shape) => ({
    ...shape,
    paths: shape.paths.map(transformPath),
    ...(shape.clipPaths && { clipPaths: shape.clipPaths.map(transformPath) }),
    ...(shape.strokeWidth && { strokeWidth: shape.strokeWidth * strokeScale }),
  }));
}

/** Moves the origin of `shapes` to `position`. A negative `scale` also mirrors them horizontally. */
export function placeShapes(shapes: Shape[], [x, y]: Point, scale = 1, rotation = 0): Shape[] {
  const size = Math.abs(scale);
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${scale} ${size})`;
  return transformShapes(shapes, transform, Math.sqrt(size));
}

/** Returns `shapes` and their reflection in the card's vertical axis. */
export function addMirrorImage(shapes: Shape[]): Shape[] {
  return [...shapes, ...placeShapes(shapes, [CARD_WIDTH, 0], -1)];
}

/** Returns `shapes` and a copy rotated 180 degrees about the card's centre. */
export function addHalfTurn(shapes: Shape[]): Shape[] {
  return [...shapes, ...placeShapes(shapes, [CARD_WIDTH, CARD_HEIGHT], 1, 180)];
}
