import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { screenStyles } from '../layout/screenStyles';
import { SurfaceCard } from '../layout/SurfaceCard';

const BENEFITS = [
  { icon: 'school-outline', text: 'All 800 questions, and mock tests from the whole bank' },
  { icon: 'label-outline', text: 'All 12 label drills, and calculation practice' },
  { icon: 'calculator-variant-outline', text: 'Every calculator and reference card' },
  { icon: 'clipboard-text-outline', text: 'Unlimited application, calibration and CPD entries' },
  { icon: 'file-export-outline', text: 'CSV export, and PDF export with no watermark' },
  { icon: 'update', text: 'Any updates to questions and cards' },
];

export function BenefitList(): ReactElement {
  const colors = useColors();
  return (
    <SurfaceCard>
      <Text accessibilityRole="header" variant="titleLarge">
        What you get
      </Text>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <Icon source={icon} size={sizes.icon} color={colors.primary} />
          <Text variant="bodyMedium" style={screenStyles.fill}>
            {text}
          </Text>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ benefit: { flexDirection: 'row', gap: spacing.md } });
