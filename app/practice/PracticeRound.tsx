import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ProgressMeter } from '@/src/components/feedback/ProgressMeter';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { PracticeQuestion } from '@/src/components/question/PracticeQuestion';
import { getSourceLine } from '@/src/data/citations';
import { canOpenQuestion } from '@/src/data/questionBank';
import { usePracticeSession } from '@/src/hooks/revision/usePracticeSession';
import { useIsPro } from '@/src/hooks/useIsPro';
import type { Question } from '@/src/models/content/question';
import { formatCount } from '@/src/utils/formatCount';

import { PracticeSummary } from './PracticeSummary';
import { LabelPreview } from '../labels/LabelPreview';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { LockedState } from '../navigation/LockedState';

/** The height of the question relative to that of a pinned label. */
const QUESTION_FLEX = 1.35;

export interface PracticeRoundProps {
  questions: readonly Question[];
  /** Renders a label that stays above every question, in place of each question's label preview. */
  renderPinnedLabel?: (question: Question) => ReactElement;
  onRepeat: (missedQuestions: Question[]) => void;
}

export function PracticeRound({ questions, renderPinnedLabel, onRepeat }: PracticeRoundProps): ReactElement {
  const isPro = useIsPro();
  const session = usePracticeSession(questions);
  const question = questions.at(session.questionIndex);

  const unsavedAnswersCard = session.unsavedAnswerCount > 0 && (
    <StatusCard
      tone="error"
      title={`${formatCount(session.unsavedAnswerCount, 'answer')} not saved`}
      message="Check that your phone has free space."
    >
      <ActionButton
        label="Try again"
        icon="refresh"
        variant="secondary"
        onPress={session.retryUnsavedAnswers}
      />
      <LeaveGuard isActive />
    </StatusCard>
  );

  if (!question) {
    return (
      <PracticeSummary
        questionCount={questions.length}
        missedQuestions={session.missedQuestions}
        // A new round would discard the unsaved answers of this one.
        isRepeatDisabled={session.unsavedAnswerCount > 0}
        onRepeat={() => onRepeat(session.missedQuestions)}
      >
        {unsavedAnswersCard}
      </PracticeSummary>
    );
  }
  if (!canOpenQuestion(question, isPro)) {
    return <LockedState />;
  }
  return (
    <>
      {renderPinnedLabel?.(question)}
      <View style={{ flex: QUESTION_FLEX }}>
        <PracticeQuestion
          questionIndex={session.questionIndex}
          question={question}
          sourceLine={getSourceLine(question)}
          chosenIndex={session.chosenIndex}
          onChoose={session.chooseOption}
          onNext={session.showNextQuestion}
        >
          <View>
            <SecondaryText>
              Question {session.questionIndex + 1} of {questions.length}
            </SecondaryText>
            <ProgressMeter fraction={session.questionIndex / questions.length} />
          </View>
          {unsavedAnswersCard}
          {!renderPinnedLabel && <LabelPreview question={question} />}
        </PracticeQuestion>
      </View>
    </>
  );
}
