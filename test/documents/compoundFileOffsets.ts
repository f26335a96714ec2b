/** Locates the structures of a small .doc fixture, so that a test can change them in place. */

const SECTOR_SIZE = 512;
const FIB_SIGNATURE = Buffer.from([0xec, 0xa5]);

export const HEADER = {
  sectorShift: 30,
  fatSectorCount: 44,
  firstDirectorySector: 48,
  firstMiniFatSector: 60,
  difatSectorCount: 72,
  firstFatSector: 76,
};
export const DIRECTORY_ENTRY = { size: 128, nameSize: 64, leftSibling: 68, streamSize: 120 };
export const FIB = { wIdent: 0x00, nFib: 0x02, highFlags: 0x0b, ccpText: 0x4c };
export const FAT_ENTRY_SIZE = 4;
export const FAT_ENTRIES_PER_SECTOR = SECTOR_SIZE / FAT_ENTRY_SIZE;

/** Returns the file offset of the sector whose id is in the header at headerOffset. */
export function findSectorOffset(bytes: Buffer, headerOffset: number): number {
  return (bytes.readInt32LE(headerOffset) + 1) * SECTOR_SIZE;
}

export function findMainStreamEntryOffset(bytes: Buffer): number {
  return bytes.lastIndexOf('WordDocument', undefined, 'utf16le');
}

export function findFibOffset(bytes: Buffer): number {
  return bytes.indexOf(FIB_SIGNATURE);
}
