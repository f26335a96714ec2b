import { MODE_ICONS, MODE_LABELS } from '@/constants/labels';
import type { ActionSheet, SheetAction } from '@/hooks/usePrompts';
import type { BankDetail } from '@/services/library/bankQueries';
import { countUnattempted } from '@/services/stats/metrics';
import type { Bank } from '@/types/bank';
import type { PracticeMode, SessionScope } from '@/types/session';
import { formatCount, formatNumber, formatPosition } from '@/utils/format';

function listScopeActions(bank: Bank, mode: PracticeMode): SheetAction<SessionScope>[] {
  const icon = MODE_ICONS[mode];
  if (mode === 'mistakes') {
    return [
      {
        value: 'all',
        icon,
        label: 'Replace and start',
        description: formatCount(bank.mistakeCount, 'mistake'),
      },
    ];
  }
  const questionText = formatCount(bank.questionCount, 'question');
  const unattemptedCount = countUnattempted(bank);
  if (bank.attemptedCount === 0 || unattemptedCount === 0) {
    return [{ value: 'all', icon, label: 'Replace and start', description: questionText }];
  }
  return [
    { value: 'all', icon, label: `All ${questionText}`, description: 'The whole bank' },
    {
      value: 'unattempted',
      icon: 'sparkles-outline',
      label: `${formatNumber(unattemptedCount)} not tried yet`,
      description: 'Cover the bank without repeats',
    },
  ];
}

/** Returns null when there is no session to replace and no scope to choose, so that mode starts at once. */
export function buildStartSheet(
  { bank, resumePoint }: BankDetail,
  mode: PracticeMode,
): ActionSheet<SessionScope> | null {
  const sheet = { title: `Start ${MODE_LABELS[mode]} practice`, actions: listScopeActions(bank, mode) };
  if (!resumePoint) return sheet.actions.length > 1 ? sheet : null;
  const message = `This replaces your ${MODE_LABELS[resumePoint.mode]} session at ${formatPosition(resumePoint)}`;
  return { ...sheet, message };
}
