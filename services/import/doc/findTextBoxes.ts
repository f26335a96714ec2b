import { parsePlc, type Range, readInt32, readUint16 } from './binary';
import type { WordFile } from './openWordFile';

const SPA = { size: 26, lid: 0 };
const FTXBXS = { size: 22, fReusable: 8, lid: 14 };

/** Maps the character position of each text box's anchor to the character positions of its text. */
export function findTextBoxes(file: WordFile): Map<number, Range> {
  const textBoxTable = file.getTable('textBoxes');
  const rangesByShapeId = new Map<number, Range>();
  // The last record is always a spare one.
  for (const { start, end, recordOffset } of parsePlc(textBoxTable, FTXBXS.size).slice(0, -1)) {
    if (readUint16(textBoxTable, recordOffset + FTXBXS.fReusable) !== 0) continue;
    const range = { start: file.textBoxStart + start, end: file.textBoxStart + end };
    rangesByShapeId.set(readInt32(textBoxTable, recordOffset + FTXBXS.lid), range);
  }

  const anchorTable = file.getTable('shapeAnchors');
  const rangesByAnchor = new Map<number, Range>();
  for (const { start, recordOffset } of parsePlc(anchorTable, SPA.size)) {
    const range = rangesByShapeId.get(readInt32(anchorTable, recordOffset + SPA.lid));
    // With the anchor inside the body and the text after it, a text box cannot contain itself.
    if (range && start < file.bodyLength && range.start >= file.bodyLength && range.end > range.start) {
      rangesByAnchor.set(start, range);
    }
  }
  return rangesByAnchor;
}
