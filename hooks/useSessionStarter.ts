import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { buildStartSheet } from '@/components/practice/buildStartSheet';
import { loadBankDetail } from '@/services/library/bankQueries';
import { startSession } from '@/services/practice/startSession';
import type { PracticeMode } from '@/types/session';

import { useMutation } from './useMutation';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';

interface SessionStarter {
  /** Starts mode, after the start sheet if there is something to ask. */
  startMode: (bankId: string, mode: PracticeMode) => void;
  /** The mode whose order is being written. */
  startingMode: PracticeMode | null;
}

export function useSessionStarter(onStarted: (sessionId: string) => void): SessionStarter {
  const navigation = useNavigation();
  const services = useServices();
  const { chooseAction } = usePrompts();
  const [startingMode, setStartingMode] = useState<PracticeMode | null>(null);

  const startMode = useMutation(async (bankId: string, mode: PracticeMode) => {
    const startSheet = buildStartSheet(await loadBankDetail(services, bankId), mode);
    const scope = startSheet ? await chooseAction(startSheet) : 'all';
    if (!scope) return;
    setStartingMode(mode);
    const sessionId = await startSession(services, bankId, mode, scope).finally(() => setStartingMode(null));
    // A user who left during the write finds the session under Continue.
    if (navigation.isFocused()) onStarted(sessionId);
  });

  return { startMode, startingMode };
}
