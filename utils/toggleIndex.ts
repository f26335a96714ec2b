import { sortAscending } from './sortAscending';

/** Adds index to indexes or removes it. The result is ascending. */
export function toggleIndex(indexes: number[], index: number): number[] {
  if (indexes.includes(index)) return indexes.filter((otherIndex) => otherIndex !== index);
  return sortAscending([...indexes, index]);
}
