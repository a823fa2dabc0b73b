import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple } from 'react-native-paper';

import type { RunningMockTest } from '@/src/models/mockTests/mockTest';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface QuestionGridProps {
  mockTest: RunningMockTest;
  onSelect: (questionIndex: number) => void;
}

export function QuestionGrid({ mockTest, onSelect }: QuestionGridProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.grid}>
      {mockTest.questionIds.map((questionId, index) => {
        const isAnswered = mockTest.answers[index] !== null;
        const isFlagged = mockTest.flagged[index];
        return (
          <TouchableRipple
            key={questionId}
            role="button"
            aria-label={`Question ${index + 1}, ${isAnswered ? 'answered' : 'unanswered'}${isFlagged ? ', flagged' : ''}`}
            onPress={() => onSelect(index)}
            borderless
            style={[
              styles.cell,
              {
                backgroundColor: isAnswered ? colors.primary : colors.surface,
                borderColor: isAnswered ? colors.primary : colors.outline,
              },
            ]}
          >
            <>
              <Text variant="labelLarge" style={{ color: isAnswered ? colors.onPrimary : colors.onSurface }}>
                {index + 1}
              </Text>
              {isFlagged && (
                <View style={[styles.flag, { backgroundColor: colors.warningContainer }]}>
                  <Icon source="flag" size={spacing.lg} color={colors.warning} />
                </View>
              )}
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    // Five cells a row, which divides both test lengths.
    flexBasis: '18%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: sizes.radius,
    borderWidth: sizes.border,
  },
  flag: { position: 'absolute', top: 0, right: 0, borderBottomLeftRadius: spacing.xs },
});
