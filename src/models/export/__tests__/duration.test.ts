import { formatTotalHours, getTotalHours } from '../duration';

describe.each([
  ['08:00', '08:45', 0.75, '45 min'],
  ['08:50', '10:10', 4 / 3, '1 h 20 min'],
  ['09:00', '11:00', 2, '2 h'],
  ['08:00', undefined, undefined, ''],
  [undefined, '08:00', undefined, ''],
  ['09:00', '08:00', undefined, ''],
])('a job from %s to %s', (startTime, endTime, expectedHours, expectedText) => {
  it(`has total hours of ${expectedHours}`, () => {
    expect(getTotalHours({ startTime, endTime })).toBe(expectedHours);
  });

  it(`is formatted as "${expectedText}"`, () => {
    expect(formatTotalHours({ startTime, endTime })).toBe(expectedText);
  });
});
