import type { ServiceContext } from '@/services/serviceContext';
import {
  deleteBankRows,
  insertBank,
  listBanks,
  updateBankName,
  updateBankTimestamp,
} from '@/services/storage/bankRepository';
import type { RowReader } from '@/services/storage/database';
import { insertQuestions } from '@/services/storage/questionRepository';
import type { BankContent, SourceType } from '@/types/bank';
import { hasMissingImage } from '@/utils/questionContent';

import { createUniqueName } from './bankName';

/** Returns name, trimmed and numbered so that no bank other than excludedBankId has it. */
export async function resolveBankName(
  reader: RowReader,
  name: string,
  excludedBankId?: string,
): Promise<string> {
  const banks = await listBanks(reader);
  const existingNames = banks.filter((bank) => bank.id !== excludedBankId).map((bank) => bank.name);
  return createUniqueName(name.trim(), existingNames);
}

/** Writes the bank and its questions in one transaction. Returns the bank id. */
export function saveBank(
  { database, getCurrentTime }: ServiceContext,
  content: BankContent,
  sourceType: SourceType,
): Promise<string> {
  const questions = content.questions.map((question) => ({
    ...question,
    needsReview: hasMissingImage(question),
  }));
  return database.runTransaction(async (transaction) => {
    const name = await resolveBankName(transaction, content.name);
    const bankId = await insertBank(transaction, name, sourceType, getCurrentTime());
    await insertQuestions(transaction, bankId, questions);
    return bankId;
  });
}

export function renameBank(
  { database, getCurrentTime }: ServiceContext,
  bankId: string,
  name: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateBankName(transaction, bankId, await resolveBankName(transaction, name, bankId));
    await updateBankTimestamp(transaction, bankId, getCurrentTime());
  });
}

/** Files go first: if that fails, the bank is still listed and the user can delete it again. */
export async function deleteBank({ database, shareSheet }: ServiceContext, bankId: string): Promise<void> {
  await shareSheet.deleteExportedFiles(bankId);
  await database.runTransaction((transaction) => deleteBankRows(transaction, bankId));
}
