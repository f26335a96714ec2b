import type { OutcomeCounts, QuestionOutcome } from '@/types/session';

export function countOutcomes(outcomes: QuestionOutcome[]): OutcomeCounts {
  const outcomeCounts: OutcomeCounts = { correct: 0, wrong: 0, unanswered: 0 };
  for (const { outcome } of outcomes) outcomeCounts[outcome] += 1;
  return outcomeCounts;
}
