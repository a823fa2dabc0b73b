import type { RecordPrefill } from './applicationRecord';

/** Where the record editor takes its initial values from. */
export type EditorSource =
  | { kind: 'new'; prefill?: RecordPrefill }
  | { kind: 'repeat' | 'edit'; recordId: string }
  | { kind: 'draft' };
