/** True when left and right hold the same primitive values in the same order. */
export function areArraysEqual<Value>(left: readonly Value[], right: readonly Value[]): boolean {
  return left.length === right.length && left.every((value, index) => value === right[index]);
}
