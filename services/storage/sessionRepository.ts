import type { PracticeMode, Session, SessionState } from '@/types/session';

import { readRequiredRow, type RowReader, type Transaction } from './database';

const SELECT_SESSIONS = `
  SELECT id, bank_id AS bankId, mode, question_index AS "index", state,
    started_at AS startedAt, updated_at AS updatedAt
  FROM sessions`;

export function getSession(reader: RowReader, sessionId: string): Promise<Session> {
  return readRequiredRow<Session>(reader, `${SELECT_SESSIONS} WHERE id = ?`, [sessionId]);
}

/** Returns the bank's active or paused session. The schema allows at most one. */
export async function findOpenSession(reader: RowReader, bankId: string): Promise<Session | null> {
  const sql = `${SELECT_SESSIONS} WHERE bank_id = ? AND state <> 'finished'`;
  const [session] = await reader.readRows<Session>(sql, [bankId]);
  return session ?? null;
}

/** Returns the id of the new, active session. */
export async function insertSession(
  transaction: Transaction,
  bankId: string,
  mode: PracticeMode,
  startedAt: number,
): Promise<string> {
  const { id } = await readRequiredRow<{ id: string }>(
    transaction,
    `INSERT INTO sessions (bank_id, mode, state, started_at, updated_at)
     VALUES (?1, ?2, 'active', ?3, ?3) RETURNING id`,
    [bankId, mode, startedAt],
  );
  return id;
}

/** Stores questionIndex as Session.index and marks the session active. */
export function updateSessionIndex(
  transaction: Transaction,
  sessionId: string,
  questionIndex: number,
  updatedAt: number,
): Promise<void> {
  return transaction.runStatement(
    "UPDATE sessions SET question_index = ?, state = 'active', updated_at = ? WHERE id = ?",
    [questionIndex, updatedAt, sessionId],
  );
}

export function updateSessionState(
  transaction: Transaction,
  sessionId: string,
  state: SessionState,
  updatedAt: number,
): Promise<void> {
  const sql = 'UPDATE sessions SET state = ?, updated_at = ? WHERE id = ?';
  return transaction.runStatement(sql, [state, updatedAt, sessionId]);
}
