import { isOutlinedFill, type Shape } from '../drawing/shape';
import { CARD_WIDTH, PIXEL_COUNT } from './canvas';
import { computeHeightMap } from './heightMap';
import { rasterizeMarkup, serializeShapes } from './rasterize';

const LIGHT = { x: -0.5, y: -0.56, z: 0.66 };
const SHADOW_DISTANCES = [1, 3, 4, 6, 7, 9];

/** The `shade` of a surface that faces the viewer. */
export const LEVEL_SHADE = 1 - LIGHT.z;

/** Per-pixel lighting of a list of shapes. */
export interface Surface {
  /** Index of the topmost outlined fill, or -1. */
  shapeIndices: Int32Array;
  /** Sideways displacement, in pixels, that bends hatching around a curved shape. */
  hatchOffsets: Float32Array;
  /** 0 when facing the light, 1 when facing away from it. */
  shade: Float32Array;
  /** Fraction of the light that is blocked by shapes in front. */
  shadow: Float32Array;
}

function renderShapeIndices(shapes: Shape[]): Int32Array {
  const markup = serializeShapes(shapes, (shape, shapeIndex) => {
    const color = `#${(shapeIndex + 1).toString(16).padStart(6, '0')}`;
    // The outline assigns a shape's antialiased edge pixels to it, which avoids a jagged fringe.
    return isOutlinedFill(shape) ? { color, outline: { color, width: 0.7 } } : undefined;
  });
  const rgba = rasterizeMarkup(`<g shape-rendering="crispEdges">${markup}</g>`, '#000000');
  const view = new DataView(rgba.buffer, rgba.byteOffset);
  return new Int32Array(PIXEL_COUNT).map((_, pixel) => (view.getUint32(pixel * 4) >>> 8) - 1);
}

function computeShade(shapeIndices: Int32Array, heightMap: Float32Array): Float32Array {
  const getNeighborHeight = (pixel: number, offset: number) => {
    const order = (shapeIndices[pixel + offset] ?? -1) - (shapeIndices[pixel] ?? -1);
    return order < 0 ? 0 : (heightMap[order === 0 ? pixel + offset : pixel] ?? 0);
  };
  return heightMap.map((height, pixel) => {
    if (height === 0) return LEVEL_SHADE;
    const slopeX = (getNeighborHeight(pixel, 1) - getNeighborHeight(pixel, -1)) / 2;
    const slopeY =
      (getNeighborHeight(pixel, CARD_WIDTH) - getNeighborHeight(pixel, -CARD_WIDTH)) / 2;
    const normalLength = Math.sqrt(slopeX * slopeX + slopeY * slopeY + 1);
    return 1 - Math.max(0, (LIGHT.z - slopeX * LIGHT.x - slopeY * LIGHT.y) / normalLength);
  });
}

/** Follows the height, with its slope kept below 1 at the edges so that lines never fold. */
function computeHatchOffsets(shapeIndices: Int32Array, heightMap: Float32Array): Float32Array {
  const peakHeights: number[] = [];
  heightMap.forEach((height, pixel) => {
    const shapeIndex = shapeIndices[pixel] ?? -1;
    if (height > (peakHeights[shapeIndex] ?? 0)) peakHeights[shapeIndex] = height;
  });
  return heightMap.map((height, pixel) => {
    const peakHeight = peakHeights[shapeIndices[pixel] ?? -1] ?? 0;
    return 0.46 * Math.sqrt(height ** 2 + (0.5 * peakHeight) ** 2);
  });
}

function computeShadow(shapeIndices: Int32Array, shapes: Shape[]): Float32Array {
  const depths = shapes.map(({ depth = 0 }) => depth);
  return new Float32Array(PIXEL_COUNT).map((_, pixel) => {
    const shapeIndex = shapeIndices[pixel] ?? -1;
    if (shapeIndex < 0) return 0;
    let hitCount = 0;
    for (const distance of SHADOW_DISTANCES) {
      const occluderIndex = shapeIndices[Math.max(0, pixel - distance * (CARD_WIDTH + 1))] ?? -1;
      if (occluderIndex > shapeIndex && depths[occluderIndex] === depths[shapeIndex]) hitCount++;
    }
    return hitCount / SHADOW_DISTANCES.length;
  });
}

/** `maxHeight` flattens the top of large shapes, which leaves a bevel at their edges. */
export function computeSurface(shapes: Shape[], maxHeight: number): Surface {
  const shapeIndices = renderShapeIndices(shapes);
  const isCurved = shapes.map(({ flatTone }) => flatTone === undefined);
  const heightMap = computeHeightMap(shapeIndices, isCurved).map(
    (height) => maxHeight * Math.tanh(height / maxHeight),
  );
  return {
    shapeIndices,
    hatchOffsets: computeHatchOffsets(shapeIndices, heightMap),
    shade: computeShade(shapeIndices, heightMap),
    shadow: computeShadow(shapeIndices, shapes),
  };
}
