import type { ServiceContext } from '@/services/serviceContext';
import { listDailyTotals } from '@/services/storage/attemptRepository';
import { listBanks } from '@/services/storage/bankRepository';
import type { Bank } from '@/types/bank';
import type { DailyTotal } from '@/types/statistics';
import { listRecentDays } from '@/utils/localDay';

export const CHART_DAY_COUNT = 30;

export interface Statistics {
  dailyTotals: DailyTotal[];
  banks: Bank[];
}

/** Returns one total for each of the last dayCount local days, ending with today. */
export async function loadRecentTotals(
  { database, getCurrentTime }: ServiceContext,
  dayCount: number,
): Promise<DailyTotal[]> {
  const days = listRecentDays(getCurrentTime(), dayCount);
  const storedTotals = await listDailyTotals(database, days[0], days[dayCount - 1]);
  return days.map(
    (day) => storedTotals.find((total) => total.day === day) ?? { day, answerCount: 0, correctCount: 0 },
  );
}

export async function loadStatistics(context: ServiceContext): Promise<Statistics> {
  return {
    dailyTotals: await loadRecentTotals(context, CHART_DAY_COUNT),
    banks: await listBanks(context.database),
  };
}
