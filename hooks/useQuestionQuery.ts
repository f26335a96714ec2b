import { useCallback } from 'react';

import { getQuestion } from '@/services/storage/questionRepository';
import type { Question } from '@/types/question';

import { useFocusQuery, type Query } from './useFocusQuery';

export function useQuestionQuery(questionId: string): Query<Question> {
  return useFocusQuery(useCallback(({ database }) => getQuestion(database, questionId), [questionId]));
}
