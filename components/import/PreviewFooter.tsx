import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { ControlText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useSubmit } from '@/hooks/useSubmit';
import { useTheme } from '@/hooks/useTheme';
import { validateBankName } from '@/services/library/bankName';
import { countCardsByStatus, type PreviewState, type PreviewStore } from '@/stores/previewStore';
import { formatCount } from '@/utils/format';

function describeBlockingCards(state: PreviewState): string | null {
  const { unanswered, invalid, unconfirmed } = countCardsByStatus(state);
  const blockingCount = unanswered + invalid + unconfirmed;
  if (blockingCount === 0) return null;
  const requirement = blockingCount === unanswered ? 'an answer' : 'a check';
  return `${formatCount(blockingCount, 'needs', 'need')} ${requirement} · Show ${blockingCount === 1 ? 'it' : 'them'}`;
}

function describeInvalidBank({ cardIds, bankName }: PreviewState): string | null {
  return cardIds.length === 0 ? 'There are no questions to save.' : validateBankName(bankName);
}

interface PreviewFooterProps {
  store: PreviewStore;
  onSave: () => Promise<void>;
}

/** The Save button, with the reason above it whenever it is disabled. */
export function PreviewFooter({ store, onSave }: PreviewFooterProps): ReactElement {
  const { colors } = useTheme();
  const cardCount = useStore(store, (state) => state.cardIds.length);
  const cardsReason = useStore(store, describeBlockingCards);
  const bankReason = useStore(store, describeInvalidBank);
  const { submitForm, isSubmitting, submitError } = useSubmit('Save', onSave);
  const disabledReason = cardsReason ?? bankReason;

  return (
    <>
      <ErrorText message={submitError} />
      {disabledReason !== null && (
        <Touchable
          disabled={cardsReason === null}
          onPress={() => store.getState().selectFilter('review')}
          style={[styles.reason, { backgroundColor: colors.warningSurface }]}
        >
          <ControlText variant="label" color="warning" style={layout.centeredText}>
            {disabledReason}
          </ControlText>
        </Touchable>
      )}
      <Button
        label={`Save ${formatCount(cardCount, 'question')}`}
        isDisabled={disabledReason !== null}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reason: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACING.small,
    borderRadius: RADII.control,
  },
});
