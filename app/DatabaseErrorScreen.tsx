import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';
import { ScrollScreen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { isDiskFullError, NewerSchemaError } from '@/services/storage/storageErrors';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

function describeRemedy(error: unknown): string {
  if (error instanceof NewerSchemaError)
    return 'It was saved by a newer version of Quizleaf, so update the app.';
  if (isDiskFullError(error)) return 'This phone is out of storage. Free some space, then tap Retry.';
  return 'Tap Retry. If that does not help, check that the phone has free storage and restart it.';
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  return (
    <ScrollScreen header={<TabHeader caption="Quizleaf" title="Library" />}>
      <MessageCard
        icon="alert-circle-outline"
        tone="danger"
        title="Your library can't be opened"
        message={`${describeRemedy(error)} Nothing has been deleted.`}
      >
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </MessageCard>
    </ScrollScreen>
  );
}
