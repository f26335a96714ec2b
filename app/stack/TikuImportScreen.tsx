import type { ReactElement } from 'react';

import { showSuccessToast } from '@/components/overlay/toast';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { MessageCard } from '@/components/ui/MessageCard';
import { ScrollScreen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { saveBank } from '@/services/library/bankCommands';
import type { BankContent } from '@/types/bank';
import { formatCount } from '@/utils/format';

const SAMPLE_QUESTION_COUNT = 3;

interface TikuImportScreenProps {
  content: BankContent;
  onSaved: (bankId: string) => void;
}

export function TikuImportScreen({ content, onSaved }: TikuImportScreenProps): ReactElement {
  const services = useServices();
  const { submitForm, isSubmitting, submitError } = useSubmit('Import', async () => {
    onSaved(await saveBank(services, content, 'tiku'));
    showSuccessToast('Bank imported');
  });

  return (
    <ScrollScreen
      header={<StackHeader backButton="close" title="Shared bank" />}
      footer={
        <>
          <ErrorText message={submitError} />
          <Button label="Import" icon="download-outline" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <MessageCard
        icon="leaf-outline"
        title={content.name}
        message={formatCount(content.questions.length, 'question')}
      />
      {content.questions.length > 0 && (
        <Card>
          <AppText role="heading" variant="cardTitle">
            It starts with
          </AppText>
          {content.questions.slice(0, SAMPLE_QUESTION_COUNT).map(({ stem }, index) => (
            <AppText key={index} variant="detail" color="textMuted" numberOfLines={2}>
              {index + 1}. {stem}
            </AppText>
          ))}
        </Card>
      )}
    </ScrollScreen>
  );
}
