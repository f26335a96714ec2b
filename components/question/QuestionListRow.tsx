import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, ControlText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import type { QuestionListItem } from '@/types/question';
import { formatNumber } from '@/utils/format';

import { QuestionBadges } from './QuestionBadges';

/** Takes primitive props, so that a reloaded list re-renders only the rows that changed. */
export const QuestionListRow = memo(function QuestionListRow(question: QuestionListItem): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={layout.listItem}>
      <Touchable onPress={() => navigation.navigate('QuestionEditor', { questionId: question.id })}>
        <Card>
          <View style={layout.compactRow}>
            <ControlText variant="label" color="textMuted">
              {formatNumber(question.questionNumber)}
            </ControlText>
            <QuestionBadges question={question} typeTone="neutral" />
          </View>
          <View style={layout.compactRow}>
            <AppText numberOfLines={3} style={layout.fill}>
              {question.stem}
            </AppText>
            <Icon name="chevron-forward" color="textMuted" />
          </View>
        </Card>
      </Touchable>
    </View>
  );
});
