import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';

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
    ReferenceCardList: undefined;
    ReferenceCard: { cardId: string };
    Paywall: undefined;
    Terms: undefined;
    Privacy: undefined;
  };

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export const RootStack = createNativeStackNavigator<RootParamList>();

export function useRootNavigation(): NativeStackNavigationProp<RootParamList> {
  return useNavigation();
}
