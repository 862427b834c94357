export const exportStrings = {
  sheetTitle: 'Share this reading',
  pdf: 'Export PDF',
  pdfDetail: 'One page, with question and notes',
  pdfPending: 'Setting out the page…',
  pdfFailed: 'The PDF couldn’t be made.',
  image: 'Export Image',
  imageDetail: 'The cards, to send or save',
  settings: 'Export settings',
  noReaderName: 'No name yet',
  privateNotesHint: 'Your private notes are never included.',

  imageTitle: 'Image',
  imageSize: (width: number, height: number) => `PNG · ${width} × ${height} pixels`,
  imagePending: 'Laying out the cards…',
  imageFailedTitle: 'The image couldn’t be made',
  imageFailedMessage: 'Your reading is safe. Try again in a moment.',
  preview: (title: string) => `Preview of ${title}`,
  share: 'Share',
  shareFailed: 'The share sheet didn’t open.',
  saveToPhotos: 'Save to Photos',
  savedToPhotos: 'Saved to Photos',
  saveFailed: 'The image couldn’t be saved to Photos.',
  noSpaceForImage: 'Not enough space to save image',
  photosDeniedTitle: 'Photos access is off',
  photosDeniedMessage: 'You can still share the image, or allow access in your phone’s settings.',
  openSettings: 'Open Settings',
};

/** Printed in the PDF and the image. */
export const exportedStrings = {
  date: 'Date',
  client: 'For',
  reader: 'Read by',
  question: 'Question',
  notes: 'Notes',
  byline: (date: string, readerName: string) =>
    readerName ? `${date} · Read by ${readerName}` : date,
};

export const exportSettingsStrings = {
  title: 'Exports',
  readerName: 'Your name',
  readerNamePlaceholder: 'As your clients know you',
  readerNameHint: 'Printed after “Read by” on PDFs and images. Leave it empty to stay unnamed.',
  quality: 'Image quality',
  qualities: { normal: 'Normal (2×)', high: 'High (3×)' },
  qualityHint: 'Normal suits messages. High is sharper in print.',
  paperSize: 'Paper size',
  paperSizes: { a4: 'A4', letter: 'US Letter' },
  paperSizeHint:
    'A PDF is always one page. With long notes the page grows taller, so nothing is cut.',
  discardTitle: 'Discard your changes?',
  discardMessage: 'Your exports will keep their earlier settings.',
};
