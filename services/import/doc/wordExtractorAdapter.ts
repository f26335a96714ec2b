/**
 * word-extractor's entry point needs `fs`, and its text has no list labels or formatting. This adapter
 * uses only its [MS-CFB] container and piece table modules, and adds the checks that they lack.
 */
import './installGlobalBuffer';

import BufferReader from 'word-extractor/lib/buffer-reader';
import OleCompoundDoc, { type AllocationTable, type OleHeader } from 'word-extractor/lib/ole-compound-doc';
import WordOleExtractor from 'word-extractor/lib/word-ole-extractor';

import { ImportError } from '../importError';
import { sliceView } from './binary';

const SECTOR_SIZES = [512, 4096];
const SHORT_SECTOR_SIZE = 64;
const DIRECTORY_ENTRY = { size: 128, typeOffset: 66, linkOffsets: [68, 72, 76], unusedType: 0 };
/** The FIB up to and including the location of the piece table. */
const FIB_PREFIX_SIZE = 0x1aa;

export interface CompoundFile {
  hasStream(name: string): boolean;
  readStream(name: string): DataView;
}

/** Consecutive characters of the document that are stored together in the WordDocument stream. */
export interface Piece {
  /** The piece covers character positions start to end - 1. */
  start: number;
  end: number;
  streamOffset: number;
  bytesPerCharacter: 1 | 2;
}

function convertToBuffer({ buffer, byteOffset, byteLength }: ArrayBufferView): Buffer {
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** The library allocates whatever the header declares. */
function assertValidHeader({ secSize, shortSecSize, SATSize, MSATSize }: OleHeader, fileSize: number): void {
  const areCountsValid = [SATSize, MSATSize].every((count) => count >= 0 && count * secSize <= fileSize);
  if (!SECTOR_SIZES.includes(secSize) || shortSecSize !== SHORT_SECTOR_SIZE || !areCountsValid) {
    throw new ImportError(
      'damaged',
      `Header is invalid: ${JSON.stringify({ secSize, shortSecSize, SATSize, MSATSize, fileSize })}`,
    );
  }
}

/** The library follows a cyclic sector chain until it runs out of memory. */
function assertAcyclicChains({ _table: nextSectorIds }: AllocationTable): void {
  const chainIds = new Int32Array(nextSectorIds.length).fill(-1);
  for (let chainId = 0; chainId < nextSectorIds.length; chainId++) {
    let sectorId = chainId;
    while (chainIds[sectorId] === -1) {
      chainIds[sectorId] = chainId;
      sectorId = nextSectorIds[sectorId];
    }
    if (chainIds[sectorId] === chainId)
      throw new ImportError('damaged', `Chain has a cycle at sectorId=${sectorId}`);
  }
}

/** The library visits a directory entry once for every path to it, which can take exponential time. */
function assertDirectoryIsTree(directory: Buffer): void {
  const linkedIds = new Set<number>();
  for (let offset = 0; offset < directory.length; offset += DIRECTORY_ENTRY.size) {
    if (directory[offset + DIRECTORY_ENTRY.typeOffset] === DIRECTORY_ENTRY.unusedType) continue;
    for (const linkOffset of DIRECTORY_ENTRY.linkOffsets) {
      const entryId = directory.readInt32LE(offset + linkOffset);
      if (entryId < 0) continue;
      const entryType = directory[entryId * DIRECTORY_ENTRY.size + DIRECTORY_ENTRY.typeOffset];
      if (linkedIds.has(entryId) || entryType === DIRECTORY_ENTRY.unusedType) {
        throw new ImportError('damaged', `Directory entryId=${entryId} is unused or linked twice`);
      }
      linkedIds.add(entryId);
    }
  }
}

/** The library's own streams need process.nextTick, and never end on a truncated file. */
function copyStream(container: OleCompoundDoc, bytes: Uint8Array, name: string): DataView {
  const entry = container._directoryTree.root.streams[name];
  if (!entry || entry.size < 0 || entry.size > bytes.length) {
    throw new ImportError('damaged', `Stream ${name} is missing or has the invalid size=${entry?.size}`);
  }
  const isShort = entry.size < container._header.shortStreamMax;
  const sectorSize = isShort ? SHORT_SECTOR_SIZE : container._header.secSize;
  const sectorIds = (isShort ? container._SSAT : container._SAT).getSecIdChain(entry.secId);

  // Only entry.size bytes are read, because WPS writes chains that go on past the end of the file.
  const stream = new Uint8Array(entry.size);
  for (let offset = 0; offset < entry.size; offset += sectorSize) {
    const sectorId = sectorIds[offset / sectorSize];
    const start = isShort
      ? container._getFileOffsetForShortSec(sectorId)
      : container._getFileOffsetForSec(sectorId);
    const byteCount = Math.min(sectorSize, entry.size - offset);
    const sector = bytes.subarray(start, start + byteCount);
    if (sector.length < byteCount)
      throw new ImportError('damaged', `Stream ${name} is truncated at offset=${offset}`);
    stream.set(sector, offset);
  }
  return new DataView(stream.buffer);
}

/** Runs the steps of OleCompoundDoc.read, and validates each result before the next step relies on it. */
export async function openCompoundFile(bytes: Uint8Array): Promise<CompoundFile> {
  const container = new OleCompoundDoc(new BufferReader(convertToBuffer(bytes)));
  await container._readHeader();
  assertValidHeader(container._header, bytes.length);
  await container._readMSAT();
  await container._readSAT();
  assertAcyclicChains(container._SAT);
  await container._readSSAT();
  assertAcyclicChains(container._SSAT);
  assertDirectoryIsTree(
    await container._readSectors(container._SAT.getSecIdChain(container._header.dirSecId)),
  );
  await container._readDirectoryTree();

  return {
    hasStream: (name) => name in container._directoryTree.root.streams,
    readStream: (name) => copyStream(container, bytes, name),
  };
}

export function readPieces(mainStream: DataView, tableStream: DataView): Piece[] {
  // Given the whole main stream, writePieces would also decode all of the text in one blocking call.
  const extractor = new WordOleExtractor();
  extractor.writePieces(
    convertToBuffer(sliceView(mainStream, 0, FIB_PREFIX_SIZE)),
    convertToBuffer(tableStream),
  );

  let end = 0;
  return extractor._pieces.map(({ startFilePos, totLength, bpc }) => {
    if (totLength < 0) throw new ImportError('damaged', `Piece has the negative length=${totLength}`);
    end += totLength;
    return { start: end - totLength, end, streamOffset: startFilePos, bytesPerCharacter: bpc };
  });
}
