import { buildApplicationRecords } from './applicationRecords';
import { buildAttempts } from './attempts';
import { buildCalibrationEntries, buildChecklistRuns, buildCpdEntries, buildCpdScheme } from './fieldLogs';
import { buildFinishedMockTests } from './mockTests';
import type { SampleUser } from './user';

/** Returns a subscriber with data in every store that a backup holds. */
export function buildPopulatedUser(): SampleUser {
  return {
    route: 'pa6a',
    isPro: true,
    testDates: { pesticide: '2027-06-25' },
    cpdScheme: buildCpdScheme(),
    applicationRecords: buildApplicationRecords(7),
    calibrationEntries: buildCalibrationEntries(4),
    cpdEntries: buildCpdEntries(3),
    checklistRuns: buildChecklistRuns(3),
    attempts: buildAttempts(12),
    mockTests: buildFinishedMockTests(2),
  };
}
