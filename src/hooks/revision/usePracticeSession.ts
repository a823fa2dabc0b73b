import { useRef, useState } from 'react';

import { useStores } from '@/src/contexts/StoresContext';
import type { Question } from '@/src/models/content/question';
import { createId } from '@/src/utils/createId';

import { useShowMessage } from '../useShowMessage';

interface PracticeAnswer {
  question: Question;
  chosenIndex: number;
}

interface PracticeSession {
  /** Equal to the number of questions when the session has finished. */
  questionIndex: number;
  /** The answer to the current question, or `null` before it is given. */
  chosenIndex: number | null;
  missedQuestions: Question[];
  unsavedAnswerCount: number;
  chooseOption: (chosenIndex: number) => void;
  showNextQuestion: () => void;
  retryUnsavedAnswers: () => void;
}

/** Runs one pass through `questions`. Feedback shows at once, while the attempt is being saved. */
export function usePracticeSession(questions: readonly Question[]): PracticeSession {
  const { attempts } = useStores();
  const showMessage = useShowMessage();
  const [sessionId] = useState(createId);
  const [questionIndex, setQuestionIndex] = useState(0);
  const [answers, setAnswers] = useState<PracticeAnswer[]>([]);
  const [unsavedAnswers, setUnsavedAnswers] = useState<PracticeAnswer[]>([]);
  // Two taps can arrive before the next render, so the guard cannot read `answers`.
  const answerCountRef = useRef(0);

  function saveAnswer(answer: PracticeAnswer): void {
    attempts
      .getState()
      .savePracticeAnswer(sessionId, answer.question, answer.chosenIndex)
      .catch(() => {
        setUnsavedAnswers((current) => [...current, answer]);
        showMessage('Your answer could not be saved.');
      });
  }

  function chooseOption(chosenIndex: number): void {
    if (answerCountRef.current > questionIndex) {
      return;
    }
    answerCountRef.current += 1;
    const answer = { question: questions[questionIndex], chosenIndex };
    setAnswers([...answers, answer]);
    saveAnswer(answer);
  }

  function retryUnsavedAnswers(): void {
    setUnsavedAnswers([]);
    unsavedAnswers.forEach(saveAnswer);
  }

  return {
    questionIndex,
    chosenIndex: answers.at(questionIndex)?.chosenIndex ?? null,
    missedQuestions: answers
      .filter(({ question, chosenIndex }) => chosenIndex !== question.correctIndex)
      .map(({ question }) => question),
    unsavedAnswerCount: unsavedAnswers.length,
    chooseOption,
    showNextQuestion: () => setQuestionIndex(answers.length),
    retryUnsavedAnswers,
  };
}
