import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CalculatorId } from '@/src/models/calculators';
import type { Bank } from '@/src/models/content';

import type { CalculatorParamList } from '../calculators/calculatorParams';
import type { ExportParamList } from '../export/exportParams';
import type { LogParamList } from '../logs/logParams';
import type { RecordParamList } from '../records/recordParams';

type RootParamList = CalculatorParamList &
  ExportParamList &
  LogParamList &
  RecordParamList & {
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
