import type { ClassifiedLine } from '../classify/classifiedLine';
import { LETTER_WITH_TEXT } from '../classify/fieldLabels';
import type { Heading, SectionKind } from '../classify/headings';
import { createKeyEntry, type KeyEntry, matchDigitKeyEntries } from '../classify/keyEntries';
import { parseAnswerValue } from '../text/answerValue';
import { endsWithSlot } from '../text/sentences';
import { type Chapters, enterChapter } from './block';
import { isAnswerSequence } from './keyStart';
import { hasOwnAnswer, hasOwnOptions } from './lookahead';
import { isIntroduction } from './passages';

/** The part of a key in which no number repeats. */
export interface KeyGroup {
  sectionKind: SectionKind | null;
  chapters: Chapters;
  entries: Map<number, KeyEntry>;
  /** Lines of answers without numbers. */
  sequenceLines: string[];
}

export interface AnswerKey {
  /** The number of items above the key. */
  itemCount: number;
  groups: KeyGroup[];
}

/** Counts the item numbers and heading signatures that a key may still repeat. */
export type PendingCounts = Map<number | string, number>;

export interface KeyReader {
  key: AnswerKey;
  pendingCounts: PendingCounts;
  /** The type that the last heading inside the key names. */
  sectionKind: SectionKind | null;
  /** The chapters that the headings inside the key name. */
  chapters: Chapters;
  /** The entry that the next line may continue. */
  entry: KeyEntry | null;
  /** True below a heading that the key does not repeat, where new questions are expected. */
  isAfterNewHeading: boolean;
}

export function addPending(counts: PendingCounts, name: number | string): void {
  counts.set(name, (counts.get(name) ?? 0) + 1);
}

function takePending(counts: PendingCounts, name: number | string): boolean {
  const count = counts.get(name) ?? 0;
  if (count > 0) counts.set(name, count - 1);
  return count > 0;
}

export function createKeyReader(itemCount: number, pendingCounts: PendingCounts): KeyReader {
  const key = { itemCount, groups: [] };
  return { key, pendingCounts, sectionKind: null, chapters: {}, entry: null, isAfterNewHeading: false };
}

function selectGroup(reader: KeyReader, canExtend: (group: KeyGroup) => boolean): KeyGroup {
  const { groups } = reader.key;
  if (groups.length === 0 || !canExtend(groups[groups.length - 1])) {
    groups.push({
      sectionKind: reader.sectionKind,
      chapters: reader.chapters,
      entries: new Map(),
      sequenceLines: [],
    });
  }
  return groups[groups.length - 1];
}

function addEntry(reader: KeyReader, entry: KeyEntry): void {
  const group = selectGroup(
    reader,
    ({ entries, sequenceLines }) => !entries.has(entry.number) && sequenceLines.length === 0,
  );
  group.entries.set(entry.number, entry);
  takePending(reader.pendingCounts, entry.number);
  reader.entry = entry;
  reader.isAfterNewHeading = false;
}

export function readKeyHeading(reader: KeyReader, heading: Heading): void {
  reader.sectionKind = heading.sectionKind;
  reader.entry = null;
  if (takePending(reader.pendingCounts, heading.signature))
    reader.chapters = enterChapter(reader.chapters, heading);
  else reader.isAfterNewHeading = true;
}

/** Reads `3. B. Mars is red`, `3.` above `Answer: B`, a model answer, or a list inside an explanation. */
function readNumberedLine(reader: KeyReader, lines: ClassifiedLine[], index: number): boolean {
  const line = lines[index];
  const { value, end, style } = line.numbers[0];
  const answerText = line.text.slice(end).trim();
  if (hasOwnOptions(lines, index) || endsWithSlot(line.folded)) return false;
  if (reader.isAfterNewHeading && (answerText !== '' || lines[index + 1]?.kind !== 'answer')) return false;

  const { entry } = reader;
  const isNextEntry = !entry || value === entry.number + 1 || hasOwnAnswer(lines, index);
  const hasProse =
    entry !== null && (entry.explanationLines.length > 0 || !parseAnswerValue(entry.answerText));
  const isSubQuestion = style === 'parenthesized' && hasProse;
  const statesAnswer = answerText === '' || LETTER_WITH_TEXT.test(line.folded.slice(end).trim());
  if (
    isNextEntry &&
    !isSubQuestion &&
    (statesAnswer ? reader.pendingCounts.has(value) : reader.pendingCounts.get(value))
  ) {
    addEntry(reader, createKeyEntry(value, answerText));
    return true;
  }
  const isInsideEntry = hasProse && (isSubQuestion || !isNextEntry);
  if (isInsideEntry) entry.explanationLines.push(line.text);
  return isInsideEntry;
}

function continueEntry(entry: KeyEntry, line: ClassifiedLine): void {
  if (line.kind === 'answer') entry.answerText = line.fieldValue;
  else if (line.kind === 'explanation') entry.explanationLines.push(line.fieldValue);
  else if (line.kind === 'metadata') return;
  else if (entry.answerText === '' && entry.explanationLines.length === 0)
    entry.answerText = line.text.trim();
  else entry.explanationLines.push(line.text);
}

/** True when the plain text at index may start a question or the passage above one. */
function mayEndKey({ entry, isAfterNewHeading }: KeyReader, lines: ClassifiedLine[], index: number): boolean {
  const { folded, numbers } = lines[index];
  if (isAfterNewHeading || (!entry && numbers.length > 0) || isIntroduction(folded)) return true;
  const isInExplanation = Boolean(entry?.explanationLines.length) && !folded.endsWith('?');
  return !isInExplanation && (hasOwnOptions(lines, index) || endsWithSlot(folded));
}

/** Adds the line at index to the key. Returns false when the line may start a question, which ends the key. */
export function readKeyLine(reader: KeyReader, lines: ClassifiedLine[], index: number): boolean {
  const line = lines[index];
  const entries =
    line.keyEntries.length > 0 || line.numbers.length === 0
      ? line.keyEntries
      : matchDigitKeyEntries(line.folded);
  if (entries.length > 0 && (line.kind === 'key' || lines[index + 1]?.kind !== 'option')) {
    entries.forEach((entry) => addEntry(reader, entry));
    if (entries.length > 1) reader.entry = null;
    return true;
  }
  const isExpectedNumber = line.numbers[0]?.value === (reader.entry?.number ?? 0) + 1;
  // A digit on its own line above plain text is a question number, not an answer.
  const isAboveText =
    line.numbers.length > 0 && lines[index + 1]?.kind === 'text' && !isAnswerSequence(lines[index + 1]);
  if (!reader.entry && !isAboveText && isAnswerSequence(line)) {
    selectGroup(reader, () => isAnswerSequence(lines[index - 1])).sequenceLines.push(line.folded);
    return true;
  }
  if (line.kind === 'numbered' || isExpectedNumber) return readNumberedLine(reader, lines, index);
  if (line.kind === 'text' && mayEndKey(reader, lines, index)) return false;
  if (reader.entry) continueEntry(reader.entry, line);
  return true;
}
