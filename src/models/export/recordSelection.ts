import { normaliseText } from '@/src/utils/textSearch';

import { type DateRange, isDateInRange } from './dateRange';
import type { Holding } from './holdings';
import { formatDate } from '../dates';
import type { ApplicationRecord } from '../records/applicationRecord';

/** The records of one exported file, and the text that identifies the file. */
export interface RecordSelection {
  /** In any order. */
  records: readonly ApplicationRecord[];
  title: string;
  subtitle: string;
  /** The file name without its extension. Contains only a-z, 0-9 and hyphens. */
  baseName: string;
}

function buildBaseName(parts: (string | undefined)[]): string {
  return normaliseText(parts.join(' '))
    .split(/[^a-z0-9]+/)
    .filter(Boolean)
    .join('-');
}

/** Selects the records dated in `range`: those of `holding` if it is given, otherwise any of `allRecords`. */
export function selectRecordsInRange(
  allRecords: readonly ApplicationRecord[],
  range: DateRange,
  holding?: Holding,
): RecordSelection {
  return {
    records: (holding?.records ?? allRecords).filter((record) => isDateInRange(record.date, range)),
    title: `Pesticide application records, ${formatDate(range.startDate)} to ${formatDate(range.endDate)}`,
    subtitle: holding?.name ?? 'All holdings',
    baseName: buildBaseName(['application records', holding?.name, range.startDate, 'to', range.endDate]),
  };
}

export function selectSingleRecord(record: ApplicationRecord): RecordSelection {
  return {
    records: [record],
    title: `Pesticide application record, ${formatDate(record.date)}`,
    subtitle: record.holding ?? '',
    baseName: buildBaseName([
      'application record',
      record.holding,
      record.date,
      record.startTime?.replace(':', ''),
    ]),
  };
}
