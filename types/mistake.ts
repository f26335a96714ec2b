export interface MistakeEntry {
  id: string;
  questionId: string;
  bankId: string;
  addedAt: number;
  wrongCount: number;
}

export interface MistakeListItem extends Pick<MistakeEntry, 'questionId' | 'bankId' | 'wrongCount'> {
  stem: string;
}

/** The effect of one answer on the mistake book. */
export type MistakeChange = 'added' | 'incremented' | 'removed' | 'none';
