import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { Section } from '@/src/components/layout/Section';
import { SurfaceCard } from '@/src/components/layout/SurfaceCard';
import { AnswerSummary } from '@/src/components/question/AnswerSummary';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { Question } from '@/src/models/content/question';

import { useRootNavigation } from '../navigation/rootStack';

interface PracticeSummaryProps {
  questionCount: number;
  missedQuestions: readonly Question[];
  isRepeatDisabled: boolean;
  onRepeat: () => void;
  children: ReactNode;
}

/** The buttons are not in a footer, where a double tap on the last Next would press one of them. */
export function PracticeSummary({
  questionCount,
  missedQuestions,
  isRepeatDisabled,
  onRepeat,
  children,
}: PracticeSummaryProps): ReactElement {
  const navigation = useRootNavigation();
  const hasMistakes = missedQuestions.length > 0;
  const scoreText = `${questionCount - missedQuestions.length} of ${questionCount} correct`;
  useAnnouncement(scoreText);
  return (
    <ListScreen
      items={missedQuestions}
      getKey={(question) => question.id}
      renderItem={(question) => (
        <SurfaceCard>
          <AnswerSummary question={question} />
        </SurfaceCard>
      )}
      header={
        <>
          {children}
          <StatusCard tone={hasMistakes ? 'info' : 'success'} icon="flag-checkered" title="Finished">
            <Text variant="headlineMedium">{scoreText}</Text>
          </StatusCard>
          {hasMistakes && (
            <ActionButton
              label={`Try the ${missedQuestions.length} you missed again`}
              icon="refresh"
              isDisabled={isRepeatDisabled}
              onPress={onRepeat}
            />
          )}
          <ActionButton
            label="Done"
            icon="check"
            variant={hasMistakes ? 'secondary' : 'primary'}
            onPress={navigation.goBack}
          />
          {hasMistakes && <Section title="Missed questions" />}
        </>
      }
    />
  );
}
