import { IMAGE_PLACEHOLDER } from '@/constants/question';

import { convertSymbols } from './convertSymbols';

/** `SYMBOL 252 \f "Wingdings"` */
const SYMBOL_FIELD = /^\s*SYMBOL\s+(0x[\da-f]+|\d+)(?:.*?\\f\s*"?([^"\\]+))?/i;
/** `EQ \* jc2 \o\ad(\s\up 9(hàn),汉)`: a phonetic guide above its base text. */
const RUBY_FIELD = /^\s*EQ\s[^(]*\(\\s\\up\s*\d+\([^)]*\)[,;]([^)]*)\)/i;
/** `EQ \f(1,2)` */
const EQUATION_FIELD = /^\s*EQ\b/i;
/** `HTMLCONTROL Forms.HTML:Option.1`: a radio button or check box, whose result is a picture of it. */
const CONTROL_FIELD = /^\s*(HTML)?CONTROL\b/i;
/** `SHAPE \* MERGEFORMAT`: an inline shape in a .doc, whose result adds a spacer picture to its anchor. */
const SHAPE_FIELD = /^\s*SHAPE\b/i;

/** Returns the text of a field that Word draws from its code, or null if the stored result applies. */
export function evaluateField(fieldCode: string): string | null {
  const symbolMatch = SYMBOL_FIELD.exec(fieldCode);
  if (symbolMatch) return convertSymbols(String.fromCharCode(Number(symbolMatch[1])), symbolMatch[2]?.trim());
  if (EQUATION_FIELD.test(fieldCode)) return RUBY_FIELD.exec(fieldCode)?.[1] ?? IMAGE_PLACEHOLDER;
  return CONTROL_FIELD.test(fieldCode) || SHAPE_FIELD.test(fieldCode) ? '' : null;
}
