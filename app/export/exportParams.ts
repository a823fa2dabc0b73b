export type ExportParamList = {
  /** `recordId` exports that record alone. `holdingKey` is the result of `ChooseHolding`. */
  ExportRecords: { recordId?: string; holdingKey?: string } | undefined;
  ChooseHolding: undefined;
};
