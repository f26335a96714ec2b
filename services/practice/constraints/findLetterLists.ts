import { findLetterTokens, type Letter, type LetterToken } from './findLetterTokens';
import { findTokenChains, type TokenChain } from './findTokenChains';
import { normalizeText } from './normalizeText';

/** Stands for the adjacent list in LetterList.before and LetterList.after. */
export const LIST_PLACEHOLDER = '\ufffc';

/** Letters that a text mentions together: "B", "ABD", "A、C" or "(a), (b) and (d)". */
export interface LetterList {
  letters: Letter[];
  tokens: LetterToken[];
  /** The end of the normalised text since the previous list, without a bracket that encloses this one. */
  before: string;
  /** The normalised text up to the next list, without a bracket that encloses this one. */
  after: string;
  isBracketed: boolean;
  /** True when a separator could also end a clause, as in "the answer is B and C is wrong". */
  canSpanClauses: boolean;
}

const CONTEXT_LENGTH = 40;
const OPENING_BRACKETS = '([【「“‘"\'';
const CLOSING_BRACKETS = ')]】」”’"\'';
const CLAUSE_SEPARATOR = /[,a-z]|^ $/;

function createList({ tokens, letters, separators }: TokenChain, before: string, after: string): LetterList {
  const trimmedBefore = before.trimEnd();
  const trimmedAfter = after.trimStart();
  const bracketIndex = OPENING_BRACKETS.indexOf(trimmedBefore.slice(-1) || ' ');
  const isBracketed = bracketIndex !== -1 && trimmedAfter[0] === CLOSING_BRACKETS[bracketIndex];
  return {
    letters,
    tokens,
    before: isBracketed ? trimmedBefore.slice(0, -1) : before,
    after: isBracketed ? trimmedAfter.slice(1) : after,
    isBracketed,
    canSpanClauses: separators.some((separator) => CLAUSE_SEPARATOR.test(separator)),
  };
}

function readTextBefore(text: string, chain: TokenChain, previousChain?: TokenChain): string {
  const startIndex = Math.max(previousChain?.endIndex ?? 0, chain.startIndex - CONTEXT_LENGTH);
  const context = normalizeText(text.slice(startIndex, chain.startIndex));
  return startIndex === previousChain?.endIndex ? LIST_PLACEHOLDER + context : context;
}

function readTextAfter(text: string, chain: TokenChain, nextChain?: TokenChain): string {
  const context = normalizeText(text.slice(chain.endIndex, nextChain?.startIndex));
  return nextChain ? context + LIST_PLACEHOLDER : context;
}

/** Finds the letter lists of text that hold the label of at least one of optionCount options. */
export function findLetterLists(text: string, optionCount: number): LetterList[] {
  const tokens = findLetterTokens(text);
  if (tokens.length === 0) return [];
  const chains = findTokenChains(text, tokens);
  const lists = chains.map((chain, index) =>
    createList(
      chain,
      readTextBefore(text, chain, chains[index - 1]),
      readTextAfter(text, chain, chains[index + 1]),
    ),
  );
  return lists.filter((list) => list.letters.some((letter) => letter.optionIndex < optionCount));
}

export function isListInRange(list: LetterList, optionCount: number): boolean {
  return list.letters.every((letter) => letter.optionIndex < optionCount);
}

export function getOptionIndexes(lists: LetterList[]): number[] {
  return lists.flatMap((list) => list.letters.map((letter) => letter.optionIndex));
}
