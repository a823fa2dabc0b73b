import { ChooseHoldingScreen } from './ChooseHoldingScreen';
import { ExportRecordsScreen } from './ExportRecordsScreen';
import { RootStack } from '../navigation/rootStack';

export const exportScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="ExportRecords"
      component={ExportRecordsScreen}
      options={({ route }) => ({ title: route.params?.recordId ? 'Export record' : 'Export records' })}
    />
    <RootStack.Screen
      name="ChooseHolding"
      component={ChooseHoldingScreen}
      options={{ title: 'Choose a holding' }}
    />
  </RootStack.Group>
);
