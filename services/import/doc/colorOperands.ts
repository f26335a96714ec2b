import { type Color, isEmphasisShading, type ShadingPattern } from '../text/colors';
import { readUint16 } from './binary';

/** The colors of the Ico values from 1 upwards. 0 is automatic. */
const PALETTE = [
  0x000000, 0x0000ff, 0x00ffff, 0x00ff00, 0xff00ff, 0xff0000, 0xffff00, 0xffffff, 0x000080, 0x008080,
  0x008000, 0x800080, 0x800000, 0x808000, 0x808080, 0xc0c0c0,
];
const AUTOMATIC_COLOR_FLAG = 0xff;

const SHADING_PATTERNS: ShadingPattern[] = ['clear', 'solid'];
const NO_SHADING = 0xffff;
const SHD_OPERAND = { cvFore: 1, cvBack: 5, ipat: 9 };
const SHD80 = { colorMask: 0x1f, icoBackShift: 5, ipatShift: 10 };

export function getPaletteColor(colorIndex: number): Color {
  return PALETTE[colorIndex - 1] ?? null;
}

/** Reads a COLORREF: red, green, blue and the automatic flag. */
export function readColor(view: DataView, offset: number): Color {
  const colorRef = view.getUint32(offset);
  return (colorRef & 0xff) === AUTOMATIC_COLOR_FLAG ? null : colorRef >>> 8;
}

/** Reads an SHDOperand, the shading of Word 2000 and later. */
export function hasShading(operand: DataView): boolean {
  const pattern = readUint16(operand, SHD_OPERAND.ipat);
  return (
    pattern !== NO_SHADING &&
    isEmphasisShading(
      SHADING_PATTERNS[pattern] ?? 'mixed',
      readColor(operand, SHD_OPERAND.cvFore),
      readColor(operand, SHD_OPERAND.cvBack),
    )
  );
}

/** Reads a Shd80, the shading of Word 97. */
export function hasPaletteShading(operand: DataView): boolean {
  const shading = readUint16(operand, 0);
  return (
    shading !== NO_SHADING &&
    isEmphasisShading(
      SHADING_PATTERNS[shading >> SHD80.ipatShift] ?? 'mixed',
      getPaletteColor(shading & SHD80.colorMask),
      getPaletteColor((shading >> SHD80.icoBackShift) & SHD80.colorMask),
    )
  );
}
