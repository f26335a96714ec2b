import type { Bank, SourceType } from '@/types/bank';

import { readRequiredRow, type RowReader, type Transaction } from './database';

type BankRow = Omit<Bank, 'hasOpenSession'> & { hasOpenSession: number };

const SELECT_BANKS = `
  SELECT id, name, source_type AS sourceType, created_at AS createdAt, updated_at AS updatedAt,
    question_count AS questionCount, attempted_count AS attemptedCount,
    mastered_count AS masteredCount, mistake_count AS mistakeCount,
    EXISTS (SELECT 1 FROM sessions WHERE bank_id = banks.id AND state <> 'finished') AS hasOpenSession
  FROM banks`;

function mapBankRow(row: BankRow): Bank {
  return { ...row, hasOpenSession: row.hasOpenSession === 1 };
}

/** Returns every bank, the most recently added first. */
export async function listBanks(reader: RowReader): Promise<Bank[]> {
  const rows = await reader.readRows<BankRow>(`${SELECT_BANKS} ORDER BY rowid DESC`, []);
  return rows.map(mapBankRow);
}

export async function getBank(reader: RowReader, bankId: string): Promise<Bank> {
  return mapBankRow(await readRequiredRow<BankRow>(reader, `${SELECT_BANKS} WHERE id = ?`, [bankId]));
}

/** Returns the id of the new bank. */
export async function insertBank(
  transaction: Transaction,
  name: string,
  sourceType: SourceType,
  createdAt: number,
): Promise<string> {
  const { id } = await readRequiredRow<{ id: string }>(
    transaction,
    'INSERT INTO banks (name, source_type, created_at, updated_at) VALUES (?1, ?2, ?3, ?3) RETURNING id',
    [name, sourceType, createdAt],
  );
  return id;
}

export function updateBankName(transaction: Transaction, bankId: string, name: string): Promise<void> {
  return transaction.runStatement('UPDATE banks SET name = ? WHERE id = ?', [name, bankId]);
}

export function updateBankTimestamp(
  transaction: Transaction,
  bankId: string,
  updatedAt: number,
): Promise<void> {
  return transaction.runStatement('UPDATE banks SET updated_at = ? WHERE id = ?', [updatedAt, bankId]);
}

/** Deletes the bank and, by cascade, every row that refers to it. */
export function deleteBankRows(transaction: Transaction, bankId: string): Promise<void> {
  return transaction.runStatement('DELETE FROM banks WHERE id = ?', [bankId]);
}
