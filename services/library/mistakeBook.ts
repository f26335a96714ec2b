import type { ServiceContext } from '@/services/serviceContext';
import { listBanks } from '@/services/storage/bankRepository';
import { deleteMistakeEntry, listMistakes } from '@/services/storage/mistakeRepository';
import type { Bank } from '@/types/bank';
import type { MistakeListItem } from '@/types/mistake';

export interface MistakeGroup {
  bank: Bank;
  isExpanded: boolean;
  /** Empty while the group is collapsed. */
  entries: MistakeListItem[];
}

/** The user's choices by bank id. Without a choice, only the first group is expanded. */
export type ExpansionOverrides = Partial<Record<string, boolean>>;

/** Returns one group for each bank that has mistakes. Only expanded groups have their entries read. */
export async function loadMistakeBook(
  { database }: ServiceContext,
  expansionOverrides: ExpansionOverrides,
): Promise<MistakeGroup[]> {
  const banks = (await listBanks(database)).filter((bank) => bank.mistakeCount > 0);
  const expandedBanks = banks.filter((bank, index) => expansionOverrides[bank.id] ?? index === 0);
  const entriesByBankId = new Map<string, MistakeListItem[]>(expandedBanks.map((bank) => [bank.id, []]));
  for (const entry of await listMistakes(database, [...entriesByBankId.keys()])) {
    entriesByBankId.get(entry.bankId)?.push(entry);
  }
  return banks.map((bank) => ({
    bank,
    isExpanded: entriesByBankId.has(bank.id),
    entries: entriesByBankId.get(bank.id) ?? [],
  }));
}

/** Removes the question from the mistake book. Its attempts and the bank's mastery are unchanged. */
export async function removeMistake({ database }: ServiceContext, questionId: string): Promise<void> {
  await database.runTransaction((transaction) => deleteMistakeEntry(transaction, questionId));
}
