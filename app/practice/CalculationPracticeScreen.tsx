import { type ReactElement, useState } from 'react';

import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { PracticeQuestion } from '@/src/components/question/PracticeQuestion';
import { generateCalculationQuestion } from '@/src/models/calculationPractice/generateCalculationQuestion';
import { CALCULATOR_IDS, type CalculatorId } from '@/src/models/calculators';
import type { MultipleChoiceQuestion } from '@/src/models/content/question';
import { getRandomItem } from '@/src/utils/random';

import type { ScreenProps } from '../navigation/rootStack';

function generateQuestion(calculatorId: CalculatorId | undefined): MultipleChoiceQuestion {
  return generateCalculationQuestion(calculatorId ?? getRandomItem(CALCULATOR_IDS, Math.random), Math.random);
}

export function CalculationPracticeScreen({ route }: ScreenProps<'CalculationPractice'>): ReactElement {
  const { calculatorId } = route.params;
  const [question, setQuestion] = useState(() => generateQuestion(calculatorId));
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [previousCorrectCount, setPreviousCorrectCount] = useState(0);
  const correctCount = previousCorrectCount + (chosenIndex === question.correctIndex ? 1 : 0);

  function showNextQuestion(): void {
    setQuestionIndex(questionIndex + 1);
    setPreviousCorrectCount(correctCount);
    setQuestion(generateQuestion(calculatorId));
    setChosenIndex(null);
  }

  return (
    <PracticeQuestion
      questionIndex={questionIndex}
      question={question}
      chosenIndex={chosenIndex}
      onChoose={setChosenIndex}
      onNext={showNextQuestion}
    >
      <SecondaryText>
        Sum {questionIndex + 1} · {correctCount} correct so far
      </SecondaryText>
    </PracticeQuestion>
  );
}
