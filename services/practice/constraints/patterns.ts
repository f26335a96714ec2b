/** Character class ranges of Latin letters: ASCII, accented, Vietnamese, combining marks and full-width. */
export const LATIN_LETTERS = 'A-Za-zÀ-ÖØ-öø-ɏḀ-ỹ\\u0300-\\u036fＡ-Ｚａ-ｚ';

/** Lowercase regular expression alternatives by language. A word precedes any word that is its prefix. */
interface WordTable {
  en?: string;
  zh?: string;
  vi?: string;
  id?: string;
}

/** Returns a pattern source that matches one entry of the table. Latin entries match whole words only. */
export function joinWords({ en, zh, vi, id }: WordTable): string {
  const latinWords = [en, vi, id].filter(Boolean).join('|');
  const latinSource = latinWords && `(?<![a-zà-ưạ-ỹ])(?:${latinWords})(?![a-zà-ưạ-ỹ])`;
  return `(?:${[latinSource, zh].filter(Boolean).join('|')})`;
}

/** Compiles a pattern that matches any of sources. */
export function compileAlternatives(sources: string[], flags = ''): RegExp {
  return new RegExp(sources.join('|'), flags);
}

/** Returns a predicate that tests whether one of sources matches text starting at index. */
export function createLookahead(...sources: string[]): (text: string, index?: number) => boolean {
  const pattern = compileAlternatives(sources, 'y');
  return (text, index = 0) => {
    pattern.lastIndex = index;
    return pattern.test(text);
  };
}

/** Returns a predicate that tests whether text ends with one of sources. It reads only the end of text. */
export function createLookbehind(...sources: string[]): (text: string) => boolean {
  const matchesAt = createLookahead(`(?<=${sources.join('|')})`);
  return (text) => matchesAt(text, text.length);
}
