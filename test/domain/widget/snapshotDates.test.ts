import { execFileSync } from 'node:child_process';

function simulateDevice(scenario: object, env = {}) {
  const args = [
    require.resolve('tsx/cli'),
    `${__dirname}/simulateDevice.ts`,
    JSON.stringify(scenario),
  ];
  return JSON.parse(
    execFileSync(process.execPath, args, { env: { ...process.env, ...env }, encoding: 'utf8' }),
  );
}

test('turns at local midnight on a 23-hour and a 25-hour day', () => {
  const { titles } = simulateDevice({
    timeZone: 'Europe/London',
    writtenAt: '2027-01-10T23:30Z',
    instants: ['2027-03-28T22:59Z', '2027-03-28T23:00Z', '2027-10-31T23:59Z', '2027-11-01T00:00Z'],
  });

  expect(titles).toEqual([
    'Sunday 28 March',
    'Monday 29 March',
    'Sunday 31 October',
    'Monday 1 November',
  ]);
});

test('keeps every day in a zone where daylight saving skips midnight', () => {
  const { dayCount, titles } = simulateDevice({
    timeZone: 'America/Santiago',
    writtenAt: '2027-01-10T00:00-03:00',
    instants: ['2027-09-04T23:59-04:00', '2027-09-05T01:00-03:00'],
  });

  expect({ dayCount, titles }).toEqual({
    dayCount: 368,
    titles: ['Saturday 4 September', 'Sunday 5 September'],
  });
});

test('has the local draw after travel moves the date back by two days', () => {
  const { titles } = simulateDevice({
    timeZone: 'Pacific/Kiritimati',
    writtenAt: '2027-01-10T00:10+14:00',
    laterTimeZone: 'Pacific/Pago_Pago',
    instants: ['2027-01-10T00:10+14:00'],
  });

  expect(titles).toEqual(['Friday 8 January']);
});

test('has a draw for 29 February', () => {
  const { urls } = simulateDevice({
    timeZone: 'UTC',
    writtenAt: '2027-06-01T12:00Z',
    instants: ['2028-02-29T12:00Z', '2028-03-01T00:00Z'],
  });

  expect(urls).toEqual(['cloverkey://daily/20280229', 'cloverkey://daily/20280301']);
});

test('has no draw after its 366th day', () => {
  const { titles } = simulateDevice({
    timeZone: 'UTC',
    writtenAt: '2027-01-10T12:00Z',
    instants: ['2028-01-10T23:59Z', '2028-01-11T00:00Z'],
  });

  expect(titles).toEqual(['Monday 10 January', null]);
});

test('uses Gregorian dates on a device with the Buddhist calendar', () => {
  const { calendar, urls } = simulateDevice(
    { timeZone: 'Asia/Bangkok', writtenAt: '2027-01-10T05:00Z', instants: ['2027-01-10T05:00Z'] },
    { LC_ALL: 'th_TH.UTF-8' },
  );

  expect({ calendar, urls }).toEqual({
    calendar: 'buddhist',
    urls: ['cloverkey://daily/20270110'],
  });
});
