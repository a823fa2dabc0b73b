import { getTotalHours } from '../totalHours';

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
