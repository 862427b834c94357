import sharp from 'sharp';

import { getImageCorners } from '@/domain/decks/imageFrames';
import { UnreadableImageError } from '@/domain/errors';
import { rotateCornerOrder } from '@/domain/scanner/quadrilateral';
import { createImaging } from '@/infrastructure/imaging/createImaging';

import { loadSkia } from '../../../benchmarks/scanner/loadSkia';

const skia = loadSkia();
const PHOTO = { uri: 'photo.png', width: 600, height: 400 };
const CORNERS = getImageCorners(PHOTO);

function createImagingOf(bytes: Uint8Array) {
  return createImaging({ loadSkia: () => skia, readFile: async () => bytes });
}

/** Draws `shapes` on a transparent PNG of the size of PHOTO. */
async function drawPhoto(shapes: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="400">${shapes}</svg>`;
  return createImagingOf(await sharp(Buffer.from(svg)).png().toBuffer());
}

/** Returns the pixel's channels rounded to 0 or 1, which hides JPEG noise. */
async function readColor(jpegBytes: Uint8Array, left: number, top: number) {
  const pixel = await sharp(jpegBytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

test('puts transparent pixels on white', async () => {
  const { imageBytes } = await (await drawPhoto('')).renderImage(PHOTO, CORNERS, PHOTO);

  expect(await readColor(imageBytes, 10, 10)).toEqual([1, 1, 1]);
});

test('encodes at JPEG quality 85', async () => {
  const { imageBytes } = await (await drawPhoto('')).renderImage(PHOTO, CORNERS, PHOTO);

  // The standard quantization table starts 16, 11, 12, 14, and quality 85 scales it by 0.3.
  const tableIndex = Buffer.from(imageBytes).indexOf('ffdb004300', 0, 'hex');
  expect([...imageBytes.subarray(tableIndex + 5, tableIndex + 9)]).toEqual([5, 3, 4, 4]);
});

test('cuts the 240 × 336 thumbnail from the centre', async () => {
  const imaging = await drawPhoto('<rect width="150" height="400" fill="red"/>');

  const { thumbnailBytes } = await imaging.renderImage(PHOTO, CORNERS, PHOTO);

  expect(await sharp(thumbnailBytes).metadata()).toMatchObject({ width: 240, height: 336 });
  expect(await readColor(thumbnailBytes, 2, 100)).toEqual([1, 1, 1]);
});

test('moves the left edge to the top when the corner order is rotated', async () => {
  const imaging = await drawPhoto('<rect width="150" height="400" fill="red"/>');
  const size = { width: 400, height: 600 };

  const { imageBytes } = await imaging.renderImage(PHOTO, rotateCornerOrder(CORNERS), size);

  expect(await readColor(imageBytes, 390, 10)).toEqual([1, 0, 0]);
});

test('returns detected corners in the pixel coordinates of the photo', async () => {
  const imaging = await drawPhoto(
    '<rect width="600" height="400" fill="#432"/><rect x="200" y="60" width="200" height="280" fill="#eee"/>',
  );

  const [topLeft, , bottomRight] = await imaging.detectCorners(PHOTO);

  const coordinates = [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y];
  expect(coordinates.map((value) => Math.round(value / 10) * 10)).toEqual([200, 60, 400, 340]);
});

test('rejects bytes that Skia cannot decode', async () => {
  const imaging = createImagingOf(Uint8Array.of(1, 2, 3));

  await expect(imaging.renderImage(PHOTO, CORNERS, PHOTO)).rejects.toThrow(UnreadableImageError);
});
