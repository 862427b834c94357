import { getGuideFrameCorners, getStraightenedSize } from '@/domain/scanner/cardGeometry';

import { createQuadrilateral } from './createQuadrilateral';

describe('getGuideFrameCorners', () => {
  it('centres a 5:7 frame that spans 80% of the height of a landscape image', () => {
    expect(getGuideFrameCorners({ width: 1000, height: 700 })).toEqual(
      createQuadrilateral([300, 70], [700, 70], [700, 630], [300, 630]),
    );
  });

  it('centres a 5:7 frame that spans 80% of the width of a narrow image', () => {
    expect(getGuideFrameCorners({ width: 500, height: 1000 })).toEqual(
      createQuadrilateral([50, 220], [450, 220], [450, 780], [50, 780]),
    );
  });
});

describe('getStraightenedSize', () => {
  it('keeps the resolution of a small card', () => {
    const corners = createQuadrilateral([0, 0], [450, 0], [450, 700], [0, 680]);
    expect(getStraightenedSize(corners)).toEqual({ width: 500, height: 700 });
  });

  it('limits the long edge to 1500 px', () => {
    const corners = createQuadrilateral([0, 0], [2500, 0], [2500, 3500], [0, 3500]);
    expect(getStraightenedSize(corners)).toEqual({ width: 1071, height: 1500 });
  });

  it('returns a portrait size for a sideways card', () => {
    const corners = createQuadrilateral([0, 0], [700, 0], [700, 500], [0, 500]);
    expect(getStraightenedSize(corners)).toEqual({ width: 500, height: 700 });
  });
});
