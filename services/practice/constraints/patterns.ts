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

/**
 * Returns a fast pre-check for text that is not normalised yet. It passes when text has one of characters
 * or a word that starts with one of wordPrefixes. Full-width and decomposed letters always pass.
 */
export function createPrecheck(wordPrefixes: string, characters: string): (text: string) => boolean {
  const characterPattern = new RegExp(`[${characters}\\u0300-\\u0323ａ-ｚ]`);
  const wordPattern = new RegExp(`\\b(?:${wordPrefixes})`);
  return (text) => {
    // On Hermes, lowercasing is several times faster than matching with the i flag.
    const lowercaseText = text.toLowerCase();
    return characterPattern.test(lowercaseText) || wordPattern.test(lowercaseText);
  };
}
