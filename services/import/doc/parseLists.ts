import { LIST_LEVEL_COUNT, type ListInstance, type ListLevel } from '../lists/createListLabeler';
import { decodeUtf16, readInt32, readUint16, sliceView } from './binary';

// Sizes, field offsets and flags of the list structures, with their names in [MS-DOC].
const PLF_LST = { cLst: 0, rgLstf: 2 };
const LSTF = { size: 28, lsid: 0, flags: 26, fSimpleList: 0x01 };
const LVLF = {
  size: 28,
  iStartAt: 0,
  nfc: 4,
  flags: 5,
  fLegal: 0x04,
  fNoRestart: 0x08,
  cbGrpprlChpx: 24,
  cbGrpprlPapx: 25,
  ilvlRestartLim: 26,
};
const XST = { cch: 0, rgtchar: 2, characterSize: 2 };
const PLF_LFO = { lfoMac: 0, rgLfo: 4 };
const LFO = { size: 16, lsid: 0, clfolvl: 12 };
const LFO_DATA = { rgLfoLvl: 4 };
const LFOLVL = { size: 8, iStartAt: 0, flags: 4, iLvl: 0x0f, fStartAt: 0x10, fFormatting: 0x20 };

/** The ST_NumberFormat name of each MSONFC code that is not written in plain decimal. */
const NUMBER_FORMATS: Partial<Record<number, string>> = {
  0x01: 'upperRoman',
  0x02: 'lowerRoman',
  0x03: 'upperLetter',
  0x04: 'lowerLetter',
  0x0a: 'ideographDigital',
  0x0b: 'japaneseCounting',
  0x0e: 'decimalFullWidth',
  0x12: 'decimalEnclosedCircle',
  0x16: 'decimalZero',
  0x17: 'bullet',
  0x1a: 'decimalEnclosedFullstop',
  0x1b: 'decimalEnclosedParen',
  0x1c: 'decimalEnclosedCircleChinese',
  0x1e: 'ideographTraditional',
  0x1f: 'ideographZodiac',
  0x21: 'taiwaneseCounting',
  0x23: 'taiwaneseCountingThousand',
  0x25: 'chineseCounting',
  0x26: 'chineseLegalSimplified',
  0x27: 'chineseCountingThousand',
  0xff: 'none',
};

/** In a stored label, the character with code n stands for the counter of level n. */
const LEVEL_PLACEHOLDER = /[\x00-\x08]/g;

/** Parses the LVL at offset. endOffset is where the next structure starts. */
function parseLevel(
  table: DataView,
  offset: number,
  levelIndex: number,
): { level: ListLevel; endOffset: number } {
  const header = sliceView(table, offset, LVLF.size);
  const flags = header.getUint8(LVLF.flags);
  const labelOffset =
    offset + LVLF.size + header.getUint8(LVLF.cbGrpprlPapx) + header.getUint8(LVLF.cbGrpprlChpx);
  const labelSize = readUint16(table, labelOffset + XST.cch) * XST.characterSize;
  const label = decodeUtf16(sliceView(table, labelOffset + XST.rgtchar, labelSize));
  return {
    level: {
      start: readInt32(header, LVLF.iStartAt),
      numberFormat: NUMBER_FORMATS[header.getUint8(LVLF.nfc)] ?? 'decimal',
      template: label.replace(LEVEL_PLACEHOLDER, (placeholder) => `%${placeholder.charCodeAt(0) + 1}`),
      isLegal: (flags & LVLF.fLegal) !== 0,
      restartLimit: flags & LVLF.fNoRestart ? header.getUint8(LVLF.ilvlRestartLim) : levelIndex,
    },
    endOffset: labelOffset + XST.rgtchar + labelSize,
  };
}

function parseLevelsByListId(table: DataView): Map<number, ListLevel[]> {
  const levelsByListId = new Map<number, ListLevel[]>();
  const listCount = readUint16(table, PLF_LST.cLst);
  let levelOffset = PLF_LST.rgLstf + listCount * LSTF.size;
  for (let listIndex = 0; listIndex < listCount; listIndex++) {
    const list = sliceView(table, PLF_LST.rgLstf + listIndex * LSTF.size, LSTF.size);
    const levelCount = list.getUint8(LSTF.flags) & LSTF.fSimpleList ? 1 : LIST_LEVEL_COUNT;
    const levels: ListLevel[] = [];
    while (levels.length < levelCount) {
      const { level, endOffset } = parseLevel(table, levelOffset, levels.length);
      levels.push(level);
      levelOffset = endOffset;
    }
    levelsByListId.set(readInt32(list, LSTF.lsid), levels);
  }
  return levelsByListId;
}

/** Applies the LFOLVL at offset to instance, and returns the offset of the next structure. */
function applyLevelOverride(instance: ListInstance, table: DataView, offset: number): number {
  const flags = table.getUint8(offset + LFOLVL.flags);
  const levelIndex = flags & LFOLVL.iLvl;
  const replacement = flags & LFOLVL.fFormatting ? parseLevel(table, offset + LFOLVL.size, levelIndex) : null;
  if (replacement) instance.levels[levelIndex] = replacement.level;
  if (flags & LFOLVL.fStartAt) {
    instance.startOverrides[levelIndex] =
      replacement?.level.start ?? readInt32(table, offset + LFOLVL.iStartAt);
  }
  return replacement?.endOffset ?? offset + LFOLVL.size;
}

/** Parses the PlfLst and the PlfLfo into list instances, whose ids start at 1. */
export function parseLists(listTable: DataView, instanceTable: DataView): Map<number, ListInstance> {
  const instances = new Map<number, ListInstance>();
  if (listTable.byteLength === 0 || instanceTable.byteLength === 0) return instances;

  const levelsByListId = parseLevelsByListId(listTable);
  const instanceCount = readInt32(instanceTable, PLF_LFO.lfoMac);
  let overrideOffset = PLF_LFO.rgLfo + instanceCount * LFO.size;
  for (let index = 0; index < instanceCount; index++) {
    const record = sliceView(instanceTable, PLF_LFO.rgLfo + index * LFO.size, LFO.size);
    const listId = readInt32(record, LFO.lsid);
    const instance: ListInstance = {
      listId,
      levels: [...(levelsByListId.get(listId) ?? [])],
      startOverrides: [],
    };
    overrideOffset += LFO_DATA.rgLfoLvl;
    for (let count = record.getUint8(LFO.clfolvl); count > 0; count--) {
      overrideOffset = applyLevelOverride(instance, instanceTable, overrideOffset);
    }
    instances.set(index + 1, instance);
  }
  return instances;
}
