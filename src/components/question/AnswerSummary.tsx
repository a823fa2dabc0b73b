import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { getSourceLine } from '@/src/data/citations';
import type { Question } from '@/src/models/content/question';
import { useColors } from '@/src/themes/theme';

import { SecondaryText } from '../layout/SecondaryText';

interface AnswerSummaryProps {
  question: Question;
  chosenIndex?: number | null;
}

/** A question with its answer, explanation and source, for reading rather than answering. */
export function AnswerSummary({ question, chosenIndex = null }: AnswerSummaryProps): ReactElement {
  const colors = useColors();
  const { stem, options, correctIndex, explanation } = question;
  return (
    <>
      <Text variant="titleMedium">{stem}</Text>
      {chosenIndex !== null && chosenIndex !== correctIndex && (
        <Text variant="titleSmall" style={{ color: colors.error }}>
          Your answer: {options[chosenIndex]}
        </Text>
      )}
      <Text variant="titleSmall" style={{ color: colors.success }}>
        Right answer: {options[correctIndex]}
      </Text>
      <Text variant="bodyMedium">{explanation}</Text>
      <SecondaryText>Source: {getSourceLine(question)}</SecondaryText>
    </>
  );
}
