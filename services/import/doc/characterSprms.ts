import { isEmphasisBackground, isEmphasisColor } from '../text/colors';
import { convertSymbols } from '../text/convertSymbols';
import type { RunFormat, Script } from '../text/runFormat';
import { readUint16 } from './binary';
import { getPaletteColor, hasPaletteShading, hasShading, readColor } from './colorOperands';
import type { Sprm } from './parseSprms';

/** The names are those of [MS-DOC] without the `sprm` prefix. */
const SPRM = {
  CFRMarkDel: 0x0800,
  CFBold: 0x0835,
  CFVanish: 0x083c,
  CHighlight: 0x2a0c,
  CKul: 0x2a3e,
  CIco: 0x2a42,
  CIss: 0x2a48,
  CShd80: 0x4866,
  CIstd: 0x4a30,
  CRgFtc0: 0x4a4f,
  CCv: 0x6870,
  CSymbol: 0x6a09,
  CShd: 0xca71,
};
const SYMBOL_OPERAND = { ftc: 0, xchar: 2 };
const TOGGLE = { on: 0x01, sameAsStyle: 0x80, oppositeOfStyle: 0x81 };
const SCRIPTS: Script[] = ['baseline', 'superscript', 'subscript'];

export interface CharacterFormat extends RunFormat {
  /** An inserted symbol, which replaces each stored character of the run. */
  symbol?: string;
}

function readToggle(operand: DataView, styleValue = false): boolean {
  const toggle = operand.getUint8(0);
  return toggle === TOGGLE.on || toggle === (styleValue ? TOGGLE.sameAsStyle : TOGGLE.oppositeOfStyle);
}

function parseCharacterSprm(
  { code, operand }: Sprm,
  styleFormat: RunFormat,
  fontNames: string[],
): CharacterFormat | null {
  switch (code) {
    case SPRM.CFRMarkDel:
      return { isDeleted: readToggle(operand) };
    case SPRM.CFBold:
      return { isBold: readToggle(operand, styleFormat.isBold) };
    case SPRM.CFVanish:
      return { isHidden: readToggle(operand, styleFormat.isHidden) };
    case SPRM.CKul:
      return { isUnderlined: operand.getUint8(0) !== 0 };
    case SPRM.CHighlight:
      return { isHighlighted: isEmphasisBackground(getPaletteColor(operand.getUint8(0))) };
    case SPRM.CShd80:
      return { isShaded: hasPaletteShading(operand) };
    case SPRM.CShd:
      return { isShaded: hasShading(operand) };
    case SPRM.CIco:
      return { isColored: isEmphasisColor(getPaletteColor(operand.getUint8(0))) };
    case SPRM.CCv:
      return { isColored: isEmphasisColor(readColor(operand, 0)) };
    case SPRM.CIss:
      return { script: SCRIPTS[operand.getUint8(0)] };
    case SPRM.CRgFtc0:
      return { fontName: fontNames[readUint16(operand, 0)] };
    case SPRM.CSymbol: {
      const character = String.fromCharCode(readUint16(operand, SYMBOL_OPERAND.xchar));
      return { symbol: convertSymbols(character, fontNames[readUint16(operand, SYMBOL_OPERAND.ftc)]) };
    }
    default:
      return null;
  }
}

export function applyCharacterSprms(
  styleFormat: RunFormat,
  sprms: Sprm[],
  fontNames: string[],
): CharacterFormat {
  const format = { ...styleFormat };
  for (const sprm of sprms) Object.assign(format, parseCharacterSprm(sprm, styleFormat, fontNames));
  return format;
}

export function findCharacterStyleId(sprms: Sprm[]): number | undefined {
  const styleSprm = sprms.find(({ code }) => code === SPRM.CIstd);
  return styleSprm && readUint16(styleSprm.operand, 0);
}
