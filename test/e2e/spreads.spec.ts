import { buildCustomSpread } from '@test/factories/buildCustomSpread';
import { buildReading } from '@test/factories/buildReading';

import { dragBy } from './support/dragBy';
import { expect, test } from './support/fixtures';
import { getBoardCardNames } from './support/readingFlow';

const getField = (page, name: string) => page.getByRole('textbox', { name, exact: true });

test('acceptance check 7: a five-card line from the wizard is listed and deals its labels', async ({
  app,
  page,
}) => {
  const labels = ['Root', 'Help', 'Heart', 'Hurdle', 'Way on'];
  await app.open('/spreads');
  await app.pressButton('New Spread');
  await getField(page, 'Name').fill('Crossroads');
  await getField(page, 'Purpose').fill('For a choice that keeps coming back.');
  await app.inspectScreen('wizard-name');
  await app.pressButton('Next');
  await getField(page, 'Cards').fill('5');
  await app.inspectScreen('wizard-line');
  await app.pressButton('Next');
  for (const [index, label] of labels.entries())
    await getField(page, `Label ${index + 1}`).fill(label);
  await getField(page, 'Prompt 1').fill('Where did this begin?');
  await page.getByRole('img', { name: 'Layout of 5 cards' }).scrollIntoViewIfNeeded();
  await app.inspectScreen('wizard-positions');
  await app.pressButton('Next');
  await app.inspectScreen('wizard-techniques');
  await app.pressButton('Next');
  await app.inspectScreen('wizard-review');
  await app.pressButton('Save spread');
  await expect(app.getButton(/Crossroads/)).toBeVisible();
  await app.inspectScreen('spreads');

  await app.pressButton(/Crossroads/);
  await app.pressButton('Start reading');
  await app.pressButton('Continue');
  await app.pressButton('Deal');

  expect((await getBoardCardNames(page)).map((name) => name.split(', ')[2])).toEqual(labels);
});

test('a dragged card snaps to a cell and swaps with the card there', async ({ app, page }) => {
  const getCard = (name: string) => page.getByRole('radio', { name });
  await app.open('/spreads/two-paths/duplicate');
  await app.pressButton('Next');
  const card = getCard('Card 1,');
  await expect(card).toHaveAccessibleName('Card 1, column 5, row 5');

  await dragBy(card, -60, 0);
  await expect(card).toHaveAccessibleName('Card 1, column 3, row 5');
  await dragBy(card, 88, -42);

  await expect(card).toHaveAccessibleName('Card 1, column 6, row 4');
  await expect(getCard('Card 2,')).toHaveAccessibleName('Card 2, column 3, row 5');
  await app.inspectScreen('wizard-freeform');
  await app.pressButton('Close the wizard');
  await expect(app.getText('Leave without saving?')).toBeVisible();
  await app.inspectScreen('wizard-leave');
});

test('a grid that cannot hold the cards gets a message by the field', async ({ app }) => {
  await app.open('/spreads/grand-tableau-8x4');
  await expect(app.getText('Positions')).toBeVisible();
  await app.inspectScreen('spread-grand-tableau');
  await app.pressButton('Duplicate');
  await app.pressButton('Next');
  await app.inspectScreen('wizard-grid');

  await app.pressButton('Fewer rows');

  await expect(app.getText(/4 × 8 holds only 32 cards/)).toBeVisible();
  await app.inspectScreen('wizard-grid-error');
});

test('a spread in use is deleted only together with its readings', async ({ app }) => {
  const spread = buildCustomSpread({ name: 'Should I stay where I am or go far away?' });
  const readings = ['first', 'second'].map((id) => buildReading({ id, spreadId: spread.id }));
  await app.open('/spreads/spread-1', { spreads: [spread], readings });
  await expect(app.getButton('Edit')).toBeVisible();
  await app.inspectScreen('spread-custom');

  await app.pressButton('Delete spread');
  await expect(app.getText(/is used by 2 readings/)).toBeVisible();
  await app.inspectScreen('spread-in-use');
  await app.pressButton('Delete readings too');

  await expect(app.getButton('New Spread')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton(/Spreads.*12 layouts/)).toBeVisible();
  await expect(app.getButton(/Saved Readings.*None yet/)).toBeVisible();
});
