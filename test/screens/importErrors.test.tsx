import { screen } from '@testing-library/react-native';
import JSZip from 'jszip';

import { MAX_FILE_BYTES } from '@/constants/limits';

import { createDocxFile, launchEmptyApp, pickFile, pressButton, pressOverlayButton } from '../app/appDriver';
import { buildQuestions, buildTikuText, countRows } from '../builders';
import { buildDocx } from '../documents/buildDocx';
import { createFakeFile } from '../fakeDevice';

const UNREADABLE = "This document can't be read";
const DAMAGED_TIKU = 'File is damaged or not a question bank';

it.each([
  [
    'a truncated .docx',
    async () => createFakeFile('a.docx', (await buildDocx(['Text'])).slice(0, 300)),
    UNREADABLE,
  ],
  ['an RTF file named .doc', () => createFakeFile('a.doc', '{\\rtf1 Text}'), UNREADABLE],
  ['an oversized file', () => ({ ...createFakeFile('a.docx', ''), size: MAX_FILE_BYTES + 1 }), UNREADABLE],
  [
    'a file whose provider fails',
    () => ({ ...createFakeFile(null, ''), readBytes: () => Promise.reject(new Error('denied')) }),
    UNREADABLE,
  ],
  [
    'a document without questions',
    async () => createFakeFile('a.docx', await buildDocx(['Dear Ada,'])),
    'No questions recognised in this document',
  ],
  ['a truncated .tiku', () => createFakeFile('a.tiku', buildTikuText().slice(0, 80)), DAMAGED_TIKU],
  ['an empty .tiku', () => createFakeFile('a.tiku', ''), DAMAGED_TIKU],
  [
    "another app's ZIP named .tiku",
    async () =>
      createFakeFile(
        'a.tiku',
        await new JSZip().file('bank.json', '{}').generateAsync({ type: 'uint8array' }),
      ),
    DAMAGED_TIKU,
  ],
])('refuses %s with its message', async (_, createFile, expectedMessage) => {
  const device = await launchEmptyApp();
  await pickFile(device, await createFile());
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await countRows(device.connection, 'banks')).toBe(0);
});

it.each([
  [{ bank: {} }, /^Its “bank” field is incomplete/],
  [{ questions: [...buildQuestions(2), {}] }, /^Question 3 is incomplete/],
])('names the invalid part of .tiku file %#', async (overrides, expectedMessage) => {
  await pickFile(await launchEmptyApp(), createFakeFile('a.tiku', buildTikuText(overrides)));
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('imports another file from the error screen', async () => {
  const device = await launchEmptyApp();
  await pickFile(device, createFakeFile('a.docx', 'not a document'));
  await screen.findByText(UNREADABLE);
  device.pickedFile = await createDocxFile(buildQuestions(1));
  await pressButton('Choose another file');
  await pressOverlayButton('Word document');
  expect(await screen.findByText('Review import')).toBeOnTheScreen();
});

it('stays in the library when the picker is cancelled', async () => {
  await pickFile(await launchEmptyApp(), null);
  expect(screen.getByText('No banks yet — import a Word document')).toBeOnTheScreen();
});
