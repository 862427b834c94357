import { placeShapes, type Shape } from '../../drawing/shape';
import type { Point } from '../../geometry/math';
import { mixColors } from '../../raster/color';
import { resolveColor } from '../palette';

const HAZE_COLOR = '#e9efe6';

/** Sets `depth` and pales the colours with it, so that scenery stays lighter than the subject. */
export function applyHaze(shapes: Shape[], depth: number): Shape[] {
  return shapes.map((shape) => ({
    ...shape,
    depth,
    color:
      shape.color === 'ink' ? 'ink' : mixColors(resolveColor(shape.color), HAZE_COLOR, depth * 0.5),
  }));
}

/** Stands a prop, drawn with its base at the origin, at `position`. */
export function placeProp(shapes: Shape[], position: Point, scale: number, depth: number): Shape[] {
  return applyHaze(placeShapes(shapes, position, scale), depth);
}
