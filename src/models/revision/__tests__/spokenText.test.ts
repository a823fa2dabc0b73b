import { allQuestions } from '@/src/data/questions';

import { getSpokenExplanation, getSpokenQuestion, toSpokenText } from '../spokenText';

describe('toSpokenText', () => {
  it.each([
    ['200 L/ha', '200 litres per hectare'],
    ['1 L/min', '1 litre per minute'],
    ['1.1 m', '1.1 metres'],
    ['1,000 m²', '1,000 square metres'],
    ['4 km/h for 30 s.', '4 kilometres per hour for 30 seconds.'],
    ['20 mL/m²', '20 millilitres per square metre'],
    ['the dose in kg/ha', 'the dose in kilograms per hectare'],
    ['convert m² to ha', 'convert square metres to hectares'],
    ['600 × 1.2 ÷ 4 = 180', '600 times 1.2 divided by 4 equals 180'],
    ['110% at 14°C', '110 per cent at 14 degrees Celsius'],
    ['2–4 mph', '2 to 4 miles per hour'],
    ['First step.\nSecond step\nThird', 'First step. Second step. Third'],
    ['the label’s 3 months, and/or 5 hazards', 'the label’s 3 months, and/or 5 hazards'],
  ])('converts %j to %j', (text, expected) => {
    expect(toSpokenText(text)).toBe(expected);
  });

  it('leaves no unit symbol in any bundled question', () => {
    const spokenTexts = allQuestions.flatMap((question) => [
      getSpokenQuestion(question),
      getSpokenExplanation(question),
    ]);

    expect(spokenTexts.filter((text) => /\/(ha|min|h|L|kg)\b|\bmL\b|[²³µ×÷]/.test(text))).toEqual([]);
  });
});
