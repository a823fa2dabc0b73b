import { getChecklist } from '@/src/data/checklists';

import { CalibrationEditorScreen } from './calibration/CalibrationEditorScreen';
import { CalibrationEntryScreen } from './calibration/CalibrationEntryScreen';
import { CalibrationLogScreen } from './calibration/CalibrationLogScreen';
import { ChecklistHistoryScreen } from './checklists/ChecklistHistoryScreen';
import { ChecklistScreen } from './checklists/ChecklistScreen';
import { CpdEditorScreen } from './cpd/CpdEditorScreen';
import { CpdEntryScreen } from './cpd/CpdEntryScreen';
import { CpdLogScreen } from './cpd/CpdLogScreen';
import { CpdSchemeScreen } from './cpd/CpdSchemeScreen';
import { RootStack } from '../navigation/rootStack';

/** The CPD screens have no `FeatureGuard`, because entries stay readable and editable after a lapse. */
export const logScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="CalibrationLog"
      component={CalibrationLogScreen}
      options={{ title: 'Calibration log' }}
    />
    <RootStack.Screen
      name="CalibrationEntry"
      component={CalibrationEntryScreen}
      options={{ title: 'Calibration' }}
    />
    <RootStack.Screen
      name="CalibrationEditor"
      component={CalibrationEditorScreen}
      options={({ route }) => ({ title: route.params.entryId ? 'Edit calibration' : 'New calibration' })}
    />
    <RootStack.Screen name="CpdLog" component={CpdLogScreen} options={{ title: 'CPD log' }} />
    <RootStack.Screen name="CpdEntry" component={CpdEntryScreen} options={{ title: 'CPD entry' }} />
    <RootStack.Screen
      name="CpdEditor"
      component={CpdEditorScreen}
      options={({ route }) => ({ title: route.params.entryId ? 'Edit CPD entry' : 'New CPD entry' })}
    />
    <RootStack.Screen name="CpdScheme" component={CpdSchemeScreen} options={{ title: 'Your scheme' }} />
    <RootStack.Screen
      name="Checklist"
      component={ChecklistScreen}
      options={({ route }) => ({ title: getChecklist(route.params.kind).title })}
    />
    <RootStack.Screen
      name="ChecklistHistory"
      component={ChecklistHistoryScreen}
      options={({ route }) => ({ title: `${getChecklist(route.params.kind).title} history` })}
    />
  </RootStack.Group>
);
