/** Metro asset ids of one built-in card. */
export interface BundledImage {
  full: number;
  thumbnail: number;
}
