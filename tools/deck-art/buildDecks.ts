import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import sharp from 'sharp';

import { type Card, CARDS, formatCardNumber } from './cards';
import { renderCarnivalBack } from './carnival/renderBack';
import { renderCarnivalCard } from './carnival/renderCard';
import { renderHeirloomBack } from './heirloom/renderBack';
import { renderHeirloomCard } from './heirloom/renderCard';
import { renderNocturneBack } from './nocturne/renderBack';
import { renderNocturneCard } from './nocturne/renderCard';
import { CARD_HEIGHT, CARD_WIDTH } from './raster/canvas';

interface Deck {
  id: string;
  quality: number;
  renderCard: (card: Card) => Uint8ClampedArray;
  renderBack: () => Uint8ClampedArray;
}

const THUMBNAIL_WIDTH = 240;
const THUMBNAIL_QUALITY = 78;
const WEBP_OPTIONS = { smartSubsample: true, effort: 6 };
const BACK = 'back';

const DECKS: Deck[] = [
  { id: 'heirloom', quality: 79, renderCard: renderHeirloomCard, renderBack: renderHeirloomBack },
  { id: 'nocturne', quality: 78, renderCard: renderNocturneCard, renderBack: renderNocturneBack },
  { id: 'carnival', quality: 78, renderCard: renderCarnivalCard, renderBack: renderCarnivalBack },
];

function selectDecks(deckId: string | undefined): Deck[] {
  if (deckId === undefined) return DECKS;
  const deck = DECKS.find(({ id }) => id === deckId);
  if (deck) return [deck];
  throw new Error(`--deck must be ${DECKS.map(({ id }) => id).join(', ')}; received "${deckId}".`);
}

function selectFaces(cardList: string | undefined): (Card | typeof BACK)[] {
  if (cardList === undefined) return [...CARDS, BACK];
  return cardList.split(',').map((value) => {
    const face = value === BACK ? BACK : CARDS.find(({ number }) => number === Number(value));
    if (face) return face;
    throw new Error(`--card must be 1 to ${CARDS.length} or "${BACK}"; received "${value}".`);
  });
}

async function writeFace(deck: Deck, face: Card | typeof BACK, outputDirectory: string) {
  const pixels = face === BACK ? deck.renderBack() : deck.renderCard(face);
  const fileName = `${face === BACK ? BACK : formatCardNumber(face.number)}.webp`;
  const deckDirectory = path.join(outputDirectory, deck.id);
  const thumbnailDirectory = path.join(deckDirectory, 'thumbnails');
  const image = sharp(pixels, { raw: { width: CARD_WIDTH, height: CARD_HEIGHT, channels: 3 } });

  await mkdir(thumbnailDirectory, { recursive: true });
  const { size } = await image
    .clone()
    .webp({ ...WEBP_OPTIONS, quality: deck.quality })
    .toFile(path.join(deckDirectory, fileName));
  await image
    .resize(THUMBNAIL_WIDTH)
    .webp({ ...WEBP_OPTIONS, quality: THUMBNAIL_QUALITY })
    .toFile(path.join(thumbnailDirectory, fileName));
  console.log(`${deck.id}/${fileName} ${Math.round(size / 1000)} kB`);
}

async function buildDecks() {
  const { values } = parseArgs({
    options: {
      deck: { type: 'string' },
      card: { type: 'string' },
      output: { type: 'string', default: path.join(__dirname, '../../assets/decks') },
    },
  });
  const faces = selectFaces(values.card);
  for (const deck of selectDecks(values.deck)) {
    for (const face of faces) await writeFace(deck, face, values.output);
  }
}

void buildDecks();
