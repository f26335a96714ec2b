import { useCallback, useRef } from 'react';

import { getQuestion } from '@/services/storage/questionRepository';
import type { Question } from '@/types/question';

import { useFocusQuery, type Query } from './useFocusQuery';

/** Reads the question once, so that a failed reload cannot replace a form that has unsaved text. */
export function useQuestionQuery(questionId: string): Query<Question> {
  const loadedQuestion = useRef<Question>(null);
  return useFocusQuery(
    useCallback(
      async ({ database }) => {
        if (loadedQuestion.current?.id !== questionId)
          loadedQuestion.current = await getQuestion(database, questionId);
        return loadedQuestion.current;
      },
      [questionId],
    ),
  );
}
