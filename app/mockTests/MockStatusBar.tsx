import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Countdown } from '@/src/components/mockTest/Countdown';
import type { RunningMockTest } from '@/src/models/mockTests/mockTest';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface MockStatusBarProps {
  mockTest: RunningMockTest;
  questionIndex: number;
  onOpenGrid: () => void;
}

export function MockStatusBar({ mockTest, questionIndex, onOpenGrid }: MockStatusBarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.statusBar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <View style={styles.statusText}>
        <Countdown mockTest={mockTest} />
        <SecondaryText>
          Question {questionIndex + 1} of {mockTest.questionIds.length}
          {mockTest.flagged[questionIndex] && (
            <Text variant="titleSmall" style={{ color: colors.warning }}>
              {' · Flagged'}
            </Text>
          )}
        </SecondaryText>
      </View>
      <ActionButton
        icon="view-grid-outline"
        variant="secondary"
        label="All"
        accessibilityLabel="All questions"
        onPress={onOpenGrid}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
  },
  statusText: { flex: 1 },
});
