import { useState, type ReactElement } from 'react';

import { PreviewFooter } from '@/components/import/PreviewFooter';
import { PreviewList } from '@/components/import/PreviewList';
import { showSuccessToast } from '@/components/overlay/toast';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePrompts } from '@/hooks/usePrompts';
import { useServices } from '@/hooks/useServices';
import { saveBank } from '@/services/library/bankCommands';
import type { WordImport } from '@/services/library/readBankFile';
import { createPreviewStore } from '@/stores/previewStore';

interface ImportPreviewScreenProps {
  wordImport: WordImport;
  onSaved: (bankId: string) => void;
}

/** Does not subscribe to the store: each part selects its own state, so an edit re-renders one card. */
export function ImportPreviewScreen({ wordImport, onSaved }: ImportPreviewScreenProps): ReactElement {
  const services = useServices();
  const { confirmAction } = usePrompts();
  const [store] = useState(() => createPreviewStore(wordImport.name, wordImport));

  const bypassLeaveGuard = useLeaveGuard(true, () =>
    confirmAction({
      title: 'Discard this import?',
      message: 'The bank has not been saved, and your edits will be lost.',
      confirmLabel: 'Discard',
      isDestructive: true,
    }),
  );

  async function savePreview(): Promise<void> {
    const { bankName, cards, cardIds } = store.getState();
    const questions = cardIds.map((cardId) => cards[cardId].content);
    const bankId = await saveBank(services, { name: bankName, questions }, wordImport.sourceType);
    showSuccessToast('Bank saved');
    bypassLeaveGuard();
    onSaved(bankId);
  }

  return (
    <Screen
      header={<StackHeader backButton="close" title="Review import" />}
      footer={<PreviewFooter store={store} onSave={savePreview} />}
    >
      <PreviewList store={store} />
    </Screen>
  );
}
