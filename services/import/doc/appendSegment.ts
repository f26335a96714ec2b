import { IMAGE_PLACEHOLDER } from '@/constants/question';

import type { ParagraphBuilder } from '../text/ParagraphBuilder';
import type { CharacterFormat } from './characterSprms';
import type { Segment } from './readSegments';
import { SPECIAL_CHARACTER } from './specialCharacters';

/** Appends what Word displays for segment. Control characters that are not listed display nothing. */
export function appendSegment(
  builder: ParagraphBuilder,
  { text, isControl }: Segment,
  format: CharacterFormat,
): void {
  if (!isControl) {
    if (format.symbol === undefined) return builder.appendText(text, format);
    return builder.appendText(format.symbol.repeat(text.length), { ...format, fontName: undefined });
  }
  switch (text) {
    case SPECIAL_CHARACTER.lineBreak:
    case SPECIAL_CHARACTER.pageBreak:
    case SPECIAL_CHARACTER.columnBreak:
      return builder.appendText('\n', format);
    case SPECIAL_CHARACTER.nonBreakingHyphen:
      return builder.appendText('-', format);
    case SPECIAL_CHARACTER.inlineImage:
      return builder.appendLiteral(IMAGE_PLACEHOLDER, format);
    case SPECIAL_CHARACTER.shapeAnchor:
      return builder.appendFloatingImage(format);
    case SPECIAL_CHARACTER.fieldBegin:
      return builder.beginField();
    case SPECIAL_CHARACTER.fieldSeparator:
      return builder.beginFieldResult();
    case SPECIAL_CHARACTER.fieldEnd:
      return builder.endField(format);
  }
}
