import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { PracticeSession } from '@/components/practice/PracticeSession';
import { PendingScreen } from '@/components/ui/PendingScreen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePrompts } from '@/hooks/usePrompts';
import { useRouteActions } from '@/hooks/useRouteActions';
import { useServices } from '@/hooks/useServices';
import { pauseSession } from '@/services/practice/endSession';
import { createPracticeStore } from '@/stores/practiceStore';

import type { StackScreenProps } from './screenProps';

export function PracticeScreen({ route }: StackScreenProps<'Practice'>): ReactElement {
  const { sessionId } = route.params;
  const services = useServices();
  const { replaceRoute } = useRouteActions();
  const { confirmAction } = usePrompts();
  const [store] = useState(() => createPracticeStore(services, sessionId));
  const practice = useStore(store);
  const { step, summary, hasLoadFailed, loadSession } = practice;

  const bypassLeaveGuard = useLeaveGuard(step !== null, async () => {
    const isConfirmed = await confirmAction({
      title: 'Leave session? Progress is saved.',
      message: 'Tap Continue on the bank to pick up where you stopped.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
    });
    // A session that stays active resumes like a paused one, so a failed write must not block leaving.
    if (isConfirmed) await pauseSession(services, sessionId).catch(() => undefined);
    return isConfirmed;
  });

  useEffect(() => {
    loadSession();
  }, [loadSession]);

  useEffect(() => {
    if (!summary) return;
    bypassLeaveGuard();
    replaceRoute('SessionSummary', summary);
  }, [bypassLeaveGuard, replaceRoute, summary]);

  if (step) return <PracticeSession step={step} practice={practice} />;
  return (
    <PendingScreen
      header={<StackHeader backButton="close" />}
      query={{ status: hasLoadFailed ? 'failed' : 'loading', reloadData: loadSession }}
    />
  );
}
