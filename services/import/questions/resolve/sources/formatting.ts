import { areArraysEqual } from '@/utils/areArraysEqual';

import type { Section } from '../../assemble/block';
import type { Item } from '../../assemble/buildItem';
import { type EmphasisSignal, getCounterpartSignal } from '../../options/emphasis';
import { getLetterIndex } from '../../text/answerValue';
import { interpretAnswer } from '../interpretAnswer';
import { formatMarkedOptions, isFromStem, type StatedAnswer } from '../statedAnswer';

interface Mark {
  signal: EmphasisSignal;
  letters: string;
}

/** Counts the choice questions that no other source answers. */
interface Coverage {
  itemCount: number;
  markedCount: number;
}

/** How the document uses emphasis on options. */
export interface FormattingUsage {
  choiceCount: number;
  document: Coverage;
  sections: Map<Section, Coverage>;
  /** The questions that each signal marks, less those whose label or key it contradicts. */
  support: Map<EmphasisSignal, number>;
}

const MIN_SUPPORT = 2;
/** A signal with less than this share of the marked questions is stray formatting. */
const MIN_SUPPORT_RATIO = 0.1;
/** A signal with this share of the best signal's support can contradict it. */
const MIN_CONFLICT_RATIO = 0.5;

/** Returns each signal that some but not all options have. */
function findMarks({ options }: Item): Mark[] {
  const signals = options.flatMap((option) => option.signals);
  return signals.flatMap((signal, index) => {
    if (signals.indexOf(signal) !== index) return [];
    const letters = formatMarkedOptions(options, (option) => option.signals.includes(signal));
    return letters ? [{ signal, letters }] : [];
  });
}

export function createFormattingUsage(): FormattingUsage {
  return {
    choiceCount: 0,
    document: { itemCount: 0, markedCount: 0 },
    sections: new Map(),
    support: new Map(),
  };
}

/** answer is the item's answer from any other source. */
export function recordFormatting(usage: FormattingUsage, item: Item, answer: StatedAnswer | undefined): void {
  if (item.options.length === 0) return;
  usage.choiceCount += 1;
  const marks = findMarks(item);
  const statedIndexes = answer && marks.length > 0 ? interpretAnswer(answer.answerText, item)?.indexes : null;
  for (const { signal, letters } of marks) {
    const contradicts =
      statedIndexes && !areArraysEqual(statedIndexes, letters.split('').map(getLetterIndex));
    if (contradicts && answer && isFromStem(answer)) continue;
    usage.support.set(signal, (usage.support.get(signal) ?? 0) + (contradicts ? -1 : 1));
  }
  if (answer) return;
  const section = usage.sections.get(item.section) ?? { itemCount: 0, markedCount: 0 };
  usage.sections.set(item.section, section);
  for (const coverage of [usage.document, section]) {
    coverage.itemCount += 1;
    if (marks.length > 0) coverage.markedCount += 1;
  }
}

function isMostlyMarked(coverage: Coverage | undefined, minCount: number): boolean {
  return (
    coverage !== undefined &&
    coverage.markedCount >= minCount &&
    coverage.markedCount > coverage.itemCount / 2
  );
}

/** True when mark has the emphasis of best on the other part of a further option. */
function extendsMark(mark: Mark, best: Mark): boolean {
  const hasFurtherLetter = mark.letters.split('').some((letter) => !best.letters.includes(letter));
  return hasFurtherLetter && mark.signal === getCounterpartSignal(best.signal);
}

/** Returns the letters that the document's usual emphasis marks. Several results contradict each other. */
export function findFormattingAnswers(usage: FormattingUsage, item: Item): string[] {
  const section = usage.sections.get(item.section);
  if (!isMostlyMarked(usage.document, 1) && !isMostlyMarked(section, MIN_SUPPORT)) return [];
  const getSupport = (signal: EmphasisSignal): number => usage.support.get(signal) ?? 0;
  const minSupport = Math.max(
    Math.min(MIN_SUPPORT, usage.choiceCount),
    MIN_SUPPORT_RATIO * (section?.markedCount ?? 0),
  );
  // A typist may emphasise the label in one question and the text in the next, so the two support each other.
  const marks = findMarks(item)
    .filter(
      ({ signal }) =>
        getSupport(signal) + Math.max(0, getSupport(getCounterpartSignal(signal))) >= minSupport,
    )
    .sort((first, second) => getSupport(second.signal) - getSupport(first.signal));
  const best = marks[0];
  const supportedMarks = marks.filter(
    (mark) =>
      getSupport(mark.signal) >= MIN_CONFLICT_RATIO * getSupport(best.signal) || extendsMark(mark, best),
  );
  return Array.from(new Set(supportedMarks.map((mark) => mark.letters)));
}
