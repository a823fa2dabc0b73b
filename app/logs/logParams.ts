import type { ChecklistKind } from '@/src/models/logs/checklist';

/** An editor that is opened without an `entryId` adds an entry. */
export type LogParamList = {
  CalibrationLog: undefined;
  CalibrationEntry: { entryId: string };
  CalibrationEditor: { entryId?: string };
  CpdLog: undefined;
  CpdEntry: { entryId: string };
  CpdEditor: { entryId?: string };
  CpdScheme: undefined;
  Checklist: { kind: ChecklistKind };
  ChecklistHistory: { kind: ChecklistKind };
};
