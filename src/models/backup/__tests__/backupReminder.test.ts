import { isBackupDue } from '../backupReminder';

const now = new Date('2027-07-31T09:00:00.000Z');
const records = [{ updatedAt: '2027-07-20T09:00:00.000Z' }];

describe('isBackupDue', () => {
  it.each([
    ['no records', false, [], null],
    ['records and no backup', true, records, null],
    ['changes since a backup 30 days ago', false, records, '2027-07-01T09:00:00.000Z'],
    ['changes since a backup 31 days ago', true, records, '2027-06-30T09:00:00.000Z'],
    [
      'no changes since an old backup',
      false,
      [{ updatedAt: '2027-01-01T09:00:00.000Z' }],
      '2027-02-01T09:00:00.000Z',
    ],
  ])('with %s is %s', (_, expected, storedRecords, lastBackupAt) => {
    expect(isBackupDue(storedRecords, lastBackupAt, now)).toBe(expected);
  });
});
