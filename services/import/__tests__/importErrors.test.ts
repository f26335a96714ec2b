import { MAX_FILE_BYTES } from '@/constants/limits';
import {
  buildDocx,
  buildDocxFromXml,
  buildZip,
  createDocxParts,
  createRelationshipsXml,
} from '@/test/documents/buildDocx';
import { buildZipBomb, ZIP_BOMB_SIZE } from '@/test/documents/buildZipBomb';
import {
  DIRECTORY_ENTRY,
  FAT_ENTRY_SIZE,
  FIB,
  findFibOffset,
  findMainStreamEntryOffset,
  findSectorOffset,
  HEADER,
} from '@/test/documents/compoundFileOffsets';
import { readDocument } from '@/test/documents/readDocument';
import { readFixture } from '@/test/documents/readFixture';

import { CONTENT_LIMITS } from '../contentLimits';

function expectImportError(bytes, code) {
  return expect(readDocument(bytes)).rejects.toMatchObject({ name: 'ImportError', code });
}

describe('files of other formats', () => {
  it.each([
    ['rtf', '{\\rtf1\\ansi Hello}'],
    ['html', '<html xmlns:w="urn:schemas-microsoft-com:office:word">'],
    ['wordXml', '<?xml version="1.0"?><?mso-application progid="Word.Document"?>'],
    ['notWordDocument', '%PDF-1.7'],
    ['notWordDocument', '1. Plain text'],
    ['damaged', ''],
  ])('reports %s for %j', (code, content) => expectImportError(Buffer.from(content), code));

  it('refuses an OpenDocument text', async () => {
    const bytes = await buildZip({
      mimetype: 'application/vnd.oasis.opendocument.text',
      'content.xml': '<a/>',
    });
    await expectImportError(bytes, 'notWordDocument');
  });

  it('refuses an .xlsx workbook', async () => {
    const bytes = await buildZip({
      '_rels/.rels': createRelationshipsXml({ officeDocument: 'xl/workbook.xml' }),
      'xl/workbook.xml': '<workbook><sheets/></workbook>',
    });
    await expectImportError(bytes, 'notWordDocument');
  });
});

describe('size limits', () => {
  afterEach(() => jest.restoreAllMocks());

  it('refuses a file one byte over MAX_FILE_BYTES', async () => {
    await expectImportError(new Uint8Array(MAX_FILE_BYTES), 'notWordDocument');
    await expectImportError(new Uint8Array(MAX_FILE_BYTES + 1), 'fileTooLarge');
  });

  it.each([ZIP_BOMB_SIZE, 3 * ZIP_BOMB_SIZE, CONTENT_LIMITS.partByteCount, 1000])(
    'refuses a .docx that inflates to 1 GiB and declares %d bytes',
    async (declaredSize) => expectImportError(await buildZipBomb(declaredSize), 'contentTooLarge'),
  );

  it.each(['body', 'styles'])('limits the elements of the %s that are parsed at once', async (partName) => {
    jest.replaceProperty(CONTENT_LIMITS, 'elementCount', 100);
    const bytes = await buildDocxFromXml({ body: '', [partName]: '<w:unknown/>'.repeat(200) });
    await expectImportError(bytes, 'contentTooLarge');
  });

  it.each(['characterCount', 'paragraphCount'])('applies the %s limit to both formats', async (limitName) => {
    jest.replaceProperty(CONTENT_LIMITS, limitName, 2);
    await expectImportError(await buildDocx(['one', 'two', 'three']), 'contentTooLarge');
    await expectImportError(readFixture('answer-key.doc'), 'contentTooLarge');
  });
});

describe('unreadable .docx files', () => {
  it('reports a body that has only an altChunk', async () => {
    await expectImportError(await buildDocxFromXml({ body: '<w:altChunk r:id="page"/><w:p/>' }), 'altChunk');
  });

  it.each([
    ['is empty', ''],
    ['is truncated', '<w:document><w:body><w:p><w:r><w:t>Answer: A'],
    ['has mismatched tags', '<w:document><w:body><w:p></w:body></w:p></w:document>'],
    [
      'is nested 10,000 deep',
      `<w:document>${'<w:sdt>'.repeat(10_000)}${'</w:sdt>'.repeat(10_000)}</w:document>`,
    ],
    ['is not UTF-8', Buffer.from('<w:document>\xff</w:document>', 'latin1')],
  ])('reports damage when the main part %s', async (_title, content) => {
    await expectImportError(await buildZip({ 'word/document.xml': content }), 'damaged');
  });

  it.each(['word/document.xml', 'word/numbering.xml', 'word/styles.xml'])(
    'reports damage when %s is missing',
    async (path) => {
      const parts = createDocxParts({ body: '<w:p/>' });
      delete parts[path];
      await expectImportError(await buildZip(parts), 'damaged');
    },
  );
});

describe('unreadable compound files', () => {
  let bytes;

  beforeEach(() => {
    bytes = readFixture('answer-key.doc');
  });

  it.each([
    ['an encrypted .docx', 'EncryptedPackage', 'passwordProtected'],
    ['an .xls workbook', 'Workbook', 'notWordDocument'],
  ])('recognizes %s by its %s stream', (_title, streamName, code) => {
    const entryOffset = findMainStreamEntryOffset(bytes);
    const nameSize = bytes.write(`${streamName}\0`, entryOffset, 'utf16le');
    bytes.writeUInt16LE(nameSize, entryOffset + DIRECTORY_ENTRY.nameSize);
    return expectImportError(bytes, code);
  });

  it('recognizes an encrypted .doc', () => {
    bytes[findFibOffset(bytes) + FIB.highFlags] |= 0x01;
    return expectImportError(bytes, 'passwordProtected');
  });

  it('recognizes a Word 95 document', () => {
    const fibOffset = findFibOffset(bytes);
    bytes.writeUInt16LE(0xa5dc, fibOffset + FIB.wIdent);
    bytes.writeUInt16LE(104, fibOffset + FIB.nFib);
    return expectImportError(bytes, 'word95');
  });

  it.each([
    ['sector size', () => HEADER.sectorShift],
    ['FAT size', () => HEADER.fatSectorCount],
    ['DIFAT size', () => HEADER.difatSectorCount],
    ['stream size', () => findMainStreamEntryOffset(bytes) + DIRECTORY_ENTRY.streamSize],
    ['text length', () => findFibOffset(bytes) + FIB.ccpText],
  ])('reports damage when the %s exceeds the file', (_title, getOffset) => {
    bytes.writeInt32LE(0x0100001e, getOffset());
    return expectImportError(bytes, 'damaged');
  });

  it.each([
    ['FAT', HEADER.firstFatSector],
    ['mini FAT', HEADER.firstMiniFatSector],
  ])('reports damage when the %s has a cycle', (_title, headerOffset) => {
    const tableOffset = findSectorOffset(bytes, headerOffset);
    bytes.writeInt32LE(5, tableOffset + 4 * FAT_ENTRY_SIZE);
    bytes.writeInt32LE(4, tableOffset + 5 * FAT_ENTRY_SIZE);
    return expectImportError(bytes, 'damaged');
  });

  it('reports damage when a directory entry is its own sibling', () => {
    const entryOffset = findSectorOffset(bytes, HEADER.firstDirectorySector) + DIRECTORY_ENTRY.size;
    bytes.writeInt32LE(1, entryOffset + DIRECTORY_ENTRY.leftSibling);
    return expectImportError(bytes, 'damaged');
  });
});
