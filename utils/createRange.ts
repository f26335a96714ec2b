/** Returns [0, 1, ..., length - 1]. */
export function createRange(length: number): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < length; index += 1) indexes.push(index);
  return indexes;
}
