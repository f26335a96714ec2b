import { ImportError } from '../importError';
import { readInt32, readUint16, sliceView } from './binary';
import { openCompoundFile, type Piece, readPieces } from './wordExtractorAdapter';

/** Offsets in the File Information Block, which starts the WordDocument stream. Names are from [MS-DOC]. */
const FIB = {
  wIdent: 0x00,
  nFib: 0x02,
  flags: 0x0a,
  ccpText: 0x4c,
  ccpFtn: 0x50,
  ccpHdd: 0x54,
  ccpAtn: 0x5c,
  ccpEdn: 0x60,
};

/** FIB offsets of the (offset, size) pairs that locate structures in the table stream. */
const TABLE_LOCATIONS = {
  styles: 0xa2,
  characterPages: 0xfa,
  paragraphPages: 0x102,
  fonts: 0x112,
  shapeAnchors: 0x1da,
  textBoxes: 0x25a,
  lists: 0x2e2,
  listInstances: 0x2ea,
};
const LOCATION_SIZE_OFFSET = 4;

const WORD_97_IDENTIFIER = 0xa5ec;
/** Word 6 and 95, in their Western and East Asian editions. */
const WORD_95_IDENTIFIERS = [0xa5dc, 0xa697, 0xa698, 0xa699];
const MIN_WORD_97_VERSION = 0xc0;
const ENCRYPTED_FLAG = 0x100;
const TABLE_1_FLAG = 0x200;

export interface WordFile {
  mainStream: DataView;
  pieces: Piece[];
  /** The body is at character positions 0 to bodyLength - 1. */
  bodyLength: number;
  /** The character position at which the text of all text boxes starts. */
  textBoxStart: number;
  /** Returns an empty view if the document has no such structure. */
  getTable(name: keyof typeof TABLE_LOCATIONS): DataView;
  getDataStream(): DataView;
}

function assertReadableVersion(mainStream: DataView): void {
  const identifier = readUint16(mainStream, FIB.wIdent);
  const version = readUint16(mainStream, FIB.nFib);
  if (identifier !== WORD_97_IDENTIFIER && !WORD_95_IDENTIFIERS.includes(identifier)) {
    throw new ImportError('damaged', `wIdent=${identifier} is not a Word identifier`);
  }
  if (version < MIN_WORD_97_VERSION) throw new ImportError('word95', `nFib=${version} precedes Word 97`);
}

export async function openWordFile(bytes: Uint8Array): Promise<WordFile> {
  const container = await openCompoundFile(bytes);
  if (container.hasStream('EncryptedPackage')) {
    throw new ImportError('passwordProtected', 'The compound file holds an encrypted OOXML package');
  }
  if (!container.hasStream('WordDocument')) {
    throw new ImportError('notWordDocument', 'The compound file has no WordDocument stream');
  }

  const mainStream = container.readStream('WordDocument');
  assertReadableVersion(mainStream);
  const flags = readUint16(mainStream, FIB.flags);
  if (flags & ENCRYPTED_FLAG) throw new ImportError('passwordProtected', 'The FIB has fEncrypted set');

  const tableStream = container.readStream(flags & TABLE_1_FLAG ? '1Table' : '0Table');
  const precedingTextOffsets = [FIB.ccpText, FIB.ccpFtn, FIB.ccpHdd, FIB.ccpAtn, FIB.ccpEdn];
  // The Data stream holds the pictures, so it is copied only if a paragraph refers to it.
  let dataStream: DataView | undefined;
  return {
    mainStream,
    pieces: readPieces(mainStream, tableStream),
    bodyLength: readInt32(mainStream, FIB.ccpText),
    textBoxStart: precedingTextOffsets.reduce((sum, offset) => sum + readInt32(mainStream, offset), 0),
    getDataStream: () => (dataStream ??= container.readStream('Data')),
    getTable(name) {
      const offset = readInt32(mainStream, TABLE_LOCATIONS[name]);
      const size = readInt32(mainStream, TABLE_LOCATIONS[name] + LOCATION_SIZE_OFFSET);
      if (size === 0) return sliceView(tableStream, 0, 0);
      // The levels follow the lists, outside the size that the FIB declares.
      return name === 'lists' ? sliceView(tableStream, offset) : sliceView(tableStream, offset, size);
    },
  };
}
