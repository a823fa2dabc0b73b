import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CalculatorId } from '@/src/models/calculators';
import type { Bank } from '@/src/models/content/question';
import type { ChecklistKind } from '@/src/models/logs/checklist';
import type { EditorSource } from '@/src/models/records/editorSource';

type RootParamList = {
  Welcome: undefined;
  Home: undefined;
  ChangeRoute: undefined;
  Practice: { title: string; questionIds: string[] };
  LabelDrillList: undefined;
  LabelDrill: { labelPanelId: string };
  LabelViewer: { labelPanelId: string; stem: string };
  LabelText: { labelPanelId: string };
  MockSetup: { bank: Bank } | undefined;
  MockTest: { mockTestId: string };
  Progress: undefined;
  QuestionSearch: undefined;
  CalculationPracticeList: undefined;
  /** Without `calculatorId`, the calculators are mixed. */
  CalculationPractice: { calculatorId?: CalculatorId };
  CalculatorList: undefined;
  Calculator: { calculatorId: CalculatorId };
  RecordList: undefined;
  RecordDetails: { recordId: string };
  RecordEditor: EditorSource;
  /** `recordId` exports that record alone. `holdingKey` is the result of `ChooseHolding`. */
  ExportRecords: { recordId?: string; holdingKey?: string } | undefined;
  ChooseHolding: undefined;
  CalibrationLog: undefined;
  CalibrationEntry: { entryId: string };
  /** Without `entryId`, the editor adds an entry. */
  CalibrationEditor: { entryId?: string };
  CpdLog: undefined;
  CpdEntry: { entryId: string };
  /** Without `entryId`, the editor adds an entry. */
  CpdEditor: { entryId?: string };
  CpdScheme: undefined;
  Checklist: { kind: ChecklistKind };
  ChecklistHistory: { kind: ChecklistKind };
  ReferenceCardList: undefined;
  ReferenceCard: { cardId: string };
  Backup: undefined;
  Restore: undefined;
  Paywall: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export const RootStack = createNativeStackNavigator<RootParamList>();

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
