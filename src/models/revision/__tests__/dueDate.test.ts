import { getDueDate } from '../dueDate';

/** `localTime` is `MM-DDTHH:mm` in 2027. */
function buildAttempt(localTime, correct = true) {
  return { correct, answeredAt: new Date(`2027-${localTime}`).toISOString() };
}

describe('getDueDate', () => {
  it.each([
    [1, '2027-06-02'],
    [2, '2027-06-05'],
    [3, '2027-06-10'],
    [4, '2027-06-18'],
    [5, '2027-06-19'],
  ])('after correct answers on the first %d days of June is %s', (dayCount, expectedDate) => {
    const attempts = Array.from({ length: dayCount }, (_, index) => buildAttempt(`06-0${index + 1}T15:00`));

    expect(getDueDate(attempts)).toEqual(new Date(`${expectedDate}T00:00`));
  });

  it('counts correct answers on one local day once', () => {
    expect(getDueDate([buildAttempt('06-01T00:30'), buildAttempt('06-01T23:30')])).toEqual(
      new Date('2027-06-02T00:00'),
    );
  });

  it('restarts the intervals after an incorrect answer', () => {
    const attempts = [
      buildAttempt('06-01T09:00'),
      buildAttempt('06-02T09:00', false),
      buildAttempt('06-03T09:00'),
    ];

    expect(getDueDate(attempts)).toEqual(new Date('2027-06-04T00:00'));
  });

  it('is null when the attempt with the latest answeredAt is incorrect', () => {
    expect(getDueDate([buildAttempt('06-02T09:00', false), buildAttempt('06-01T09:00')])).toBeNull();
  });

  it('is null with no attempts', () => {
    expect(getDueDate([])).toBeNull();
  });
});
