import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { filePicker } from '../filePicker';
import { writeMockFile } from './mockFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/17';
const DOC_TYPE = 'application/msword';
const DOCX_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

function mockPickedFile(name) {
  writeMockFile(CONTENT_URI);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: CONTENT_URI, name, size: null }] });
}

beforeEach(() => getDocumentAsync.mockReset().mockResolvedValue({ canceled: true, assets: null }));
afterEach(() => jest.restoreAllMocks());

it('resolves to null when the user cancels', async () => {
  expect(await filePicker.pickFile('word')).toBeNull();
});

it("returns the provider's display name", async () => {
  mockPickedFile('计算机 100%.docx');
  expect((await filePicker.pickFile('word')).name).toBe('计算机 100%.docx');
});

it('returns a null name when the provider gives none', async () => {
  mockPickedFile(null);
  expect((await filePicker.pickFile('word')).name).toBeNull();
});

it('returns the bytes of the picked file', async () => {
  mockPickedFile('Biology.docx');
  const sourceFile = await filePicker.pickFile('word');
  expect([...(await sourceFile.readBytes(100))]).toEqual([1, 2, 3, 4]);
});

it('makes no copy in the cache directory', async () => {
  await filePicker.pickFile('word');
  expect(getDocumentAsync.mock.lastCall[0].copyToCacheDirectory).toBe(false);
});

it.each([
  ['ios', 'word', [DOC_TYPE, DOCX_TYPE]],
  ['android', 'word', [DOC_TYPE, DOCX_TYPE, 'application/octet-stream']],
  ['ios', 'tiku', ['*/*']],
  ['android', 'tiku', ['*/*']],
])('on %s filters kind=%s by %j', async (platform, kind, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await filePicker.pickFile(kind);
  expect(getDocumentAsync.mock.lastCall[0].type).toEqual(expected);
});

it('resolves to null when a picker is already open', async () => {
  getDocumentAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PICKING_IN_PROGRESS' }));
  expect(await filePicker.pickFile('word')).toBeNull();
});

it('rejects when the provider fails', async () => {
  getDocumentAsync.mockRejectedValue(new Error('Failed to read the selected document.'));
  await expect(filePicker.pickFile('word')).rejects.toThrow('Failed to read');
});
