import type { KeyGroup } from '../assemble/answerKey';
import type { Item } from '../assemble/buildItem';
import { createKeyEntry, type KeyEntry, splitAnswers } from '../classify/keyEntries';
import { parseAnswerValue } from '../text/answerValue';
import { foldText } from '../text/foldText';
import { interpretAnswer } from './interpretAnswer';

/** Consecutive items whose numbering does not restart. One key group answers one run. */
export interface ItemRun {
  items: Item[];
  /** The number of each item. A run without any numbers is numbered by position. */
  numbers: (number | null)[];
}

/** 'exact' means that the group has an entry for every question of the run, and no others. */
export type Fit = 'none' | 'partial' | 'exact';

const MIN_MATCHED_RATIO = 0.8;
/** The number of entries that are compared with their questions. */
const SAMPLE_SIZE = 20;

/** Returns the entries of group by number. Answers without numbers must be as many as the items. */
export function getEntries(group: KeyGroup, run: ItemRun): Map<number, KeyEntry> {
  if (group.sequenceLines.length === 0) return group.entries;
  const answers = splitAnswers(group.sequenceLines.join(' '), run.items.length) ?? [];
  const entries = answers.map((answer, index) => createKeyEntry(run.numbers[index] ?? -1, answer));
  return new Map(entries.map((entry) => [entry.number, entry]));
}

/** Letters suit an item with options, √ a statement, and free text a fill-in or an essay. */
function suitsItem({ answerText }: KeyEntry, item: Item): boolean {
  if (interpretAnswer(answerText, item)) return true;
  const kind = parseAnswerValue(foldText(answerText))?.kind;
  if (item.options.length > 0) return kind === 'letters' || kind === 'digits';
  return kind !== 'letters' && item.kind !== 'truefalse';
}

function haveConflictingKinds(group: KeyGroup, run: ItemRun): boolean {
  const runKind = run.items[0].section.kind;
  if (runKind === 'notes') return run.items[0].options.length === 0;
  if (!group.sectionKind || !runKind) return false;
  return (
    (group.sectionKind === 'freeText') !== (runKind === 'freeText') && group.entries.has(run.numbers[0] ?? -1)
  );
}

export function measureFit(group: KeyGroup, run: ItemRun): Fit {
  if (haveConflictingKinds(group, run)) return 'none';
  const entries = getEntries(group, run);
  let matchedCount = 0;
  let suitedCount = 0;
  let unansweredCount = 0;
  run.items.forEach((item, index) => {
    const entry = entries.get(run.numbers[index] ?? NaN);
    if (entry) matchedCount += 1;
    else if (item.kind !== 'freeText') unansweredCount += 1;
    if (entry && matchedCount <= SAMPLE_SIZE && suitsItem(entry, item)) suitedCount += 1;
  });
  const coversEnough = matchedCount >= MIN_MATCHED_RATIO * entries.size || unansweredCount === 0;
  if (!coversEnough || suitedCount === 0 || suitedCount < Math.min(matchedCount, SAMPLE_SIZE) / 2)
    return 'none';
  const isSameKind =
    !group.sectionKind || group.sectionKind === (run.items[0].section.kind ?? group.sectionKind);
  return matchedCount === entries.size && unansweredCount === 0 && isSameKind ? 'exact' : 'partial';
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
      numbers: runItems.map((item, index) => (isNumbered ? item.number : index + 1)),
    };
  });
}
