import { toCalendarDate } from '@/src/models/dates';
import type { ApplicationRecord } from '@/src/models/records/applicationRecord';
import { subDays } from 'date-fns/subDays';

import { SAMPLE_NOW } from './user';

const JOBS_PER_DAY = 5;

const SAMPLE_JOBS: Partial<ApplicationRecord>[] = [
  {},
  {
    holding: 'Tŷ Gwyn Farm',
    field: 'Lower paddock',
    crop: 'Grassland',
    reason: 'Docks and nettles',
    areaHa: 1.2,
    products: [
      {
        product: 'Sample Selective',
        authorisationNo: 'MAPP 00002',
        dosePerHa: 2,
        doseUnit: 'L',
        totalProduct: 2.4,
      },
      {
        product: 'Sample Granule',
        authorisationNo: 'MAPP 00003',
        dosePerHa: 0.03,
        doseUnit: 'kg',
        totalProduct: 0.036,
      },
    ],
  },
  { holding: 'Riverside Business Park', field: 'North car park', crop: 'Kerb edges' },
];

export function buildApplicationRecord(overrides: Partial<ApplicationRecord> = {}): ApplicationRecord {
  return {
    id: 'record-0',
    date: toCalendarDate(new Date(SAMPLE_NOW)),
    operator: 'Sample Operator',
    jobReference: 'J-1000',
    holding: 'Mill Lane Playing Fields',
    field: 'Pavilion paths',
    crop: 'Gravel paths',
    reason: 'Annual weeds',
    areaHa: 0.035,
    products: [
      {
        product: 'Sample Total 360',
        authorisationNo: 'MAPP 00001',
        dosePerHa: 5,
        doseUnit: 'L',
        totalProduct: 0.175,
      },
    ],
    waterVolLHa: 200,
    equipment: '15 L knapsack, deflector nozzle',
    startTime: '08:00',
    endTime: '08:45',
    weather: 'Dry, overcast, 14°C',
    windSpeedKmh: 5,
    windDirection: 'SW',
    buffer: '1 m from ditch',
    notes: 'Signs put up before spraying and taken down when dry.',
    createdAt: SAMPLE_NOW,
    updatedAt: SAMPLE_NOW,
    ...overrides,
  };
}

/** Returns `count` records, `JOBS_PER_DAY` a day, in chronological order and ending on the day of `SAMPLE_NOW`. */
export function buildApplicationRecords(count: number): ApplicationRecord[] {
  return Array.from({ length: count }, (_, index) => {
    const savedAt = subDays(SAMPLE_NOW, Math.floor((count - 1 - index) / JOBS_PER_DAY));
    return buildApplicationRecord({
      ...SAMPLE_JOBS[index % SAMPLE_JOBS.length],
      id: `record-${index}`,
      jobReference: `J-${1000 + index}`,
      date: toCalendarDate(savedAt),
      createdAt: savedAt.toISOString(),
      updatedAt: savedAt.toISOString(),
    });
  });
}
