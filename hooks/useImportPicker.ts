import { registerImportRequest } from '@/stores/importRequests';
import type { FileKind } from '@/types/services';

import { useMutation } from './useMutation';
import { usePrompts, type ActionSheet } from './usePrompts';
import { useServices } from './useServices';

const IMPORT_SHEET: ActionSheet<FileKind> = {
  title: 'Import a bank',
  actions: [
    {
      value: 'word',
      icon: 'document-text-outline',
      label: 'Word document',
      description: 'A .doc or .docx with questions',
    },
    { value: 'tiku', icon: 'leaf-outline', label: '.tiku file', description: 'A bank shared from Quizleaf' },
  ],
};

/** Returns a handler that asks for the kind of file, opens the picker and registers the picked file. */
export function useImportPicker(onPicked: (importId: number) => void): () => void {
  const { filePicker } = useServices();
  const { chooseAction } = usePrompts();

  return useMutation(async () => {
    const pickedKind = await chooseAction(IMPORT_SHEET);
    if (!pickedKind) return;
    const file = await filePicker.pickFile(pickedKind);
    if (file) onPicked(registerImportRequest({ file, pickedKind }));
  });
}
