import type { Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { darkColors, lightColors, type Palette } from './colors';
import { fonts, regularFont, semiBoldFont } from './fonts';
import { sizes } from './spacing';

type FieldTicketTheme = MD3Theme & { colors: Palette };

function createTheme(baseTheme: MD3Theme, palette: Palette): FieldTicketTheme {
  const { surface, tint, primary, onSurface } = palette;
  return {
    ...baseTheme,
    roundness: sizes.radius,
    fonts,
    colors: {
      ...baseTheme.colors,
      ...palette,
      onBackground: onSurface,
      primaryContainer: tint,
      onPrimaryContainer: primary,
      secondaryContainer: tint,
      onSecondaryContainer: primary,
      surfaceVariant: tint,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);

export function createNavigationTheme({ dark, colors }: MD3Theme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: { regular: regularFont, medium: semiBoldFont, bold: semiBoldFont, heavy: semiBoldFont },
  };
}

export function useColors(): FieldTicketTheme['colors'] {
  return useTheme<FieldTicketTheme>().colors;
}
