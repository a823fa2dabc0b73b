import { RecordDetailsScreen } from './RecordDetailsScreen';
import { RecordEditorScreen } from './RecordEditorScreen';
import { RecordListScreen } from './RecordListScreen';
import { RootStack } from '../navigation/rootStack';

export const recordScreens = (
  <RootStack.Group>
    <RootStack.Screen
      name="RecordList"
      component={RecordListScreen}
      options={{ title: 'Application records' }}
    />
    <RootStack.Screen name="RecordDetails" component={RecordDetailsScreen} options={{ title: 'Record' }} />
    <RootStack.Screen name="RecordEditor" component={RecordEditorScreen} options={{ title: 'Record' }} />
  </RootStack.Group>
);
