import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { ScrollScreen } from '@/src/components/layout/ScrollScreen';

export function PaywallScreen(): ReactElement {
  return (
    <ScrollScreen>
      <Text variant="bodyLarge">All 800 questions, and mock tests from the whole bank</Text>
      <Text variant="bodyLarge">Every calculator and reference card</Text>
      <Text variant="bodyLarge">Unlimited application, calibration and CPD entries</Text>
      <Text variant="bodyLarge">CSV export, and PDF export with no watermark</Text>
    </ScrollScreen>
  );
}
