import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { BankChips } from '@/src/components/progress/BankChips';
import { MockScoreChart } from '@/src/components/progress/MockScoreChart';
import { ReadinessCard } from '@/src/components/progress/ReadinessCard';
import { useStores } from '@/src/contexts/StoresContext';
import { getBankQuestions, getTopic, getTopicQuestions, getUnlockedQuestions } from '@/src/data/questionBank';
import { useLatestAttempts } from '@/src/hooks/revision/useAttempts';
import { useIsPro } from '@/src/hooks/useIsPro';
import { useRouteBanks } from '@/src/hooks/useStudyRoute';
import { canOpenTopic } from '@/src/models/access';
import { getPassPercent } from '@/src/models/mockTests/mockFormat';
import { selectFinishedMockTests } from '@/src/models/mockTests/mockTest';
import { selectMissedQuestions } from '@/src/models/revision/questionOrder';
import { calculateReadiness } from '@/src/models/revision/readiness';
import { MIN_ANSWERED_COUNT, type WeakTopic } from '@/src/models/revision/weakTopics';

import type { ScreenProps } from '../navigation/rootStack';
import { useOpenPractice } from '../practice/useOpenPractice';

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const banks = useRouteBanks();
  const isPro = useIsPro();
  const latestAttempts = useLatestAttempts();
  const mockTests = useStore(useStores().mockTests, (state) => state.items);
  const openPractice = useOpenPractice();
  const [bank, setBank] = useState(banks[0]);

  const readiness = calculateReadiness(bank, getBankQuestions(bank), latestAttempts, mockTests);
  const finishedMockTests = selectFinishedMockTests(mockTests, [bank]);
  const missedQuestions = selectMissedQuestions(getUnlockedQuestions([bank], isPro), latestAttempts);

  function renderWeakTopic({
    topicId,
    correctPercent,
    answeredCount,
    correctCount,
  }: WeakTopic): ReactElement {
    const topic = getTopic(topicId);
    return (
      <ListRow
        key={topicId}
        title={topic.title}
        description={`${correctPercent}% correct · ${answeredCount - correctCount} to practise`}
        isLocked={!canOpenTopic(topic, isPro)}
        onPress={() =>
          openPractice(topic.title, selectMissedQuestions(getTopicQuestions(topicId), latestAttempts))
        }
      />
    );
  }

  return (
    <ScrollScreen
      footer={
        missedQuestions.length > 0 && (
          <ActionButton
            label={`Practise my mistakes (${missedQuestions.length})`}
            icon="refresh"
            onPress={() => openPractice('My mistakes', missedQuestions)}
          />
        )
      }
    >
      <BankChips banks={banks} selectedBank={bank} onSelect={setBank} />
      <ReadinessCard bank={bank} readiness={readiness} isPro={isPro} />
      <Section title="Weak topics">
        <SecondaryText>
          {readiness.hasNoWeakTopic && 'None so far. '}A topic is weak when you have answered{' '}
          {MIN_ANSWERED_COUNT} or more of its questions and score under {getPassPercent(bank)}%.
        </SecondaryText>
        {readiness.weakTopics.map(renderWeakTopic)}
      </Section>
      <Section title="Mock scores">
        {finishedMockTests.length > 0 ? (
          <MockScoreChart mockTests={finishedMockTests} passPercent={getPassPercent(bank)} />
        ) : (
          <ListRow
            title="Take your first mock test"
            description="Your scores will show here"
            icon="timer-outline"
            onPress={() => navigation.navigate('MockSetup', { bank })}
          />
        )}
      </Section>
    </ScrollScreen>
  );
}
