import { Socket } from 'node:net';

import { screen } from '@testing-library/react-native';

import { parseDocument } from '@/services/import/parseDocument';
import { listBanks } from '@/services/storage/bankRepository';
import { listQuestions } from '@/services/storage/questionRepository';

import {
  answerQuestions,
  createDocxFile,
  launchApp,
  launchEmptyApp,
  launchWithBank,
  listCheckedLabels,
  listOptionLabels,
  openBank,
  openPreview,
  openTab,
  pickFile,
  pressButton,
  pressElement,
  pressOption,
  pressOverlayButton,
  sendIncomingFile,
} from '../app/appDriver';
import {
  buildQuestion,
  buildQuestions,
  buildTikuText,
  CORRECT_OPTION,
  countRows,
  WRONG_OPTION,
} from '../builders';
import { readFixture } from '../documents/readFixture';
import { createFakeDevice, createFakeFile } from '../fakeDevice';

async function missSecondQuestion() {
  await launchWithBank(buildQuestions(3));
  await openBank();
  await pressButton('Sequential');
  await answerQuestions([CORRECT_OPTION, WRONG_OPTION, CORRECT_OPTION]);
  await pressButton('Finish');
  await pressButton('Done');
  await pressButton('Back');
  await openTab('Mistakes');
}

it('1. imports a .docx with inline answers', async () => {
  const device = await launchEmptyApp();
  await openPreview(device, await createDocxFile(buildQuestions(3)));
  expect(listCheckedLabels()).toEqual(['B. Jupiter', 'B. Jupiter', 'B. Jupiter']);

  await pressButton('Save 3 questions');
  await pressButton('Back');
  expect(screen.getByLabelText(/% mastery/)).toHaveAccessibleName(/^Planets, 3 questions/);
});

it('2. reads a trailing answer key from a .doc', async () => {
  const device = await launchEmptyApp();
  await openPreview(device, createFakeFile('answer-key.doc', readFixture('answer-key.doc')));

  expect(screen.getAllByText(/ choice$/)[0]).toHaveTextContent('Multiple choice');
  expect(listCheckedLabels().map((label) => label[0])).toEqual(['A', 'C', 'B', 'D']);
});

it('3. blocks Save until a missing answer is picked', async () => {
  const device = await launchEmptyApp();
  await openPreview(device, await createDocxFile([buildQuestion({ correct: [] })]));
  expect(screen.getByText('No answer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save 1 question' })).toBeDisabled();

  await pressOption(CORRECT_OPTION);
  expect(screen.getByRole('button', { name: 'Save 1 question' })).toBeEnabled();
});

it('4. adds a missed question to the mistake book', async () => {
  await missSecondQuestion();

  expect(screen.getByLabelText('Planets, 1 mistake')).toBeOnTheScreen();
  expect(screen.getByText('Stem 2?')).toBeOnTheScreen();
});

it('5. clears a mistake that is retrained correctly', async () => {
  await missSecondQuestion();
  await pressButton('Retrain Planets');
  await pressOption(CORRECT_OPTION);
  await pressButton('Finish');
  await pressButton('Done');

  expect(screen.getByText('No mistakes — nice work')).toBeOnTheScreen();
});

it('6. shows the same shuffled order and the earlier answer, read-only, on Previous', async () => {
  const device = await launchWithBank(buildQuestions(10));
  await openBank();
  await pressButton('Shuffled');
  await answerQuestions([CORRECT_OPTION, WRONG_OPTION]);
  const expectedLabels = listOptionLabels();
  expect(expectedLabels).not.toEqual(['A. Mars, wrong', 'B. Jupiter, correct', 'C. Venus', 'D. Saturn']);
  await pressButton('Next');
  await pressOption(CORRECT_OPTION);

  await pressButton('Previous');
  await pressOption(CORRECT_OPTION);
  expect(listOptionLabels()).toEqual(expectedLabels);
  expect(await countRows(device.connection, 'attempts')).toBe(3);
});

it('7. resumes at question 6 after leaving at 5/10', async () => {
  await launchWithBank(buildQuestions(10));
  await openBank();
  await pressButton('Sequential');
  await answerQuestions(Array(5).fill(CORRECT_OPTION));
  expect(screen.getByText('5/10')).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByText('Leave session? Progress is saved.')).toBeOnTheScreen();
  await pressOverlayButton('Leave');
  await pressButton('Back');
  await openBank();
  await pressButton('Continue · Sequential 6/10');
  expect(screen.getByText('6/10')).toBeOnTheScreen();
  expect(screen.getByText('Stem 6?')).toBeOnTheScreen();
});

it('8. restores an identical bank from its exported .tiku', async () => {
  const questions = [
    buildQuestion({ explanation: 'It is “huge”.\n木星最大。' }),
    buildQuestion({ type: 'multiple', correct: [1, 3] }),
    buildQuestion({ type: 'truefalse', options: ['True', 'False'] }),
  ];
  const device = await launchWithBank(questions);
  await openBank();
  await pressButton('Export');
  const [{ fileName, text }] = device.cachedExports;
  await pressButton('Bank options');
  await pressOverlayButton('Delete');
  await pressOverlayButton('Delete');
  await sendIncomingFile(device, createFakeFile(fileName, text));
  await pressButton('Import');

  const banks = await listBanks(device.context.database);
  expect(banks).toMatchObject([{ name: 'Planets', sourceType: 'tiku' }]);
  expect(await listQuestions(device.context.database, banks[0].id)).toMatchObject(questions);
});

it('9. refuses a .tiku from a newer version', async () => {
  const device = await launchEmptyApp();
  await sendIncomingFile(device, createFakeFile('future.tiku', buildTikuText({ version: 99 })));

  expect(screen.getByText('This file was made by a newer version; update the app')).toBeOnTheScreen();
  expect(await countRows(device.connection, 'banks')).toBe(0);
});

it('10. imports, practises and shows statistics without the network', async () => {
  const accessNetwork = jest.fn();
  Object.assign(globalThis, {
    fetch: accessNetwork,
    XMLHttpRequest: accessNetwork,
    WebSocket: accessNetwork,
  });
  const connectSpy = jest.spyOn(Socket.prototype, 'connect').mockImplementation(accessNetwork);

  const device = await launchEmptyApp();
  await openPreview(device, await createDocxFile(buildQuestions(2)));
  await pressButton('Save 2 questions');
  await pressButton('Shuffled');
  await answerQuestions([CORRECT_OPTION, WRONG_OPTION]);
  await pressButton('Finish');
  await pressButton('Done');
  await pressButton('Back');
  await openTab('Stats');
  connectSpy.mockRestore();

  expect(screen.getByText('Today · 50%')).toBeOnTheScreen();
  expect(accessNetwork).not.toHaveBeenCalled();
});

it('11. grades against an answer corrected in the question browser', async () => {
  await launchWithBank([buildQuestion({ correct: [0] })]);
  await openBank();
  await pressButton('Browse questions');
  await pressButton(/Which planet/);
  await pressElement(screen.getByLabelText('Option B is correct'));
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Sequential');
  await pressOption(CORRECT_OPTION);

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

it('12. shows progress on 2,000 questions and stops the parser on Cancel', async () => {
  const device = await createFakeDevice();
  const parseSpy = jest.fn(parseDocument);
  device.services.parseDocument = parseSpy;
  await launchApp(device);
  await pickFile(device, await createDocxFile(buildQuestions(2000)));

  await screen.findByText(/^[1-9][\d,]* of 12,000 paragraphs$/, {}, { interval: 1 });
  await pressElement(screen.getByRole('button', { name: 'Cancel' }));

  await expect(parseSpy.mock.results[0].value).rejects.toMatchObject({ code: 'cancelled' });
  expect(screen.getByText('No banks yet — import a Word document')).toBeOnTheScreen();
});
