import { buildStartSheet } from '@/components/practice/buildStartSheet';
import { loadBankDetail } from '@/services/library/bankQueries';
import { startSession } from '@/services/practice/startSession';
import type { PracticeMode } from '@/types/session';

import { useMutation } from './useMutation';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';

/** Returns a handler that starts a mode, after the start sheet if there is something to ask. */
export function useSessionStarter(
  onStarted: (sessionId: string) => void,
): (bankId: string, mode: PracticeMode) => void {
  const services = useServices();
  const { chooseAction } = usePrompts();

  return useMutation(async (bankId: string, mode: PracticeMode) => {
    const startSheet = buildStartSheet(await loadBankDetail(services, bankId), mode);
    const scope = startSheet ? await chooseAction(startSheet) : 'all';
    if (scope) onStarted(await startSession(services, bankId, mode, scope));
  });
}
