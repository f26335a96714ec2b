import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#F7F7F8',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F5F8',
  border: '#E8EBF0',
  text: '#1D2433',
  textMuted: '#667085',
  brand: '#20BE7B',
  primary: '#0A8554',
  onPrimary: '#FFFFFF',
  success: '#0A7A4D',
  successSurface: '#E9F8F1',
  danger: '#C8283A',
  onDanger: '#FFFFFF',
  dangerSurface: '#FEF2F2',
  warning: '#935A00',
  warningSurface: '#FFF6E0',
  warningBorder: '#E9B44C',
  backdrop: 'rgba(15, 23, 42, 0.42)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#111815',
  surface: '#1F2B26',
  surfaceMuted: '#2A3A33',
  border: '#34483F',
  text: '#E7F1EB',
  textMuted: '#9DB1A6',
  brand: '#20BE7B',
  primary: '#20BE7B',
  onPrimary: '#06281A',
  success: '#8FD1AD',
  successSurface: '#1F3A2F',
  danger: '#FF9AA2',
  onDanger: '#3A1216',
  dangerSurface: '#3A2326',
  warning: '#F5C56B',
  warningSurface: '#3A3120',
  warningBorder: '#9A7A36',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type Tone = 'neutral' | 'success' | 'danger' | 'warning';

/** Pairs of colours that keep a contrast of 4.5:1. */
export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  success: { foreground: 'success', background: 'successSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
};

export const TEXT_STYLES = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '800', letterSpacing: -1 },
  pageTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  metric: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  heading: { fontSize: 20, lineHeight: 27, fontWeight: '800' },
  stem: { fontSize: 19, lineHeight: 28, fontWeight: '600' },
  sectionTitle: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  cardTitle: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  detail: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  axis: { fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export const SPACING = { gutter: 20, card: 16, gap: 12, small: 8 };
export const RADII = { control: 14, card: 18, bankCard: 24, overlay: 28, pill: 999 };
export const BUTTON_HEIGHT = 56;
export const MIN_TOUCH_SIZE = 44;

/** The largest font scale for text in fixed-size controls. Content text scales without a limit. */
export const CONTROL_MAX_FONT_SCALE = 1.3;
