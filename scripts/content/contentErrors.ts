import { z } from 'zod';

import { type Bank, BANKS } from '@/src/models/content/question';
import { MOCK_FORMATS } from '@/src/models/mockTests/mockFormat';

import { type Content, selectQuestions } from './content';
import { calculateGuessingScores } from './guessingScores';
import { labelPanelSchema } from './labelPanelSchema';
import { findNearDuplicates } from './nearDuplicates';
import { questionSchema, sourceSchema, topicSchema } from './questionSchemas';
import { referenceCardSchema } from './referenceCardSchema';

const QUESTION_COUNTS: Record<Bank, number> = { pa1: 400, pa6a: 240, rodent: 160 };
const PANEL_COUNTS: Record<Bank, number> = { pa1: 6, pa6a: 3, rodent: 3 };
const FREE_QUESTION_COUNT = 138;
const FREE_TOPICS_PER_BANK = 3;
const REFERENCE_CARD_COUNT = 12;
const MIN_CHECKED_COUNT = 640;
const MIN_QUESTIONS_PER_PANEL = 5;
const GUESSING_SCORE_RANGE = { min: 17, max: 33 };

function checkRange(
  subject: string,
  value: number,
  { min, max = Infinity }: { min: number; max?: number },
): string[] {
  return value >= min && value <= max ? [] : [`${subject} is ${value}; expected [${min}, ${max}].`];
}

function checkCount(subject: string, items: readonly unknown[], expectedCount: number): string[] {
  return items.length === expectedCount
    ? []
    : [`${subject} count is ${items.length}; expected ${expectedCount}.`];
}

function checkUnique(subject: string, values: readonly string[]): string[] {
  return values
    .filter((value, index) => values.indexOf(value) < index)
    .map((value) => `${subject} "${value}" is repeated.`);
}

function checkReference(
  subject: string,
  id: string | undefined,
  targets: readonly { id: string }[],
): string[] {
  return id === undefined || targets.some((target) => target.id === id)
    ? []
    : [`${subject} "${id}" is unknown.`];
}

function checkItems(subject: string, items: readonly { id: string }[], schema: z.ZodType): string[] {
  const schemaErrors = items.flatMap((item) => {
    const { error } = schema.safeParse(item);
    return error ? [`${subject} ${item.id}: ${z.prettifyError(error)}`] : [];
  });
  return [
    ...schemaErrors,
    ...checkUnique(
      `${subject} id`,
      items.map(({ id }) => id),
    ),
  ];
}

function checkStructure({ topics, sources, questions, labelPanels, referenceCards }: Content): string[] {
  return [
    ...checkItems('Topic', topics, topicSchema),
    ...checkItems('Source', sources, sourceSchema),
    ...checkItems('Question', questions, questionSchema),
    ...checkItems('Panel', labelPanels, labelPanelSchema),
    ...checkItems('Card', referenceCards, referenceCardSchema),
    ...questions.flatMap(({ id, topicId, sourceId, labelPanelId, options }) => [
      ...checkReference(`${id}: topicId`, topicId, topics),
      ...checkReference(`${id}: sourceId`, sourceId, sources),
      ...checkReference(`${id}: labelPanelId`, labelPanelId, labelPanels),
      ...checkUnique(
        `${id}: option`,
        options.map((option) => option.trim().toLowerCase()),
      ),
    ]),
    ...referenceCards.flatMap(({ id, citations }) =>
      citations.flatMap(({ sourceId }) => checkReference(`${id}: sourceId`, sourceId, sources)),
    ),
  ];
}

function checkBank(content: Content, bank: Bank): string[] {
  const questions = selectQuestions(content, (topic) => topic.bank === bank);
  const freeQuestions = selectQuestions(content, (topic) => topic.bank === bank && topic.isFree);
  const freePanelQuestions = freeQuestions.filter((question) => question.labelPanelId);
  const labelPanels = content.labelPanels.filter((labelPanel) => labelPanel.bank === bank);
  return [
    ...checkCount(`${bank} question`, questions, QUESTION_COUNTS[bank]),
    ...checkCount(`${bank} panel`, labelPanels, PANEL_COUNTS[bank]),
    ...checkRange(`${bank} free question count`, freeQuestions.length, {
      min: MOCK_FORMATS[bank].questionCount,
    }),
    ...checkRange(`${bank} free panel question count`, freePanelQuestions.length, { min: 1 }),
    ...Object.entries(calculateGuessingScores(questions)).flatMap(([strategy, score]) =>
      checkRange(`${bank} score of strategy "${strategy}"`, score, GUESSING_SCORE_RANGE),
    ),
  ];
}

function checkPanels({ labelPanels, questions, topics }: Content): string[] {
  return labelPanels.flatMap(({ id, bank }) => {
    const panelQuestions = questions.filter((question) => question.labelPanelId === id);
    const panelTopics = topics.filter((topic) => panelQuestions.some(({ topicId }) => topicId === topic.id));
    const isConsistent = panelTopics.every(
      (topic) => topic.bank === bank && topic.isFree === panelTopics[0].isFree,
    );
    return [
      ...checkRange(`${id} question count`, panelQuestions.length, { min: MIN_QUESTIONS_PER_PANEL }),
      ...(isConsistent ? [] : [`The questions of ${id} must be in bank ${bank}, and all free or all paid.`]),
    ];
  });
}

/** Returns one message per broken rule. The rules on totals run only once the structure is valid. */
export function findContentErrors(content: Content): string[] {
  const structureErrors = checkStructure(content);
  if (structureErrors.length > 0) {
    return structureErrors;
  }
  const checkedQuestions = content.questions.filter((question) => question.isSourceChecked);
  return [
    ...content.topics
      .filter(({ order, isFree }) => (order <= FREE_TOPICS_PER_BANK ? !isFree : isFree))
      .map(
        ({ id }) => `${id}: isFree must be true for the first ${FREE_TOPICS_PER_BANK} topics of a bank only.`,
      ),
    ...checkCount(
      'Free question',
      selectQuestions(content, (topic) => topic.isFree),
      FREE_QUESTION_COUNT,
    ),
    ...checkCount('Reference card', content.referenceCards, REFERENCE_CARD_COUNT),
    ...checkRange('Source-checked question count', checkedQuestions.length, { min: MIN_CHECKED_COUNT }),
    ...BANKS.flatMap((bank) => checkBank(content, bank)),
    ...checkPanels(content),
    ...findNearDuplicates(content.questions).map((ids) => `${ids.join(' and ')} are near-duplicates.`),
  ];
}
