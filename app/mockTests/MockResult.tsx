import { type ReactElement, useState } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ChoiceChips } from '@/src/components/controls/ChoiceChips';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { TopicScoreBars } from '@/src/components/mockTest/TopicScoreBars';
import { findQuestion } from '@/src/data/questionBank';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { formatDateTime } from '@/src/models/dates';
import {
  EXTRA_TIME_PERCENT,
  getPassPercent,
  hasExtraTime,
  MOCK_FORMATS,
} from '@/src/models/mockTests/mockFormat';
import type { FinishedMockTest } from '@/src/models/mockTests/mockTest';
import { calculateTopicScores, scoreAnswers } from '@/src/models/mockTests/scoring';
import { calculatePercent } from '@/src/models/revision/progress';

import { ReviewRow } from './ReviewRow';
import { useRootNavigation } from '../navigation/rootStack';

const REVIEW_FILTERS = ['All', 'Wrong', 'Flagged'] as const;

function ScoreCard({ mockTest }: { mockTest: FinishedMockTest }): ReactElement {
  const { bank, score, passed, questionIds, state, startedAt } = mockTest;
  const verdict = passed ? 'Pass' : 'Fail';
  useAnnouncement(`${verdict}. ${score} out of ${questionIds.length}.`);
  return (
    <StatusCard
      tone={passed ? 'success' : 'error'}
      icon={passed ? 'check-circle' : 'close-circle'}
      title={verdict}
    >
      <Text variant="headlineMedium">
        {score}/{questionIds.length}
      </Text>
      <Text variant="bodyMedium">
        {calculatePercent(score, questionIds.length)}% correct. The pass mark is{' '}
        {MOCK_FORMATS[bank].passScore} ({getPassPercent(bank)}%).
      </Text>
      {state === 'expired' && (
        <Text variant="bodyMedium">Time expired. Your answers up to then were marked.</Text>
      )}
      {hasExtraTime(mockTest) && (
        <Text variant="bodyMedium">Taken with {EXTRA_TIME_PERCENT}% extra time.</Text>
      )}
      <SecondaryText>{formatDateTime(startedAt)}</SecondaryText>
    </StatusCard>
  );
}

export function MockResult({ mockTest }: { mockTest: FinishedMockTest }): ReactElement {
  const navigation = useRootNavigation();
  const [filter, setFilter] = useState<(typeof REVIEW_FILTERS)[number]>('All');
  const scoredAnswers = scoreAnswers(mockTest, findQuestion);
  const answersByFilter = {
    All: scoredAnswers,
    Wrong: scoredAnswers.filter(({ question, isCorrect }) => question && !isCorrect),
    Flagged: scoredAnswers.filter(({ isFlagged }) => isFlagged),
  };

  return (
    <ListScreen
      items={answersByFilter[filter]}
      getKey={({ questionNumber }) => String(questionNumber)}
      renderItem={(scoredAnswer) => <ReviewRow scoredAnswer={scoredAnswer} />}
      header={
        <>
          <ScoreCard mockTest={mockTest} />
          <Section title="Topics, weakest first">
            <TopicScoreBars
              topicScores={calculateTopicScores(scoredAnswers)}
              passPercent={getPassPercent(mockTest.bank)}
            />
          </Section>
          <Section title="Your answers">
            <ChoiceChips
              label="Show answers"
              choices={REVIEW_FILTERS.map((value) => ({
                value,
                label: `${value} ${answersByFilter[value].length}`,
              }))}
              selectedValue={filter}
              onSelect={setFilter}
            />
          </Section>
        </>
      }
      emptyState={<SecondaryText>No {filter.toLowerCase()} answers in this test.</SecondaryText>}
      footer={<ActionButton label="Done" icon="check" onPress={navigation.goBack} />}
    />
  );
}
