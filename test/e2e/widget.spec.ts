import { buildCustomDeck } from '@test/factories/buildCustomDeck';

import { expect, test } from './support/fixtures';

test('acceptance check 10: the widget matches Home, and both change with the date', async ({
  app,
  page,
}) => {
  await app.open('/');
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.reload();
  const phone = page.frameLocator('iframe');
  await expect(app.getButton('Cards for Sunday 10 January: Cross, Rider, Child')).toBeVisible();
  await expect(phone.getByLabel('Today’s cards: Cross, Rider, Child')).toBeVisible();

  await page.getByLabel('Date', { exact: true }).fill('2027-01-11');

  await expect(phone.getByLabel('Today’s cards: Scythe, House, Tree')).toBeVisible();
  await app.pressButton('Cards for Monday 11 January: Scythe, House, Tree');
  await expect(phone.getByRole('button', { name: /^Position 1.*Scythe/ })).toBeVisible();
});

test('the widget deck is chosen in Settings and survives a restart', async ({ app, page }) => {
  await app.open('/settings');
  await app.pressButton(/^Home Screen widget/);
  await app.inspectScreen('widget-settings');
  const nocturne = page.getByRole('radio', { name: 'Nocturne' }).filter({ visible: true });

  await nocturne.click();
  await expect(nocturne).toBeChecked();
  await page.reload();

  await expect(nocturne).toBeChecked();
});

test('the widget settings explain an incomplete deck and a failed update', async ({
  app,
  page,
}) => {
  await app.open('/settings/widget', {
    decks: [buildCustomDeck({ cardCount: 0, name: 'Grandmother’s hand-painted Lenormand 1952' })],
    settings: { widgetDeckId: 'deck-1' },
  });
  await app.setFault('storageFull');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('your phone is out of space');
  await app.inspectScreen('widget-settings-error');

  await app.setFault('storageFull', false);
  await app.pressButton('Retry');

  await expect(page.getByRole('alert')).toBeHidden();
});
