import type { WordTable } from '../vocabulary';

/** Returns the words of all rows, longest first. */
export function listWords(...tables: WordTable[]): string[] {
  return tables
    .flatMap((table) => Object.values(table))
    .flatMap((row) => row.split(','))
    .map((word) => word.trim())
    .sort((first, second) => second.length - first.length);
}

function escapePattern(word: string): string {
  return word.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
}

/** Returns the source of a non-capturing group that matches the longest word of the tables. */
export function createWordPattern(...tables: WordTable[]): string {
  const alternatives = listWords(...tables).map(escapePattern);
  return `(?:${alternatives.join('|')})`;
}

/** Maps each word to the key of its table. */
export function createWordMap<Key extends string>(tables: Record<Key, WordTable>): Map<string, Key> {
  const keys = Object.keys(tables) as Key[];
  return new Map(keys.flatMap((key) => listWords(tables[key]).map((word) => [word, key] as const)));
}
