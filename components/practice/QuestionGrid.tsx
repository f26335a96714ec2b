import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ControlText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { countOutcomes } from '@/services/practice/countOutcomes';
import type { QuestionOutcome } from '@/types/session';
import { createRange } from '@/utils/createRange';
import { formatNumber } from '@/utils/format';

import { QuestionGridCell } from './QuestionGridCell';

/** An index into outcomes, or the request to finish the session. */
export type GridSelection = number | 'finish';

const ROW_HEIGHT = 60;
const CELL_GAP = 10;
/** The half row shows that the grid scrolls. */
const VISIBLE_ROW_COUNT = 5.5;
/** Below this window width, six cells would be narrower than the minimum touch size. */
const SIX_COLUMN_MIN_WIDTH = 360;

interface QuestionGridProps {
  outcomes: QuestionOutcome[];
  currentIndex: number;
  onSelect: (selection: GridSelection) => void;
}

export function QuestionGrid({ outcomes, currentIndex, onSelect }: QuestionGridProps): ReactElement {
  const columnCount = useWindowDimensions().width < SIX_COLUMN_MIN_WIDTH ? 5 : 6;
  const rowCount = Math.ceil(outcomes.length / columnCount);
  const currentRowIndex = Math.floor(currentIndex / columnCount);
  const initialRowIndex = Math.max(0, Math.min(currentRowIndex - 2, Math.ceil(rowCount - VISIBLE_ROW_COUNT)));
  const outcomeCounts = countOutcomes(outcomes);

  function renderCell(outcomeIndex: number): ReactElement {
    return (
      <View key={outcomeIndex} style={layout.fill}>
        {outcomeIndex < outcomes.length && (
          <QuestionGridCell
            questionNumber={outcomeIndex + 1}
            outcome={outcomes[outcomeIndex].outcome}
            isCurrent={outcomeIndex === currentIndex}
            onPress={() => onSelect(outcomeIndex)}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.sheet}>
      <View style={layout.wrappingRow}>
        <ControlText role="heading" variant="sectionTitle" style={layout.grow}>
          Questions
        </ControlText>
        <View style={[layout.wrappingRow, layout.shrink]}>
          <Badge label={`${formatNumber(outcomeCounts.correct)} correct`} tone="success" />
          <Badge label={`${formatNumber(outcomeCounts.wrong)} wrong`} tone="danger" />
          <Badge label={`${formatNumber(outcomeCounts.unanswered)} left`} />
        </View>
      </View>
      <FlatList
        data={createRange(rowCount)}
        keyExtractor={String}
        initialScrollIndex={initialRowIndex}
        windowSize={5}
        getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: ROW_HEIGHT * index })}
        renderItem={({ item: rowIndex }) => (
          <View style={styles.row}>
            {createRange(columnCount).map((columnIndex) => renderCell(rowIndex * columnCount + columnIndex))}
          </View>
        )}
        style={styles.list}
      />
      <Button label="Finish session" variant="secondary" onPress={() => onSelect('finish')} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: SPACING.gap, padding: SPACING.gutter },
  list: { flexGrow: 0, maxHeight: ROW_HEIGHT * VISIBLE_ROW_COUNT },
  row: { flexDirection: 'row', gap: CELL_GAP, height: ROW_HEIGHT, paddingVertical: CELL_GAP / 2 },
});
