import type {
  ClipOp,
  MipmapMode,
  Skia,
  SkCanvas,
  SkImage,
  TileMode,
} from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

import { FALLBACK_DECK, getBundledImage } from '@/content/decks';
import { computeUnitSquareProjection } from '@/domain/scanner/homography';
import type { Quadrilateral } from '@/domain/scanner/types';
import { JPEG_FORMAT, LINEAR_FILTER } from '@/infrastructure/imaging/skiaEnums';
import { CARD_RADIUS_RATIO } from '@/theme/metrics';

import { readFile } from './browserImaging';
import { loadCanvasKit } from './loadCanvasKit';

// Importing the enum values would evaluate the package before CanvasKit has loaded.
const INTERSECT_CLIP: ClipOp.Intersect = 1;
const NO_MIPMAP: MipmapMode.None = 0;
const REPEAT_TILES: TileMode.Repeat = 1;

const PHOTO_WIDTH = 1200;
const PHOTO_HEIGHT = 1600;
const PLANK_WIDTH = 110;
const WOOD_COLORS = ['#5E3F26', '#75502F', '#6B482B', '#553821'];

/** Returns a JPEG of the Heirloom card in `slot`, lying tilted on a wooden table. */
export async function composeTablePhoto(slot: number): Promise<Blob> {
  const bundledImage = getBundledImage(FALLBACK_DECK.id, slot);
  if (!bundledImage) throw new RangeError(`slot ${slot} has no bundled image.`);
  const [skia, cardBytes] = await Promise.all([
    loadCanvasKit(),
    readFile(Asset.fromModule(bundledImage.full).uri),
  ]);
  const card = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(cardBytes));
  const surface = skia.Surface.Make(PHOTO_WIDTH, PHOTO_HEIGHT);
  if (!card || !surface) throw new Error(`Skia could not draw the card in slot ${slot}.`);

  drawTable(skia, surface.getCanvas());
  drawCard(skia, surface.getCanvas(), card, getCardCorners(slot));
  const photo = surface.makeImageSnapshot();
  const bytes = photo.encodeToBytes(JPEG_FORMAT, 90);
  for (const resource of [photo, surface, card]) resource.dispose();
  return new Blob([bytes.slice()], { type: 'image/jpeg' });
}

/** The top edge is shorter than the bottom, as in perspective, and the tilt alternates by slot. */
function getCardCorners(slot: number): Quadrilateral {
  const angle = slot % 2 === 0 ? 0.06 : -0.08;
  const rotatePoint = (x: number, y: number) => ({
    x: PHOTO_WIDTH / 2 + x * Math.cos(angle) - y * Math.sin(angle),
    y: PHOTO_HEIGHT / 2 + x * Math.sin(angle) + y * Math.cos(angle),
  });
  return [
    rotatePoint(-365, -530),
    rotatePoint(365, -530),
    rotatePoint(410, 540),
    rotatePoint(-410, 540),
  ];
}

function drawTable(skia: typeof Skia, canvas: SkCanvas) {
  const paint = skia.Paint();
  const colors = WOOD_COLORS.map((color) => skia.Color(color));
  const [start, end] = [skia.Point(0, 0), skia.Point(PLANK_WIDTH, 14)];
  paint.setShader(skia.Shader.MakeLinearGradient(start, end, colors, null, REPEAT_TILES));
  canvas.drawPaint(paint);
  paint.dispose();
}

function drawCard(skia: typeof Skia, canvas: SkCanvas, card: SkImage, corners: Quadrilateral) {
  const radius = card.width() * CARD_RADIUS_RATIO;
  const bounds = skia.RRectXY(skia.XYWHRect(0, 0, card.width(), card.height()), radius, radius);
  canvas.concat(computeUnitSquareProjection(corners));
  canvas.scale(1 / card.width(), 1 / card.height());
  canvas.clipRRect(bounds, INTERSECT_CLIP, true);
  canvas.drawImageOptions(card, 0, 0, LINEAR_FILTER, NO_MIPMAP);
}
