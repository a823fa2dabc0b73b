import { formatRenewalPrice, parseBillingPeriod } from '../subscriptionProduct';

describe('parseBillingPeriod', () => {
  it.each([
    ['P7D', { count: 7, unit: 'day' }],
    ['P4W', { count: 4, unit: 'week' }],
    ['P12M', { count: 12, unit: 'month' }],
    ['P1Y', { count: 1, unit: 'year' }],
    ['P1M2D', null],
    ['', null],
  ])('parses "%s" as %j', (isoPeriod, expectedPeriod) => {
    expect(parseBillingPeriod(isoPeriod)).toEqual(expectedPeriod);
  });
});

describe('formatRenewalPrice', () => {
  it.each([
    [1, '€5,99 a month'],
    [3, '€5,99 every 3 months'],
  ])('formats a period of %i months as "%s"', (count, expectedText) => {
    const text = formatRenewalPrice({
      id: 'full_monthly',
      displayPrice: '€5,99',
      period: { count, unit: 'month' },
    });

    expect(text).toBe(expectedText);
  });
});
