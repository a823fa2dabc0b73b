import { convertFromBaseUnit, convertToBaseUnit, formatAmount, formatDecimal } from '../amounts';

describe('formatAmount', () => {
  it.each([
    [1, 'L', '1.00 L'],
    [0.999, 'L', '999.00 mL'],
    [1, 'kg', '1.00 kg'],
    [0.00225, 'kg', '2.25 g'],
    [37.5, 'ha', '37.50 ha'],
    [0.075, 'ha', '750.00 m²'],
    [0.6, 'L/min', '0.60 L/min'],
  ] as const)('displays %d %s as %s', (value, unit, expected) => {
    expect(formatAmount(value, unit)).toBe(expected);
  });

  it.each([
    [0.015625, '15.63 mL'],
    [1.005, '1.01 L'],
    [1.0049, '1.00 L'],
    [0.000005, '0.01 mL'],
  ])('rounds %d L half up to %s', (value, expected) => {
    expect(formatAmount(value, 'L')).toBe(expected);
  });

  it('never displays a non-zero amount as zero', () => {
    expect(formatAmount(0.0000049, 'kg')).toBe('less than 0.01 g');
  });
});

describe('unit conversion', () => {
  it.each([
    [4.1, 'mL', 0.0041],
    [1005, 'g', 1.005],
    [700, 'm²', 0.07],
    [2.5, 'L', 2.5],
  ] as const)(
    'converts %d %s to and from its base unit without binary rounding error',
    (value, unit, baseValue) => {
      expect(convertToBaseUnit(value, unit)).toBe(baseValue);
      expect(convertFromBaseUnit(baseValue, unit)).toBe(value);
    },
  );
});

describe('formatDecimal', () => {
  it('uses no exponent', () => {
    expect(formatDecimal(1e-7)).toBe('0.0000001');
  });
});
