import { screen } from '@testing-library/react-native';

import { getOptionIndex } from '@/dev/sampleData/attempts';
import { allQuestions } from '@/src/data/questions';
import { OPTION_LETTERS, type Question } from '@/src/models/content/question';

import { advanceTimers } from './renderApp';
import { matchRowTitle, openTab, pressButton, pressRadio, type User } from './userActions';

// These helpers run in loops, so they query by text and label, which is much faster than by role and name.

export function getDisplayedQuestion(): Question {
  const texts = screen.getAllByText(/./).map((element) => element.props.children);
  const question = allQuestions.find(({ stem }) => texts.includes(stem));
  if (!question) {
    throw new Error('No question stem is on the screen.');
  }
  return question;
}

export function getOption(optionIndex: number) {
  return screen.getByLabelText(new RegExp(`^${OPTION_LETTERS[optionIndex]}: `));
}

/** Answers the displayed question and returns it. */
export async function answerQuestion(user: User, isCorrect: boolean) {
  const question = getDisplayedQuestion();
  await user.press(getOption(getOptionIndex(question, isCorrect)));
  await advanceTimers();
  return question;
}

export async function pressNext(user: User) {
  await user.press(screen.getByLabelText(/^(Next|Finish)$/));
  await advanceTimers();
}

/** Answers `count` questions, pressing Next or Finish after each, and returns them. */
export async function answerQuestions(user: User, count: number, isCorrect: boolean) {
  const questions = [];
  for (let index = 0; index < count; index += 1) {
    questions.push(await answerQuestion(user, isCorrect));
    await pressNext(user);
  }
  return questions;
}

export function getTopicRowLabels(): string[] {
  return screen.getAllByLabelText(/answered · \d+% correct/).map((row) => row.props.accessibilityLabel);
}

export async function changeRoute(user: User, routeTitle: string) {
  await openTab(user, 'Settings');
  await pressButton(user, /^Route: /);
  await pressRadio(user, matchRowTitle(routeTitle));
  await openTab(user, 'Revise');
}
