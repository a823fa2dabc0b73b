import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { ConfirmDialog } from '@/src/components/dialogs/ConfirmDialog';
import { ModalDialog } from '@/src/components/dialogs/ModalDialog';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { QuestionGrid } from '@/src/components/mockTest/QuestionGrid';
import { useStores } from '@/src/contexts/StoresContext';
import { useMockTestChanges } from '@/src/hooks/revision/useMockTestChanges';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { countUnansweredQuestions, type RunningMockTest } from '@/src/models/mockTests/mockTest';
import { formatCount } from '@/src/utils/formatCount';

import { MockQuestion } from './MockQuestion';
import { MockStatusBar } from './MockStatusBar';

function getSubmitMessage(unansweredCount: number): string {
  return unansweredCount === 0
    ? 'You have answered every question.'
    : `You have ${formatCount(unansweredCount, 'unanswered question')}. Unanswered questions count as wrong.`;
}

export function MockRun({ storedMockTest }: { storedMockTest: RunningMockTest }): ReactElement {
  const { mockTests } = useStores();
  const { mockTest, saveChange } = useMockTestChanges(storedMockTest);
  // A resumed test opens at its first unanswered question.
  const [questionIndex, setQuestionIndex] = useState(() => Math.max(0, mockTest.answers.indexOf(null)));
  const [activeDialog, setActiveDialog] = useState<'grid' | 'submit' | null>(null);
  const questionCount = mockTest.questionIds.length;
  const unansweredCount = countUnansweredQuestions(mockTest);

  const { runAction: submitMockTest } = useAsyncAction(() => {
    setActiveDialog(null);
    return mockTests.getState().finishMockTest(mockTest.id);
  });

  function showQuestion(index: number): void {
    setQuestionIndex(index);
    setActiveDialog(null);
  }

  const finishButton = (
    <ActionButton
      label="Finish"
      icon="check"
      onPress={() => setActiveDialog('submit')}
      style={rowButtonStyle}
    />
  );
  const nextButton = (
    <ActionButton
      label="Next"
      icon="arrow-right"
      onPress={() => showQuestion(questionIndex + 1)}
      style={rowButtonStyle}
    />
  );

  return (
    <>
      <MockStatusBar
        mockTest={mockTest}
        questionIndex={questionIndex}
        onOpenGrid={() => setActiveDialog('grid')}
      />
      <ScrollScreen
        contentKey={questionIndex}
        footer={
          <ButtonRow>
            <ActionButton
              label="Previous"
              icon="arrow-left"
              variant="secondary"
              isDisabled={questionIndex === 0}
              onPress={() => showQuestion(questionIndex - 1)}
              style={rowButtonStyle}
            />
            {questionIndex === questionCount - 1 ? finishButton : nextButton}
          </ButtonRow>
        }
      >
        <MockQuestion mockTest={mockTest} questionIndex={questionIndex} onChange={saveChange} />
      </ScrollScreen>
      {activeDialog === 'grid' && (
        <ModalDialog
          title={`${unansweredCount} unanswered, ${mockTest.flagged.filter(Boolean).length} flagged`}
          buttons={
            <>
              <ActionButton
                label="Close"
                variant="secondary"
                onPress={() => setActiveDialog(null)}
                style={rowButtonStyle}
              />
              {finishButton}
            </>
          }
          onDismiss={() => setActiveDialog(null)}
        >
          <QuestionGrid mockTest={mockTest} onSelect={showQuestion} />
        </ModalDialog>
      )}
      {activeDialog === 'submit' && (
        <ConfirmDialog
          title="Submit your answers?"
          message={getSubmitMessage(unansweredCount)}
          confirmLabel="Submit"
          cancelLabel="Keep going"
          onConfirm={submitMockTest}
          onCancel={() => setActiveDialog(null)}
        />
      )}
    </>
  );
}
