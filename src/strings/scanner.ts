const CORNER_NAMES = ['top left', 'top right', 'bottom right', 'bottom left'];

export const scannerStrings = {
  title: 'Deck Scanner',
  cameraView: (slotName: string) => `Camera view for ${slotName}`,
  frameHint: 'Lay the card inside the frame',
  cornerHint: 'Drag the corners to fit the card',
  sidewaysHint: 'Rotate until the card stands upright',
  capture: 'Take photo',
  torch: 'Torch',
  skip: 'Skip',
  retake: 'Retake',
  rescan: (slotName: string) => `Scan ${slotName} again`,
  confirm: 'Use this card',
  progress: (cardCount: number) => `${cardCount} of 36 scanned`,
  next: (slotName: string) => `Next: ${slotName}`,
  last: 'This is the last one',
  saved: (slotName: string) => `${slotName} saved`,
  captureFailed: 'That photo didn’t come out. Please take it again.',
  outlineProblems: {
    crossed: 'The outline is crossed. Move each corner back to its own side.',
    tooSmall: 'The outline is too small. Move the corners further apart.',
  },
  adjustCorners: 'Move corners with buttons',
  nextCorner: 'Next corner',
  movingCorner: (cornerIndex: number) => `Moving the ${CORNER_NAMES[cornerIndex]} corner`,
  moveCorner: (cornerIndex: number, direction: string) =>
    `Move ${CORNER_NAMES[cornerIndex]} corner ${direction}`,
  directions: { left: 'left', up: 'up', down: 'down', right: 'right' },
  completeTitle: 'Every card is here',
  completeMessage: 'To scan one again, tap it in the deck.',
  saveCrop: 'Save crop',
  cropWarning: 'Everything outside the outline is cut away.',
};

export const cameraAccessStrings = {
  undeterminedTitle: 'Scan with your camera',
  undeterminedMessage:
    'Lay each card on a plain surface in even light. We find its edges and straighten it. The photos stay on this phone.',
  deniedTitle: 'Camera access is off',
  requestableMessage: 'Allow the camera to scan your cards, or import images instead.',
  blockedMessage: 'Turn it on in Settings to scan your cards, or import images instead.',
  unavailableTitle: 'The camera didn’t start',
  unavailableMessage: 'Another app may be using it. Try again, or import images instead.',
  allow: 'Allow camera',
  openSettings: 'Open Settings',
};
