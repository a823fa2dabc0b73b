import { memo, type ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { ProgressMeter } from '@/src/components/feedback/ProgressMeter';
import { Section } from '@/src/components/layout/Section';
import { useStores } from '@/src/contexts/StoresContext';
import { getBankTopics, getTopicQuestions } from '@/src/data/questionBank';
import { useIsPro } from '@/src/hooks/useIsPro';
import { canOpenTopic } from '@/src/models/access';
import { type Bank, BANK_TITLES, type Topic } from '@/src/models/content/question';
import {
  calculateProgress,
  indexLatestAttempts,
  type LatestAttempts,
  type Progress,
} from '@/src/models/revision/progress';
import { sortPracticeQuestions } from '@/src/models/revision/questionOrder';

import { useOpenPractice } from '../practice/useOpenPractice';

// Memoised on primitive props: the list stays mounted during practice, and an answer changes one row.
const TopicRow = memo(function TopicRow({
  topic,
  answeredCount,
  questionCount,
  correctPercent,
}: Progress & { topic: Topic }): ReactElement {
  const { attempts } = useStores();
  const openPractice = useOpenPractice();
  const isLocked = !canOpenTopic(topic, useIsPro());

  function openTopic(): void {
    const latestAttempts = indexLatestAttempts(attempts.getState().items);
    openPractice(topic.title, sortPracticeQuestions(getTopicQuestions(topic.id), latestAttempts));
  }

  return (
    <ListRow
      title={topic.title}
      description={`${answeredCount}/${questionCount} answered · ${correctPercent}% correct`}
      isLocked={isLocked}
      onPress={openTopic}
    >
      <ProgressMeter fraction={answeredCount / questionCount} />
    </ListRow>
  );
});

export function TopicSection({
  bank,
  latestAttempts,
}: {
  bank: Bank;
  latestAttempts: LatestAttempts;
}): ReactElement {
  return (
    <Section title={`${BANK_TITLES[bank]} topics`}>
      {getBankTopics(bank).map((topic) => (
        <TopicRow
          key={topic.id}
          topic={topic}
          {...calculateProgress(getTopicQuestions(topic.id), latestAttempts)}
        />
      ))}
    </Section>
  );
}
