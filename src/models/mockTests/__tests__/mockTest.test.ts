import { buildRunningMockTest } from '@/dev/sampleData/mockTests';

import { getRemainingSeconds, mockTestSchema } from '../mockTest';

const mockTest = buildRunningMockTest({ startedAt: '2027-03-28T00:30:00.000Z' });

describe('getRemainingSeconds', () => {
  it.each([
    ['at the start', '2027-03-28T00:30:00.000Z', 3600],
    ['across the change to BST', '2027-03-28T01:10:00.000Z', 1200],
    ['1 ms before the deadline', '2027-03-28T01:29:59.999Z', 1],
    ['at the deadline', '2027-03-28T01:30:00.000Z', 0],
    ['after the deadline', '2027-04-01T00:00:00.000Z', 0],
    ['with the clock set back', '2027-03-27T00:00:00.000Z', 3600],
  ])('returns the seconds left %s', (_, now, expected) => {
    expect(getRemainingSeconds(mockTest, new Date(now))).toBe(expected);
  });
});

describe('mockTestSchema', () => {
  it('rejects fewer answers than questions', () => {
    expect(mockTestSchema.safeParse({ ...mockTest, answers: [0] }).success).toBe(false);
  });
});
