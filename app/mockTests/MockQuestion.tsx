import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { QuestionView } from '@/src/components/question/QuestionView';
import { ReadAloudButton } from '@/src/components/question/ReadAloudButton';
import { findQuestion } from '@/src/data/questionBank';
import type { MockTestChange, RunningMockTest } from '@/src/models/mockTests/mockTest';
import { getSpokenQuestion } from '@/src/models/revision/spokenText';

import { LabelPreview } from '../labels/LabelPreview';

interface MockQuestionProps {
  mockTest: RunningMockTest;
  questionIndex: number;
  onChange: (change: MockTestChange) => void;
}

/** Access is not checked here: a subscription that lapses does not interrupt a running test. */
export function MockQuestion({ mockTest, questionIndex, onChange }: MockQuestionProps): ReactElement {
  const question = findQuestion(mockTest.questionIds[questionIndex]);
  const isFlagged = mockTest.flagged[questionIndex];
  if (!question) {
    return <StatusCard tone="info" title="Question withdrawn" message="Go on to the next question." />;
  }
  return (
    <>
      <LabelPreview question={question} />
      <QuestionView
        question={question}
        chosenIndex={mockTest.answers[questionIndex]}
        isAnswerRevealed={false}
        onChoose={(chosenIndex) => onChange({ questionIndex, chosenIndex })}
      />
      <ButtonRow>
        <ReadAloudButton text={getSpokenQuestion(question)} />
        <ActionButton
          label={isFlagged ? 'Unflag' : 'Flag'}
          icon={isFlagged ? 'flag' : 'flag-outline'}
          variant="secondary"
          onPress={() => onChange({ questionIndex, isFlagged: !isFlagged })}
          style={rowButtonStyle}
        />
      </ButtonRow>
    </>
  );
}
