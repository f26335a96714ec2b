import type { Checkpoint } from '../../../checkpoint';
import type { AnswerKey, KeyGroup } from '../../assemble/answerKey';
import type { Item } from '../../assemble/buildItem';
import { visitInBatches } from '../../batches';
import type { KeyEntry } from '../../classify/keyEntries';
import { getEntries, type ItemRun, measureFit, splitIntoRuns } from '../keyFit';

/** 'unmatched' means that a key may answer the item, but it is not certain which entry does. */
export type KeyMatches = Map<Item, KeyEntry[] | 'unmatched'>;

type Pairing = Map<KeyGroup, ItemRun>;

/** Each group without a run costs a search of all runs, so their number is limited. */
const MAX_UNPAIRED_GROUP_COUNT = 8;

/** Gives each group the first run that fits it after the previous group's run. */
async function pairInOrder(
  groups: KeyGroup[],
  runs: ItemRun[],
  isExact: boolean,
  checkpoint: Checkpoint,
): Promise<Pairing> {
  const pairing: Pairing = new Map();
  let firstFreeIndex = 0;
  for (let groupIndex = 0; groupIndex < groups.length; groupIndex += 1) {
    if (groupIndex - pairing.size > MAX_UNPAIRED_GROUP_COUNT) break;
    for (let runIndex = firstFreeIndex; runIndex < runs.length; runIndex += 1) {
      const fit = measureFit(groups[groupIndex], runs[runIndex]);
      await checkpoint(0);
      if (fit === 'none' || (isExact && fit !== 'exact')) continue;
      pairing.set(groups[groupIndex], runs[runIndex]);
      firstFreeIndex = runIndex + 1;
      break;
    }
  }
  return pairing;
}

/**
 * A pair is certain when pairing from the top and pairing from the bottom agree on it. While groups remain,
 * the search is narrowed to exact fits and to the runs that have no answers of their own.
 */
async function findCertainPairs(
  groups: KeyGroup[],
  runs: ItemRun[],
  unansweredRuns: ItemRun[],
  checkpoint: Checkpoint,
): Promise<Pairing> {
  let best: Pairing = new Map();
  for (const candidates of [runs, unansweredRuns]) {
    for (const isExact of [false, true]) {
      const forward = await pairInOrder(groups, candidates, isExact, checkpoint);
      const backward = await pairInOrder(
        [...groups].reverse(),
        [...candidates].reverse(),
        isExact,
        checkpoint,
      );
      const certain = new Map(Array.from(forward).filter(([group, run]) => backward.get(group) === run));
      if (certain.size > best.size) best = certain;
      if (best.size === groups.length) return best;
    }
  }
  return best;
}

/** Also pairs a key that is printed twice, first as a list and then with explanations. */
async function pairGroups(
  groups: KeyGroup[],
  runs: ItemRun[],
  unansweredRuns: ItemRun[],
  checkpoint: Checkpoint,
): Promise<Pairing> {
  const pairing = await findCertainPairs(groups, runs, unansweredRuns, checkpoint);
  if (pairing.size === groups.length || groups.length !== 2 * runs.length) return pairing;
  const halves = await findCertainPairs(groups.slice(0, runs.length), runs, unansweredRuns, checkpoint);
  const secondHalf = await findCertainPairs(groups.slice(runs.length), runs, unansweredRuns, checkpoint);
  secondHalf.forEach((run, group) => halves.set(group, run));
  return halves.size === groups.length ? halves : pairing;
}

async function assignEntries(
  matches: KeyMatches,
  group: KeyGroup,
  run: ItemRun,
  checkpoint: Checkpoint,
): Promise<void> {
  const entries = getEntries(group, run);
  const itemsByEntry = new Map<KeyEntry, Item>();
  await visitInBatches(run.items, checkpoint, (item, index) => {
    const entry = entries.get(run.numbers[index]);
    if (!entry) return;
    // Two questions with one number: the entry could belong to either.
    const duplicate = itemsByEntry.get(entry);
    if (duplicate) matches.set(duplicate, 'unmatched');
    const earlier = matches.get(item) ?? [];
    matches.set(item, duplicate || earlier === 'unmatched' ? 'unmatched' : earlier.concat(entry));
    itemsByEntry.set(entry, item);
  });
}

/** Matches each key to the items between the previous key and itself, by section and number. */
export async function matchKeys(
  items: Item[],
  keys: AnswerKey[],
  isAnswered: (item: Item) => boolean,
  checkpoint: Checkpoint,
): Promise<KeyMatches> {
  const matches: KeyMatches = new Map();
  let start = 0;
  for (const { groups, itemCount } of keys.filter((key) => key.groups.length > 0 && key.itemCount > 0)) {
    const fraction = start / items.length;
    // The number of passes over a key is not known in advance, so the fraction advances between keys.
    const keyCheckpoint: Checkpoint = () => checkpoint(fraction);
    const runs = splitIntoRuns(items.slice(start, itemCount));
    const unansweredRuns = runs.filter((run) => !run.items.every(isAnswered));
    const pairing = await pairGroups(groups, runs, unansweredRuns, keyCheckpoint);
    for (const [group, run] of Array.from(pairing)) await assignEntries(matches, group, run, keyCheckpoint);
    if (pairing.size < groups.length) {
      const pairedRuns = new Set(pairing.values());
      const unpairedItems = runs.flatMap((run) => (pairedRuns.has(run) ? [] : run.items));
      await visitInBatches(unpairedItems, keyCheckpoint, (item) => matches.set(item, 'unmatched'));
    }
    start = itemCount;
  }
  return matches;
}
