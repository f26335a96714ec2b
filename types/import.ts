import type { QuestionContent } from './question';

export type AnswerSource = 'label' | 'parentheses' | 'key' | 'bareLetter' | 'asterisk' | 'formatting';

/** Why the importer flagged a draft. */
export type ReviewReason =
  /** The document gives no answer. */
  | { code: 'missingAnswer' }
  /** The document gives answerText, which names no option. correct is empty. */
  | { code: 'unusableAnswer'; answerText: string }
  /** The document has an answer key that cannot be matched to this section. correct is empty. */
  | { code: 'unmatchedKey' }
  /** Sources disagree. correct holds answers[0], and the user must confirm it. */
  | { code: 'conflictingAnswers'; answers: { source: AnswerSource; answerText: string }[] }
  /** Option labels are missing or repeated, so the options may be split wrongly. The user must confirm them. */
  | { code: 'irregularOptions' }
  /** The stem or the options fail validateQuestion. */
  | { code: 'invalidContent' }
  /** The text contains IMAGE_PLACEHOLDER. This reason alone does not block Save. */
  | { code: 'missingImage' };

export interface QuestionDraft extends QuestionContent {
  /** True when reviewReasons is not empty. */
  needsReview: boolean;
  reviewReasons: ReviewReason[];
}

/** A numbered item that is not a choice or true/false question, such as a fill-in or an essay. */
export interface ExcludedItem {
  stem: string;
  modelAnswer: string | null;
}

export interface ParseResult {
  questions: QuestionDraft[];
  excludedItems: ExcludedItem[];
}

/** Paragraph counts. totalCount is 0 until the reader has counted the paragraphs. */
export interface ParseProgress {
  processedCount: number;
  totalCount: number;
}

/** Rejects with an ImportError, whose code is 'cancelled' once isCancelled has returned true. */
export type ParseDocument = (
  bytes: Uint8Array,
  onProgress: (progress: ParseProgress) => void,
  isCancelled: () => boolean,
) => Promise<ParseResult>;
