import type { ReactElement, ReactNode } from 'react';

import { MessageCard } from '@/components/ui/MessageCard';

export function NoQuestionsCard({ children }: { children?: ReactNode }): ReactElement {
  return (
    <MessageCard
      icon="file-tray-outline"
      title="This bank has no questions left"
      message="Import its document again to get them back as a new bank."
    >
      {children}
    </MessageCard>
  );
}
