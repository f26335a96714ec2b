import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  launchApp,
  launchWithBank,
  openBank,
  pressButton,
  pressElement,
  pressOverlayButton,
  typeText,
} from '../app/appDriver';
import { buildQuestions, CORRECT_OPTION, injectWriteFailure, seedBank, WRONG_OPTION } from '../builders';
import { createFakeDevice } from '../fakeDevice';

async function chooseMenuAction(label) {
  await pressButton('Options for Planets');
  await pressOverlayButton(label);
}

it('shows the figures and the resume point of a bank', async () => {
  await launchWithBank(buildQuestions(4), [CORRECT_OPTION, WRONG_OPTION]);
  expect(
    screen.getByLabelText('Planets, 4 questions, 25% mastery, 1 mistake, session to continue'),
  ).toBeOnTheScreen();
});

it("summarises today's practice", async () => {
  await launchWithBank(buildQuestions(4), [CORRECT_OPTION, WRONG_OPTION]);
  for (const label of ['Answers today: 2', 'Accuracy: 50%', 'Mistakes: 1']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('disables Mistakes mode for a bank without mistakes', async () => {
  await launchWithBank(buildQuestions(1));
  await openBank();
  expect(screen.getByRole('button', { name: 'Mistakes' })).toBeDisabled();
});

it('opens the bank menu on a long press', async () => {
  await launchWithBank(buildQuestions(1));
  await act(async () => fireGestureHandler(getByGestureTestId('longPress:Planets')));
  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
});

it('exports from the swipe action', async () => {
  const device = await launchWithBank(buildQuestions(1));
  await pressElement(screen.getByText('Export', { includeHiddenElements: true }));
  expect(device.cachedExports).toMatchObject([{ fileName: 'Planets.tiku' }]);
});

it('renames a bank', async () => {
  await launchWithBank(buildQuestions(1));
  await chooseMenuAction('Rename');
  await typeText('Bank name', 'Moons');
  await pressOverlayButton('Save');
  expect(screen.getByText('Moons')).toBeOnTheScreen();
});

it('keeps the typed name when a rename fails', async () => {
  const device = await launchWithBank(buildQuestions(1));
  await injectWriteFailure(device.connection, 'UPDATE ON banks');
  await chooseMenuAction('Rename');
  await typeText('Bank name', 'Moons');
  await pressButton('Save');
  expect(screen.getByText(/^Not enough storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bank name')).toHaveDisplayValue('Moons');
});

it.each([
  ['Delete', 'No banks yet — import a Word document'],
  ['Cancel', 'Planets'],
])('follows %s in the delete confirmation', async (buttonName, expectedText) => {
  await launchWithBank(buildQuestions(1));
  await chooseMenuAction('Delete');
  await pressOverlayButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('reloads a screen whose data could not be read', async () => {
  const device = await launchWithBank(buildQuestions(1));
  jest.spyOn(device.connection, 'readRows').mockRejectedValueOnce(new Error('disk I/O error'));
  await openBank();
  await pressButton('Retry');
  expect(screen.getByLabelText('Questions: 1')).toBeOnTheScreen();
});

it('opens the untouched library on Retry after the database failed to open', async () => {
  const device = await createFakeDevice();
  await seedBank(device.context, buildQuestions(1));
  jest
    .spyOn(device.services, 'openConnection')
    .mockRejectedValueOnce(new Error('unable to open database file'));
  await launchApp(device);
  expect(screen.getByText("Your library can't be opened")).toBeOnTheScreen();

  await pressButton('Retry');
  expect(await screen.findByText('Planets')).toBeOnTheScreen();
});
