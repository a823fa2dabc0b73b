import { formatJobDuration, getTotalHours } from '../jobDuration';

describe('getTotalHours', () => {
  it.each([
    ['08:00', '08:45', 0.75],
    ['08:50', '10:10', 4 / 3],
    ['00:00', '02:00', 2],
    ['08:00', undefined, undefined],
    [undefined, '08:00', undefined],
    ['09:00', '08:00', undefined],
  ])('from %s to %s returns %s', (startTime, endTime, expectedHours) => {
    expect(getTotalHours(startTime, endTime)).toBe(expectedHours);
  });
});

describe('formatJobDuration', () => {
  it.each([
    ['08:00', '08:45', '45 min'],
    ['08:00', '10:00', '2 h'],
    ['08:50', '10:10', '1 h 20 min'],
    ['08:00', '08:00', undefined],
    ['', '08:00', undefined],
  ])('formats "%s" to "%s" as %s', (startTime, endTime, expected) => {
    expect(formatJobDuration(startTime, endTime)).toBe(expected);
  });
});
