/** Little-endian reads. Each throws a RangeError outside its view, which the import reports as damage. */
import { Buffer } from 'buffer';

/** Windows-1252 bytes 0x80 to 0x9F, the only ones that differ from Latin-1. */
const WINDOWS_1252_CHARACTERS = '€ ‚ƒ„…†‡ˆ‰Š‹Œ Ž  ‘’“”•–—˜™š›œ žŸ';

const POSITION_SIZE = 4;

/** Covers the positions start to end - 1. */
export interface Range {
  start: number;
  end: number;
}

export function readUint16(view: DataView, offset: number): number {
  return view.getUint16(offset, true);
}

export function readInt32(view: DataView, offset: number): number {
  return view.getInt32(offset, true);
}

export function sliceView(view: DataView, offset: number, size = view.byteLength - offset): DataView {
  if (offset < 0 || size < 0 || offset + size > view.byteLength) {
    throw new RangeError(`offset=${offset} and size=${size} are outside byteLength=${view.byteLength}`);
  }
  return new DataView(view.buffer, view.byteOffset + offset, size);
}

export function decodeUtf16({ buffer, byteOffset, byteLength }: DataView): string {
  return Buffer.from(buffer, byteOffset, byteLength).toString('utf16le');
}

export function decodeWindows1252({ buffer, byteOffset, byteLength }: DataView): string {
  return Buffer.from(buffer, byteOffset, byteLength)
    .toString('latin1')
    .replace(/[\x80-\x9f]/g, (character) => WINDOWS_1252_CHARACTERS[character.charCodeAt(0) - 0x80]);
}

/** Parses a PLC: n + 1 ascending positions, then n records. recordOffset is relative to plc. */
export function parsePlc(plc: DataView, recordSize: number): (Range & { recordOffset: number })[] {
  const count = Math.max(0, Math.floor((plc.byteLength - POSITION_SIZE) / (POSITION_SIZE + recordSize)));
  return Array.from({ length: count }, (_, index) => ({
    start: readInt32(plc, index * POSITION_SIZE),
    end: readInt32(plc, (index + 1) * POSITION_SIZE),
    recordOffset: (count + 1) * POSITION_SIZE + index * recordSize,
  }));
}

export function getPlcSize(recordCount: number, recordSize: number): number {
  return (recordCount + 1) * POSITION_SIZE + recordCount * recordSize;
}

/** Counts the ascending ranges that end at or before position, by binary search. */
export function countRangesBefore(ranges: Range[], position: number): number {
  let low = 0;
  let high = ranges.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (ranges[middle].end > position) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the first of the ascending ranges that ends after position. It may also start after it. */
export function findRange<Item extends Range>(ranges: Item[], position: number): Item | undefined {
  return ranges[countRangesBefore(ranges, position)];
}
