import sharp, { type Sharp } from 'sharp';

import { readDetectionPixels } from '@/infrastructure/imaging/readDetectionPixels';

import { loadSkia } from '../../../benchmarks/scanner/loadSkia';

let skia: Awaited<ReturnType<typeof loadSkia>>;

beforeAll(async () => {
  skia = await loadSkia();
}, 30_000);

async function readPixels(source: Sharp) {
  const encoded = skia.Data.fromBytes(await source.png().toBuffer());
  return readDetectionPixels(skia, skia.Image.MakeImageFromEncoded(encoded));
}

function createOrangeImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#ff8010' } });
}

describe('readDetectionPixels', () => {
  it('scales the long edge to 320 px and keeps the aspect ratio', async () => {
    const { width, height, data } = await readPixels(createOrangeImage(900, 1200));
    expect([width, height, data.length]).toEqual([240, 320, 307_200]);
  });

  it('returns the channels in RGBA order', async () => {
    const { data } = await readPixels(createOrangeImage(640, 480));
    expect([...data.subarray(0, 4)]).toEqual([255, 128, 16, 255]);
  });

  it('averages fine stripes instead of aliasing them', async () => {
    const raw = { width: 1500, height: 100, channels: 1 as const };
    const stripes = Buffer.alloc(raw.width * raw.height, Buffer.from([0, 255]));
    const { data } = await readPixels(sharp(stripes, { raw }));
    const redValues = data.filter((_, offset) => offset % 4 === 0);
    expect(Math.max(...redValues) - Math.min(...redValues)).toBeLessThan(4);
  });
});
