import { readInt32, readUint16, sliceView } from './binary';
import { hasPaletteShading, hasShading } from './colorOperands';
import { parseSprms, type Sprm } from './parseSprms';

/** The names are those of [MS-DOC] without the `sprm` prefix. */
const SPRM = {
  PFInTable: 0x2416,
  PFTtp: 0x2417,
  PFInnerTableCell: 0x244b,
  PFInnerTtp: 0x244c,
  PIlvl: 0x260a,
  PShd80: 0x442d,
  PIlfo: 0x460b,
  PHugePapx: 0x6646,
  PItap: 0x6649,
  PShd: 0xc64d,
};
const PRC_DATA = { cbGrpprl: 0, grpprl: 2 };
/** Bounds the number of tables that one damaged depth value can open. */
const MAX_TABLE_DEPTH = 80;

export interface ParagraphProperties {
  listInstanceId?: number;
  listLevelIndex?: number;
  isShaded?: boolean;
  isInTable?: boolean;
  /** 1 in a table, 2 in a table inside it. Word 97 does not write it. */
  tableDepth?: number;
  /** The paragraph ends a cell of a nested table. An outermost cell ends with its own character. */
  isNestedCellEnd?: boolean;
  /** The paragraph is only the mark that follows the last cell of a row. */
  isRowEnd?: boolean;
}

function parseParagraphSprm({ code, operand }: Sprm): ParagraphProperties | null {
  switch (code) {
    case SPRM.PIlfo:
      // A negative value names the same list and keeps the paragraph's own indents.
      return { listInstanceId: Math.abs(operand.getInt16(0, true)) };
    case SPRM.PIlvl:
      return { listLevelIndex: operand.getUint8(0) };
    case SPRM.PShd80:
      return { isShaded: hasPaletteShading(operand) };
    case SPRM.PShd:
      return { isShaded: hasShading(operand) };
    case SPRM.PFInTable:
      return { isInTable: operand.getUint8(0) !== 0 };
    case SPRM.PItap:
      return { tableDepth: Math.min(operand.getUint32(0, true), MAX_TABLE_DEPTH) };
    case SPRM.PFInnerTableCell:
      return { isNestedCellEnd: operand.getUint8(0) !== 0 };
    case SPRM.PFTtp:
    case SPRM.PFInnerTtp:
      return { isRowEnd: operand.getUint8(0) !== 0 };
    default:
      return null;
  }
}

export function parseParagraphProperties(sprms: Sprm[]): ParagraphProperties {
  const properties: ParagraphProperties = {};
  for (const sprm of sprms) Object.assign(properties, parseParagraphSprm(sprm));
  return properties;
}

/** Modifiers that do not fit in a page, such as those of a wide table row, are in the Data stream. */
export function resolveExternalSprms(sprms: Sprm[], getDataStream: () => DataView): Sprm[] {
  const reference = sprms.find(({ code }) => code === SPRM.PHugePapx);
  if (!reference) return sprms;
  const data = sliceView(getDataStream(), readInt32(reference.operand, 0));
  return parseSprms(sliceView(data, PRC_DATA.grpprl, readUint16(data, PRC_DATA.cbGrpprl)));
}
