import { expect, test } from './support/fixtures';

const STATES = [
  { fault: 'readsHang', stateName: 'loading', role: 'progressbar', name: 'Loading' },
  { fault: 'readsFail', stateName: 'load-error', role: 'button', name: 'Retry' },
];
const SCREENS = [
  { screenName: 'board', startPath: '/', buttonNames: [/Today’s cards/] },
  { screenName: 'practice', startPath: '/course', buttonNames: [/^Practice/] },
  {
    screenName: 'card-notes',
    startPath: '/',
    buttonNames: [/^Meanings/, /1 · Rider/, /^Your notes/],
  },
  { screenName: 'saved-pairs', startPath: '/', buttonNames: [/^Pairing/, 'Saved pairs'] },
];

for (const { screenName, startPath, buttonNames } of SCREENS) {
  for (const { fault, stateName, role, name } of STATES) {
    test(`${screenName} shows its ${stateName} state`, async ({ app, page }) => {
      await app.open(startPath);
      await app.getButton(buttonNames[0]).first().waitFor();
      await app.setFault(fault);

      for (const buttonName of buttonNames) await app.getButton(buttonName).first().click();

      await expect(page.getByRole(role, { name })).toBeVisible();
      await app.inspectScreen(`${screenName}-${stateName}`);
    });
  }
}
