import type { ReactElement } from 'react';

import { DocumentExample } from '@/components/import/DocumentExample';
import { Button } from '@/components/ui/Button';
import { MessageCard } from '@/components/ui/MessageCard';

export function EmptyLibrary({ onImport }: { onImport: () => void }): ReactElement {
  return (
    <>
      <MessageCard
        icon="document-text-outline"
        title="No banks yet — import a Word document"
        message={'Pick a .doc, .docx or .tiku file.\nEverything stays on this phone.'}
      >
        <Button label="Import" icon="add" onPress={onImport} />
      </MessageCard>
      <DocumentExample />
    </>
  );
}
