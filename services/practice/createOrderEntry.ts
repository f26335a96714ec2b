import type { SessionOrderEntry } from '@/services/storage/sessionOrderRepository';
import type { Question } from '@/types/question';
import type { PracticeMode } from '@/types/session';

import { createOptionOrder } from './createOptionOrder';

/** Only Shuffled permutes options; the other modes keep the stored order. */
export function createOrderEntry(
  question: Question,
  mode: PracticeMode,
  getRandomValue: () => number,
): SessionOrderEntry {
  const optionOrder =
    mode === 'shuffled'
      ? createOptionOrder(question, getRandomValue)
      : question.options.map((_, index) => index);
  return { questionId: question.id, optionOrder };
}
