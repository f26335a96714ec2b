import type { AnswerSource } from '@/types/import';

/** An answer as one source states it. */
export interface StatedAnswer {
  source: AnswerSource;
  answerText: string;
}

/** Answers written inside a stem. */
export interface StemAnswer {
  answerTexts: string[];
  /** The stem without the answers. */
  stem: string;
  /** False when the letters could be text, so they count only where the section is answered this way. */
  isCertain: boolean;
  /** True when the answer fills a blank that is drawn with underscores, spaces or an underline. */
  isInBlank: boolean;
}

/** A letter in the stem could be text, so it is weaker evidence than a label or a key. */
export function isFromStem({ source }: StatedAnswer): boolean {
  return source === 'parentheses' || source === 'bareLetter';
}

/** Returns the letters of the options that satisfy isMarked, or null when none or all of them do. */
export function formatMarkedOptions<Option>(
  options: Option[],
  isMarked: (option: Option) => boolean,
): string | null {
  const letters = options
    .map((option, index) => (isMarked(option) ? String.fromCharCode('A'.charCodeAt(0) + index) : ''))
    .join('');
  return letters.length > 0 && letters.length < options.length ? letters : null;
}
