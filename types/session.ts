import type { Question } from './question';

export type PracticeMode = 'sequential' | 'shuffled' | 'mistakes';

/** The questions that a Sequential or Shuffled session covers. */
export type SessionScope = 'all' | 'unattempted';

export type SessionState = 'active' | 'paused' | 'finished';

export interface Session {
  id: string;
  bankId: string;
  mode: PracticeMode;
  /** The questionIndex that was last shown. */
  index: number;
  state: SessionState;
  startedAt: number;
  updatedAt: number;
}

export interface Attempt {
  id: string;
  /** Null once the question is deleted. */
  questionId: string | null;
  bankId: string;
  sessionId: string;
  /** Question.revision when the question was answered. */
  questionRevision: number;
  /** Stored option indexes, ascending. */
  chosen: number[];
  isCorrect: boolean;
  answeredAt: number;
  /** Local date at answeredAt, as YYYY-MM-DD. */
  day: string;
}

/** One entry of a session's stored order, with its attempt in that session. */
export interface SessionQuestion {
  /** Sort key within the session. It has gaps after a question is deleted. */
  questionIndex: number;
  question: Question;
  /** optionOrder[displayIndex] is the stored option index. */
  optionOrder: number[];
  attempt: Pick<Attempt, 'chosen' | 'isCorrect' | 'questionRevision'> | null;
}

/** The "12/80" of a session. questionNumber starts at 1. */
export interface SessionPosition {
  questionNumber: number;
  questionCount: number;
}

export interface ResumePoint extends SessionPosition {
  sessionId: string;
  mode: PracticeMode;
}

export type Outcome = 'correct' | 'wrong' | 'unanswered';

export interface QuestionOutcome {
  questionIndex: number;
  outcome: Outcome;
}

export type OutcomeCounts = Record<Outcome, number>;

export interface SessionSummary {
  bankId: string;
  mode: PracticeMode;
  outcomeCounts: OutcomeCounts;
}
