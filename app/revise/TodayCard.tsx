import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ProgressMeter } from '@/src/components/feedback/ProgressMeter';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { useStudyPlan } from '@/src/hooks/revision/useStudyPlan';
import type { DailyQuestion, DailyReason } from '@/src/models/revision/dailyQuestions';
import type { DailyTarget } from '@/src/models/revision/dailyTarget';
import { formatCount } from '@/src/utils/formatCount';
import { groupItems } from '@/src/utils/groupItems';

import { TestDateButtons } from './TestDateButtons';
import { useOpenPractice } from '../practice/useOpenPractice';

const REASON_LABELS: Record<DailyReason, string> = {
  mistake: 'you got wrong',
  due: 'due again',
  unseen: 'you have not seen',
  extra: 'for extra practice',
};

function formatTitle(daysLeft: number | null): string {
  if (daysLeft === null) {
    return 'Today';
  }
  return daysLeft === 0 ? 'Today is test day' : `Today · ${formatCount(daysLeft, 'day')} to your test`;
}

function describeDailySet(dailyQuestions: readonly DailyQuestion[]): string {
  if (dailyQuestions.every(({ reason }) => reason === 'extra')) {
    return 'You are up to date. This set is extra practice.';
  }
  const groups = [...groupItems(dailyQuestions, ({ reason }) => reason)];
  return `Next up: ${groups.map(([reason, group]) => `${group.length} ${REASON_LABELS[reason]}`).join(', ')}.`;
}

function DailyTargetMeter({ completedCount, targetCount }: DailyTarget): ReactElement {
  const isMet = completedCount >= targetCount;
  return (
    <View>
      <Text variant="titleSmall">
        {isMet ? 'Target met' : 'Done today'}: {Math.min(completedCount, targetCount)} of{' '}
        {formatCount(targetCount, 'new question')}
      </Text>
      <ProgressMeter fraction={completedCount / targetCount} tone={isMet ? 'success' : 'info'} />
    </View>
  );
}

export function TodayCard(): ReactElement {
  const openPractice = useOpenPractice();
  const { dailyQuestions, dailyTarget, daysLeft } = useStudyPlan();
  const questions = dailyQuestions.map(({ question }) => question);
  return (
    <StatusCard tone="info" icon="calendar-check" title={formatTitle(daysLeft)}>
      {dailyTarget !== null && dailyTarget.targetCount > 0 && <DailyTargetMeter {...dailyTarget} />}
      <Text variant="bodyMedium">{describeDailySet(dailyQuestions)}</Text>
      <ActionButton
        label={`Start ${questions.length} questions`}
        icon="play"
        onPress={() => openPractice('Today', questions)}
      />
      <TestDateButtons hasUpcomingTest={daysLeft !== null} />
    </StatusCard>
  );
}
