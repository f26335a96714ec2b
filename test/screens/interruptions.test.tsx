import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  flushUpdates,
  createTikuFile,
  launchEmptyApp,
  launchPractice,
  launchPreview,
  launchWithBank,
  openBank,
  pickFile,
  pressButton,
  pressOverlayButton,
  sendIncomingFile,
  typeText,
} from '../app/appDriver';
import { canPresentModal } from '../app/FakeModal';
import { buildDocumentLines, buildQuestions } from '../builders';

/** Presses buttonName, and holds the transaction that it starts until interruptWrite has finished. */
async function runDuringWrite({ connection }, buttonName, interruptWrite) {
  const { runScript } = connection;
  let releaseWrite;
  const release = new Promise((resolve) => (releaseWrite = resolve));
  connection.runScript = (sql) => release.then(() => runScript(sql));
  await pressButton(buttonName);
  await interruptWrite();
  releaseWrite();
  await flushUpdates();
}

it('stays in the library when a .tiku confirmation is closed during its write', async () => {
  const device = await launchEmptyApp();
  await sendIncomingFile(device, createTikuFile({ bank: { name: 'Moons' } }));
  await runDuringWrite(device, 'Import', () => pressButton('Close'));
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

it('stays in the library when the user leaves while a session starts', async () => {
  const device = await launchWithBank(buildQuestions(1));
  await openBank();
  await runDuringWrite(device, 'Shuffled', () => pressButton('Back'));
  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

it('keeps a file that arrives while the editor saves', async () => {
  const device = await launchWithBank(buildQuestions(1));
  await openBank();
  await pressButton('Browse questions');
  await pressButton(/Stem 1/);
  await runDuringWrite(device, 'Save', () =>
    sendIncomingFile(device, createTikuFile({ bank: { name: 'Moons' } })),
  );
  expect(screen.getByText('Shared bank')).toBeOnTheScreen();
});

it('withdraws the discard dialog once the import is saved', async () => {
  const device = await launchPreview(buildDocumentLines(buildQuestions(1)));
  await runDuringWrite(device, /^Save/, () => pressButton('Close'));
  expect(await screen.findByLabelText('Questions: 1')).toBeOnTheScreen();
});

it('shows a name whose dialog was dismissed during the write', async () => {
  const device = await launchWithBank(buildQuestions(1));
  await pressButton('Options for Planets');
  await pressOverlayButton('Rename');
  await typeText('Bank name', 'Moons');
  await runDuringWrite(device, 'Save', () => pressOverlayButton('Cancel'));
  expect(screen.getByText('Moons')).toBeOnTheScreen();
});

it('keeps a file that arrives while the picker is open', async () => {
  const device = await launchEmptyApp();
  let resolvePicker;
  await pickFile(device, new Promise((resolve) => (resolvePicker = resolve)));
  await sendIncomingFile(device, createTikuFile({ bank: { name: 'Incoming' } }));
  resolvePicker(createTikuFile({ bank: { name: 'Picked' } }));
  await flushUpdates();
  await pressButton('Close');
  expect(screen.getByText('Incoming')).toBeOnTheScreen();
});

it('shows dialogs again after iOS has refused one', async () => {
  await launchPractice(buildQuestions(1));
  canPresentModal.mockReturnValueOnce(false);
  await pressButton('Close');
  await waitForElementToBeRemoved(() => screen.getByTestId('modal'));
  await pressButton('Close');
  expect(screen.getByText('Leave session? Progress is saved.')).toBeOnTheScreen();
});

it('completes a dialog on Android, which sends no dismissal event', async () => {
  await launchPractice(buildQuestions(1));
  await pressButton('Close');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressOverlayButton('Leave').finally(platform.restore);
  expect(screen.getByText('Continue · Sequential 1/1')).toBeOnTheScreen();
});
