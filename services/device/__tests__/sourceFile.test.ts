import { File } from 'expo-file-system';

import { createSourceFile } from '../sourceFile';
import { CONTAINER_URI, writeMockFile } from './mockFiles';

const INBOX_URI = `${CONTAINER_URI}/Documents/Inbox/Biology.tiku`;
const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/msf%3A1042';

afterEach(() => jest.restoreAllMocks());

describe('name', () => {
  it.each([
    [`${CONTAINER_URI}/Documents/Inbox/First%20aid%20100%25.DOC`, 'First aid 100%.DOC'],
    ['content://chat.files/cache/%E9%A2%98%E5%BA%93.docx', '题库.docx'],
    ['content://storage.documents/document/primary%3ADownload%2FBiology.tiku', 'Biology.tiku'],
    [CONTENT_URI, null],
    ['content://mail.provider/messages/7/attachments/0.1', null],
  ])('of %s is %s', (uri, expected) => {
    expect(createSourceFile(uri).name).toBe(expected);
  });

  it('is displayName when one is given', () => {
    expect(createSourceFile(CONTENT_URI, 'Biology.docx').name).toBe('Biology.docx');
  });
});

describe('size', () => {
  it('is the byte count', () => {
    writeMockFile(CONTENT_URI);
    expect(createSourceFile(CONTENT_URI).size).toBe(4);
  });

  it.each([0, null])('is null when the provider reports %s', (reportedSize) => {
    jest.spyOn(File.prototype, 'size', 'get').mockReturnValue(reportedSize);
    expect(createSourceFile(CONTENT_URI).size).toBeNull();
  });
});

describe.each([INBOX_URI, CONTENT_URI])('readBytes of %s', (uri) => {
  it('returns a file that is shorter than maxByteCount', async () => {
    writeMockFile(uri);
    expect([...(await createSourceFile(uri).readBytes(100))]).toEqual([1, 2, 3, 4]);
  });

  it('stops at maxByteCount', async () => {
    writeMockFile(uri);
    expect([...(await createSourceFile(uri).readBytes(2))]).toEqual([1, 2]);
  });

  it('rejects when the file is gone', async () => {
    writeMockFile(uri).delete();
    await expect(createSourceFile(uri).readBytes(100)).rejects.toThrow('does not exist');
  });
});

describe('readBytes', () => {
  it('reads a content provider that supports no file handle', async () => {
    writeMockFile('content://chat.files/item/7');
    jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error('File handle is not supported');
    });
    expect(await createSourceFile('content://chat.files/item/7').readBytes(100)).toHaveLength(4);
  });

  it('keeps the spelling of a content URI, because the read grant is for that exact URI', async () => {
    const uri = 'content://10@storage.documents/document/primary%3A%E9%A2%98%20(1).docx?account=2';
    writeMockFile(uri);
    const readSpy = jest.spyOn(File.prototype, 'bytes');
    await createSourceFile(uri).readBytes(100);
    expect(readSpy.mock.contexts[0].uri).toBe(uri);
  });

  it('rejects for a URI with malformed percent-encoding', async () => {
    await expect(createSourceFile('content://chat.files/100%.docx').readBytes(8)).rejects.toThrow(URIError);
  });
});

describe('deleteCopy', () => {
  it.each([
    ['an Inbox copy', INBOX_URI],
    ['an Inbox copy under /private', 'file:///private/mock/Documents/Inbox/%E9%A2%98%E5%BA%93.tiku'],
    ['a picked copy', 'file:///private/mock/tmp/app.quizleaf.mobile-Inbox/First%20aid.doc'],
  ])('deletes %s', (_description, uri) => {
    const file = writeMockFile(uri);
    createSourceFile(uri).deleteCopy();
    expect(file.exists).toBe(false);
  });

  it.each([
    ["a document provider's original", CONTENT_URI],
    ["a file in another app's Inbox", 'file:///private/other/Documents/Inbox/Biology.tiku'],
    ['the database', `${CONTAINER_URI}/Documents/SQLite/quizleaf.db`],
    ['a file behind an encoded ".."', `${CONTAINER_URI}/Documents/Inbox/..%2FSQLite%2Fquizleaf.db`],
  ])('keeps %s', (_description, uri) => {
    const file = writeMockFile(uri);
    createSourceFile(uri).deleteCopy();
    expect(file.exists).toBe(true);
  });

  it('does not throw when the copy is already deleted', () => {
    writeMockFile(INBOX_URI).delete();
    expect(createSourceFile(INBOX_URI).deleteCopy).not.toThrow();
  });
});
