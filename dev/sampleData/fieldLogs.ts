import { getChecklist } from '@/src/data/checklists';
import { toCalendarDate } from '@/src/models/dates';
import type { LogEntry } from '@/src/models/logEntry';
import type { CalibrationEntry } from '@/src/models/logs/calibrationEntry';
import { CHECKLIST_KINDS, getCurrentItems } from '@/src/models/logs/checklist';
import type { ChecklistRun } from '@/src/models/logs/checklistRun';
import type { CpdEntry } from '@/src/models/logs/cpdEntry';
import type { CpdScheme } from '@/src/models/logs/cpdScheme';
import { subDays } from 'date-fns/subDays';

import { SAMPLE_NOW } from './user';

const DAYS_BETWEEN_CALIBRATIONS = 14;
const DAYS_BETWEEN_CPD_ENTRIES = 120;

const SAMPLE_CALIBRATIONS: Partial<CalibrationEntry>[] = [
  {},
  { sprayerName: '20 L knapsack', nozzle: 'Yellow flat fan', pressureBar: 2, collectedMl: 325, swathM: 0.5 },
  { sprayerName: '5 L compression sprayer', nozzle: 'Hollow cone', pressureBar: 3, collectedMl: 290 },
];

const SAMPLE_CPD_ACTIVITIES: Partial<CpdEntry>[] = [
  {},
  { activity: 'Water protection webinar', provider: undefined, points: 1.5 },
  { activity: 'Weed control trade show', provider: 'Sample Events', points: 2 },
];

function buildLogEntry(id: string, ageDays = 0): LogEntry {
  const savedAt = subDays(SAMPLE_NOW, ageDays);
  return {
    id,
    date: toCalendarDate(savedAt),
    createdAt: savedAt.toISOString(),
    updatedAt: savedAt.toISOString(),
  };
}

export function buildCalibrationEntry(overrides: Partial<CalibrationEntry> = {}): CalibrationEntry {
  return {
    ...buildLogEntry('calibration-0'),
    sprayerName: '15 L knapsack',
    nozzle: 'Blue deflector',
    pressureBar: 1,
    collectedMl: 600,
    timeSec: 30,
    walkSpeedKmh: 4,
    swathM: 1,
    notes: 'Clean water on dry concrete.',
    ...overrides,
  };
}

/** Returns `count` entries in chronological order, ending on the day of `SAMPLE_NOW`. */
export function buildCalibrationEntries(count: number): CalibrationEntry[] {
  return Array.from({ length: count }, (_, index) =>
    buildCalibrationEntry({
      ...SAMPLE_CALIBRATIONS[index % SAMPLE_CALIBRATIONS.length],
      ...buildLogEntry(`calibration-${index}`, (count - 1 - index) * DAYS_BETWEEN_CALIBRATIONS),
    }),
  );
}

export function buildCpdEntry(overrides: Partial<CpdEntry> = {}): CpdEntry {
  return {
    ...buildLogEntry('cpd-0'),
    activity: 'Annual operator training',
    provider: 'Sample Training',
    points: 4,
    ...overrides,
  };
}

/** Returns `count` entries in chronological order, ending on the day of `SAMPLE_NOW`. */
export function buildCpdEntries(count: number): CpdEntry[] {
  return Array.from({ length: count }, (_, index) =>
    buildCpdEntry({
      ...SAMPLE_CPD_ACTIVITIES[index % SAMPLE_CPD_ACTIVITIES.length],
      ...buildLogEntry(`cpd-${index}`, (count - 1 - index) * DAYS_BETWEEN_CPD_ENTRIES),
    }),
  );
}

export function buildCpdScheme(overrides: Partial<CpdScheme> = {}): CpdScheme {
  return {
    name: 'Sample Register',
    startMonth: 9,
    pointsTarget: 10,
    createdAt: SAMPLE_NOW,
    updatedAt: SAMPLE_NOW,
    ...overrides,
  };
}

/** Every item of the checklist is ticked except `untickedItemIds`. */
export function buildChecklistRun({
  kind = 'preuse',
  untickedItemIds = [],
  ...overrides
}: Partial<ChecklistRun> = {}): ChecklistRun {
  const tickedItemIds = getCurrentItems(getChecklist(kind))
    .map((item) => item.id)
    .filter((itemId) => !untickedItemIds.includes(itemId));
  return { id: 'run-0', kind, tickedItemIds, untickedItemIds, completedAt: SAMPLE_NOW, ...overrides };
}

/** Returns `count` runs, one a day and of each kind in turn, ending at `SAMPLE_NOW`. */
export function buildChecklistRuns(count: number): ChecklistRun[] {
  return Array.from({ length: count }, (_, index) =>
    buildChecklistRun({
      id: `run-${index}`,
      kind: CHECKLIST_KINDS[index % CHECKLIST_KINDS.length],
      completedAt: subDays(SAMPLE_NOW, count - 1 - index).toISOString(),
    }),
  );
}
