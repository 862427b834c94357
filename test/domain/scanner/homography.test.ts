import fc from 'fast-check';

import { computeHomography } from '@/domain/scanner/homography';
import { getDistance } from '@/domain/scanner/quadrilateral';
import type { Quadrilateral } from '@/domain/scanner/types';

import { createQuadrilateral } from './createQuadrilateral';
import { projectPoint } from './projectPoint';

const CARD_SIZE = { width: 500, height: 700 };
const CARD_CORNERS = createQuadrilateral([0, 0], [500, 0], [500, 700], [0, 700]);

// One point from each quadrant of a circle, in order, always forms a convex clockwise outline.
const convexQuadrilateral = fc
  .record({
    radius: fc.integer({ min: 50, max: 2000 }),
    rotation: fc.integer({ min: 0, max: 359 }),
    angles: fc.array(fc.integer({ min: 10, max: 80 }), { minLength: 4, maxLength: 4 }),
  })
  .map(
    ({ radius, rotation, angles }) =>
      angles
        .map((angle, quadrant) => ((rotation + quadrant * 90 + angle) * Math.PI) / 180)
        .map((angle) => ({
          x: 2000 + radius * Math.cos(angle),
          y: 2000 + radius * Math.sin(angle),
        })) as Quadrilateral,
  );

describe('computeHomography', () => {
  it('returns a row-major scale and translation for an upright rectangle', () => {
    const corners = createQuadrilateral([10, 20], [260, 20], [260, 370], [10, 370]);
    expect(computeHomography(corners, CARD_SIZE)).toEqual(
      [2, 0, -20, 0, 2, -40, 0, 0, 1].map((element) => expect.closeTo(element, 9)),
    );
  });

  it('maps the intersection of the diagonals of a trapezium to the centre', () => {
    const corners = createQuadrilateral([100, 0], [200, 0], [300, 400], [0, 400]);
    expect(projectPoint(computeHomography(corners, CARD_SIZE), { x: 150, y: 100 })).toEqual({
      x: expect.closeTo(250),
      y: expect.closeTo(350),
    });
  });

  it('maps the corners of any convex outline to the corners of the destination', () => {
    const property = fc.property(convexQuadrilateral, (corners) => {
      const homography = computeHomography(corners, CARD_SIZE);
      corners.forEach((corner, index) => {
        expect(getDistance(projectPoint(homography, corner), CARD_CORNERS[index])).toBeCloseTo(
          0,
          5,
        );
      });
    });
    fc.assert(property, { seed: 36 });
  });

  it('maps every point of the top side to the top of the destination', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const property = fc.property(convexQuadrilateral, fraction, (corners, position) => {
      const [a, b] = corners;
      const point = { x: a.x + position * (b.x - a.x), y: a.y + position * (b.y - a.y) };
      expect(projectPoint(computeHomography(corners, CARD_SIZE), point).y).toBeCloseTo(0, 5);
    });
    fc.assert(property, { seed: 36 });
  });

  it('rejects a crossed outline', () => {
    const corners = createQuadrilateral([0, 0], [50, 70], [50, 0], [0, 70]);
    expect(() => computeHomography(corners, CARD_SIZE)).toThrow(
      'sourceCorners must be convex and clockwise',
    );
  });
});
