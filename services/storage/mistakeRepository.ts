import type { MistakeEntry, MistakeListItem } from '@/types/mistake';

import { readRequiredRow, type RowReader, type Transaction } from './database';

/** Returns the entries of the banks in bankIds, each bank's highest wrongCount first. */
export function listMistakes(reader: RowReader, bankIds: string[]): Promise<MistakeListItem[]> {
  return reader.readRows<MistakeListItem>(
    `SELECT CAST(question_id AS TEXT) AS questionId, entries.bank_id AS bankId,
       wrong_count AS wrongCount, stem
     FROM mistake_entries AS entries JOIN questions ON questions.id = question_id
     WHERE entries.bank_id IN (SELECT value FROM json_each(?))
     ORDER BY entries.bank_id, wrong_count DESC, added_at`,
    [JSON.stringify(bankIds)],
  );
}

/** Adds the entry, or increments wrongCount if the question has one. Returns the new wrongCount. */
export async function upsertMistakeEntry(
  transaction: Transaction,
  entry: Pick<MistakeEntry, 'questionId' | 'bankId' | 'addedAt'>,
): Promise<number> {
  const { wrongCount } = await readRequiredRow<{ wrongCount: number }>(
    transaction,
    `INSERT INTO mistake_entries (question_id, bank_id, added_at) VALUES (?, ?, ?)
     ON CONFLICT (question_id) DO UPDATE SET wrong_count = wrong_count + 1
     RETURNING wrong_count AS wrongCount`,
    [entry.questionId, entry.bankId, entry.addedAt],
  );
  return wrongCount;
}

/** Returns whether the question had an entry. */
export async function deleteMistakeEntry(transaction: Transaction, questionId: string): Promise<boolean> {
  const sql = 'DELETE FROM mistake_entries WHERE question_id = ? RETURNING id';
  const deletedRows = await transaction.readRows(sql, [questionId]);
  return deletedRows.length > 0;
}
