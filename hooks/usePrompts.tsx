import { DialogActions, type DialogActionsProps } from '@/components/overlay/DialogActions';
import { OverlayBody } from '@/components/overlay/OverlayBody';
import { useOverlay } from '@/components/overlay/OverlayProvider';
import { ActionRow, type ActionRowProps } from '@/components/ui/ActionRow';
import { Button } from '@/components/ui/Button';

interface PromptText {
  title: string;
  message?: string;
}

type Confirmation = PromptText & Omit<DialogActionsProps, 'onConfirm' | 'onCancel'>;

export interface SheetAction<Value> extends Omit<ActionRowProps, 'onPress'> {
  value: Value;
}

export interface ActionSheet<Value> extends PromptText {
  actions: SheetAction<Value>[];
}

interface Prompts {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Resolves to the chosen action's value, or to null when the user cancels. */
  chooseAction<Value>(sheet: ActionSheet<Value>): Promise<Value | null>;
}

export function usePrompts(): Prompts {
  const { showOverlay } = useOverlay();

  async function confirmAction({ title, message, ...actionProps }: Confirmation): Promise<boolean> {
    const isConfirmed = await showOverlay<boolean>('center', (close) => (
      <OverlayBody title={title} message={message}>
        <DialogActions {...actionProps} onConfirm={() => close(true)} onCancel={() => close(false)} />
      </OverlayBody>
    ));
    return isConfirmed ?? false;
  }

  function chooseAction<Value>({ title, message, actions }: ActionSheet<Value>): Promise<Value | null> {
    return showOverlay<Value>('bottom', (close) => (
      <OverlayBody title={title} message={message}>
        {actions.map(({ value, ...rowProps }) => (
          <ActionRow key={rowProps.label} {...rowProps} onPress={() => close(value)} />
        ))}
        <Button label="Cancel" variant="secondary" onPress={() => close(null)} />
      </OverlayBody>
    ));
  }

  return { confirmAction, chooseAction };
}
