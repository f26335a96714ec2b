import { buildQuestions, CORRECT_OPTION, seedBank, seedSession, WRONG_OPTION } from '@/test/builders';
import { createFakeDevice } from '@/test/fakeDevice';

import { loadRecentTotals, loadStatistics } from '../loadStatistics';

// jest.config.js sets the time zone to America/New_York.

let device;

beforeEach(async () => {
  device = await createFakeDevice();
});

async function answerAt(isoTime, optionTexts) {
  device.currentTime = Date.parse(isoTime);
  await seedSession(device.context, await seedBank(device.context, buildQuestions(3)), optionTexts);
}

it('sums a day over all banks', async () => {
  await answerAt('2027-01-07T09:00-05:00', [CORRECT_OPTION, WRONG_OPTION]);
  await answerAt('2027-01-07T10:00-05:00', [CORRECT_OPTION]);
  expect(await loadRecentTotals(device.context, 1)).toEqual([
    { day: '2027-01-07', answerCount: 3, correctCount: 2 },
  ]);
});

it('counts a late answer on the local day, not the UTC day', async () => {
  await answerAt('2027-01-07T23:59-05:00', [CORRECT_OPTION]);
  expect(await loadRecentTotals(device.context, 1)).toMatchObject([{ day: '2027-01-07', answerCount: 1 }]);
});

it('covers exactly the last 30 days', async () => {
  await answerAt('2026-12-08T12:00-05:00', [CORRECT_OPTION, CORRECT_OPTION]);
  await answerAt('2026-12-09T12:00-05:00', [CORRECT_OPTION]);
  device.currentTime = Date.parse('2027-01-07T12:00-05:00');
  const { dailyTotals } = await loadStatistics(device.context);
  expect(dailyTotals.map((total) => total.answerCount)).toEqual([1, ...Array(29).fill(0)]);
});

it.each([
  ['a 23-hour day', '2027-03-15T00:30-04:00', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['a 25-hour day', '2027-11-07T23:30-05:00', ['2027-11-05', '2027-11-06', '2027-11-07']],
])('lists each date once across %s', async (_, isoTime, expectedDays) => {
  device.currentTime = Date.parse(isoTime);
  expect((await loadRecentTotals(device.context, 3)).map((total) => total.day)).toEqual(expectedDays);
});
