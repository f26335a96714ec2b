/** Direct formatting is stored in 512-byte pages (FKPs) that map ranges of stream offsets to modifiers. */
import { ImportError } from '../importError';
import {
  countRangesBefore,
  getPlcSize,
  parsePlc,
  type Range,
  readInt32,
  readUint16,
  sliceView,
} from './binary';
import type { WordFile } from './openWordFile';
import { parseSprms, type Sprm } from './parseSprms';

const PAGE_SIZE = 512;
const PAGE_NUMBER_SIZE = 4;
const PAGE_NUMBER_MASK = 0x3fffff;
const RUN_COUNT_OFFSET = 511;
const RECORD_SIZES = { characterPages: 1, paragraphPages: 13 };
/** Offsets and sizes inside a page count 16-bit words. */
const WORD_SIZE = 2;
const STYLE_ID_SIZE = 2;
const NORMAL_STYLE_ID = 0;

/** The propertiesOffset of text that has no direct formatting. */
export const NO_PROPERTIES = 0;

/** All values are offsets in the WordDocument stream. */
export interface PropertyRun extends Range {
  propertiesOffset: number;
}

export interface PropertyPage extends Range {
  parseRuns(): PropertyRun[];
}

function parsePage(mainStream: DataView, pageOffset: number, recordSize: number): PropertyRun[] {
  const page = sliceView(mainStream, pageOffset, PAGE_SIZE);
  const runTable = sliceView(page, 0, getPlcSize(page.getUint8(RUN_COUNT_OFFSET), recordSize));
  return parsePlc(runTable, recordSize).map(({ start, end, recordOffset }) => {
    const offsetInPage = page.getUint8(recordOffset) * WORD_SIZE;
    return { start, end, propertiesOffset: offsetInPage === 0 ? NO_PROPERTIES : pageOffset + offsetInPage };
  });
}

export function listPropertyPages(file: WordFile, kind: keyof typeof RECORD_SIZES): PropertyPage[] {
  const pageTable = file.getTable(kind);
  if (pageTable.byteLength > getPlcSize(file.mainStream.byteLength / PAGE_SIZE, PAGE_NUMBER_SIZE)) {
    throw new ImportError('damaged', `${kind} lists more pages than the stream holds`);
  }
  return parsePlc(pageTable, PAGE_NUMBER_SIZE).map(({ start, end, recordOffset }) => {
    const pageOffset = (readInt32(pageTable, recordOffset) & PAGE_NUMBER_MASK) * PAGE_SIZE;
    return { start, end, parseRuns: () => parsePage(file.mainStream, pageOffset, RECORD_SIZES[kind]) };
  });
}

/** Parses only the pages that overlap range, so the runs of a whole document are never in memory. */
export function parseRunsInRange(pages: PropertyPage[], { start, end }: Range): PropertyRun[] {
  const overlappingPages = pages.slice(countRangesBefore(pages, start), countRangesBefore(pages, end) + 1);
  return overlappingPages.flatMap((page) => page.parseRuns());
}

/** Parses the Chpx of a character run. */
export function parseChpx(mainStream: DataView, propertiesOffset: number): Sprm[] {
  if (propertiesOffset === NO_PROPERTIES) return [];
  return parseSprms(sliceView(mainStream, propertiesOffset + 1, mainStream.getUint8(propertiesOffset)));
}

/** Parses the PapxInFkp of a paragraph. */
export function parsePapx(
  mainStream: DataView,
  propertiesOffset: number,
): { styleId: number; sprms: Sprm[] } {
  if (propertiesOffset === NO_PROPERTIES) return { styleId: NORMAL_STYLE_ID, sprms: [] };
  // The size includes its own byte, unless that byte is 0 and the size follows it.
  const wordCount = mainStream.getUint8(propertiesOffset);
  const properties =
    wordCount > 0
      ? sliceView(mainStream, propertiesOffset + 1, wordCount * WORD_SIZE - 1)
      : sliceView(mainStream, propertiesOffset + 2, mainStream.getUint8(propertiesOffset + 1) * WORD_SIZE);
  return { styleId: readUint16(properties, 0), sprms: parseSprms(sliceView(properties, STYLE_ID_SIZE)) };
}
