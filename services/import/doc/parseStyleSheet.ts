import { readUint16, sliceView } from './binary';
import { parseSprms, type Sprm } from './parseSprms';

const UINT16_SIZE = 2;
const STSHI = { cstd: 0, cbSTDBaseInFile: 2 };
const STD = { kindAndBaseOffset: 2, kindMask: 0xf, baseShift: 4 };
const STYLE_KIND = { paragraph: 1, character: 2 };

export interface StyleDefinition {
  baseStyleId: number;
  paragraphSprms: Sprm[];
  characterSprms: Sprm[];
}

/** Splits off up to maxCount blocks. Each follows its 16-bit size and is padded to an even size. */
function splitBlocks(view: DataView, maxCount: number): DataView[] {
  const blocks: DataView[] = [];
  let offset = 0;
  while (blocks.length < maxCount && offset + UINT16_SIZE <= view.byteLength) {
    const size = readUint16(view, offset);
    blocks.push(sliceView(view, offset + UINT16_SIZE, size));
    offset += UINT16_SIZE + size + (size % 2);
  }
  return blocks;
}

function parseBlockSprms(block: DataView | undefined, offset: number): Sprm[] {
  return block && block.byteLength > offset ? parseSprms(sliceView(block, offset)) : [];
}

/** Parses an STD. Returns null for an unused slot and for table and list styles. */
function parseStyle(record: DataView, nameOffset: number): StyleDefinition | null {
  if (record.byteLength === 0) return null;
  const kindAndBase = readUint16(record, STD.kindAndBaseOffset);
  const kind = kindAndBase & STD.kindMask;
  if (kind !== STYLE_KIND.paragraph && kind !== STYLE_KIND.character) return null;

  // The name's UTF-16 characters lie between its length and a terminator.
  const nameSize = (readUint16(record, nameOffset) + 2) * UINT16_SIZE;
  const formatting = sliceView(record, nameOffset + nameSize);
  const [paragraphBlock, characterBlock] =
    kind === STYLE_KIND.paragraph ? splitBlocks(formatting, 2) : [undefined, ...splitBlocks(formatting, 1)];
  return {
    baseStyleId: kindAndBase >> STD.baseShift,
    // The paragraph block starts with the style's own id.
    paragraphSprms: parseBlockSprms(paragraphBlock, UINT16_SIZE),
    characterSprms: parseBlockSprms(characterBlock, 0),
  };
}

/** Parses the STSH into the paragraph and character styles by id. */
export function parseStyleSheet(table: DataView): Map<number, StyleDefinition> {
  const styles = new Map<number, StyleDefinition>();
  if (table.byteLength === 0) return styles;

  const [header] = splitBlocks(table, 1);
  const records = splitBlocks(table, 1 + readUint16(header, STSHI.cstd)).slice(1);
  records.forEach((record, styleId) => {
    const style = parseStyle(record, readUint16(header, STSHI.cbSTDBaseInFile));
    if (style) styles.set(styleId, style);
  });
  return styles;
}
