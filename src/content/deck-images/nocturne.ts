import type { BundledImage } from './BundledImage';

/** Indexed by slot. Metro bundles an image only when its path is a literal. */
export const NOCTURNE_IMAGES: BundledImage[] = [
  {
    full: require('@assets/decks/nocturne/back.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/back.webp'),
  },
  {
    full: require('@assets/decks/nocturne/01.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/01.webp'),
  },
  {
    full: require('@assets/decks/nocturne/02.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/02.webp'),
  },
  {
    full: require('@assets/decks/nocturne/03.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/03.webp'),
  },
  {
    full: require('@assets/decks/nocturne/04.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/04.webp'),
  },
  {
    full: require('@assets/decks/nocturne/05.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/05.webp'),
  },
  {
    full: require('@assets/decks/nocturne/06.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/06.webp'),
  },
  {
    full: require('@assets/decks/nocturne/07.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/07.webp'),
  },
  {
    full: require('@assets/decks/nocturne/08.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/08.webp'),
  },
  {
    full: require('@assets/decks/nocturne/09.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/09.webp'),
  },
  {
    full: require('@assets/decks/nocturne/10.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/10.webp'),
  },
  {
    full: require('@assets/decks/nocturne/11.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/11.webp'),
  },
  {
    full: require('@assets/decks/nocturne/12.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/12.webp'),
  },
  {
    full: require('@assets/decks/nocturne/13.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/13.webp'),
  },
  {
    full: require('@assets/decks/nocturne/14.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/14.webp'),
  },
  {
    full: require('@assets/decks/nocturne/15.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/15.webp'),
  },
  {
    full: require('@assets/decks/nocturne/16.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/16.webp'),
  },
  {
    full: require('@assets/decks/nocturne/17.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/17.webp'),
  },
  {
    full: require('@assets/decks/nocturne/18.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/18.webp'),
  },
  {
    full: require('@assets/decks/nocturne/19.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/19.webp'),
  },
  {
    full: require('@assets/decks/nocturne/20.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/20.webp'),
  },
  {
    full: require('@assets/decks/nocturne/21.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/21.webp'),
  },
  {
    full: require('@assets/decks/nocturne/22.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/22.webp'),
  },
  {
    full: require('@assets/decks/nocturne/23.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/23.webp'),
  },
  {
    full: require('@assets/decks/nocturne/24.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/24.webp'),
  },
  {
    full: require('@assets/decks/nocturne/25.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/25.webp'),
  },
  {
    full: require('@assets/decks/nocturne/26.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/26.webp'),
  },
  {
    full: require('@assets/decks/nocturne/27.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/27.webp'),
  },
  {
    full: require('@assets/decks/nocturne/28.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/28.webp'),
  },
  {
    full: require('@assets/decks/nocturne/29.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/29.webp'),
  },
  {
    full: require('@assets/decks/nocturne/30.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/30.webp'),
  },
  {
    full: require('@assets/decks/nocturne/31.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/31.webp'),
  },
  {
    full: require('@assets/decks/nocturne/32.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/32.webp'),
  },
  {
    full: require('@assets/decks/nocturne/33.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/33.webp'),
  },
  {
    full: require('@assets/decks/nocturne/34.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/34.webp'),
  },
  {
    full: require('@assets/decks/nocturne/35.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/35.webp'),
  },
  {
    full: require('@assets/decks/nocturne/36.webp'),
    thumbnail: require('@assets/decks/nocturne/thumbnails/36.webp'),
  },
];
