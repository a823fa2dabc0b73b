import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { IconActionButton } from '@/src/components/controls/IconActionButton';
import { ConfirmDialog } from '@/src/components/dialogs/ConfirmDialog';
import { ModalDialog } from '@/src/components/dialogs/ModalDialog';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Countdown } from '@/src/components/mockTest/Countdown';
import { QuestionGrid } from '@/src/components/mockTest/QuestionGrid';
import { useStores } from '@/src/contexts/StoresContext';
import { useMockTestChanges } from '@/src/hooks/revision/useMockTestChanges';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { countUnansweredQuestions, type RunningMockTest } from '@/src/models/mockTests/mockTest';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';
import { formatCount } from '@/src/utils/formatCount';

import { MockQuestion } from './MockQuestion';

function getSubmitMessage(unansweredCount: number): string {
  return unansweredCount === 0
    ? 'You have answered every question.'
    : `You have ${formatCount(unansweredCount, 'unanswered question')}. Unanswered questions count as wrong.`;
}

export function MockRun({ storedMockTest }: { storedMockTest: RunningMockTest }): ReactElement {
  const colors = useColors();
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
      <View
        style={[styles.statusBar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
      >
        <View style={styles.statusText}>
          <Countdown mockTest={mockTest} />
          <SecondaryText>
            Question {questionIndex + 1} of {questionCount}
            {mockTest.flagged[questionIndex] && (
              <Text variant="titleSmall" style={{ color: colors.warning }}>
                {' · Flagged'}
              </Text>
            )}
          </SecondaryText>
        </View>
        <IconActionButton
          icon="view-grid-outline"
          label="All questions"
          onPress={() => setActiveDialog('grid')}
        />
      </View>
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

const styles = StyleSheet.create({
  statusBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: sizes.border,
  },
  statusText: { flex: 1 },
});
