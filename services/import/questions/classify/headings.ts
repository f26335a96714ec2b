import { isOneOf } from '../text/characters';
import { endsSentence, endsWithSlot } from '../text/sentences';
import { createWordMap, createWordPattern } from '../text/words';
import * as vocabulary from '../vocabulary';

export type SectionKind = 'single' | 'multiple' | 'choice' | 'truefalse' | 'freeText' | 'notes';

export interface Heading {
  /** null when the heading names no question type. */
  sectionKind: SectionKind | null;
  /** Equal for a heading and its repetition inside an answer key. */
  signature: string;
  /** The signature without its numeral, such as 'unit' for `Unit II`. null unless the heading is a chapter. */
  chapterLevel: string | null;
  /** True when the line could also be an element of a list inside a stem or an explanation. */
  isTentative: boolean;
}

const MAX_HEADING_LENGTH = 200;

const TYPE_TABLES = {
  single: vocabulary.SINGLE_CHOICE_HEADINGS,
  multiple: vocabulary.MULTIPLE_RESPONSE_HEADINGS,
  choice: vocabulary.CHOICE_HEADINGS,
  truefalse: vocabulary.TRUE_FALSE_HEADINGS,
  freeText: vocabulary.FREE_TEXT_HEADINGS,
  notes: vocabulary.NOTE_HEADINGS,
};
const SECTION_KINDS = createWordMap<SectionKind>(TYPE_TABLES);
const AFFIX = createWordPattern(vocabulary.HEADING_AFFIXES);
/** The source of a pattern for a question type. Group 1 is the word of the table. */
export const TYPE_PATTERN = `(?:${AFFIX} )?(${createWordPattern(...Object.values(TYPE_TABLES))})(?: ?${AFFIX})?`;
const CHINESE_NUMERAL = '[一二三四五六七八九十百]{1,4}';

/** The `--- ` of `--- Essay ---` */
const DECORATION = /^[\s\-—=*#•●■◆★]+/;
/** `第三章`, `Unit II`, `Part B`, `试卷(二)` */
const CHAPTER_ORDINAL = new RegExp(
  `^(?:第 ?(?:${CHINESE_NUMERAL}|\\d{1,3}|[IⅠ-Ⅻ]{1,3}) ?(?:[章节篇套卷讲课]|部分|单元)|` +
    `${createWordPattern(vocabulary.CHAPTER_WORDS)}(?:[ \\-–#]{0,3}\\d{1,3}| ?\\(?${CHINESE_NUMERAL}\\)?|` +
    `[ \\-–]{1,3}(?:[IVX]{1,5}|[A-H]|one|two|three|four|five|six)(?=$|[\\s.:,(\\-–—])))`,
  'i',
);
/** The numeral of a chapter ordinal */
const NUMERAL = new RegExp(`\\d+|${CHINESE_NUMERAL}|[ \\-–][a-z]+$`);
const ORDINAL_PUNCTUATION = /[ \-–#()]/g;
/** `二、`, `(二)`, `II.` */
const LIST_ORDINAL = new RegExp(`^(?:\\(?${CHINESE_NUMERAL} ?[、.,:) ]|[IVX]{1,4} ?[.、)/]|[Ⅰ-Ⅻ])`);
/** `B.`, `5.` or `1.2`, which more often label an option or a question */
const LABEL_ORDINAL = /^(?:\d{1,2}\.\d{1,2}|(?:[A-H]|\d{1,2}) ?[.、)])/;
/** `Essay`, `多选题 (每题2分)`, `True/False: mark each statement` */
const TYPE_TITLE = new RegExp(
  `^[\\s.、:\\-–—]*${TYPE_PATTERN}(?:$|\\s*[(:,.。/\\-–—=*\\d共]|\\s[^a-z]|\\s\\s)`,
  'i',
);
/** A type with a qualifier, which counts only after an ordinal: `算法设计题` */
const QUALIFIED_TYPE_TITLE = new RegExp(`^[^(,。]{0,8}?${TYPE_PATTERN}(?:$|\\s*[(:,.。/\\d共]|\\s)`, 'i');
/** A type with at most a note or a translation after it: `选择题(10分)`, `Uraian / Essay` */
const TYPE_ONLY_TITLE = new RegExp(
  `^\\s*[\\u4e00-\\u9fff]{0,4}?${TYPE_PATTERN}\\s*(?:[:.。]?$|\\([^)]*\\d[^)]*\\)$|/)`,
  'i',
);
/** `[单选]`, `(多选题, 2分)` */
const TYPE_TAG = new RegExp(`^\\s*[[(] ?${TYPE_PATTERN}(?:[, ][^()[\\]]{0,12})?[\\])]\\s*`, 'i');
/** A word in lower case continues a sentence: `Section 5 of the Act` */
const SENTENCE_CONTINUATION = /^(?:,| [a-z])/;

function createTypeHeading(match: RegExpExecArray | null, isTentative: boolean): Heading | null {
  const sectionKind = match && SECTION_KINDS.get(match[1].toLowerCase());
  return sectionKind ? { sectionKind, signature: sectionKind, chapterLevel: null, isTentative } : null;
}

/** Matches a question type in brackets at the start of folded. */
export function matchTypeTag(folded: string): { sectionKind: SectionKind; length: number } | null {
  const match = TYPE_TAG.exec(folded);
  const sectionKind = createTypeHeading(match, false)?.sectionKind;
  return match && sectionKind ? { sectionKind, length: match[0].length } : null;
}

function matchOrdinalHeading(title: string, ordinal: string, isTentative: boolean): Heading | null {
  const rest = title.slice(ordinal.length);
  const typeHeading = createTypeHeading(
    QUALIFIED_TYPE_TITLE.exec(rest),
    isTentative && !TYPE_TITLE.test(rest),
  );
  if (typeHeading) return typeHeading;
  if (endsSentence(title) || SENTENCE_CONTINUATION.test(rest)) return null;
  const signature = ordinal.toLowerCase().replace(ORDINAL_PUNCTUATION, '');
  const level = ordinal.toLowerCase().replace(NUMERAL, '').replace(ORDINAL_PUNCTUATION, '');
  return { sectionKind: null, signature, chapterLevel: isTentative ? null : level, isTentative };
}

export function matchHeading(folded: string): Heading | null {
  if (folded.length > MAX_HEADING_LENGTH) return null;
  const title = folded.replace(DECORATION, '');
  const label = LABEL_ORDINAL.exec(title);
  if (label) return createTypeHeading(TYPE_ONLY_TITLE.exec(title.slice(label[0].length)), false);
  if (endsWithSlot(title) && !LIST_ORDINAL.test(title)) return null;

  const chapter = CHAPTER_ORDINAL.exec(title);
  const ordinal = chapter ?? LIST_ORDINAL.exec(title);
  if (ordinal) return matchOrdinalHeading(title, ordinal[0], chapter === null);
  if (isOneOf(title.charAt(0), '[(')) {
    const tag = TYPE_TAG.exec(title);
    return tag?.[0] === title ? createTypeHeading(tag, false) : null;
  }
  return createTypeHeading(TYPE_TITLE.exec(title), false);
}
