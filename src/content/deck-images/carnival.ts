import type { BundledImage } from './BundledImage';

/** Indexed by slot. Metro bundles an image only when its path is a literal. */
export const CARNIVAL_IMAGES: BundledImage[] = [
  {
    full: require('@assets/decks/carnival/back.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/back.webp'),
  },
  {
    full: require('@assets/decks/carnival/01.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/01.webp'),
  },
  {
    full: require('@assets/decks/carnival/02.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/02.webp'),
  },
  {
    full: require('@assets/decks/carnival/03.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/03.webp'),
  },
  {
    full: require('@assets/decks/carnival/04.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/04.webp'),
  },
  {
    full: require('@assets/decks/carnival/05.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/05.webp'),
  },
  {
    full: require('@assets/decks/carnival/06.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/06.webp'),
  },
  {
    full: require('@assets/decks/carnival/07.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/07.webp'),
  },
  {
    full: require('@assets/decks/carnival/08.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/08.webp'),
  },
  {
    full: require('@assets/decks/carnival/09.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/09.webp'),
  },
  {
    full: require('@assets/decks/carnival/10.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/10.webp'),
  },
  {
    full: require('@assets/decks/carnival/11.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/11.webp'),
  },
  {
    full: require('@assets/decks/carnival/12.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/12.webp'),
  },
  {
    full: require('@assets/decks/carnival/13.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/13.webp'),
  },
  {
    full: require('@assets/decks/carnival/14.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/14.webp'),
  },
  {
    full: require('@assets/decks/carnival/15.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/15.webp'),
  },
  {
    full: require('@assets/decks/carnival/16.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/16.webp'),
  },
  {
    full: require('@assets/decks/carnival/17.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/17.webp'),
  },
  {
    full: require('@assets/decks/carnival/18.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/18.webp'),
  },
  {
    full: require('@assets/decks/carnival/19.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/19.webp'),
  },
  {
    full: require('@assets/decks/carnival/20.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/20.webp'),
  },
  {
    full: require('@assets/decks/carnival/21.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/21.webp'),
  },
  {
    full: require('@assets/decks/carnival/22.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/22.webp'),
  },
  {
    full: require('@assets/decks/carnival/23.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/23.webp'),
  },
  {
    full: require('@assets/decks/carnival/24.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/24.webp'),
  },
  {
    full: require('@assets/decks/carnival/25.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/25.webp'),
  },
  {
    full: require('@assets/decks/carnival/26.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/26.webp'),
  },
  {
    full: require('@assets/decks/carnival/27.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/27.webp'),
  },
  {
    full: require('@assets/decks/carnival/28.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/28.webp'),
  },
  {
    full: require('@assets/decks/carnival/29.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/29.webp'),
  },
  {
    full: require('@assets/decks/carnival/30.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/30.webp'),
  },
  {
    full: require('@assets/decks/carnival/31.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/31.webp'),
  },
  {
    full: require('@assets/decks/carnival/32.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/32.webp'),
  },
  {
    full: require('@assets/decks/carnival/33.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/33.webp'),
  },
  {
    full: require('@assets/decks/carnival/34.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/34.webp'),
  },
  {
    full: require('@assets/decks/carnival/35.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/35.webp'),
  },
  {
    full: require('@assets/decks/carnival/36.webp'),
    thumbnail: require('@assets/decks/carnival/thumbnails/36.webp'),
  },
];
