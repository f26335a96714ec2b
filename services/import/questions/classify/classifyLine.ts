import { MAX_OPTION_COUNT } from '@/constants/limits';

import { type Line, sliceLine } from '../lines/line';
import { isOneOf } from '../text/characters';
import { type ClassifiedLine, createClassifiedLine } from './classifiedLine';
import { findFieldLabels } from './fieldLabels';
import { matchHeading } from './headings';
import { isIgnoredLine } from './ignoredLines';
import { matchKeyEntries, MIN_CERTAIN_ENTRY_COUNT } from './keyEntries';
import { isKeyHeading } from './keyHeadings';
import type { FieldLabel } from './labelWords';
import { findOptionLabels, isMemberAccess, SEPARATION } from './optionLabels';
import { matchQuestionNumbers } from './questionNumbers';

/** In `(B) 4. x`, a text of up to this length after the number is an option, not a stem. */
const MAX_NON_STEM_LENGTH = 4;
/** The label of `(Answer: B)`, whose bracket closes after the value */
const UNCLOSED_LABEL = /^[([][^\]]*$/;
/** The caption of `答案:1.B 2.C` or `一、单选题 1-5 BADCA` */
const KEY_CAPTION = /^[^\d]{2,30}?(?=\(?\d{1,5}[^\d]{1,6}?[A-Ha-hTY√×对错正\d])/;

function classifyCaptionedKey(line: Line, folded: string): ClassifiedLine | null {
  const caption = KEY_CAPTION.exec(folded)?.[0];
  const keyEntries = caption ? matchKeyEntries(folded.slice(caption.length)) : [];
  if (!caption || keyEntries.length < 2) return null;
  const title = caption.trim().replace(/[:;]$/, '');
  const heading = matchHeading(title);
  if (!heading && !isKeyHeading(title)) return null;
  const classified = createClassifiedLine(line, folded, 'key');
  classified.heading = heading;
  classified.keyEntries = keyEntries;
  return classified;
}

/** Classifies text that has no field label. */
function classifyContent(line: Line, folded: string): ClassifiedLine {
  const classified = createClassifiedLine(line, folded, 'text');
  classified.labels = findOptionLabels(folded);
  const label = classified.labels[0];
  const startsWithLabel =
    label?.separation === SEPARATION.lineStart && label.isPunctuated && label.letterIndex < MAX_OPTION_COUNT;
  // `(B) 4. Which …` has its answer before the number.
  if (!startsWithLabel || label.delimiter === '()') classified.numbers = matchQuestionNumbers(folded);
  const number = classified.numbers[0];
  const isNumbered = number !== undefined && !number.isTentative;

  if (startsWithLabel && !(isNumbered && folded.length - number.end > MAX_NON_STEM_LENGTH)) {
    if (!isMemberAccess(folded, label)) classified.kind = 'option';
    classified.numbers = [];
    return classified;
  }
  if (isNumbered) classified.kind = 'numbered';
  classified.keyEntries = matchKeyEntries(folded);
  if (classified.keyEntries.length >= MIN_CERTAIN_ENTRY_COUNT) classified.kind = 'key';
  if (classified.kind !== 'text') return classified;

  if (isIgnoredLine(folded)) return createClassifiedLine(line, folded, 'ignored');
  classified.isKeyHeading = isKeyHeading(folded);
  classified.heading = matchHeading(folded);
  if (classified.heading) classified.kind = 'heading';
  return classified;
}

function classifyField(line: Line, folded: string, label: FieldLabel, end: number): ClassifiedLine {
  const segment = label.start === 0 && end === folded.length ? line : sliceLine(line, label.start, end);
  const classified = createClassifiedLine(segment, folded.slice(label.start, end).trimEnd(), label.kind);
  const value = line.text.slice(label.end, end).trim();
  const isEnclosed =
    UNCLOSED_LABEL.test(folded.slice(label.start, label.end)) && isOneOf(classified.folded.slice(-1), ')]');
  classified.fieldValue = isEnclosed ? value.slice(0, -1) : value;
  classified.isKeyHeading =
    (label.kind !== 'metadata' || label.isAlsoMetadata === true) &&
    value.length !== 1 &&
    isKeyHeading(classified.folded);
  return classified;
}

/** Classifies a line without its neighbours. Each field label inside the line starts a further line. */
export function classifyLine(line: Line, folded: string): ClassifiedLine[] {
  const labels = findFieldLabels(folded);
  const classified = labels.map((label, index) =>
    classifyField(line, folded, label, labels[index + 1]?.start ?? folded.length),
  );
  if (labels.length === 0) {
    classified.push(classifyContent(line, folded));
  } else if (labels[0].start > 0) {
    const content = sliceLine(line, 0, labels[0].start);
    classified.unshift(classifyContent(content, folded.slice(0, content.text.length)));
  }
  const { kind } = classified[0];
  const key = kind === 'option' || kind === 'numbered' ? null : classifyCaptionedKey(line, folded);
  return key ? [key] : classified;
}
