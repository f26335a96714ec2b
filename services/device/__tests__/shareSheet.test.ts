import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from '../shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareFile(overrides = {}) {
  await shareSheet.shareFile({ bankId: 'bank-1', fileName: 'Biology.tiku', text: '{}', ...overrides });
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => shareAsync.mockReset());
afterEach(() => jest.restoreAllMocks());

describe('shareFile', () => {
  it("shares a percent-encoded URL in the bank's cache directory", async () => {
    const file = await shareFile({ fileName: '题库 (2).tiku' });
    expect(file.uri).toBe(`${Paths.cache.uri}exports/bank-1/%E9%A2%98%E5%BA%93%20(2).tiku`);
  });

  it('writes text to the shared file', async () => {
    const file = await shareFile({ text: '{"name":"题库"}' });
    expect(await file.text()).toBe('{"name":"题库"}');
  });

  it('replaces an earlier export of the same name', async () => {
    await shareFile({ text: 'the first export' });
    const file = await shareFile({ text: 'second' });
    expect(await file.text()).toBe('second');
  });

  it('rejects without opening the sheet when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await expect(shareFile()).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('resolves when a sheet is already open', async () => {
    shareAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_SHARING_IN_PROGRESS' }));
    await expect(shareFile()).resolves.toBeInstanceOf(File);
  });

  it('rejects when the sheet fails to open', async () => {
    shareAsync.mockRejectedValue(new Error('Failed to share the file'));
    await expect(shareFile()).rejects.toThrow('Failed to share');
  });
});

describe('deleteExportedFiles', () => {
  it('deletes the exports from before and after a rename', async () => {
    const files = [await shareFile({ fileName: 'Old.tiku' }), await shareFile({ fileName: 'New.tiku' })];
    await shareSheet.deleteExportedFiles('bank-1');
    expect(files.map((file) => file.exists)).toEqual([false, false]);
  });

  it("keeps another bank's export of the same name", async () => {
    await shareFile({ bankId: 'bank-1' });
    const otherFile = await shareFile({ bankId: 'bank-10' });
    await shareSheet.deleteExportedFiles('bank-1');
    expect(otherFile.exists).toBe(true);
  });

  it('resolves for a bank that was never exported', async () => {
    await expect(shareSheet.deleteExportedFiles('bank-2')).resolves.toBeUndefined();
  });
});
