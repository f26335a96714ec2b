import { screen } from '@testing-library/react-native';

import { launchApp, openTab, pressButton } from '../app/appDriver';
import { answerByText, buildQuestion, seedBank, seedSession, WRONG_OPTION } from '../builders';
import { createFakeDevice } from '../fakeDevice';

beforeEach(async () => {
  const device = await createFakeDevice();
  const { context } = device;
  const moonsId = await seedBank(context, [buildQuestion({ stem: 'Stem on moons?' })], 'Moons');
  await seedSession(context, moonsId, [WRONG_OPTION]);
  const planetsId = await seedBank(context, [
    buildQuestion({ stem: 'Stem missed once?' }),
    buildQuestion({ stem: 'Stem missed twice?', explanation: 'It outweighs the rest.' }),
  ]);
  await seedSession(context, planetsId, [WRONG_OPTION, WRONG_OPTION]);
  await answerByText(context, await seedSession(context, planetsId, []), 1, WRONG_OPTION);
  await launchApp(device);
  await openTab('Mistakes');
});

function listStems() {
  return screen.queryAllByText(/^Stem/).map((element) => element.props.children);
}

it('lists the first group by wrong count', () => {
  expect(listStems()).toEqual(['Stem missed twice?', 'Stem missed once?']);
});

it('collapses a group', async () => {
  await pressButton('Planets, 2 mistakes');
  expect(listStems()).toEqual([]);
});

it('expands a group', async () => {
  await pressButton('Moons, 1 mistake');
  expect(listStems()).toContain('Stem on moons?');
});

it('shows the correct answer and the explanation of an entry', async () => {
  await pressButton(/^Stem missed twice/);
  expect(screen.getByText('Correct answer: B')).toBeOnTheScreen();
  expect(screen.getByText('It outweighs the rest.')).toBeOnTheScreen();
});

it('asks before Retrain replaces an open session', async () => {
  await pressButton('Retrain Planets');
  expect(screen.getByText('This replaces your Sequential session at 1/2')).toBeOnTheScreen();
});

describe('Remove from book', () => {
  beforeEach(async () => {
    await pressButton(/^Stem missed twice/);
    await pressButton('Remove from book');
  });

  it('removes the entry', () => {
    expect(listStems()).toEqual(['Stem missed once?']);
  });

  it('leaves mastery unchanged', async () => {
    await openTab('Stats');
    expect(screen.getByLabelText('Planets: 0%')).toBeOnTheScreen();
  });
});
