/** Every rule that separates the free version from the full version. */
import type { Topic } from './content/question';

const IS_FEATURE_FREE = {
  checklists: true,
  calculators: false,
  calculationPractice: false,
  referenceCards: false,
  cpdLog: false,
  csvExport: false,
  pdfWithoutWatermark: false,
};

export type Feature = keyof typeof IS_FEATURE_FREE;

/** The number of entries that a free user can hold in each log. */
export const FREE_ENTRY_LIMITS = { applicationRecords: 5, calibrationEntries: 3, cpdEntries: 0 };

export type LimitedLog = keyof typeof FREE_ENTRY_LIMITS;

export function canUseFeature(feature: Feature, isPro: boolean): boolean {
  return isPro || IS_FEATURE_FREE[feature];
}

export function canOpenTopic(topic: Topic, isPro: boolean): boolean {
  return isPro || topic.isFree;
}

/** Applies to new entries only: existing entries stay readable and editable at any `entryCount`. */
export function canAddEntry(log: LimitedLog, entryCount: number, isPro: boolean): boolean {
  return isPro || entryCount < FREE_ENTRY_LIMITS[log];
}
