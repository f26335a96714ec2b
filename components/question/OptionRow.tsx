import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { OptionMark } from '@/services/practice/displayQuestion';
import type { QuestionType } from '@/types/question';
import { formatOptionLabel } from '@/utils/format';

import { LetterBubble, type BubbleFill } from './LetterBubble';

interface MarkStyle {
  background: ColorName;
  border: ColorName;
  bubbleFill: BubbleFill;
  labelSuffix: string;
}

const MARK_STYLES: Record<OptionMark, MarkStyle> = {
  idle: { background: 'surface', border: 'border', bubbleFill: 'muted', labelSuffix: '' },
  selected: { background: 'surface', border: 'brand', bubbleFill: 'primary', labelSuffix: '' },
  correct: { background: 'successSurface', border: 'brand', bubbleFill: 'primary', labelSuffix: ', correct' },
  wrong: { background: 'dangerSurface', border: 'danger', bubbleFill: 'danger', labelSuffix: ', wrong' },
  missed: { background: 'surface', border: 'success', bubbleFill: 'muted', labelSuffix: ', missed' },
};

interface OptionRowProps {
  displayIndex: number;
  questionType: QuestionType;
  text: string;
  mark: OptionMark;
  isChosen?: boolean;
  /** Without it the row is read-only. */
  onPress?: () => void;
}

export function OptionRow({
  displayIndex,
  questionType,
  text,
  mark,
  isChosen = false,
  onPress,
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const { background, border, bubbleFill, labelSuffix } = MARK_STYLES[mark];
  return (
    <Touchable
      role={questionType === 'multiple' ? 'checkbox' : 'radio'}
      aria-label={`${formatOptionLabel(displayIndex)}. ${text}${labelSuffix}`}
      aria-checked={isChosen}
      disabled={!onPress}
      onPress={onPress}
      style={[
        layout.row,
        styles.row,
        mark === 'missed' && styles.missed,
        { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
    >
      <LetterBubble index={displayIndex} questionType={questionType} fill={bubbleFill} />
      <AppText style={layout.fill}>{text}</AppText>
      {/* The slot is always there, so that the text does not wrap differently once it is marked. */}
      <View style={styles.markSlot}>
        {mark === 'correct' && <Icon name="checkmark-circle" size={MARK_ICON_SIZE} color="success" />}
        {mark === 'wrong' && <Icon name="close-circle" size={MARK_ICON_SIZE} color="danger" />}
        {mark === 'missed' && <Badge label="Missed" tone="success" />}
      </View>
    </Touchable>
  );
}

const MARK_ICON_SIZE = 22;

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 11, borderRadius: RADII.card, borderWidth: 1 },
  missed: { borderStyle: 'dashed' },
  markSlot: { minWidth: MARK_ICON_SIZE },
});
