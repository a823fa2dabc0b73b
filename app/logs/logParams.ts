export type LogParamList = { CalibrationLog: undefined };
