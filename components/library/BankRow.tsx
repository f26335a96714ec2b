import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, Swipeable } from 'react-native-gesture-handler';

import { ControlText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TONES } from '@/constants/theme';
import { BANK_ACTIONS, type BankAction } from '@/hooks/useBankActions';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Bank } from '@/types/bank';

import { BankCard } from './BankCard';

const SWIPE_ACTIONS = [BANK_ACTIONS.export, BANK_ACTIONS.delete];

interface BankRowProps {
  bank: Bank;
  onOpen: () => void;
  onAction: (action: BankAction) => void;
}

/** A bank card with its gestures: a long press opens the menu, and a swipe reveals Export and Delete. */
export function BankRow({ bank, onOpen, onAction }: BankRowProps): ReactElement {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const swipeableRef = useRef<Swipeable>(null);
  const isSwiped = useRef(false);

  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`longPress:${bank.name}`)
    .onStart(() => {
      haptics.playEffect('selection');
      onAction('menu');
    });

  function closeSwipeActions(): void {
    swipeableRef.current?.close();
  }

  // Screen readers reach the same actions through the card's menu button.
  function renderSwipeActions(): ReactElement {
    return (
      <View aria-hidden style={styles.actions}>
        {SWIPE_ACTIONS.map(({ value, icon, label, tone }) => (
          <Touchable
            key={value}
            onPress={() => {
              closeSwipeActions();
              onAction(value);
            }}
            style={[styles.action, { backgroundColor: colors[TONES[tone].background] }]}
          >
            <Icon name={icon} size={22} color={TONES[tone].foreground} />
            <ControlText variant="badge" color={TONES[tone].foreground}>
              {label}
            </ControlText>
          </Touchable>
        ))}
      </View>
    );
  }

  return (
    <View style={layout.listItem}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        renderRightActions={renderSwipeActions}
        onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
        onSwipeableClose={() => (isSwiped.current = false)}
      >
        <GestureDetector gesture={longPress} touchAction="pan-y">
          <View collapsable={false}>
            <BankCard
              bank={bank}
              onPress={() => {
                if (!isSwiped.current) onOpen();
              }}
              onOpenMenu={() => onAction('menu')}
            />
          </View>
        </GestureDetector>
      </Swipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.small, paddingLeft: SPACING.small },
  action: { width: 76, alignItems: 'center', justifyContent: 'center', gap: 4, borderRadius: RADII.bankCard },
});
