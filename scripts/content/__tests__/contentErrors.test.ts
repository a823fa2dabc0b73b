import { bundledContent } from '../content';
import { findContentErrors } from '../contentErrors';

const [firstQuestion, secondQuestion] = bundledContent.questions;

function findErrorsIn(questions) {
  return findContentErrors({ ...bundledContent, questions }).join('\n');
}

describe('findContentErrors', () => {
  it('accepts the bundled content', () => {
    expect(findContentErrors(bundledContent)).toEqual([]);
  });

  it.each(['Free question count is 137', 'pa1 question count is 399'])(
    'reports "%s" when a free question is missing',
    (expected) => {
      expect(findErrorsIn(bundledContent.questions.slice(1))).toContain(expected);
    },
  );

  it.each([
    ['an unknown topic', { topicId: 'pa1-99' }, 'topicId "pa1-99" is unknown'],
    ['an unknown source', { sourceId: 'missing' }, 'sourceId "missing" is unknown'],
    ['an unknown panel', { labelPanelId: 'label-99' }, 'labelPanelId "label-99" is unknown'],
    ['a repeated id', { id: secondQuestion.id }, `id "${secondQuestion.id}" is repeated`],
    ['a repeated option', { options: ['One', 'Two', 'Three', 'one'] }, 'option "one" is repeated'],
    ['a blank explanation', { explanation: ' ' }, 'at explanation'],
    ['a panel of another bank', { labelPanelId: 'label-10' }, 'label-10 must be in bank rodent'],
    [
      'a near-duplicate',
      { ...secondQuestion, id: firstQuestion.id, stem: `On site: ${secondQuestion.stem}` },
      'near-duplicates',
    ],
  ])('reports %s', (_, changes, expected) => {
    const questions = [{ ...firstQuestion, ...changes }, ...bundledContent.questions.slice(1)];

    expect(findErrorsIn(questions)).toContain(expected);
  });

  it('reports a bank whose answers are all in one position', () => {
    const questions = bundledContent.questions.map((question) => ({ ...question, correctIndex: 2 }));

    expect(findErrorsIn(questions)).toContain('rodent score of strategy "always C" is 100');
  });

  it('reports too few source-checked questions', () => {
    const questions = bundledContent.questions.map((question) => ({ ...question, isSourceChecked: false }));

    expect(findErrorsIn(questions)).toContain('Source-checked question count is 0');
  });
});
