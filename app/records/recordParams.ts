import type { EditorSource } from '@/src/models/records/editorSource';

export type RecordParamList = {
  RecordList: undefined;
  RecordDetails: { recordId: string };
  RecordEditor: EditorSource;
};
