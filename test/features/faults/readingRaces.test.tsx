import { act, fireEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildReading } from '@test/factories/buildReading';
import { findReading, listDrafts } from '@test/support/readingQueries';
import {
  enterText,
  flushUpdates,
  pressButton,
  renderApp,
  renderAppWith,
  screen,
} from '@test/support/renderApp';

const WRITE_ERROR = new Error('disk I/O error');
const TODAY_URL = '/daily/20270110';

/** The router handles a link to a running app as this navigation. */
async function openLink(url: string) {
  act(() => router.navigate(url));
  await flushUpdates();
}

/** Both taps arrive before the next render, as they do while the JavaScript thread is busy. */
async function pressTwice(name: string) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();
}

async function openDraftFromList() {
  const readings = [buildReading({ status: 'draft' })];
  const services = await renderAppWith({ readings }, '/readings');
  await openLink('/readings/reading-1');
  return services;
}

describe('a double tap', () => {
  test('on Back goes back one screen', async () => {
    await renderApp('/settings');
    await openLink('/settings/shuffle');

    await pressTwice('Back');

    expect(screen).toHavePathname('/settings');
  });

  test('on Done returns from the notes to the board without a question', async () => {
    await openDraftFromList();
    await pressButton('Notes');

    await pressTwice('Done');

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });

  test('on Save in the leave sheet goes back one screen', async () => {
    await openDraftFromList();
    await pressButton('Back');

    await pressTwice('Save');

    expect(screen).toHavePathname('/readings');
  });

  test('on Continue makes one manual draft', async () => {
    const services = await renderApp('/new-reading?mode=manual');

    await pressTwice('Continue');

    expect(await listDrafts(services)).toHaveLength(1);
  });

  test('on Next advances a guided reading by one step', async () => {
    const readings = [buildReading({ mode: 'guided', status: 'draft' })];
    await renderAppWith({ readings }, '/readings/reading-1/guided');

    await pressTwice('Next');

    expect(screen.getByText('Step 2 of 3')).toBeVisible();
  });
});

test('two fields that change before the next render are both stored', async () => {
  const services = await renderAppWith({ readings: [buildReading()] }, '/readings/reading-1/notes');

  act(() => {
    fireEvent.changeText(screen.getByLabelText('Notes'), 'Autocorrected');
    fireEvent.changeText(screen.getByLabelText('Client'), 'Anna');
  });
  await flushUpdates();

  expect(await findReading(services)).toMatchObject({ notes: 'Autocorrected', clientName: 'Anna' });
});

describe('a new draft whose first write failed', () => {
  async function dealUnstoredDraft() {
    const services = await renderApp('/new-reading');
    await pressButton('Continue');
    services.database.writeError = WRITE_ERROR;
    await pressButton('Deal');
    services.database.writeError = null;
    return services;
  }

  test('is stored by Retry in the leave sheet', async () => {
    const services = await dealUnstoredDraft();

    await pressButton('Back');
    await pressButton('Retry');

    expect(await listDrafts(services)).toHaveLength(1);
  });

  test('returns to Home when it is deleted', async () => {
    await dealUnstoredDraft();

    await pressButton('More actions');
    await pressButton(/Delete reading/);
    await pressButton('Delete');

    expect(screen).toHavePathname('/');
  });
});

describe('a widget link', () => {
  test('leaves the notes underneath as they were typed', async () => {
    await openDraftFromList();
    await pressButton('Notes');
    await enterText('Notes', 'x'.repeat(5001));

    await openLink(TODAY_URL);
    await pressButton('Back');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(5001));
  });

  test('closes the sheet of the screen that it covers', async () => {
    await openDraftFromList();
    await pressButton('Back');

    await openLink(TODAY_URL);

    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});

test('a write that fails after its reading has closed can be retried', async () => {
  const services = await renderApp(TODAY_URL);
  let resumeQueue;
  void services.database.runQuery(() => new Promise((resolve) => (resumeQueue = resolve)));
  await pressButton('Save');
  await pressButton('Back');
  services.database.writeError = WRITE_ERROR;
  resumeQueue();
  await flushUpdates();

  services.database.writeError = null;
  await pressButton('Retry');

  expect(await findReading(services, 'daily-20270110')).toMatchObject({ status: 'saved' });
});

describe('a reading that is open twice', () => {
  async function openDailyDrawOverItsNotes() {
    const services = await renderApp(TODAY_URL);
    await pressButton('Notes');
    await enterText('Notes', 'First');
    await openLink(TODAY_URL);
    return services;
  }

  test('stays saved when the lower screen edits it', async () => {
    const services = await openDailyDrawOverItsNotes();
    await pressButton('Save');
    await pressButton('Back');

    await enterText('Client', 'Anna');

    expect(await findReading(services, 'daily-20270110')).toMatchObject({ status: 'saved' });
  });

  test('loses its discarded notes on the lower screen too', async () => {
    await openDailyDrawOverItsNotes();

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });
});

test('a reset drops an edit whose write had failed', async () => {
  const services = await renderApp(TODAY_URL);
  services.database.writeError = WRITE_ERROR;
  await pressButton('Save');
  services.database.writeError = null;
  await openLink('/settings/reset');

  await enterText('Type RESET to confirm', 'RESET');
  await pressButton('Delete everything');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(screen).toHavePathname('/');
});

test.each([
  '/readings/constructor',
  '/readings/__proto__/guided',
  '/decks/__proto__',
  '/spreads/constructor',
  '/course/toString',
  '/meanings/constructor',
  '/settings/licenses/constructor',
])('the link %s shows the not-found screen', async (url) => {
  await renderApp(url);

  expect(screen.getByText('Nothing on this table')).toBeVisible();
});
