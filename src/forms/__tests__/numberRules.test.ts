import type { z } from 'zod';

import {
  createNumberRule,
  createOptionalNumberRule,
  createOptionalQuantityRule,
  createBaseQuantityRule,
  createQuantityRule,
  toNumberText,
} from '../numberRules';
import { AREA_RANGE, DOSE_RANGE, SPEED_RANGE } from '../ranges';

function getErrorMessage(rule: z.ZodType, input: unknown) {
  return rule.safeParse(input).error?.issues[0].message;
}

describe('createNumberRule', () => {
  const rule = createNumberRule(SPEED_RANGE);

  it.each([0.5, 10])('accepts the limit %d', (limit) => {
    expect(rule.parse(String(limit))).toBe(limit);
  });

  it.each(['', '0', '-4', 'fast', '0.49', '10.01'])('gives the range for "%s"', (text) => {
    expect(getErrorMessage(rule, text)).toBe('Enter a number from 0.5 to 10 km/h');
  });

  it('gives both readings of an ambiguous comma', () => {
    expect(getErrorMessage(rule, '1,250')).toBe('"1,250" could mean 1250 or 1.25. Type the one you mean.');
  });
});

describe('a number followed by a unit', () => {
  it.each(['4 km/h', '4KM/H '])('is accepted as "%s", the unit of the field', (text) => {
    expect(createNumberRule(SPEED_RANGE).parse(text)).toBe(4);
  });

  it('is rejected in another unit', () => {
    expect(createNumberRule({ min: 1, max: 1000, unit: 'L' }).safeParse('500 mL').success).toBe(false);
  });
});

describe('createOptionalNumberRule', () => {
  const rule = createOptionalNumberRule(SPEED_RANGE);

  it('reads blank text as undefined', () => {
    expect(rule.parse(' ')).toBeUndefined();
  });

  it('checks the range of other text', () => {
    expect(getErrorMessage(rule, '0')).toBe('Enter a number from 0.5 to 10 km/h');
  });
});

describe('createBaseQuantityRule', () => {
  it.each([
    [DOSE_RANGE, { text: '30', unit: 'g' }, { value: 0.03, unit: 'kg' }],
    [DOSE_RANGE, { text: '750', unit: 'mL' }, { value: 0.75, unit: 'L' }],
    [AREA_RANGE, { text: '10', unit: 'm²' }, { value: 0.001, unit: 'ha' }],
  ])('converts case %# to the base unit', (range, input, expected) => {
    expect(createBaseQuantityRule(range).parse(input)).toEqual(expected);
  });

  it.each([
    [{ text: '9.9', unit: 'm²' }, 'Enter a number from 10 to 10000000 m²'],
    [{ text: '1001', unit: 'ha' }, 'Enter a number from 0.001 to 1000 ha'],
  ])('gives the range in the unit of %j', (input, expected) => {
    expect(getErrorMessage(createBaseQuantityRule(AREA_RANGE), input)).toBe(expected);
  });
});

describe('createOptionalQuantityRule', () => {
  it.each([
    ['', undefined],
    ['500', { value: 500, unit: 'm²' }],
  ])('reads "%s" m² as %j', (text, expected) => {
    expect(createOptionalQuantityRule(AREA_RANGE).parse({ text, unit: 'm²' })).toEqual(expected);
  });
});

describe('createQuantityRule', () => {
  it('keeps the chosen unit', () => {
    expect(createQuantityRule(DOSE_RANGE).parse({ text: '30', unit: 'g' })).toEqual({
      value: 30,
      unit: 'g',
    });
  });
});

describe('toNumberText', () => {
  it.each([
    [undefined, ''],
    [1.25, '1.25'],
  ])('formats %s as "%s"', (value, expected) => {
    expect(toNumberText(value)).toBe(expected);
  });
});
