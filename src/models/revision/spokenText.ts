import { type MultipleChoiceQuestion, OPTION_LETTERS } from '../content/question';

/** Every plural is the singular plus "s". */
const UNIT_NAMES: Record<string, string> = {
  'm²': 'square metre',
  'm³': 'cubic metre',
  mL: 'millilitre',
  L: 'litre',
  kg: 'kilogram',
  mg: 'milligram',
  µg: 'microgram',
  g: 'gram',
  ha: 'hectare',
  km: 'kilometre',
  cm: 'centimetre',
  mm: 'millimetre',
  µm: 'micron',
  min: 'minute',
  m: 'metre',
  h: 'hour',
  s: 'second',
};

const SYMBOL_NAMES: Record<string, string> = {
  '×': 'times',
  '÷': 'divided by',
  '−': 'minus',
  '+': 'plus',
  '=': 'equals',
  '≈': 'is about',
  '%': 'per cent',
  '°C': 'degrees Celsius',
  '°': 'degrees',
  mph: 'miles per hour',
};

const UNIT = `(${Object.keys(UNIT_NAMES).join('|')})`;
const UNIT_END = '(?![\\w²³])';
const NUMBER = '(\\d[\\d,]*(?:\\.\\d+)?)';

const QUANTITY_PATTERN = new RegExp(`${NUMBER}\\s${UNIT}(?:/${UNIT})?${UNIT_END}`, 'g');
const RATE_PATTERN = new RegExp(`\\b${UNIT}/${UNIT}${UNIT_END}`, 'g');
// One-letter units are omitted: without a number, "s" and "m" are usually not units.
const STANDALONE_UNIT_PATTERN = new RegExp(`\\b(m²|mL|kg|ha)${UNIT_END}`, 'g');
const SYMBOL_PATTERN = / ?(°C|\bmph\b|[×÷−+=≈%°])/g;

function formatUnitName(unit: string, perUnit: string | undefined, isPlural: boolean): string {
  return `${UNIT_NAMES[unit]}${isPlural ? 's' : ''}${perUnit ? ` per ${UNIT_NAMES[perUnit]}` : ''}`;
}

/** Replaces units and arithmetic symbols with words, and line breaks with pauses. */
export function toSpokenText(text: string): string {
  return text
    .replace(
      QUANTITY_PATTERN,
      (_, number, unit, perUnit) => `${number} ${formatUnitName(unit, perUnit, number !== '1')}`,
    )
    .replace(RATE_PATTERN, (_, unit, perUnit) => formatUnitName(unit, perUnit, true))
    .replace(STANDALONE_UNIT_PATTERN, (unit) => formatUnitName(unit, undefined, true))
    .replace(SYMBOL_PATTERN, (_, symbol) => ` ${SYMBOL_NAMES[symbol]}`)
    .replace(/(\d)–(\d)/g, '$1 to $2')
    .replace(/\.?\n/g, '. ');
}

export function getSpokenQuestion({ stem, options }: MultipleChoiceQuestion): string {
  const spokenOptions = options.map((option, index) => `Option ${OPTION_LETTERS[index]}: ${option}.`);
  return toSpokenText([stem, ...spokenOptions].join(' '));
}

export function getSpokenExplanation({ options, correctIndex, explanation }: MultipleChoiceQuestion): string {
  return toSpokenText(
    `The answer is ${OPTION_LETTERS[correctIndex]}: ${options[correctIndex]}. ${explanation}`,
  );
}
