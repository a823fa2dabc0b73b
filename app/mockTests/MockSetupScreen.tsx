import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ListRow } from '@/src/components/controls/ListRow';
import { SwitchRow } from '@/src/components/controls/SwitchRow';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { BankChips } from '@/src/components/progress/BankChips';
import { useStores } from '@/src/contexts/StoresContext';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useRouteBanks } from '@/src/hooks/useStudyRoute';
import { BANK_TITLES } from '@/src/models/content/question';
import { formatDateTime } from '@/src/models/dates';
import {
  EXTRA_TIME_PERCENT,
  getDurationSec,
  getPassPercent,
  MOCK_FORMATS,
} from '@/src/models/mockTests/mockFormat';
import { findRunningMockTest, selectFinishedMockTests } from '@/src/models/mockTests/mockTest';
import { createId } from '@/src/utils/createId';

import { MockFormatNotes } from './MockFormatNotes';
import { RunningMockCard } from './RunningMockCard';
import type { ScreenProps } from '../navigation/rootStack';

export function MockSetupScreen({ route, navigation }: ScreenProps<'MockSetup'>): ReactElement {
  const banks = useRouteBanks();
  const mockTests = useStore(useStores().mockTests);
  const [bank, setBank] = useState(route.params?.bank ?? banks[0]);
  const [isExtraTimeEnabled, setIsExtraTimeEnabled] = useState(false);
  const canStart = findRunningMockTest(mockTests.items) === undefined;
  const { questionCount, passScore } = MOCK_FORMATS[bank];

  const { runAction: startMockTest, isPending } = useAsyncAction(async () => {
    const id = createId();
    await mockTests.startMockTest({ id, bank, isExtraTimeEnabled });
    navigation.navigate('MockTest', { mockTestId: id });
  });

  const setupControls = (
    <>
      <BankChips banks={banks} selectedBank={bank} onSelect={setBank} />
      <StatusCard
        tone="info"
        icon="timer-outline"
        title={`${questionCount} questions in ${getDurationSec(bank, isExtraTimeEnabled) / 60} minutes`}
        message={`The pass mark is ${passScore} correct (${getPassPercent(bank)}%). You see the answers at the end. The clock keeps running if you leave.`}
      />
      <SwitchRow
        label={`${EXTRA_TIME_PERCENT}% extra time`}
        isOn={isExtraTimeEnabled}
        onChange={setIsExtraTimeEnabled}
      />
      <MockFormatNotes bank={bank} />
    </>
  );

  return (
    <ListScreen
      items={selectFinishedMockTests(mockTests.items, banks)}
      getKey={(mockTest) => mockTest.id}
      renderItem={(mockTest) => (
        <ListRow
          title={`${BANK_TITLES[mockTest.bank]}: ${mockTest.score}/${mockTest.questionIds.length} · ${mockTest.passed ? 'Pass' : 'Fail'}`}
          description={formatDateTime(mockTest.startedAt)}
          icon={mockTest.passed ? 'check' : 'close'}
          onPress={() => navigation.navigate('MockTest', { mockTestId: mockTest.id })}
        />
      )}
      header={
        <>
          <UnreadableDataWarning collection={mockTests} subject="mock tests" />
          {canStart ? setupControls : <RunningMockCard />}
          <Section title="Earlier mocks" />
        </>
      }
      emptyState={<SecondaryText>Your results will be listed here.</SecondaryText>}
      footer={
        canStart && <ActionButton label="Start" icon="play" isLoading={isPending} onPress={startMockTest} />
      }
    />
  );
}
