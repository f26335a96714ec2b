export function sortAscending(values: readonly number[]): number[] {
  return values.slice().sort((left, right) => left - right);
}
