import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { configureFonts } from 'react-native-paper';

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, ...MaterialCommunityIcons.font };

// Each weight is its own font family. A bold `fontWeight` on top of it makes Android use the system font.
export const regularFont = { fontFamily: 'Inter_400Regular', fontWeight: '400' } as const;
export const semiBoldFont = { fontFamily: 'Inter_600SemiBold', fontWeight: '400' } as const;

/** Paper's default for inputs is 1.5. */
export const MAX_INPUT_FONT_SCALE = 2;

const regular = { ...regularFont, letterSpacing: 0 };
const semiBold = { ...semiBoldFont, letterSpacing: 0 };

export const fonts = {
  ...configureFonts({ config: regular }),
  headlineMedium: { ...semiBold, fontSize: 28, lineHeight: 36 },
  headlineSmall: { ...semiBold, fontSize: 22, lineHeight: 30 },
  titleLarge: { ...semiBold, fontSize: 19, lineHeight: 26 },
  titleMedium: { ...semiBold, fontSize: 17, lineHeight: 24 },
  titleSmall: { ...semiBold, fontSize: 16, lineHeight: 22 },
  labelLarge: { ...semiBold, fontSize: 16, lineHeight: 22 },
  labelMedium: { ...semiBold, fontSize: 14, lineHeight: 18 },
  bodyLarge: { ...regular, fontSize: 17, lineHeight: 25 },
  bodyMedium: { ...regular, fontSize: 16, lineHeight: 23 },
  bodySmall: { ...regular, fontSize: 14, lineHeight: 20 },
};
