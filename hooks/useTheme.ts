import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/theme';

export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark };
}
