import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { type MultipleChoiceQuestion, OPTION_LETTERS } from '@/src/models/content/question';
import { spacing } from '@/src/themes/spacing';

import { AnswerOption, type OptionStatus } from './AnswerOption';

interface QuestionViewProps {
  question: MultipleChoiceQuestion;
  chosenIndex: number | null;
  /** Shows which option is correct, and disables the options. */
  isAnswerRevealed: boolean;
  onChoose: (optionIndex: number) => void;
}

/** The stem and the four options. */
export function QuestionView({
  question,
  chosenIndex,
  isAnswerRevealed,
  onChoose,
}: QuestionViewProps): ReactElement {
  useAnnouncement(question.stem);

  function getOptionStatus(optionIndex: number): OptionStatus {
    if (isAnswerRevealed && optionIndex === question.correctIndex) {
      return 'correct';
    }
    if (optionIndex === chosenIndex) {
      return isAnswerRevealed ? 'incorrect' : 'selected';
    }
    return 'unselected';
  }

  return (
    <>
      <Text accessibilityRole="header" variant="titleLarge">
        {question.stem}
      </Text>
      <View role="radiogroup" aria-label="Answers" style={styles.options}>
        {question.options.map((option, optionIndex) => (
          <AnswerOption
            key={option}
            letter={OPTION_LETTERS[optionIndex]}
            text={option}
            status={getOptionStatus(optionIndex)}
            isChosen={optionIndex === chosenIndex}
            isDisabled={isAnswerRevealed}
            onPress={() => onChoose(optionIndex)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
