import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionRow, type ActionRowProps } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { MODE_ICONS, MODE_LABELS } from '@/constants/labels';
import type { PracticeMode } from '@/types/session';
import { formatNumber } from '@/utils/format';

interface ModeListProps {
  mistakeCount: number;
  startingMode: PracticeMode | null;
  onStart: (mode: PracticeMode) => void;
}

export function ModeList({ mistakeCount, startingMode, onStart }: ModeListProps): ReactElement {
  function getRowProps(mode: PracticeMode): ActionRowProps {
    return {
      icon: MODE_ICONS[mode],
      label: MODE_LABELS[mode],
      isBusy: mode === startingMode,
      onPress: () => onStart(mode),
    };
  }

  return (
    <>
      <AppText role="heading" variant="sectionTitle" style={styles.title}>
        Practise
      </AppText>
      <ActionRow {...getRowProps('sequential')} description="Every question, in order" />
      <ActionRow {...getRowProps('shuffled')} description="Random questions and options" />
      <ActionRow
        {...getRowProps('mistakes')}
        tone="danger"
        description={mistakeCount === 0 ? 'None to clear' : `${formatNumber(mistakeCount)} to clear`}
        isDisabled={mistakeCount === 0}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4 },
});
