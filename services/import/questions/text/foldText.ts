const FULL_WIDTH_OFFSET = 0xfee0;
const FOLDABLE_CHARACTER = /[\uff01-\uff5e\u00a0\u2000-\u200a\u202f\u3000【】〖〗〔〕﹙﹚﹒∶､]/g;
const PUNCTUATION_FOLDS: Record<string, string> = {
  '【': '[',
  '】': ']',
  '〖': '[',
  '〗': ']',
  '〔': '(',
  '〕': ')',
  '﹙': '(',
  '﹚': ')',
  '﹒': '.',
  '∶': ':',
  '､': '、',
};

function foldCharacter(character: string): string {
  const code = character.charCodeAt(0);
  if (code >= 0xff01 && code <= 0xff5e) return String.fromCharCode(code - FULL_WIDTH_OFFSET);
  return PUNCTUATION_FOLDS[character] ?? ' ';
}

/**
 * Replaces full-width forms and special spaces with ASCII: `（Ａ）` gives `(A)`. Patterns match the folded
 * text. Its length equals text.length, so a match index also addresses the text as typed.
 */
export function foldText(text: string): string {
  return text.replace(FOLDABLE_CHARACTER, foldCharacter);
}
