export const tourStrings = {
  skip: 'Skip',
  finish: 'Get started',
  pageNumber: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  pages: {
    welcome: {
      title: 'A reading table in your pocket',
      text: 'Three cards wait for you every day. When you have a question, shuffle and deal, or record the cards from your own deck.',
    },
    pairs: {
      title: 'Cards speak in pairs',
      text: 'The Letter is a message. With the Ship, it comes from abroad. You’ll find every card and every pair written out in Meanings.',
    },
    learning: {
      title: 'Learn at your own pace',
      text: 'Twelve short lessons take you from one card to all 36. There is no account, and everything you write stays on your phone.',
    },
  },
};
