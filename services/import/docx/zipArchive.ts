import { Buffer } from 'buffer';
import CRC32 from 'crc-32';
import JSZip from 'jszip';

import { assertWithinLimit } from '../contentLimits';
import { ImportError } from '../importError';
import { createUtf8Decoder } from './createUtf8Decoder';

const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_ENTRY_COUNT_OFFSET = 10;
const ZIP64_ENTRY_COUNT = 0xffff;

/** Output below this size is harmless at any compression ratio. */
const MIN_RATIO_CHECK_SIZE = 4 * 1024 * 1024;

/** Adds the members that jszip's type declarations leave out. */
export interface ZipEntry extends JSZip.JSZipObject {
  /** The central directory's values. An empty entry has none. */
  _data: { compressedSize?: number; uncompressedSize?: number; crc32?: number };
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

/** The file entries by normalized path. */
export type ZipArchive = ReadonlyMap<string, ZipEntry>;

/** Resolves `.` and `..` segments and converts to lower case, because part names are case-insensitive. */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.toLowerCase().split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return segments.join('/');
}

export async function openZipArchive(bytes: Uint8Array): Promise<ZipArchive> {
  const entries = Object.values((await JSZip.loadAsync(bytes)).files) as ZipEntry[];

  // jszip stops without an error at a damaged directory record, which loses every entry after it.
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const declaredCount = buffer.readUInt16LE(
    buffer.lastIndexOf(END_RECORD_SIGNATURE) + END_RECORD_ENTRY_COUNT_OFFSET,
  );
  if (declaredCount !== ZIP64_ENTRY_COUNT && entries.length < declaredCount) {
    throw new ImportError(
      'damaged',
      `entries.length=${entries.length} is below declaredCount=${declaredCount}`,
    );
  }

  const fileEntries = entries.filter((entry) => !entry.dir);
  return new Map(fileEntries.map((entry) => [normalizePath(entry.name), entry]));
}

/**
 * Inflates entry and passes its text to consumeText in order, a few kilobytes at a time.
 * The text is verified only when the returned promise resolves.
 */
export async function streamEntryText(
  entry: ZipEntry,
  consumeText: (text: string) => Promise<void>,
): Promise<void> {
  const { compressedSize = 0, uncompressedSize = 0, crc32: expectedChecksum = 0 } = entry._data;
  // jszip reads sizes as signed 32-bit integers.
  const declaredSize = uncompressedSize >>> 0;
  assertWithinLimit('partByteCount', declaredSize);

  const pendingChunks: Uint8Array[] = [];
  let inflatedSize = 0;
  let consumedSize = 0;
  let hasEnded = false;
  let streamError: Error | undefined;
  let notifyReader = (): void => {};

  // jszip calls these listeners from a timer, where a throw would abort the worker. They only record.
  const stream = entry.internalStream('uint8array');
  stream.on('data', (chunk, { percent }) => {
    stream.pause();
    pendingChunks.push(chunk);
    inflatedSize += chunk.length;
    consumedSize = (compressedSize * percent) / 100;
    notifyReader();
  });
  stream.on('error', (error) => {
    streamError = error;
    notifyReader();
  });
  stream.on('end', () => {
    hasEnded = true;
    notifyReader();
  });

  const decodeChunk = createUtf8Decoder();
  let checksum = 0;
  while (!hasEnded && !streamError) {
    await new Promise<void>((resolve) => {
      notifyReader = resolve;
      stream.resume();
    });
    if (inflatedSize > MIN_RATIO_CHECK_SIZE) {
      assertWithinLimit('compressionRatio', inflatedSize / consumedSize);
    }
    if (inflatedSize > declaredSize) {
      throw new ImportError('damaged', `${entry.name} inflates past declaredSize=${declaredSize}`);
    }
    for (const chunk of pendingChunks.splice(0)) {
      checksum = CRC32.buf(chunk, checksum);
      await consumeText(decodeChunk(chunk));
    }
  }

  if (streamError) throw new ImportError('damaged', `${entry.name}: ${streamError.message}`);
  if (checksum !== expectedChecksum) {
    throw new ImportError('damaged', `${entry.name} has checksum=${checksum}, expected ${expectedChecksum}`);
  }
}
