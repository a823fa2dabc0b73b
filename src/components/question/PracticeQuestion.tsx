import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, type ScrollView, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import type { MultipleChoiceQuestion } from '@/src/models/content/question';
import { getSpokenExplanation, getSpokenQuestion } from '@/src/models/revision/spokenText';
import { spacing } from '@/src/themes/spacing';

import { QuestionView } from './QuestionView';
import { ReadAloudButton } from './ReadAloudButton';
import { ActionButton } from '../controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '../controls/ButtonRow';
import { StatusCard } from '../feedback/StatusCard';
import { ScrollScreen } from '../layout/ScrollScreen';
import { SecondaryText } from '../layout/SecondaryText';

const CORRECT_FEEDBACK = { tone: 'success', title: 'Correct', icon: 'check-circle' } as const;
const INCORRECT_FEEDBACK = { tone: 'error', title: 'Incorrect', icon: 'close-circle' } as const;

interface PracticeQuestionProps {
  question: MultipleChoiceQuestion;
  /** A new value resets the scroll position. */
  questionIndex: number;
  sourceLine?: string;
  chosenIndex: number | null;
  onChoose: (optionIndex: number) => void;
  onNext: () => void;
  /** Shown above the stem. */
  children: ReactNode;
}

/** A screen body that asks one question and explains its answer. */
export function PracticeQuestion({
  question,
  questionIndex,
  sourceLine,
  chosenIndex,
  onChoose,
  onNext,
  children,
}: PracticeQuestionProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const isAnswered = chosenIndex !== null;
  const isCorrect = chosenIndex === question.correctIndex;
  const feedback = isCorrect ? CORRECT_FEEDBACK : INCORRECT_FEEDBACK;
  const spokenText = isAnswered
    ? `${feedback.title}. ${getSpokenExplanation(question)}`
    : getSpokenQuestion(question);
  useAnnouncement(isAnswered ? spokenText : null);

  function chooseOption(optionIndex: number): void {
    onChoose(optionIndex);
    void notificationAsync(
      optionIndex === question.correctIndex
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
  }

  function scrollToFeedback(event: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y - spacing.xxl });
  }

  return (
    <ScrollScreen
      scrollRef={scrollRef}
      contentKey={questionIndex}
      footer={
        <ButtonRow>
          <ReadAloudButton text={spokenText} />
          <ActionButton
            label="Next"
            icon="arrow-right"
            isDisabled={!isAnswered}
            onPress={onNext}
            style={rowButtonStyle}
          />
        </ButtonRow>
      }
    >
      {children}
      <QuestionView
        question={question}
        chosenIndex={chosenIndex}
        isAnswerRevealed={isAnswered}
        onChoose={chooseOption}
      />
      {isAnswered && (
        <View onLayout={scrollToFeedback}>
          <StatusCard {...feedback}>
            {/* The correct option can be scrolled out of view. */}
            {!isCorrect && (
              <Text variant="titleSmall">Answer: {question.options[question.correctIndex]}</Text>
            )}
            <Text variant="bodyMedium">{question.explanation}</Text>
            {sourceLine !== undefined && <SecondaryText>Source: {sourceLine}</SecondaryText>}
          </StatusCard>
        </View>
      )}
    </ScrollScreen>
  );
}
