import type { ReactElement } from 'react';

import { describeImportError } from '@/components/import/describeImportError';
import { DocumentExample } from '@/components/import/DocumentExample';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { MessageCard } from '@/components/ui/MessageCard';
import { ScrollScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useImportPicker } from '@/hooks/useImportPicker';
import { ImportError } from '@/services/import/importError';
import { isTikuExpected, type ImportRequest } from '@/services/library/readBankFile';

interface ImportErrorScreenProps {
  request: ImportRequest;
  error: unknown;
  onPicked: (importId: number) => void;
}

export function ImportErrorScreen({ request, error, onPicked }: ImportErrorScreenProps): ReactElement {
  const pickFile = useImportPicker(onPicked);
  const { title, message } = describeImportError(error, isTikuExpected(request));
  useAnnouncement(title);
  return (
    <ScrollScreen header={<StackHeader backButton="close" title="Import" />}>
      <MessageCard icon="alert-circle-outline" tone="danger" title={title} message={message}>
        {request.file.name !== null && (
          <AppText variant="label" numberOfLines={2} style={layout.centeredText}>
            {request.file.name}
          </AppText>
        )}
        <Button label="Choose another file" onPress={pickFile} />
      </MessageCard>
      {error instanceof ImportError && error.code === 'noQuestions' && <DocumentExample />}
    </ScrollScreen>
  );
}
