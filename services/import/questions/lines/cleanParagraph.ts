import type { Paragraph } from '../../paragraph';

/** Zero-width spaces, direction marks, soft hyphens, and joiners outside the scripts and emoji that need them. */
const INVISIBLE_CHARACTER =
  /[\u00ad\u200b\u200e\u200f\u2060\ufeff]|(?<![\u0600-\u0dff\udc00-\udfff\ufe0f])[\u200c\u200d]/g;
/** An invisible character or a combining accent */
const NEEDS_CLEANING = /[\u00ad\u0300-\u036f\u200b-\u200f\u2060\ufeff]/;

/** Removes invisible characters and composes accents, so that label words match. Emphasis keeps its text. */
export function cleanParagraph(paragraph: Paragraph): Paragraph {
  if (!NEEDS_CLEANING.test(paragraph.text)) return paragraph;
  const boundaries = paragraph.emphasisRanges
    .flatMap((range) => [range.start, range.end])
    .concat(paragraph.text.length)
    .sort((first, second) => first - second);
  const cleanedIndexes: Record<number, number> = {};
  let text = '';
  let start = 0;
  for (const end of boundaries) {
    text += paragraph.text.slice(start, end).replace(INVISIBLE_CHARACTER, '').normalize('NFC');
    cleanedIndexes[end] = text.length;
    start = end;
  }
  const emphasisRanges = paragraph.emphasisRanges.map((range) => ({
    kind: range.kind,
    start: cleanedIndexes[range.start],
    end: cleanedIndexes[range.end],
  }));
  return { ...paragraph, text, emphasisRanges };
}
