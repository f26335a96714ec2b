import type { ClassifiedLine } from '../classify/classifiedLine';
import { haveSameStyle, isAtTextBoundary, isMemberAccess, SEPARATION } from '../classify/optionLabels';
import { isCasedLetter, skipSpaces } from '../text/characters';
import { createLineStart, type OptionLayout, type OptionStart } from './layout';
import { buildLetterSequence, type Candidate, type LetterSequence } from './letterSequence';

/** Only the last letters A of an item are tried as its first label, which keeps a long item linear. */
const MAX_FIRST_LABEL_COUNT = 16;

/** True for the C of `B、C、D` or `B. C. Darwin`, and for the second A of `A<tab>A poet`. */
function startsOptionText({ labels, folded }: ClassifiedLine, labelIndex: number): boolean {
  const label = labels[labelIndex];
  const previous = labels[labelIndex - 1];
  if (!previous || skipSpaces(folded, previous.end) !== label.start) return false;
  if (label.separation < SEPARATION.space || previous.delimiter === '\t') return true;
  return (
    label.separation === SEPARATION.space && previous.isPunctuated && previous.separation >= SEPARATION.gap
  );
}

function listCandidates(lines: ClassifiedLine[], stemStart: number): Candidate[] {
  const candidates: Candidate[] = [];
  lines.forEach((line, lineIndex) => {
    line.labels.forEach((label, labelIndex) => {
      if (lineIndex === 0 && label.start < stemStart) return;
      // The first B of `Vitamin B. B. Iron` is text.
      const next = line.labels[labelIndex + 1];
      const endsOptionText =
        label.separation < SEPARATION.gap &&
        next?.start === label.end + 1 &&
        next.separation === SEPARATION.space &&
        haveSameStyle(next, label) &&
        [0, 1].includes(next.letterIndex - label.letterIndex);
      if (!endsOptionText && !startsOptionText(line, labelIndex))
        candidates.push({ label, line, lineIndex, order: candidates.length });
    });
  });
  return candidates;
}

/** A list starts with A, or with a clear B when the first label is missing. */
function canStartList({ label, line }: Candidate, letterIndex: number): boolean {
  if (label.letterIndex !== letterIndex) return false;
  if (letterIndex > 0) {
    return label.isPunctuated && label.separation >= SEPARATION.gap && !isMemberAccess(line.folded, label);
  }
  if (isAtTextBoundary(line.folded, label)) return true;
  if (label.separation === SEPARATION.space) return label.isPunctuated;
  // `天空是A.红` starts a list, but `维生素A、维生素B` is a sentence.
  return label.separation === SEPARATION.scriptChange && label.delimiter === '.';
}

/** Lettered statements followed by options in another style: the later list holds the options. */
function isLaterList(sequence: LetterSequence, earlier: LetterSequence): boolean {
  const { label, line, order } = sequence.members[0];
  return (
    label.separation === SEPARATION.lineStart &&
    label.isPunctuated &&
    !isMemberAccess(line.folded, label) &&
    !haveSameStyle(label, earlier.members[0].label) &&
    earlier.members.every((member) => member.order < order)
  );
}

function findBestSequence(candidates: Candidate[], firstLetterIndex: number): LetterSequence | null {
  const firstCandidates = candidates.filter((candidate) => canStartList(candidate, firstLetterIndex));
  return firstCandidates.slice(-MAX_FIRST_LABEL_COUNT).reduce<LetterSequence | null>((best, first) => {
    const sequence = buildLetterSequence(candidates, first);
    return sequence && (!best || sequence.score > best.score || isLaterList(sequence, best))
      ? sequence
      : best;
  }, null);
}

/** Returns the clear labels that the sequence leaves out, such as the second C of `A B C C`. */
function findRepeatedLabels(candidates: Candidate[], members: Candidate[]): Candidate[] {
  const first = members[0];
  return candidates.slice(first.order).filter((candidate) => {
    const { label, line } = candidate;
    if (members.includes(candidate) || !label.isPunctuated || !haveSameStyle(label, first.label))
      return false;
    if (label.end === line.folded.length || isMemberAccess(line.folded, label)) return false;
    if (label.separation === SEPARATION.lineStart) return true;

    const previous = candidates[candidate.order - 1];
    if (previous.line === line && line.folded.slice(previous.label.end, label.start).trim() === '')
      return false;
    const duplicate = members.find((member) => member.label.letterIndex === label.letterIndex);
    if (label.separation === SEPARATION.gap || (duplicate && !haveSameStyle(duplicate.label, label)))
      return true;
    return duplicate === previous && label.separation >= duplicate.label.separation;
  });
}

/** `C. Franklin D. Roosevelt` below options that each have their own line */
function hasAmbiguousLastLabel(members: Candidate[]): boolean {
  const { label, line } = members[members.length - 1];
  return (
    members.length > 2 &&
    label.separation === SEPARATION.space &&
    isCasedLetter(line.folded.charAt(label.start - 2)) &&
    label.delimiter === '.' &&
    members.slice(0, -1).every((member) => member.label.separation === SEPARATION.lineStart)
  );
}

function createStart({ label, lineIndex }: Candidate, optionIndex: number): OptionStart {
  return { optionIndex, lineIndex, start: label.start, end: label.end, hasAsterisk: label.hasAsterisk };
}

/** Gives a letter without a label the unlabelled text just before the next label. */
function insertMissingStarts(starts: OptionStart[]): OptionStart[] {
  return starts.flatMap((start, position) => {
    const previous = starts[position - 1];
    const isAfterMissing =
      start.optionIndex > 0 && !starts.some(({ optionIndex }) => optionIndex === start.optionIndex - 1);
    const lineIndex = start.start > 0 ? start.lineIndex : start.lineIndex - 1;
    const hasFreeLine = lineIndex > (previous?.lineIndex ?? 0);
    return isAfterMissing && hasFreeLine
      ? [createLineStart(start.optionIndex - 1, lineIndex), start]
      : [start];
  });
}

/** Finds options labelled with letters. stemStart is the index in lines[0] after the question number. */
export function findLetterLayout(lines: ClassifiedLine[], stemStart: number): OptionLayout | null {
  const candidates = listCandidates(lines, stemStart);
  const members = (findBestSequence(candidates, 0) ?? findBestSequence(candidates, 1))?.members;
  if (!members) return null;

  const repeated = findRepeatedLabels(candidates, members);
  const printed = members.concat(repeated).sort((first, second) => first.order - second.order);
  if (repeated.length > 0)
    return { labelKind: 'letter', starts: printed.map(createStart), isIrregular: true };

  const starts = printed.map((member) => createStart(member, member.label.letterIndex));
  const hasMissingLabel = members[members.length - 1].label.letterIndex >= members.length;
  if (hasMissingLabel) return { labelKind: 'letter', starts: insertMissingStarts(starts), isIrregular: true };
  return { labelKind: 'letter', starts, isIrregular: hasAmbiguousLastLabel(members) };
}
