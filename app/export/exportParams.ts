export type ExportParamList = { ExportRecords: { recordId: string } | undefined };
