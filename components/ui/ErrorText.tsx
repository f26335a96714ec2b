import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';

interface ErrorTextProps {
  message: string | null;
}

export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" style={layout.compactRow}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="label" color="danger" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}
