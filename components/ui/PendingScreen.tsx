import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { layout } from './layout';
import { MessageCard } from './MessageCard';
import { Screen, ScrollScreen } from './Screen';

interface PendingScreenProps {
  header: ReactNode;
  query: { status: 'loading' | 'failed'; reloadData: () => void };
}

/** Replaces a screen whose data is loading or could not be read. */
export function PendingScreen({ header, query }: PendingScreenProps): ReactElement {
  const { colors } = useTheme();
  if (query.status === 'loading') {
    return (
      <Screen header={header}>
        <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} style={layout.fill} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <MessageCard
        icon="alert-circle-outline"
        tone="danger"
        title="This screen couldn't be loaded"
        message="Your banks and your progress are unchanged. Check that the phone has free storage."
      >
        <Button label="Retry" icon="refresh" onPress={query.reloadData} />
      </MessageCard>
    </ScrollScreen>
  );
}
