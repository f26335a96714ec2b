import { findResumePoint } from '@/services/practice/resumeSession';
import type { ServiceContext } from '@/services/serviceContext';
import { loadRecentTotals } from '@/services/stats/loadStatistics';
import { getBank, listBanks } from '@/services/storage/bankRepository';
import { searchQuestions } from '@/services/storage/questionRepository';
import type { Bank } from '@/types/bank';
import type { QuestionListItem } from '@/types/question';
import type { ResumePoint } from '@/types/session';
import type { DailyTotal } from '@/types/statistics';

export interface Library {
  banks: Bank[];
  todayTotal: DailyTotal;
}

export interface BankDetail {
  bank: Bank;
  resumePoint: ResumePoint | null;
}

export interface QuestionList {
  questions: QuestionListItem[];
  isFiltered: boolean;
}

export async function loadLibrary(context: ServiceContext): Promise<Library> {
  const [todayTotal] = await loadRecentTotals(context, 1);
  return { banks: await listBanks(context.database), todayTotal };
}

export async function loadBankDetail({ database }: ServiceContext, bankId: string): Promise<BankDetail> {
  return { bank: await getBank(database, bankId), resumePoint: await findResumePoint(database, bankId) };
}

export async function loadQuestionList(
  { database }: ServiceContext,
  bankId: string,
  searchText: string,
  rowLimit: number,
): Promise<QuestionList> {
  const questions = await searchQuestions(database, bankId, searchText, rowLimit);
  return { questions, isFiltered: searchText.trim() !== '' };
}
