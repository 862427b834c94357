import fc from 'fast-check';

import { getExportFileName } from '@/domain/export/getExportFileName';

const createdAt = new Date(2027, 0, 10, 23, 59).getTime();

test.each([
  ['Grand Tableau', 'Grand Tableau'],
  ['Grand Tableau 8×4+4', 'Grand Tableau 8×4+4'],
  ['Past, Present, Future', 'Past, Present, Future'],
  ['Yes/No: what now?', 'Yes No what now'],
  ['../../.hidden', 'hidden'],
  ['100% #love [new]', '100 love new'],
  ['Cafe\u0301 ❤️ Любовь 爱情', 'Café Любовь 爱情'],
  ['Year\u202Egnp.exe', 'Year gnp exe'],
  ['🍀🔑', 'Lenormand'],
])('names the export of the spread %j "%s" with its local date', (title, expectedTitle) => {
  expect(getExportFileName({ title, createdAt }, 'pdf')).toBe(`${expectedTitle} 2027-01-10.pdf`);
});

test('shortens a title of 4-byte letters to fit a 255-byte name', () => {
  const fileName = getExportFileName({ title: '𠮷'.repeat(100), createdAt }, 'png');

  expect(fileName).toBe(`${'𠮷'.repeat(50)} 2027-01-10.png`);
});

test('never returns a separator, a reserved character or a leading dot', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (title) => {
      expect(getExportFileName({ title, createdAt }, 'pdf')).toMatch(
        /^[^\s.][^\\/:*?"<>|\p{C}]* 2027-01-10\.pdf$/u,
      );
    }),
    { seed: 7 },
  );
});
