import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { layout } from './layout';

interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The actions below the message. */
  children?: ReactNode;
}

/** The body of an empty, progress or error state. */
export function MessageCard({ icon, tone, title, message, children }: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.icon}>
        <IconCircle icon={icon} tone={tone} size={84} />
      </View>
      <AppText role="heading" variant="heading" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color="textMuted" style={layout.centeredText}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.gutter, paddingTop: 28, gap: SPACING.gap },
  icon: { alignItems: 'center' },
});
