import { detectCardCorners } from '@/domain/scanner/detectCardCorners';
import { getDistance } from '@/domain/scanner/quadrilateral';
import type { Quadrilateral } from '@/domain/scanner/types';

import {
  composeScene,
  createPlainSurface,
  GINGHAM,
  LINEN,
  PHONE_SHADOW,
  type Scene,
  WOOD,
} from './composeScene';
import { createQuadrilateral } from './createQuadrilateral';

const UPRIGHT = createQuadrilateral([45, 55], [195, 55], [195, 265], [45, 265]);
const TILTED = createQuadrilateral([62, 62], [192, 74], [194, 268], [32, 254]);
const DIAGONAL = createQuadrilateral([140, 58], [222, 140], [107, 255], [25, 173]);
const SIDEWAYS = createQuadrilateral([212, 88], [219, 218], [37, 228], [30, 98]);
const DISTANT = createQuadrilateral([140, 170], [200, 176], [192, 260], [132, 254]);

/** Returns the largest distance, in pixels, from a detected corner to the composed one. */
async function measureCornerError(scene: Required<Pick<Scene, 'card'>> & Scene): Promise<number> {
  const detected = detectCardCorners(await composeScene(scene));
  if (!detected) return Infinity;
  return Math.max(
    ...scene.card.corners.map((corner, index) => getDistance(corner, detected[index])),
  );
}

describe('detectCardCorners', () => {
  describe.each([
    'heirloom/01',
    'heirloom/back',
    'nocturne/24',
    'nocturne/back',
    'carnival/24',
    'carnival/back',
  ])('with %s', (name) => {
    it.each([
      ['wood', WOOD],
      ['linen', LINEN],
      ['checked cloth', GINGHAM],
    ])('finds the tilted card on %s, within 2%% of its diagonal', async (_, surface) => {
      const card = { name, corners: TILTED };
      expect(await measureCornerError({ surface, card })).toBeLessThan(4.8);
    });
  });

  it.each<[string, Quadrilateral]>([
    ['at 45°', DIAGONAL],
    ['that is small and off centre', DISTANT],
  ])('finds a card %s', async (_, corners) => {
    const card = { name: 'carnival/01', corners };
    expect(await measureCornerError({ surface: WOOD, card })).toBeLessThan(2);
  });

  it('starts at a short side when the card lies sideways', async () => {
    const card = { name: 'heirloom/24', corners: SIDEWAYS };
    expect(await measureCornerError({ surface: LINEN, card })).toBeLessThan(2);
  });

  it('returns the intersections of the sides, outside the rounded corners', async () => {
    const card = { name: 'carnival/01', corners: UPRIGHT };
    expect(await measureCornerError({ surface: createPlainSurface('#234'), card })).toBeLessThan(
      0.5,
    );
  });

  it('finds a dark card whose artwork reaches its edges', async () => {
    const card = { name: 'nocturne/01', corners: TILTED, trim: 22 };
    expect(await measureCornerError({ surface: WOOD, card })).toBeLessThan(2);
  });

  it('prefers the faint edge of a dark card on a dark surface to its gold frame', async () => {
    const card = { name: 'nocturne/01', corners: TILTED };
    expect(await measureCornerError({ surface: createPlainSurface('#2a2628'), card })).toBeLessThan(
      2,
    );
  });

  it('prefers the faint edge of a cream card on a white surface to its printed frame', async () => {
    const card = { name: 'heirloom/01', corners: TILTED };
    expect(await measureCornerError({ surface: createPlainSurface('#f4f2ee'), card })).toBeLessThan(
      2,
    );
  });

  it('finds a card that a shadow crosses', async () => {
    const card = { name: 'heirloom/01', corners: TILTED };
    expect(await measureCornerError({ surface: WOOD, card, overlay: PHONE_SHADOW })).toBeLessThan(
      2,
    );
  });

  it('finds a card with a finger over one side', async () => {
    const card = { name: 'carnival/01', corners: TILTED };
    const overlay = '<rect x="170" y="150" width="90" height="36" rx="18" fill="#c98f6d"/>';
    expect(await measureCornerError({ surface: LINEN, card, overlay })).toBeLessThan(2);
  });

  it('clamps a corner that lies just outside the image', async () => {
    const corners = createQuadrilateral([22, 50], [170, 68], [145, 275], [-3, 257]);
    const image = await composeScene({ surface: WOOD, card: { name: 'carnival/01', corners } });
    expect(detectCardCorners(image)?.[3].x).toBe(0);
  });

  it.each([
    ['a plain surface', createPlainSurface('#888')],
    ['wood', WOOD],
    ['linen', LINEN],
    ['checked cloth', GINGHAM],
    ['a square coaster', `${LINEN}<rect x="50" y="90" width="140" height="140" fill="#eee"/>`],
    ['a bookmark', `${WOOD}<rect x="90" y="50" width="60" height="220" fill="#eee"/>`],
  ])('returns null for %s without a card', async (_, surface) => {
    expect(detectCardCorners(await composeScene({ surface }))).toBeNull();
  });

  it('returns null for an image of one pixel', () => {
    expect(detectCardCorners({ width: 1, height: 1, data: new Uint8Array(4) })).toBeNull();
  });
});
