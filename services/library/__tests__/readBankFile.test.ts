import { MAX_FILE_BYTES } from '@/constants/limits';
import { buildDocumentLines, buildQuestions, buildTikuText } from '@/test/builders';
import { buildDocx } from '@/test/documents/buildDocx';
import { createFakeDevice, createFakeFile } from '@/test/fakeDevice';

import { readBankFile } from '../readBankFile';

async function readFile(file) {
  const { context } = await createFakeDevice();
  return readBankFile(context, { file, pickedKind: null }, jest.fn(), () => false);
}

it('identifies a .tiku without a name by its bytes', async () => {
  expect(await readFile(createFakeFile(null, buildTikuText()))).toMatchObject({ sourceType: 'tiku' });
});

it('identifies a .docx with the wrong extension by its bytes', async () => {
  const bytes = await buildDocx(buildDocumentLines(buildQuestions(1)));
  expect(await readFile(createFakeFile('bank.doc', bytes))).toMatchObject({ sourceType: 'docx' });
});

it('refuses an oversized file without reading it', async () => {
  const file = { ...createFakeFile('large.docx', ''), size: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
  await expect(readFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('refuses an oversized file whose size is unknown', async () => {
  const file = { ...createFakeFile('large.docx', new Uint8Array(MAX_FILE_BYTES + 10)), size: null };
  await expect(readFile(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

it.each([
  ['a valid', buildTikuText()],
  ['a damaged', '{'],
])('deletes the temporary copy of %s file', async (_, text) => {
  const file = createFakeFile('bank.tiku', text);
  await readFile(file).catch(() => undefined);
  expect(file.isCopyDeleted).toBe(true);
});
