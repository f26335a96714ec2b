import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ControlText } from './AppText';
import { layout } from './layout';

interface TabHeaderProps {
  caption: string;
  title: string;
  action?: ReactNode;
}

export function TabHeader({ caption, title, action }: TabHeaderProps): ReactElement {
  return (
    <View style={[layout.row, styles.header]}>
      <View style={layout.fill}>
        <ControlText variant="caption" color="textMuted">
          {caption}
        </ControlText>
        <ControlText role="heading" variant="pageTitle">
          {title}
        </ControlText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.card, paddingBottom: SPACING.small },
});
