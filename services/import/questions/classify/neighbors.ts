import { getLetterIndex, parseAnswerValue } from '../text/answerValue';
import { isClearQuestion } from '../text/sentences';
import { listWords } from '../text/words';
import { ANSWER_LABELS } from '../vocabulary';
import { type ClassifiedLine, isLabelOnly } from './classifiedLine';
import { matchHeading } from './headings';
import { haveSameStyle, isAtTextBoundary, type OptionLabel, SEPARATION } from './optionLabels';

/** Only the first labels of a line are tried as the start of its options, which bounds the work per line. */
const MAX_OPENING_CANDIDATES = 30;
const ANSWER_WORDS = new Set(listWords(ANSWER_LABELS));

function getLeadingLabel(line: ClassifiedLine | undefined): OptionLabel | null {
  const label = line?.labels[0];
  return label?.separation === SEPARATION.lineStart ? label : null;
}

/** True when labelA is followed by enough of B and C, on its line or at the start of the next. */
function startsSequence(
  line: ClassifiedLine,
  labelA: OptionLabel,
  nextLine: ClassifiedLine | undefined,
): boolean {
  const isAtBoundary = isAtTextBoundary(line.folded, labelA);
  const isLeading = labelA.separation === SEPARATION.lineStart;
  if (labelA.separation < SEPARATION.space && !isAtBoundary) return false;
  const isWeak = !labelA.isPunctuated && labelA.separation < SEPARATION.gap;
  if (isWeak && !isAtBoundary) return false;
  let last = labelA;
  for (const label of line.labels) {
    const isNext = label.letterIndex === last.letterIndex + 1 && label.start > last.end;
    if (isNext && (haveSameStyle(label, labelA) || label.separation === SEPARATION.gap)) last = label;
  }
  if (isWeak) return last.letterIndex >= getLetterIndex('D');
  const nextLabel = getLeadingLabel(nextLine);
  if (nextLabel?.letterIndex === last.letterIndex + 1) return isLeading || labelA.isPunctuated;
  if (nextLabel?.letterIndex === 0 && nextLine?.kind === 'option') return false;
  return last.letterIndex >= getLetterIndex(isAtBoundary && (labelA.isPunctuated || isLeading) ? 'B' : 'C');
}

/** Below a label on its own line, `3` or `Essay` is the option's text. */
function markOptionText(line: ClassifiedLine, previous: ClassifiedLine | undefined): void {
  if (!isLabelOnly(previous)) return;
  if (line.kind !== 'text' && line.kind !== 'heading') return;
  line.kind = 'text';
  line.numbers = [];
  line.keyEntries = [];
}

/** Above `A. 红`, the line `(B)是天空的颜色` is a stem that starts with its answer. */
function markAnsweredStem(line: ClassifiedLine, next: ClassifiedLine | undefined): void {
  if (line.kind !== 'option' || next?.kind !== 'option' || line.labels[0].delimiter !== '()') return;
  const nextLabel = next.labels[0];
  if (nextLabel.letterIndex !== 0 || nextLabel.delimiter === '()') return;
  line.kind = 'text';
  line.labels = [];
}

/** Above `A. 10`, the lines `A、B两地相距( )` and `C. S. Lewis wrote what?` are stems. */
function markLetteredStem(lines: ClassifiedLine[], index: number): void {
  const line = lines[index];
  const next = lines[index + 1];
  if (line.kind !== 'option' || next?.kind !== 'option' || next.labels[0].letterIndex !== 0) return;
  if (lines[index - 1]?.kind === 'option' || !isClearQuestion(line.folded)) return;
  line.kind = 'text';
  line.labels = [];
}

/** Sets openingLabel, and promotes a line such as `B蓝` to an option when its neighbours form a sequence. */
function markOptions(lines: ClassifiedLine[], index: number): void {
  const line = lines[index];
  if (line.labels.length === 0 || line.kind === 'key' || line.kind === 'heading') return;
  const leadingLabel = getLeadingLabel(line);
  if (line.kind === 'option') {
    if (leadingLabel?.letterIndex === 0) line.openingLabel = leadingLabel;
    return;
  }
  line.openingLabel =
    line.labels
      .slice(0, MAX_OPENING_CANDIDATES)
      .find((label) => label.letterIndex === 0 && startsSequence(line, label, lines[index + 1])) ?? null;
  if (line.kind !== 'text' || !leadingLabel || leadingLabel.end === line.folded.length) return;

  const previous = lines[index - 1];
  const continuesOptions =
    (previous?.kind === 'option' || Boolean(previous?.openingLabel)) &&
    previous.labels.some((label) => label.letterIndex === leadingLabel.letterIndex - 1);
  if (continuesOptions || line.openingLabel === leadingLabel) line.kind = 'option';
}

/** Settles the kind of the line at index from the lines around it. Call it for the lines in order. */
export function applyNeighbors(lines: ClassifiedLine[], index: number): void {
  const line = lines[index];
  markOptionText(line, lines[index - 1]);
  if (getLeadingLabel(lines[index - 1])?.delimiter !== '()') markAnsweredStem(line, lines[index + 1]);
  markLetteredStem(lines, index);
  markOptions(lines, index);
  // `Answer` without a colon, above `B`
  if (
    line.kind === 'text' &&
    line.isKeyHeading &&
    ANSWER_WORDS.has(line.folded.trim().toLowerCase()) &&
    parseAnswerValue(lines[index + 1]?.folded ?? '')
  )
    line.kind = 'answer';
}

/** Promotes `B. Essay` or `5. 选择题` to a heading when a list of questions starts below it. */
function markLabelledHeading(lines: ClassifiedLine[], index: number): void {
  const line = lines[index];
  const nextNumber = lines[line.nextStructureIndex]?.numbers[0];
  if (!nextNumber || (line.kind === 'numbered' && nextNumber.value !== 1)) return;
  const letterIndex = getLeadingLabel(line)?.letterIndex ?? 0;
  const previous = lines[index - 1];
  if (
    previous?.kind === 'option' &&
    previous.labels.findLast((label) => label.isPunctuated)?.letterIndex === letterIndex - 1
  )
    return;
  line.heading = matchHeading(line.folded);
  if (!line.heading) return;
  line.kind = 'heading';
  line.openingLabel = null;
  line.numbers = [];
}

/** Sets nextStructureIndex. Call it for the lines in reverse order. */
export function linkNextStructure(lines: ClassifiedLine[], index: number): void {
  const line = lines[index];
  const next = lines[index + 1];
  const isNextPlain =
    next?.kind === 'metadata' ||
    (next?.kind === 'text' && !next.openingLabel && next.keyEntries.length === 0);
  line.nextStructureIndex = isNextPlain ? next.nextStructureIndex : index + 1;
  if (line.kind === 'option' || line.kind === 'numbered') markLabelledHeading(lines, index);
}
