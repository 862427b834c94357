import path from 'node:path';

import sharp from 'sharp';

import { FIGTREE, traceText } from '../drawing/text';

const DECK_DIRECTORY = path.join(__dirname, '../../../assets/decks/heirloom');
const WIDTH = 660;
const CARD_SIZE = { width: 180, height: 252 };
const CARD_TOP = 72;
const CARDS = [
  { name: 'Clover', fileName: '02.webp', centerX: 130 },
  { name: 'Key', fileName: '33.webp', centerX: 330 },
  { name: 'Sun', fileName: '31.webp', centerX: 530 },
];

/** Renders the picture that Android's widget gallery shows. */
export async function renderWidgetPreview() {
  const titleStyle = { font: FIGTREE, size: 23, letterSpacing: 0.08 };
  const title = traceText('TODAY’S CARDS', [WIDTH / 2, 50], titleStyle);
  const cards = await Promise.all(CARDS.map(serializeCard));
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="390">
      <linearGradient id="table" x2="0" y2="1">
        <stop stop-color="#24584A"/><stop offset="1" stop-color="#123128"/>
      </linearGradient>
      <rect width="100%" height="100%" rx="48" fill="url(#table)"/>
      <path d="${title.path}" fill="#F0C75E"/>${cards.join('')}
    </svg>`),
  );
}

async function serializeCard({ name, fileName, centerX }: (typeof CARDS)[number]) {
  const { width, height } = CARD_SIZE;
  const png = await sharp(path.join(DECK_DIRECTORY, fileName)).resize(CARD_SIZE).png().toBuffer();
  const box = `x="${centerX - width / 2}" y="${CARD_TOP}" width="${width}" height="${height}"`;
  const label = traceText(name, [centerX, CARD_TOP + height + 36], { font: FIGTREE, size: 25 });
  return `<clipPath id="${name}"><rect ${box} rx="7"/></clipPath>
    <image ${box} clip-path="url(#${name})" href="data:image/png;base64,${png.toString('base64')}"/>
    <path d="${label.path}" fill="#FBF6E9"/>`;
}
