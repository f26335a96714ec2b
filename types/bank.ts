import type { QuestionContent } from './question';

export type SourceType = 'doc' | 'docx' | 'tiku';

export interface Bank {
  id: string;
  name: string;
  sourceType: SourceType;
  createdAt: number;
  updatedAt: number;
  questionCount: number;
  /** Questions with at least one attempt. */
  attemptedCount: number;
  /** Questions whose most recent attempt was correct. */
  masteredCount: number;
  mistakeCount: number;
  hasOpenSession: boolean;
}

/** What a .tiku file carries: a bank without its history. */
export interface BankContent {
  name: string;
  questions: QuestionContent[];
}
