import { StyleSheet, type ScrollViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  centeredText: { textAlign: 'center' },
  column: { gap: SPACING.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  scrollContent: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: 4,
    paddingBottom: SPACING.gutter,
    gap: SPACING.gap,
  },
  /** Items carry their own margin, because a virtualised list's offsets do not account for gap. */
  listContent: { paddingHorizontal: SPACING.gutter, paddingTop: 4, paddingBottom: SPACING.small },
  listItem: { paddingBottom: SPACING.gap },
});

/** For a scroll view that contains text inputs. The inset applies on iOS; Screen resizes on Android. */
export const FORM_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} satisfies ScrollViewProps;
