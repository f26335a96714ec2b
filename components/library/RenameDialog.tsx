import { useState, type ReactElement } from 'react';

import { DialogActions } from '@/components/overlay/DialogActions';
import { OverlayBody } from '@/components/overlay/OverlayBody';
import { showSuccessToast } from '@/components/overlay/toast';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { renameBank } from '@/services/library/bankCommands';
import { validateBankName } from '@/services/library/bankName';
import type { Bank } from '@/types/bank';

interface RenameDialogProps {
  bank: Bank;
  onRenamed: () => void;
  onClose: () => void;
}

/** Saves before it closes, so that a failed write keeps the typed name. */
export function RenameDialog({ bank, onRenamed, onClose }: RenameDialogProps): ReactElement {
  const services = useServices();
  const [name, setName] = useState(bank.name);
  const nameError = validateBankName(name);
  const { submitForm, submitError } = useSubmit('Save', async () => {
    if (nameError) return;
    await renameBank(services, bank.id, name);
    showSuccessToast('Bank renamed');
    onRenamed();
    onClose();
  });

  return (
    <OverlayBody title="Rename bank">
      <TextField
        label="Bank name"
        value={name}
        error={nameError ?? submitError}
        autoFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitForm}
      />
      <DialogActions confirmLabel="Save" onConfirm={submitForm} onCancel={onClose} />
    </OverlayBody>
  );
}
