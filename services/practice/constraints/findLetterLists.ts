import { findLetterTokens, type Letter, type LetterToken } from './findLetterTokens';
import { normalizeText } from './normalizeText';
import { CONJUNCTION } from './vocabulary';

/** Stands for the adjacent list in LetterList.before and LetterList.after. */
export const LIST_PLACEHOLDER = '\ufffc';

/** Letters that a text mentions together: "B", "ABD", "A、C" or "(a), (b) and (d)". */
export interface LetterList {
  letters: Letter[];
  tokens: LetterToken[];
  /** The normalised text back to the previous list, without a bracket that encloses this one. */
  before: string;
  /** The normalised text up to the next list, without a bracket that encloses this one. */
  after: string;
  isBracketed: boolean;
  /** True when a separator could also end a clause, as in "the answer is B and C is wrong". */
  canSpanClauses: boolean;
}

const MAX_SEPARATOR_LENGTH = 16;
const OPENING_BRACKETS = '([【「“‘"\'';
const CLOSING_BRACKETS = ')]】」”’"\'';
const SEPARATOR = new RegExp(`^[)\\]”"]? ?,? ?(?:[、/&+]|${CONJUNCTION})? ?[([“"]?$`);
const COMMA_SEPARATOR = /^[)\]”"]?[ ,]+[([“"]?$/;
const CLAUSE_SEPARATOR = /[,a-z]|^ $/;

/** Tokens in sequence, where separators[index] is the text between tokens[index] and the next token. */
interface TokenChain {
  tokens: LetterToken[];
  separators: string[];
}

/** Joins adjacent tokens of the same case whose separator satisfies canJoin. */
function chainTokens(
  text: string,
  tokens: LetterToken[],
  canJoin: (separator: string) => boolean,
): TokenChain[] {
  const chains: TokenChain[] = [{ tokens: [tokens[0]], separators: [] }];
  for (let index = 1; index < tokens.length; index++) {
    const previous = tokens[index - 1];
    const token = tokens[index];
    const isNear = token.startIndex - previous.endIndex <= MAX_SEPARATOR_LENGTH;
    const separator = isNear ? normalizeText(text.slice(previous.endIndex, token.startIndex)) : null;
    if (separator !== null && token.isLowercase === previous.isLowercase && canJoin(separator)) {
      chains[chains.length - 1].tokens.push(token);
      chains[chains.length - 1].separators.push(separator);
    } else {
      chains.push({ tokens: [token], separators: [] });
    }
  }
  return chains;
}

/** True for "A, B and C". False for "A and B, C" and "AB, CD", whose commas separate two lists. */
function isSingleList({ tokens, separators }: TokenChain): boolean {
  return (
    tokens.every((token) => token.letters.length === 1) &&
    separators.slice(0, -1).every((separator) => COMMA_SEPARATOR.test(separator)) &&
    !separators.includes('、')
  );
}

function createList({ tokens, separators }: TokenChain, before: string, after: string): LetterList {
  const trimmedBefore = before.trimEnd();
  const trimmedAfter = after.trimStart();
  const bracketIndex = OPENING_BRACKETS.indexOf(trimmedBefore.slice(-1) || ' ');
  const isBracketed = bracketIndex !== -1 && trimmedAfter[0] === CLOSING_BRACKETS[bracketIndex];
  return {
    letters: tokens.flatMap((token) => token.letters),
    tokens,
    before: isBracketed ? trimmedBefore.slice(0, -1) : before,
    after: isBracketed ? trimmedAfter.slice(1) : after,
    isBracketed,
    canSpanClauses: separators.some((separator) => CLAUSE_SEPARATOR.test(separator)),
  };
}

/** Finds the letter lists of text that hold the label of at least one of optionCount options. */
export function findLetterLists(text: string, optionCount: number): LetterList[] {
  const tokens = findLetterTokens(text);
  if (tokens.length === 0) return [];
  const chains = chainTokens(text, tokens, (separator) => SEPARATOR.test(separator)).flatMap((chain) =>
    isSingleList(chain)
      ? chain
      : chainTokens(text, chain.tokens, (separator) => !COMMA_SEPARATOR.test(separator)),
  );

  const lists: LetterList[] = [];
  let before = normalizeText(text.slice(0, tokens[0].startIndex));
  chains.forEach((chain, index) => {
    const nextStartIndex: number | undefined = chains[index + 1]?.tokens[0].startIndex;
    const gap = normalizeText(text.slice(chain.tokens[chain.tokens.length - 1].endIndex, nextStartIndex));
    lists.push(createList(chain, before, nextStartIndex === undefined ? gap : gap + LIST_PLACEHOLDER));
    before = LIST_PLACEHOLDER + gap;
  });
  return lists.filter((list) => list.letters.some((letter) => letter.optionIndex < optionCount));
}

export function isListInRange(list: LetterList, optionCount: number): boolean {
  return list.letters.every((letter) => letter.optionIndex < optionCount);
}

export function getOptionIndexes(lists: LetterList[]): number[] {
  return lists.flatMap((list) => list.letters.map((letter) => letter.optionIndex));
}
