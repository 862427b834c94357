import {
  clampQuadrilateral,
  isConvexQuadrilateral,
  orderCornersAsPortrait,
  rotateCornerOrder,
  scaleQuadrilateral,
} from '@/domain/scanner/quadrilateral';

import { createQuadrilateral } from './createQuadrilateral';

const PORTRAIT = createQuadrilateral([10, 20], [60, 20], [60, 90], [10, 90]);

describe('isConvexQuadrilateral', () => {
  it('accepts a clockwise rectangle', () => {
    expect(isConvexQuadrilateral(PORTRAIT)).toBe(true);
  });

  it.each([
    ['crossed sides', createQuadrilateral([0, 0], [50, 0], [0, 70], [50, 70])],
    ['a concave corner', createQuadrilateral([0, 0], [50, 0], [10, 10], [0, 70])],
    ['a mirrored order', createQuadrilateral([0, 0], [0, 70], [50, 70], [50, 0])],
    ['three collinear corners', createQuadrilateral([0, 0], [25, 0], [50, 0], [0, 70])],
    ['two coincident corners', createQuadrilateral([0, 0], [0, 0], [50, 70], [0, 70])],
    ['a NaN coordinate', createQuadrilateral([NaN, 0], [50, 0], [50, 70], [0, 70])],
  ])('rejects %s', (_, corners) => {
    expect(isConvexQuadrilateral(corners)).toBe(false);
  });
});

describe('scaleQuadrilateral', () => {
  it('scales each axis by its own ratio', () => {
    expect(
      scaleQuadrilateral(PORTRAIT, { width: 100, height: 100 }, { width: 200, height: 300 }),
    ).toEqual(createQuadrilateral([20, 60], [120, 60], [120, 270], [20, 270]));
  });
});

describe('clampQuadrilateral', () => {
  it('moves only the coordinates outside the image', () => {
    const corners = createQuadrilateral([-5, 10], [60, -1], [104, 90], [10, 130]);
    expect(clampQuadrilateral(corners, { width: 100, height: 120 })).toEqual(
      createQuadrilateral([0, 10], [60, 0], [100, 90], [10, 120]),
    );
  });
});

describe('rotateCornerOrder', () => {
  it('makes the bottom left corner the top left', () => {
    expect(rotateCornerOrder(PORTRAIT)).toEqual(
      createQuadrilateral([10, 90], [10, 20], [60, 20], [60, 90]),
    );
  });
});

describe('orderCornersAsPortrait', () => {
  it('keeps an upright card unchanged', () => {
    expect(orderCornersAsPortrait(PORTRAIT)).toEqual(PORTRAIT);
  });

  it('reorders an upright card that starts at a bottom corner', () => {
    const corners = createQuadrilateral([60, 90], [10, 90], [10, 20], [60, 20]);
    expect(orderCornersAsPortrait(corners)).toEqual(PORTRAIT);
  });

  it('starts a sideways card at its higher short side', () => {
    const corners = createQuadrilateral([0, 5], [70, 0], [74, 50], [4, 55]);
    expect(orderCornersAsPortrait(corners)).toEqual(
      createQuadrilateral([70, 0], [74, 50], [4, 55], [0, 5]),
    );
  });
});
