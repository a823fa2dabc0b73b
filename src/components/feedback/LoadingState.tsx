import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/src/themes/theme';

import { screenStyles } from '../layout/screenStyles';

export function LoadingState(): ReactElement {
  const colors = useColors();
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} style={screenStyles.fill} />
  );
}
