import { readUint16, sliceView } from './binary';

/** A single property modifier: [MS-DOC] stores all formatting as lists of them. */
export interface Sprm {
  code: number;
  operand: DataView;
}

const CODE_SIZE = 2;
/** Indexed by the top three bits of the code. null means that the operand starts with its size. */
const OPERAND_SIZES = [1, 1, 2, 4, 2, 2, null, 3];
const OPERAND_SIZE_SHIFT = 13;
/** The only operand whose size takes two bytes. */
const SPRM_T_DEF_TABLE = 0xd608;

function getOperandSize(list: DataView, code: number, operandOffset: number): number {
  if (code === SPRM_T_DEF_TABLE) return readUint16(list, operandOffset) + 1;
  return OPERAND_SIZES[code >> OPERAND_SIZE_SHIFT] ?? list.getUint8(operandOffset) + 1;
}

/** Splits a list of modifiers. Padding or an incomplete modifier at its end is ignored. */
export function parseSprms(list: DataView): Sprm[] {
  const sprms: Sprm[] = [];
  let operandOffset = CODE_SIZE;
  while (operandOffset < list.byteLength) {
    const code = readUint16(list, operandOffset - CODE_SIZE);
    const operandSize = getOperandSize(list, code, operandOffset);
    if (operandOffset + operandSize > list.byteLength) break;
    sprms.push({ code, operand: sliceView(list, operandOffset, operandSize) });
    operandOffset += operandSize + CODE_SIZE;
  }
  return sprms;
}
