import { fireEvent } from '@testing-library/react-native';

import { buildCustomDeck } from '@test/factories/buildCustomDeck';
import { buildPickedPhotos } from '@test/factories/buildPickedPhoto';
import { buildReading } from '@test/factories/buildReading';
import { createFakeDocument } from '@test/fakes/createFakeDocumentPicker';
import { createArchive } from '@test/support/backupArchives';
import { loadExportImages } from '@test/support/exportView';
import { enterText, pressButton, pressByRole, screen } from '@test/support/renderApp';

export type Step = (services) => unknown;

export interface Flow {
  name: string;
  url: string;
  /** The steps of a user whose device holds `buildLibrary()`. */
  steps: Step[];
  /** What the user does about an error that has no Retry button. */
  recover?: Step;
}

const press = (name: string | RegExp) => () => pressButton(name);
const choose = (name: string) => () => pressByRole('radio', name);
const enter = (label: string, text: string) => () => enterText(label, text);

function importPhoto({ photoPicker }) {
  photoPicker.photos = buildPickedPhotos(1);
  return pressButton('Import');
}

async function pickBackup({ documentPicker }) {
  const archive = await createArchive({
    decks: [buildCustomDeck({ id: 'deck-2', name: 'Attic find', cardCount: 1 })],
    readings: [buildReading({ id: 'reading-2', deckId: 'deck-2' })],
  });
  documentPicker.pickZipFile.mockResolvedValue(createFakeDocument(archive));
  await pressButton('Restore from a backup');
}

function layOutWholeLesson() {
  const event = { nativeEvent: { layout: { height: 1000 } } };
  fireEvent(screen.getByTestId('lesson-viewport'), 'layout', event);
  fireEvent(screen.getByTestId('lesson-body'), 'layout', event);
}

async function exportPdf() {
  await pressButton(/Export PDF/);
  await loadExportImages();
}

export const READING_FLOWS: Flow[] = [
  {
    name: 'a shuffled reading with notes',
    url: '/new-reading',
    steps: [
      press('Continue'),
      press(/^Deal/),
      press('Notes'),
      enter('Notes', 'A letter is coming'),
      press('Done'),
      press('Save'),
    ],
  },
  {
    name: 'a manual reading',
    url: '/new-reading?mode=manual&spreadId=spread-1',
    steps: [press('Continue'), press('Rider'), press('Key'), press('Save')],
  },
  {
    name: 'a guided reading',
    url: '/new-reading?mode=guided&spreadId=spread-1',
    steps: [press('Continue'), press(/^Deal/), press('Next'), press('Save')],
  },
  {
    name: 'saving the daily draw',
    url: '/daily/20270110',
    steps: [press('Save'), press('Back'), press(/Today’s cards/)],
  },
  {
    name: 'deleting a reading',
    url: '/readings',
    steps: [press(/Stay, or go/), press('More actions'), press(/Delete reading/), press('Delete')],
  },
  {
    name: 'the spread wizard',
    url: '/spreads/spread-1/duplicate',
    steps: [enter('Name', 'Crossroads'), ...Array(4).fill(press('Next')), press('Save spread')],
  },
  {
    name: 'deleting a spread with its readings',
    url: '/spreads/spread-1',
    steps: [press('Delete spread'), press('Delete readings too')],
  },
];

export const DECK_FLOWS: Flow[] = [
  {
    name: 'creating a deck and importing',
    url: '/decks/new',
    steps: [enter('Deck name', 'Attic find'), importPhoto],
    recover: importPhoto,
  },
  {
    name: 'scanning a card',
    url: '/decks/deck-1/scan',
    steps: [press('Take photo'), press('Use this card')],
    recover: press('Use this card'),
  },
  {
    name: 'editing slots',
    url: '/decks/deck-1',
    steps: [
      press('Rider'),
      press('Swap'),
      press('Clover'),
      press('Rider'),
      press('Remove image'),
      press('Remove'),
    ],
  },
  {
    name: 'rotating a card',
    url: '/decks/deck-1',
    steps: [press('Rider'), press('Rotate')],
    recover: press('Rotate'),
  },
  {
    name: 'deleting a deck with its readings',
    url: '/decks',
    steps: [press(/^Actions for Grandmother/), press('Delete deck'), press('Delete readings too')],
  },
  {
    name: 'moving readings to another deck',
    url: '/decks',
    steps: [
      press(/^Actions for Grandmother/),
      press('Move readings to another deck'),
      choose('Carnival'),
      press('Move 1 reading'),
    ],
  },
];

export const STUDY_FLOWS: Flow[] = [
  {
    name: 'card notes',
    url: '/meanings/33',
    steps: [press(/Your notes/), enter('Your notes', 'The front door'), press('Done')],
  },
  {
    name: 'saving a pair',
    url: '/pairing?subject=27&modifier=3',
    steps: [press('Save'), press('Saved pairs')],
  },
  {
    name: 'finishing a lesson',
    url: '/course',
    steps: [press('Start the course'), layOutWholeLesson, press('Back')],
  },
  {
    name: 'practice',
    url: '/practice',
    steps: [press('Start a round'), press('news, arrival, speed')],
  },
];

export const DATA_FLOWS: Flow[] = [
  { name: 'changing a setting', url: '/settings', steps: [choose('Nocturne')] },
  {
    name: 'exporting a PDF',
    url: '/readings/daily-20270109',
    steps: [press('Export'), exportPdf],
  },
  { name: 'making a backup', url: '/settings/backup', steps: [press('Make a backup')] },
  { name: 'restoring a backup', url: '/settings/backup', steps: [pickBackup, press('Restore')] },
  {
    name: 'resetting all data',
    url: '/settings/reset',
    steps: [enter('Type RESET to confirm', 'RESET'), press('Delete everything'), press(/^Decks/)],
  },
];
