import type { Bank } from '@/types/bank';
import type { DailyTotal } from '@/types/statistics';

/** Rounds down, so that 100 means every question: 1,499 of 1,500 is 99. */
export function getMasteryPercent({ masteredCount, questionCount }: Bank): number {
  return questionCount === 0 ? 0 : Math.floor((masteredCount * 100) / questionCount);
}

/** Rounds to the nearest percent, but never up to 100. Null when there are no answers. */
export function getAccuracyPercent({ correctCount, answerCount }: Omit<DailyTotal, 'day'>): number | null {
  if (answerCount === 0) return null;
  return correctCount === answerCount ? 100 : Math.min(99, Math.round((correctCount * 100) / answerCount));
}

export function countUnattempted({ questionCount, attemptedCount }: Bank): number {
  return questionCount - attemptedCount;
}

export function sumMistakeCounts(banks: Bank[]): number {
  return banks.reduce((sum, bank) => sum + bank.mistakeCount, 0);
}
