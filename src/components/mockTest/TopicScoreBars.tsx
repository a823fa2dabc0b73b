import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getTopic } from '@/src/data/questionBank';
import type { TopicScore } from '@/src/models/mockTests/scoring';
import { spacing } from '@/src/themes/spacing';

import { ProgressMeter } from '../feedback/ProgressMeter';
import { SurfaceCard } from '../layout/SurfaceCard';

interface TopicScoreBarsProps {
  topicScores: readonly TopicScore[];
  passPercent: number;
}

export function TopicScoreBars({ topicScores, passPercent }: TopicScoreBarsProps): ReactElement {
  return (
    <SurfaceCard>
      {topicScores.map(({ topicId, correctCount, questionCount, correctPercent }) => {
        const { title } = getTopic(topicId);
        return (
          <View
            key={topicId}
            accessible
            aria-label={`${title}: ${correctCount} of ${questionCount} correct`}
            style={styles.topic}
          >
            <View style={styles.labels}>
              <Text variant="bodyMedium" style={styles.title}>
                {title}
              </Text>
              <Text variant="titleSmall">
                {correctCount}/{questionCount}
              </Text>
            </View>
            <ProgressMeter
              fraction={correctPercent / 100}
              tone={correctPercent >= passPercent ? 'success' : 'error'}
            />
          </View>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  topic: { marginBottom: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.md },
  title: { flex: 1 },
});
