import { type ReactElement, useState } from 'react';

import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { PracticeQuestion } from '@/src/components/question/PracticeQuestion';
import { generateCalculationQuestion } from '@/src/models/calculationPractice/generateCalculationQuestion';
import { CALCULATOR_IDS, type CalculatorId } from '@/src/models/calculators';
import type { MultipleChoiceQuestion } from '@/src/models/content/question';
import { shuffleItems } from '@/src/utils/random';

import type { ScreenProps } from '../navigation/rootStack';

function generateQuestion(calculatorId: CalculatorId | undefined): MultipleChoiceQuestion {
  return generateCalculationQuestion(
    calculatorId ?? shuffleItems(CALCULATOR_IDS, Math.random)[0],
    Math.random,
  );
}

export function CalculationPracticeScreen({ route }: ScreenProps<'CalculationPractice'>): ReactElement {
  const { calculatorId } = route.params;
  const [question, setQuestion] = useState(() => generateQuestion(calculatorId));
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [earlierMarks, setEarlierMarks] = useState<boolean[]>([]);
  const marks = [...earlierMarks, chosenIndex === question.correctIndex];

  function showNextQuestion(): void {
    setEarlierMarks(marks);
    setQuestion(generateQuestion(calculatorId));
    setChosenIndex(null);
  }

  return (
    <PracticeQuestion
      key={marks.length}
      question={question}
      chosenIndex={chosenIndex}
      onChoose={setChosenIndex}
      onNext={showNextQuestion}
    >
      <SecondaryText>
        Sum {marks.length} · {marks.filter(Boolean).length} correct so far
      </SecondaryText>
    </PracticeQuestion>
  );
}
