import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';

interface CardSegmentProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One row of a virtualised list whose rows together look like a single Card. */
export function CardSegment({ isFirst = false, isLast = false, children }: CardSegmentProps): ReactElement {
  return (
    <Card style={[styles.segment, !isFirst && styles.joinedTop, !isLast && styles.joinedBottom]}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { paddingVertical: 0 },
  joinedTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
