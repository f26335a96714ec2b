import { screen } from '@testing-library/react-native';

import {
  createDocxFile,
  createTikuFile,
  launchApp,
  launchEmptyApp,
  launchPractice,
  launchPreview,
  launchWithBank,
  pickFile,
  pressButton,
  pressOverlayButton,
  sendIncomingFile,
  typeText,
} from '../app/appDriver';
import { buildDocumentLines, buildQuestions } from '../builders';
import { createFakeDevice } from '../fakeDevice';
import { limitDiskSpace, restoreDiskSpace } from '../memoryConnection';

it('confirms a .tiku that launched the app', async () => {
  const device = await createFakeDevice();
  device.launchFile = createTikuFile();
  await launchApp(device);
  expect(screen.getByRole('heading', { name: 'Planets' })).toBeOnTheScreen();
  expect(screen.getByText('2 questions')).toBeOnTheScreen();
});

it('numbers the name of a picked .tiku that clashes', async () => {
  await pickFile(await launchWithBank(buildQuestions(1)), createTikuFile(), '.tiku file');
  await pressButton('Import');
  await pressButton('Back');
  expect(screen.getByLabelText(/^Planets \(2\), 2 questions/)).toBeOnTheScreen();
});

it('retries a .tiku import after a full disk', async () => {
  const device = await launchEmptyApp();
  await sendIncomingFile(device, createTikuFile({ questions: buildQuestions(100) }));
  await limitDiskSpace(device.connection);
  await pressButton('Import');
  expect(screen.getByText('Not enough storage — free space and tap Import again')).toBeOnTheScreen();

  await restoreDiskSpace(device.connection);
  await pressButton('Import');
  expect(screen.getByLabelText('Questions: 100')).toBeOnTheScreen();
});

it('keeps an open session below an incoming .tiku', async () => {
  const device = await launchPractice(buildQuestions(3));
  await pressButton('Next');
  await sendIncomingFile(device, createTikuFile());
  await pressButton('Import');
  await pressButton('Back');
  expect(screen.getByText('2/3')).toBeOnTheScreen();
});

it('keeps an edited preview below an incoming Word file', async () => {
  const device = await launchPreview(buildDocumentLines(buildQuestions(1)));
  await typeText('Bank name', 'Edited name');
  await sendIncomingFile(device, await createDocxFile(buildQuestions(2)));
  await screen.findByText('Save 2 questions');
  await pressButton('Close');
  await pressOverlayButton('Discard');
  expect(screen.getByLabelText('Bank name')).toHaveDisplayValue('Edited name');
});

it('dismisses an open dialog for an incoming file', async () => {
  const device = await launchPractice(buildQuestions(1));
  await pressButton('Close');
  await sendIncomingFile(device, createTikuFile());
  expect(await screen.findByText('Shared bank')).toBeOnTheScreen();
});
