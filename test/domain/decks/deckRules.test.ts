import {
  detectCropOutline,
  detectScanOutline,
  getOutlineProblem,
  moveCorner,
  rotateOutline,
  straightenCard,
} from '@/domain/decks/cardOutline';
import { getRejectionCause, limitImageSize } from '@/domain/decks/imageLimits';
import { listScanSlots } from '@/domain/decks/slots';
import { buildCustomDeck } from '@test/factories/buildCustomDeck';

const PORTRAIT_PHOTO = { uri: 'portrait.png', width: 1125, height: 1500 };
const LANDSCAPE_PHOTO = { uri: 'landscape.png', width: 1500, height: 1125 };
const toPoints = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const CORNERS = toPoints([200, 300], [700, 300], [700, 1000], [200, 1000]);
const OUTLINE = { photo: PORTRAIT_PHOTO, quarterTurnCount: 0, corners: CORNERS };

function createImaging(detectedCorners = null) {
  return { detectCorners: jest.fn(async () => detectedCorners), renderImage: jest.fn() };
}

test.each([
  [300, 420, null],
  [299, 4000, 'tooSmall'],
  [4000, 299, 'tooSmall'],
  [8000, 8000, null],
  [8001, 8000, 'tooLarge'],
  [0, 0, 'unreadable'],
  [-1, -1, 'unreadable'],
])('gives a %i × %i photo the rejection cause %s', (width, height, expectedCause) => {
  expect(getRejectionCause({ width, height })).toBe(expectedCause);
});

test('scales the long edge down to 1500 px', () => {
  expect(limitImageSize({ width: 4032, height: 3024 })).toEqual({ width: 1500, height: 1125 });
});

test('never enlarges an image', () => {
  expect(limitImageSize({ width: 300, height: 420 })).toEqual({ width: 300, height: 420 });
});

test.each([
  ['the empty cards and then the back', undefined, [34, 35, 36, 0]],
  ['from the chosen empty card and wraps before the back', 35, [35, 36, 34, 0]],
  ['a filled slot alone', 7, [7]],
  ['the back alone', 0, [0]],
])('scans %s', (_, startSlot, expectedSlots) => {
  expect(listScanSlots(buildCustomDeck({ cardCount: 33 }), startSlot)).toEqual(expectedSlots);
});

test('falls back to the guide frame when detection finds no card', async () => {
  const { corners } = await detectScanOutline(createImaging(), PORTRAIT_PHOTO);

  expect(corners.map(({ x, y }) => [Math.round(x), y])).toEqual([
    [134, 150],
    [991, 150],
    [991, 1350],
    [134, 1350],
  ]);
});

test('rotates a landscape photo to portrait when detection finds no card', async () => {
  const outline = await detectScanOutline(createImaging(), LANDSCAPE_PHOTO);

  expect(outline.quarterTurnCount).toBe(1);
});

test('displays a sideways card upright and straightens it from the original corners', async () => {
  const sidewaysCorners = toPoints([1000, 200], [1000, 700], [300, 700], [300, 200]);
  const imaging = createImaging(sidewaysCorners);

  const outline = await detectScanOutline(imaging, LANDSCAPE_PHOTO);
  await straightenCard(imaging, outline);

  expect(outline.corners).toEqual(toPoints([200, 500], [700, 500], [700, 1200], [200, 1200]));
  expect(imaging.renderImage).toHaveBeenCalledWith(LANDSCAPE_PHOTO, sidewaysCorners, {
    width: 500,
    height: 700,
  });
});

test('straightens from the opposite corner after two rotations', async () => {
  const imaging = createImaging();

  await straightenCard(imaging, rotateOutline(rotateOutline(OUTLINE)));

  expect(imaging.renderImage.mock.calls[0][1]).toEqual(
    toPoints([700, 1000], [200, 1000], [200, 300], [700, 300]),
  );
});

test('starts a crop of a card-shaped image at its own corners', async () => {
  const photo = { uri: 'card.png', width: 500, height: 700 };

  const { corners } = await detectCropOutline(createImaging(CORNERS), photo);

  expect(corners).toEqual(toPoints([0, 0], [500, 0], [500, 700], [0, 700]));
});

test('keeps a moved corner on the photo', () => {
  expect(moveCorner(OUTLINE, 2, { x: 2000, y: 1600 }).corners[2]).toEqual({ x: 1125, y: 1500 });
});

test('reports a crossed outline', () => {
  expect(getOutlineProblem(moveCorner(OUTLINE, 0, { x: 900, y: 600 }))).toBe('crossed');
});

test('reports an outline with a side under 100 px', () => {
  expect(getOutlineProblem(moveCorner(OUTLINE, 0, { x: 650, y: 300 }))).toBe('tooSmall');
});
