import { parseNumberText } from '../parseNumberText';

describe('parseNumberText', () => {
  it.each([
    [' 1.2 ', 1.2],
    ['1,2', 1.2],
    ['0,125', 0.125],
    ['.5', 0.5],
    [',5', 0.5],
    ['5.', 5],
    ['007', 7],
    ['1.250', 1.25],
    ['1250,125', 1250.125],
    ['1 250', 1250],
    ['1,250.5', 1250.5],
    ['1,250,000', 1_250_000],
  ])('reads "%s" as %d', (text, value) => {
    expect(parseNumberText(text)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['1,250', 1250, 1.25],
    ['10,000', 10_000, 10],
  ])('reports both readings of "%s"', (text, thousandsValue, decimalValue) => {
    expect(parseNumberText(text)).toEqual({ status: 'ambiguous', thousandsValue, decimalValue });
  });

  it.each(['', ' ', '.', '-1', 'ten', '1.2.3', '1,2,3', '1 2', '1:30', '5 L', '1e3', '0x10', 'Infinity'])(
    'rejects "%s"',
    (text) => {
      expect(parseNumberText(text)).toEqual({ status: 'invalid' });
    },
  );
});
