import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type ColorRole, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TEXT_STYLES } from './typography';

function createTheme(baseTheme: MD3Theme, colors: Record<ColorRole, string>) {
  return {
    ...baseTheme,
    roundness: 0,
    colors: { ...baseTheme.colors, ...colors },
    fonts: { ...baseTheme.fonts, ...TEXT_STYLES },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useAppTheme(): typeof LIGHT_THEME {
  return useTheme<typeof LIGHT_THEME>();
}
