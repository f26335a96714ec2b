import { useEffect, useState, type ReactElement } from 'react';

import { useRouteActions } from '@/hooks/useRouteActions';
import { useServices } from '@/hooks/useServices';
import { readBankFile, type TikuImport, type WordImport } from '@/services/library/readBankFile';
import { getImportRequest } from '@/stores/importRequests';
import type { ParseProgress } from '@/types/import';

import { ImportErrorScreen } from './ImportErrorScreen';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { ImportProgressScreen } from './ImportProgressScreen';
import type { StackScreenProps } from './screenProps';
import { TikuImportScreen } from './TikuImportScreen';

type ImportState =
  | { status: 'reading'; progress: ParseProgress }
  | { status: 'failed'; error: unknown }
  | { status: 'read'; result: WordImport | TikuImport };

const INITIAL_STATE: ImportState = { status: 'reading', progress: { processedCount: 0, totalCount: 0 } };

/** Reads one file and shows the screen for its current stage. Leaving the route cancels the parser. */
export function ImportScreen({ navigation, route }: StackScreenProps<'Import'>): ReactElement {
  const services = useServices();
  const { replaceRoute } = useRouteActions();
  const request = getImportRequest(route.params.importId);
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    let isCancelled = false;
    const showProgress = (progress: ParseProgress): void => setState({ status: 'reading', progress });
    readBankFile(services, request, showProgress, () => isCancelled).then(
      (result) => setState({ status: 'read', result }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      isCancelled = true;
    };
  }, [request, services]);

  if (state.status === 'reading') {
    return (
      <ImportProgressScreen
        fileName={request.file.name}
        progress={state.progress}
        onCancel={navigation.goBack}
      />
    );
  }
  if (state.status === 'failed') {
    const restartImport = (importId: number): void => replaceRoute('Import', { importId });
    return <ImportErrorScreen request={request} error={state.error} onPicked={restartImport} />;
  }
  const openBank = (bankId: string): void => replaceRoute('BankDetail', { bankId });
  if (state.result.sourceType === 'tiku')
    return <TikuImportScreen content={state.result} onSaved={openBank} />;
  return <ImportPreviewScreen wordImport={state.result} onSaved={openBank} />;
}
