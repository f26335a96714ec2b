import { RenameDialog } from '@/components/library/RenameDialog';
import { useOverlay } from '@/components/overlay/OverlayProvider';
import { showErrorToast, showSuccessToast } from '@/components/overlay/toast';
import { MAX_FILE_MEGABYTES } from '@/constants/limits';
import { deleteBank } from '@/services/library/bankCommands';
import { exportBank } from '@/services/tiku/exportBank';
import { TikuError } from '@/services/tiku/tikuError';
import type { Bank } from '@/types/bank';
import { formatCount } from '@/utils/format';

import { useMutation } from './useMutation';
import { usePrompts } from './usePrompts';
import { useServices } from './useServices';

export const BANK_ACTIONS = {
  rename: { value: 'rename', label: 'Rename', icon: 'pencil', tone: 'success' },
  export: { value: 'export', label: 'Export', icon: 'share-outline', tone: 'success' },
  delete: { value: 'delete', label: 'Delete', icon: 'trash-outline', tone: 'danger' },
} as const;

/** 'menu' lets the user choose one of the other actions. */
export type BankAction = keyof typeof BANK_ACTIONS | 'menu';

interface BankActionCallbacks {
  onRenamed: () => void;
  onDeleted: () => void;
}

export function useBankActions({
  onRenamed,
  onDeleted,
}: BankActionCallbacks): (bank: Bank, action: BankAction) => void {
  const services = useServices();
  const { showOverlay } = useOverlay();
  const { chooseAction, confirmAction } = usePrompts();

  async function promptRename(bank: Bank): Promise<void> {
    await showOverlay('top', (close) => (
      <RenameDialog bank={bank} onRenamed={onRenamed} onClose={() => close(null)} />
    ));
  }

  async function shareBank(bank: Bank): Promise<void> {
    try {
      await exportBank(services, bank.id);
    } catch (error) {
      if (!(error instanceof TikuError)) throw error;
      showErrorToast(`This bank is too large to share: a .tiku file holds up to ${MAX_FILE_MEGABYTES} MB`);
    }
  }

  async function promptDelete(bank: Bank): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this bank?',
      message: `“${bank.name}” will be removed with its ${formatCount(bank.questionCount, 'question')}, mistakes and history. This can't be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteBank(services, bank.id);
    showSuccessToast('Bank deleted');
    onDeleted();
  }

  return useMutation(async (bank: Bank, action: BankAction) => {
    const chosenAction =
      action === 'menu'
        ? await chooseAction({ title: bank.name, actions: Object.values(BANK_ACTIONS) })
        : action;
    if (chosenAction === 'rename') await promptRename(bank);
    if (chosenAction === 'export') await shareBank(bank);
    if (chosenAction === 'delete') await promptDelete(bank);
  });
}
