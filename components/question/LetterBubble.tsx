import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ControlText } from '@/components/ui/AppText';
import { RADII, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { QuestionType } from '@/types/question';
import { formatOptionLabel } from '@/utils/format';

export type BubbleFill = 'muted' | 'primary' | 'danger';

const FILLS: Record<BubbleFill, { background: ColorName; foreground: ColorName }> = {
  muted: { background: 'surfaceMuted', foreground: 'textMuted' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  danger: { background: 'danger', foreground: 'onDanger' },
};

interface LetterBubbleProps {
  index: number;
  questionType: QuestionType;
  fill: BubbleFill;
  size?: number;
}

/** Round when the question takes one answer, square when it takes several. */
export function LetterBubble({ index, questionType, fill, size = 34 }: LetterBubbleProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = FILLS[fill];
  const borderRadius = questionType === 'multiple' ? size * 0.3 : RADII.pill;
  return (
    <View
      style={[
        styles.bubble,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <ControlText variant="label" color={foreground}>
        {formatOptionLabel(index)}
      </ControlText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', justifyContent: 'center' },
});
