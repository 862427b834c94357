import type { BundledImage } from './BundledImage';

/** Indexed by slot. Metro bundles an image only when its path is a literal. */
export const HEIRLOOM_IMAGES: BundledImage[] = [
  {
    full: require('@assets/decks/heirloom/back.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/back.webp'),
  },
  {
    full: require('@assets/decks/heirloom/01.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/01.webp'),
  },
  {
    full: require('@assets/decks/heirloom/02.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/02.webp'),
  },
  {
    full: require('@assets/decks/heirloom/03.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/03.webp'),
  },
  {
    full: require('@assets/decks/heirloom/04.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/04.webp'),
  },
  {
    full: require('@assets/decks/heirloom/05.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/05.webp'),
  },
  {
    full: require('@assets/decks/heirloom/06.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/06.webp'),
  },
  {
    full: require('@assets/decks/heirloom/07.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/07.webp'),
  },
  {
    full: require('@assets/decks/heirloom/08.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/08.webp'),
  },
  {
    full: require('@assets/decks/heirloom/09.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/09.webp'),
  },
  {
    full: require('@assets/decks/heirloom/10.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/10.webp'),
  },
  {
    full: require('@assets/decks/heirloom/11.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/11.webp'),
  },
  {
    full: require('@assets/decks/heirloom/12.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/12.webp'),
  },
  {
    full: require('@assets/decks/heirloom/13.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/13.webp'),
  },
  {
    full: require('@assets/decks/heirloom/14.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/14.webp'),
  },
  {
    full: require('@assets/decks/heirloom/15.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/15.webp'),
  },
  {
    full: require('@assets/decks/heirloom/16.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/16.webp'),
  },
  {
    full: require('@assets/decks/heirloom/17.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/17.webp'),
  },
  {
    full: require('@assets/decks/heirloom/18.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/18.webp'),
  },
  {
    full: require('@assets/decks/heirloom/19.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/19.webp'),
  },
  {
    full: require('@assets/decks/heirloom/20.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/20.webp'),
  },
  {
    full: require('@assets/decks/heirloom/21.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/21.webp'),
  },
  {
    full: require('@assets/decks/heirloom/22.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/22.webp'),
  },
  {
    full: require('@assets/decks/heirloom/23.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/23.webp'),
  },
  {
    full: require('@assets/decks/heirloom/24.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/24.webp'),
  },
  {
    full: require('@assets/decks/heirloom/25.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/25.webp'),
  },
  {
    full: require('@assets/decks/heirloom/26.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/26.webp'),
  },
  {
    full: require('@assets/decks/heirloom/27.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/27.webp'),
  },
  {
    full: require('@assets/decks/heirloom/28.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/28.webp'),
  },
  {
    full: require('@assets/decks/heirloom/29.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/29.webp'),
  },
  {
    full: require('@assets/decks/heirloom/30.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/30.webp'),
  },
  {
    full: require('@assets/decks/heirloom/31.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/31.webp'),
  },
  {
    full: require('@assets/decks/heirloom/32.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/32.webp'),
  },
  {
    full: require('@assets/decks/heirloom/33.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/33.webp'),
  },
  {
    full: require('@assets/decks/heirloom/34.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/34.webp'),
  },
  {
    full: require('@assets/decks/heirloom/35.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/35.webp'),
  },
  {
    full: require('@assets/decks/heirloom/36.webp'),
    thumbnail: require('@assets/decks/heirloom/thumbnails/36.webp'),
  },
];
