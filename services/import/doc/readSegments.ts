import { ImportError } from '../importError';
import { decodeUtf16, decodeWindows1252, findRange, type Range, sliceView } from './binary';
import type { WordFile } from './openWordFile';
import { NO_PROPERTIES, parseRunsInRange, type PropertyPage } from './propertyPages';
import { CONTROL_CHARACTER } from './specialCharacters';

const MAX_BATCH_LENGTH = 4096;

/** One control character, or ordinary text in one character format. */
export interface Segment {
  text: string;
  isControl: boolean;
  /** The character position of the first character. */
  position: number;
  /** The stream offset that follows the last character. */
  endOffset: number;
  propertiesOffset: number;
}

/** Returns the segments of a non-empty prefix of range, which covers character positions. */
export function readSegments(file: WordFile, characterPages: PropertyPage[], range: Range): Segment[] {
  const piece = findRange(file.pieces, range.start);
  if (!piece) throw new ImportError('damaged', `No piece holds the character at position=${range.start}`);

  const { bytesPerCharacter } = piece;
  let position = range.start;
  let offset = piece.streamOffset + (position - piece.start) * bytesPerCharacter;
  const batchLength = Math.min(MAX_BATCH_LENGTH, range.end - position, piece.end - position);
  const decodeText = bytesPerCharacter === 1 ? decodeWindows1252 : decodeUtf16;
  const batchSize = batchLength * bytesPerCharacter;
  const batchText = decodeText(sliceView(file.mainStream, offset, batchSize));
  const characterRuns = parseRunsInRange(characterPages, { start: offset, end: offset + batchSize });

  const segments: Segment[] = [];
  // split puts the captured control characters at the odd indexes.
  batchText.split(CONTROL_CHARACTER).forEach((token, tokenIndex) => {
    for (let index = 0; index < token.length;) {
      const run = findRange(characterRuns, offset);
      const runLength = run ? Math.ceil((run.end - offset) / bytesPerCharacter) : token.length;
      const text = token.slice(index, index + runLength);
      const propertiesOffset = run && run.start <= offset ? run.propertiesOffset : NO_PROPERTIES;
      offset += text.length * bytesPerCharacter;
      segments.push({ text, isControl: tokenIndex % 2 === 1, position, endOffset: offset, propertiesOffset });
      position += text.length;
      index += text.length;
    }
  });
  return segments;
}
