export type RecordParamList = { RecordList: undefined };
