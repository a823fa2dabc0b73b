import backup from '@/test/fixtures/format-1/backup.json';

import { parseBackup } from '../parseBackup';

const text = JSON.stringify(backup);

function replaceCollections(collections) {
  return JSON.stringify({ ...backup, collections: { ...backup.collections, ...collections } });
}

describe('parseBackup', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['tab indentation', JSON.stringify(backup, null, '\t')],
    ['CRLF line endings', `${JSON.stringify(backup, null, 2)}\n`.replaceAll('\n', '\r\n')],
  ])('reads a file saved with %s', (_, resavedText) => {
    expect(parseBackup(resavedText)).toEqual({ backup });
  });

  const [record] = backup.collections.applicationRecords;
  const [mockTest] = backup.collections.mockTests;

  it.each([
    ['a truncated file', text.slice(0, -20), 'cut short'],
    ['an empty file', '', 'cut short'],
    ['JSON of another app', '{"app":"other","formatVersion":1}', 'not a Field Ticket backup'],
    ['JSON null', 'null', 'not a Field Ticket backup'],
    ['a newer format', JSON.stringify({ app: backup.app, formatVersion: 99 }), 'newer version'],
    [
      'an invalid field',
      replaceCollections({ applicationRecords: [record, { ...record, date: '2027-02-30' }] }),
      '“date” in application record 2',
    ],
    [
      'a mock with too few answers',
      replaceCollections({ mockTests: [{ ...mockTest, answers: [] }] }),
      '“answers” in mock result 1',
    ],
    [
      'a score above the question count',
      replaceCollections({ mockTests: [{ ...mockTest, score: 999 }] }),
      '“score” in mock result 1',
    ],
    [
      'an end before the start',
      replaceCollections({ applicationRecords: [{ ...record, startTime: '09:00', endTime: '08:00' }] }),
      '“endTime” in application record 1',
    ],
    ['an entry that is not an object', replaceCollections({ attempts: [null] }), 'revision answer 1'],
    ['a missing collection', replaceCollections({ cpdEntries: undefined }), '“collections.cpdEntries”'],
  ])('names the cause for %s', (_, invalidText, expectedCause) => {
    expect(parseBackup(invalidText)).toEqual({ errorMessage: expect.stringContaining(expectedCause) });
  });
});
