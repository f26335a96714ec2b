import type { Letter, LetterToken } from './findLetterTokens';
import { normalizeText } from './normalizeText';
import { CONJUNCTION } from './vocabulary';

const MAX_SEPARATOR_LENGTH = 16;
/** "、", ", and " or ") or (" */
const SEPARATOR = new RegExp(`^[)\\]”"]? ?,? ?(?:[、/&+]|${CONJUNCTION})? ?[([“"]?$`);
const COMMA_SEPARATOR = /^[)\]”"]?[ ,]+[([“"]?$/;

/** Tokens in sequence, where separators[index] is the normalised text after tokens[index]. */
export interface TokenChain {
  startIndex: number;
  endIndex: number;
  tokens: LetterToken[];
  letters: Letter[];
  separators: string[];
}

/** Returns the text between chain and token, or null when they differ in case or are too far apart. */
function readSeparator(text: string, chain: TokenChain, token: LetterToken): string | null {
  if (token.isLowercase !== chain.tokens[0].isLowercase) return null;
  if (token.startIndex - chain.endIndex > MAX_SEPARATOR_LENGTH) return null;
  return normalizeText(text.slice(chain.endIndex, token.startIndex));
}

function joinTokens(
  text: string,
  tokens: LetterToken[],
  canJoin: (separator: string) => boolean,
): TokenChain[] {
  const chains: TokenChain[] = [];
  let chain: TokenChain | null = null;
  for (const token of tokens) {
    const { startIndex, endIndex, letters } = token;
    const separator: string | null = chain && readSeparator(text, chain, token);
    if (chain && separator !== null && canJoin(separator)) {
      chain.endIndex = endIndex;
      chain.tokens.push(token);
      chain.letters.push(...letters);
      chain.separators.push(separator);
    } else {
      chain = { startIndex, endIndex, tokens: [token], letters: letters.slice(), separators: [] };
      chains.push(chain);
    }
  }
  return chains;
}

function isComma(separator: string): boolean {
  return COMMA_SEPARATOR.test(separator);
}

/** True for "A, B and C". False for "A and B, C" and "AB, CD", whose commas separate two lists. */
function isSingleList({ tokens, letters, separators }: TokenChain): boolean {
  if (!separators.some(isComma)) return true;
  return (
    letters.length === tokens.length && separators.slice(0, -1).every(isComma) && !separators.includes('、')
  );
}

/** Groups the tokens of text into one chain per written list. */
export function findTokenChains(text: string, tokens: LetterToken[]): TokenChain[] {
  const chains = joinTokens(text, tokens, (separator) => SEPARATOR.test(separator));
  if (chains.every(isSingleList)) return chains;
  return chains.flatMap((chain) =>
    isSingleList(chain) ? chain : joinTokens(text, chain.tokens, (separator) => !isComma(separator)),
  );
}
