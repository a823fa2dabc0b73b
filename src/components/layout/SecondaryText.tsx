import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { useColors } from '@/src/themes/theme';

interface SecondaryTextProps {
  children: ReactNode;
  style?: StyleProp<TextStyle>;
}

export function SecondaryText({ children, style }: SecondaryTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]}>
      {children}
    </Text>
  );
}
