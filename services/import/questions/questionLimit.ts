import { MAX_QUESTION_COUNT } from '@/constants/limits';

import { ImportError } from '../importError';

/** Each stage calls this with its running count, so an oversized bank fails at the earliest stage. */
export function assertQuestionLimit(questionCount: number): void {
  if (questionCount <= MAX_QUESTION_COUNT) return;
  throw new ImportError(
    'tooManyQuestions',
    `questionCount=${questionCount} exceeds MAX_QUESTION_COUNT=${MAX_QUESTION_COUNT}`,
  );
}
