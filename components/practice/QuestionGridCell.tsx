import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Outcome } from '@/types/session';

const OUTCOME_STYLES: Record<Outcome, { tone: Tone; icon?: IconName }> = {
  correct: { tone: 'success', icon: 'checkmark' },
  wrong: { tone: 'danger', icon: 'close' },
  unanswered: { tone: 'neutral' },
};

interface QuestionGridCellProps {
  questionNumber: number;
  outcome: Outcome;
  isCurrent: boolean;
  onPress: () => void;
}

export function QuestionGridCell({
  questionNumber,
  outcome,
  isCurrent,
  onPress,
}: QuestionGridCellProps): ReactElement {
  const { colors } = useTheme();
  const { tone, icon } = OUTCOME_STYLES[outcome];
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      aria-label={`Question ${questionNumber}, ${outcome}`}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: colors[background], borderColor: colors[isCurrent ? 'text' : background] },
      ]}
    >
      <ControlText variant="label" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
        {questionNumber}
      </ControlText>
      {icon && <Icon name={icon} size={14} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 2,
  },
});
