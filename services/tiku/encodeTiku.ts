import type { BankContent } from '@/types/bank';
import { pickQuestionContent } from '@/utils/questionContent';

import { TIKU_VERSION, type TikuFile } from './tikuSchema';

export function encodeTiku({ name, questions }: BankContent): string {
  const file: TikuFile = {
    format: 'tiku',
    version: TIKU_VERSION,
    bank: { name },
    questions: questions.map(pickQuestionContent),
  };
  return JSON.stringify(file);
}
