export const widgetStrings = {
  title: 'Home Screen widget',
  introduction:
    'The same three cards as Home, new at each midnight. A tap on the widget opens the reading.',
  drawLabel: (date: string, cardNames: string[]) => `Cards for ${date}: ${cardNames.join(', ')}`,
  openApp: 'Open Clover & Key to draw today’s cards',
  deck: 'Widget deck',
  incompleteDeck: (deckName: string, fallbackName: string) =>
    `${deckName} is missing some cards, so the widget shows ${fallbackName} for now.`,
  updateFailed: 'The widget couldn’t be updated.',
  storageFull: 'The widget couldn’t be updated: your phone is out of space.',
  howToAdd: 'How to add it',
  iosSteps: [
    'Touch and hold an empty part of your Home Screen.',
    'Tap Edit, then Add Widget. On older iPhones, tap +.',
    'Find Clover & Key, choose a size and tap Add Widget.',
  ],
  androidSteps: [
    'Touch and hold an empty part of your Home Screen.',
    'Tap Widgets and find Clover & Key.',
    'Drag Today’s cards to where you want it.',
  ],
  add: 'Add to Home Screen',
  addUnavailable: 'This phone can’t add it from here. Follow the steps above.',
};
