import { formatCount } from './formatCount';

export const commonStrings = {
  appName: 'Clover & Key',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  keepEditing: 'Keep editing',
  loading: 'Loading',
  more: 'More actions',
  newReading: 'New Reading',
  next: 'Next',
  retry: 'Retry',
  save: 'Save',
  cardCount: (count: number) => formatCount(count, 'card'),
  characterCount: (count: number, limit: number) =>
    `${count.toLocaleString('en-GB')} / ${limit.toLocaleString('en-GB')}`,
  tooLong: (limit: number) => `Keep this to ${limit.toLocaleString('en-GB')} characters.`,
};
