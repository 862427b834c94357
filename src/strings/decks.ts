import { MAX_IMPORT_MEGAPIXELS, MIN_IMPORT_EDGE } from '@/domain/decks/imageLimits';

import { formatCount } from './formatCount';

export const deckStrings = {
  title: 'Decks',
  subtitle: 'Open a deck to see its cards',
  yourDecks: 'Your decks',
  builtInDecks: 'Included decks',
  newDeck: 'New Deck',
  defaultBadge: 'Default',
  artStyles: { traditional: 'Traditional art', modern: 'Modern art', custom: 'Your own images' },
  incomplete: (cardCount: number) => `Incomplete · ${cardCount} of 36 cards`,
  progress: 'Cards in the deck',
  actionsFor: (deckName: string) => `Actions for ${deckName}`,
  makeDefault: 'Use as default deck',
  isDefault: 'This is your default deck',
  needsAllCards: 'Add all 36 cards to read with this deck.',
  defaultSet: (deckName: string) => `${deckName} is now your default deck`,
  browse: 'Browse cards',
  edit: 'Edit cards',
  rename: 'Rename',
  renameTitle: 'Rename deck',
  nameLabel: 'Deck name',
  namePlaceholder: 'For example, Grandmother’s deck',
  nameMissing: 'Give your deck a name.',
  discardNameTitle: 'Discard this name?',
  discardNameMessage: 'The name you typed hasn’t been saved.',
  newDeckHeading: 'Read with your own cards',
  newDeckMessage: 'Each card is saved as you add it, so you can stop and carry on later.',
  scanTitle: 'Scan a deck you own',
  scanHint: 'Photograph each card. We find its edges and straighten it.',
  importTitle: 'Import from your photos',
  importHint: 'Choose images in card order, from Rider to Cross, then the back.',
  import: 'Import',
  scan: 'Scan',
};

export const slotStrings = {
  cardBack: 'Card back',
  title: (cardNumber: number, cardName: string) => `${cardNumber} · ${cardName}`,
  empty: (slotName: string) => `${slotName}, empty`,
  previous: 'Previous card',
  next: 'Next card',
  import: 'Import from library',
  replace: 'Replace from library',
  scan: 'Scan with the camera',
  rescan: 'Scan again',
  rotate: 'Rotate',
  crop: 'Crop',
  swap: 'Swap',
  swapPrompt: (slotName: string) => `Tap the card to swap with ${slotName}.`,
  swapped: (slotName: string, otherName: string) => `Swapped ${slotName} and ${otherName}`,
  clear: 'Remove image',
  clearTitle: 'Remove this image?',
  clearMessage: (slotName: string) =>
    `The image for ${slotName} will be deleted from this deck. Your photo library stays as it is.`,
  clearConfirm: 'Remove',
  storageFull: 'Not enough space to save image',
  unreadable: 'This image couldn’t be opened. Replace it with another.',
};

export const importStrings = {
  progressLabel: 'Import progress',
  progress: (photoNumber: number, photoCount: number) =>
    `Importing ${photoNumber} of ${photoCount}`,
  added: (imageCount: number) => `${formatCount(imageCount, 'image')} added`,
  pickerFailed: 'Those photos didn’t open. If they are stored in the cloud, download them first.',
  failed: 'The import stopped early. Images already added are safe.',
  rejectedTitle: (imageCount: number) => `${formatCount(imageCount, 'image')} not added`,
  rejectedMessage: 'Tap a card in the deck to choose another image for it.',
  rejectedFile: (fileName: string | null, slotName: string) =>
    `${fileName ?? 'The image'} for ${slotName}`,
  causes: {
    tooSmall: `Too small. Its shorter side needs at least ${MIN_IMPORT_EDGE} pixels.`,
    tooLarge: `Too large. The limit is ${MAX_IMPORT_MEGAPIXELS} megapixels.`,
    unreadable: 'It couldn’t be opened as an image.',
  },
};

export const rightsStrings = {
  title: 'Before you add images',
  message:
    'Card art belongs to its artist or publisher. You need the copyright and intellectual property permissions for any image that you scan or import.',
  checkbox: 'I have permission for the images I add',
};

export const deckDeletionStrings = {
  action: 'Delete deck',
  title: 'Delete this deck?',
  message: (deckName: string) => `“${deckName}” and its images will be deleted for good.`,
  countFailed: 'This deck’s readings couldn’t be counted.',
  inUseTitle: 'This deck is in use',
  inUseMessage: (deckName: string, readingCount: number) =>
    `“${deckName}” is used by ${formatCount(readingCount, 'reading')}. To delete the deck, move its readings to another deck or delete them with it. Deleting can’t be undone.`,
  deleteReadingsToo: 'Delete readings too',
  deleted: 'Deck deleted',
  moveAction: 'Move readings to another deck',
  moveTitle: 'Move readings',
  moveMessage:
    'Their cards and notes stay the same. Only the pictures change, and nothing is deleted.',
  moveConfirm: (readingCount: number) => `Move ${formatCount(readingCount, 'reading')}`,
  moved: 'Readings moved',
};
