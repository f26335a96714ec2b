import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScrollScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ParseProgress } from '@/types/import';
import { formatCount, formatNumber } from '@/utils/format';

interface ImportProgressScreenProps {
  fileName: string | null;
  progress: ParseProgress;
  onCancel: () => void;
}

export function ImportProgressScreen({
  fileName,
  progress,
  onCancel,
}: ImportProgressScreenProps): ReactElement {
  const { processedCount, totalCount } = progress;
  const hasTotal = totalCount > 0;
  return (
    <ScrollScreen header={<StackHeader backButton="close" title="Import" />}>
      <MessageCard
        icon="document-text-outline"
        title="Finding the questions"
        message={fileName ?? 'Shared file'}
      >
        <ProgressBar label="Import progress" percent={hasTotal ? (processedCount * 100) / totalCount : 0} />
        <AppText variant="caption" color="textMuted" style={layout.centeredText}>
          {hasTotal
            ? `${formatNumber(processedCount)} of ${formatCount(totalCount, 'paragraph')}`
            : 'Opening the file…'}
        </AppText>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </MessageCard>
    </ScrollScreen>
  );
}
