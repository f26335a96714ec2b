/** Any character except ASCII, composed Vietnamese letters and Han, which NFKC leaves unchanged. */
const UNSTABLE_CHARACTER = /[^\n -~À-ĩũơưẠ-ỹ、。\u4e00-\u9fff]/;
/** A combining accent, or a full-width letter or digit. */
const UNNORMALIZED_WORD_CHARACTER = /[\u0300-\u036f０-９Ａ-ｚ]/;
const PRINTABLE_ASCII = /^[ -~]*$/;
const IRREGULAR_WHITESPACE = /\s{2,}|[\t\r\v\f]/g;
const FINAL_PUNCTUATION = ' \n.,;:!?。、';

/**
 * A cheap subset of normalizeText for prechecks: words come out the same, but punctuation and whitespace may
 * not. On Hermes, lowercasing once is several times faster than matching with the i flag.
 */
export function foldText(text: string): string {
  return UNNORMALIZED_WORD_CHARACTER.test(text) ? normalizeText(text) : text.toLowerCase();
}

/** Returns text in NFKC and lowercase, with each run of whitespace reduced to one space or one newline. */
export function normalizeText(text: string): string {
  if (PRINTABLE_ASCII.test(text) && !text.includes('  ')) return text.toLowerCase();
  const composedText = UNSTABLE_CHARACTER.test(text) ? text.normalize('NFKC') : text;
  return composedText.toLowerCase().replace(IRREGULAR_WHITESPACE, (run) => (run.includes('\n') ? '\n' : ' '));
}

/** Returns normalizeText(option) without surrounding whitespace and final punctuation. */
export function normalizeOption(option: string): string {
  const text = normalizeText(option);
  let endIndex = text.length;
  while (endIndex > 0 && FINAL_PUNCTUATION.includes(text[endIndex - 1])) endIndex--;
  return text.slice(0, endIndex).trimStart();
}
