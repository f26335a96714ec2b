import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { layout } from '@/components/ui/layout';
import type { ExcludedItem } from '@/types/import';

export function ExcludedItemCard({ item, onAdd }: { item: ExcludedItem; onAdd: () => void }): ReactElement {
  return (
    <View style={layout.listItem}>
      <Card>
        <AppText variant="bodyStrong" numberOfLines={8}>
          {item.stem}
        </AppText>
        {item.modelAnswer !== null && (
          <AppText variant="detail" color="textMuted" numberOfLines={8}>
            {item.modelAnswer}
          </AppText>
        )}
        <Button label="Add as a question" icon="add" variant="secondary" isCompact onPress={onAdd} />
      </Card>
    </View>
  );
}
