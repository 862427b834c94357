/** Pixel coordinates, measured from the top left corner of an image. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Corners in clockwise order from the top left. */
export type Quadrilateral = [Point, Point, Point, Point];

/** Row-major pixels of four bytes each: red, green, blue and alpha. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}
