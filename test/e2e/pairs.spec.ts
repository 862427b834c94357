import { buildSavedPair } from '@test/factories/buildStudyRecords';

import { expect, test } from './support/fixtures';

test('a pair is swapped, saved and deleted', async ({ app }) => {
  const savedPairs = [buildSavedPair({ subjectCardNumber: 22, modifierCardNumber: 21 })];
  await app.open('/pairing?subject=3&modifier=27', { savedPairs });
  await app.pressButton('Swap the order');
  await expect(app.getText('A message from abroad; travel papers.')).toBeVisible();
  await app.inspectScreen('pairing');
  await app.pressButton('Save');
  await app.pressButton('Saved pairs');
  await expect(app.getText('2 pairs')).toBeVisible();
  await app.inspectScreen('saved-pairs');

  await app.pressButton('Delete Letter + Ship');
  await app.inspectScreen('saved-pairs-delete');
  await app.pressButton('Delete');

  await expect(app.getText('1 pair')).toBeVisible();
});

test('the empty list of saved pairs leads to a draw', async ({ app }) => {
  await app.open('/pairing/saved');
  await expect(app.getText('No saved pairs yet')).toBeVisible();
  await app.inspectScreen('saved-pairs-empty');

  await app.pressButton('Draw a pair');

  await expect(app.getButton('Another pair')).toBeVisible();
});
