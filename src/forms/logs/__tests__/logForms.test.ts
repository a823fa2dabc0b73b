import { buildCalibrationEntry, buildCpdEntry } from '@/dev/sampleData/fieldLogs';
import { SAMPLE_NOW } from '@/dev/sampleData/user';

import { createCalibrationFormSchema, toCalibrationText } from '../calibrationForm';
import { createCpdFormSchema, toCpdText } from '../cpdForm';

const now = new Date(SAMPLE_NOW);

describe('calibration form', () => {
  const schema = createCalibrationFormSchema(() => now);
  const entry = buildCalibrationEntry({ pressureBar: 1.25, timeSec: 29.5 });
  const validText = toCalibrationText(entry, now);

  it('returns the values of an unedited entry unchanged', () => {
    const { id, createdAt, updatedAt } = entry;

    expect({ id, createdAt, updatedAt, ...schema.parse(validText) }).toEqual(entry);
  });

  it('parses blank optional fields as absent', () => {
    const values = schema.parse({ ...validText, walkSpeedKmh: '', swathM: ' ', notes: ' ' });

    expect([values.walkSpeedKmh, values.swathM, values.notes]).toEqual([undefined, undefined, undefined]);
  });

  it('dates a new entry by local time at 00:30 BST', () => {
    expect(toCalibrationText(undefined, new Date('2027-06-14T23:30:00Z')).date).toBe('2027-06-15');
  });

  it.each([
    ['date', '2027-06-16', 'The date cannot be in the future'],
    ['sprayerName', ' ', 'Enter the sprayer’s name or number'],
    ['nozzle', 'x'.repeat(61), 'Use 60 characters or fewer'],
    ['pressureBar', '', 'Enter a number from 0.1 to 50 bar'],
    ['collectedMl', '1,250', expect.stringContaining('could mean 1250 or 1.25')],
    ['collectedMl', '1.2', 'Enter a number from 5 to 100000 mL'],
    ['timeSec', '1', 'Enter a number from 5 to 3600 s'],
    ['walkSpeedKmh', '11', 'Enter a number from 0.5 to 10 km/h'],
    ['swathM', '50', 'Enter a number from 0.1 to 5 m'],
  ])('rejects %s "%s"', (fieldName, text, expectedMessage) => {
    const { error } = schema.safeParse({ ...validText, [fieldName]: text });

    expect(error?.issues).toMatchObject([{ path: [fieldName], message: expectedMessage }]);
  });
});

describe('CPD form', () => {
  const schema = createCpdFormSchema(() => now);
  const entry = buildCpdEntry({ points: 0.25, notes: 'Certificate 12' });
  const validText = toCpdText(entry, now);

  it('returns the values of an unedited entry unchanged', () => {
    const { id, createdAt, updatedAt } = entry;

    expect({ id, createdAt, updatedAt, ...schema.parse(validText) }).toEqual(entry);
  });

  it.each([
    ['activity', '', 'Enter the course, event or reading'],
    ['points', '0', 'Enter a number from 0.1 to 500 points'],
    ['notes', 'x'.repeat(501), 'Use 500 characters or fewer'],
  ])('rejects an invalid value of %s', (fieldName, text, expectedMessage) => {
    const { error } = schema.safeParse({ ...validText, [fieldName]: text });

    expect(error?.issues).toMatchObject([{ path: [fieldName], message: expectedMessage }]);
  });
});
