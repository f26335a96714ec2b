import type { KeyGroup } from '../assemble/answerKey';
import type { Item } from '../assemble/buildItem';
import { createKeyEntry, type KeyEntry, splitAnswers } from '../classify/keyEntries';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { interpretAnswer } from './interpretAnswer';

/** Consecutive items whose numbering does not restart. One key group answers one run. */
export interface ItemRun {
  items: Item[];
  /** The number of each item, or NO_NUMBER. A run without any numbers is numbered by position. */
  numbers: number[];
}

/** 'exact' means that the group has an entry for every question of the run, and no others. */
export type Fit = 'none' | 'partial' | 'exact';

const NO_NUMBER = -1;
const MIN_MATCHED_RATIO = 0.8;
/** The number of entries that are compared with their questions. */
const SAMPLE_SIZE = 20;

/** Returns the entries of group by number. Answers without numbers must be as many as the items. */
export function getEntries(group: KeyGroup, run: ItemRun): Map<number, KeyEntry> {
  if (group.sequenceLines.length === 0) return group.entries;
  if (run.numbers.includes(NO_NUMBER)) return new Map();
  const answers = splitAnswers(group.sequenceLines.join(' '), run.items.length) ?? [];
  // `AB CD` is not the key of four questions that each have several answers.
  if (run.items[0].kind === 'multiple' && answers.every((answer) => answer.length === 1)) return new Map();
  const entries = answers.map((answer, index) => createKeyEntry(run.numbers[index], answer));
  return new Map(entries.map((entry) => [entry.number, entry]));
}

/** Letters suit an item with options, √ a statement, and free text a fill-in or an essay. */
function isCompatibleEntry({ answerText }: KeyEntry, item: Item): boolean {
  const kind = parseAnswerValue(foldText(answerText))?.kind;
  if (item.options.length > 0)
    return kind === 'letters' || kind === 'digits' || interpretAnswer(answerText, item) !== null;
  if (item.kind === 'truefalse') return interpretAnswer(answerText, item) !== null;
  return kind !== 'letters' && (kind !== 'truth' || item.kind !== 'freeText');
}

/** True when the headings above group name another chapter or type than those above item. */
function haveConflictingHeadings({ chapters, sectionKind }: KeyGroup, { section, options }: Item): boolean {
  if (Object.keys(chapters).some((level) => (section.chapters[level] ?? chapters[level]) !== chapters[level]))
    return true;
  if (section.kind === 'notes') return options.length === 0;
  if (!sectionKind || !section.kind || sectionKind === section.kind) return false;
  const kinds = [sectionKind, section.kind];
  return !kinds.includes('choice') || kinds.includes('freeText');
}

export function measureFit(group: KeyGroup, run: ItemRun): Fit {
  const entries = getEntries(group, run);
  const samples: { entry: KeyEntry; item: Item }[] = [];
  let matchedCount = 0;
  let unansweredCount = 0;
  run.items.forEach((item, index) => {
    const entry = entries.get(run.numbers[index]);
    if (entry) matchedCount += 1;
    else if (item.kind !== 'freeText') unansweredCount += 1;
    if (entry && samples.length < SAMPLE_SIZE) samples.push({ entry, item });
  });
  if (samples.length === 0 || haveConflictingHeadings(group, samples[0].item)) return 'none';
  if (samples.filter(({ entry, item }) => isCompatibleEntry(entry, item)).length < samples.length / 2)
    return 'none';

  // A run with gaps in its numbering has fewer items than its key has entries.
  const coveredCount =
    unansweredCount === 0 ? Math.max(matchedCount, run.numbers[run.numbers.length - 1]) : matchedCount;
  if (coveredCount < MIN_MATCHED_RATIO * entries.size) return 'none';
  return matchedCount === entries.size && unansweredCount === 0 ? 'exact' : 'partial';
}

/** Splits items where the numbering restarts at 1, or falls back below a heading. */
export function splitIntoRuns(items: Item[]): ItemRun[] {
  const runs: Item[][] = [];
  let lastNumber = 0;
  items.forEach((item, index) => {
    const isNewSection = item.section !== items[index - 1]?.section;
    const isRestart = item.number === 1 || (isNewSection && (item.number ?? 0) <= lastNumber);
    if (index === 0 || isRestart) runs.push([]);
    runs[runs.length - 1].push(item);
    lastNumber = item.number ?? lastNumber;
  });
  return runs.map((runItems) => {
    const isNumbered = runItems.some((item) => item.number !== null);
    return {
      items: runItems,
      numbers: runItems.map((item, index) => (isNumbered ? (item.number ?? NO_NUMBER) : index + 1)),
    };
  });
}
