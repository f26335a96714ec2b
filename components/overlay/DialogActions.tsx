import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';

export interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function DialogActions({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: DialogActionsProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} style={layout.fill} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={onConfirm}
        style={layout.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.gap, marginTop: SPACING.small },
});
