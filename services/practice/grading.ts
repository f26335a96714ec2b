import { sortAscending } from '@/utils/sortAscending';

/** Maps displayIndexes to ascending stored indexes, where optionOrder[displayIndex] is the stored index. */
export function mapToOptionIndexes(displayIndexes: number[], optionOrder: number[]): number[] {
  return sortAscending(displayIndexes.map((displayIndex) => optionOrder[displayIndex]));
}

/** Maps stored optionIndexes to ascending display indexes. The inverse of mapToOptionIndexes. */
export function mapToDisplayIndexes(optionIndexes: number[], optionOrder: number[]): number[] {
  return sortAscending(optionIndexes.map((optionIndex) => optionOrder.indexOf(optionIndex)));
}

/** True when chosen and correct hold the same set of stored option indexes. */
export function isAnswerCorrect(chosen: number[], correct: number[]): boolean {
  return (
    chosen.every((optionIndex) => correct.includes(optionIndex)) &&
    correct.every((optionIndex) => chosen.includes(optionIndex))
  );
}
