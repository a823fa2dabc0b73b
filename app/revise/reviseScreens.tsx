import { getLabelPanel } from '@/src/data/labelPanels';

import { ProgressScreen } from './ProgressScreen';
import { QuestionSearchScreen } from './QuestionSearchScreen';
import { LabelDrillListScreen } from '../labels/LabelDrillListScreen';
import { LabelDrillScreen } from '../labels/LabelDrillScreen';
import { LabelTextScreen } from '../labels/LabelTextScreen';
import { LabelViewerScreen } from '../labels/LabelViewerScreen';
import { MockSetupScreen } from '../mockTests/MockSetupScreen';
import { MockTestScreen } from '../mockTests/MockTestScreen';
import { FeatureGuard } from '../navigation/FeatureGuard';
import { RootStack } from '../navigation/rootStack';
import { CalculationPracticeListScreen } from '../practice/CalculationPracticeListScreen';
import { CalculationPracticeScreen } from '../practice/CalculationPracticeScreen';
import { PracticeScreen } from '../practice/PracticeScreen';

export const reviseScreens = (
  <>
    <RootStack.Screen
      name="Practice"
      component={PracticeScreen}
      options={({ route }) => ({ title: route.params.title })}
    />
    <RootStack.Screen name="MockSetup" component={MockSetupScreen} options={{ title: 'Mock test' }} />
    <RootStack.Screen name="MockTest" component={MockTestScreen} />
    <RootStack.Screen name="Progress" component={ProgressScreen} options={{ title: 'Progress' }} />
    <RootStack.Screen name="QuestionSearch" component={QuestionSearchScreen} options={{ title: 'Search' }} />
    <RootStack.Screen
      name="LabelDrillList"
      component={LabelDrillListScreen}
      options={{ title: 'Label drills' }}
    />
    <RootStack.Screen name="LabelText" component={LabelTextScreen} options={{ title: 'Label as text' }} />
    {/* From iOS 26 the back swipe starts anywhere on the screen by default, which conflicts with panning. */}
    <RootStack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <RootStack.Screen name="LabelDrill" component={LabelDrillScreen} options={{ title: 'Label drill' }} />
      <RootStack.Screen
        name="LabelViewer"
        component={LabelViewerScreen}
        options={({ route }) => ({ title: getLabelPanel(route.params.labelPanelId).tradeName })}
      />
    </RootStack.Group>
    <RootStack.Group
      screenOptions={{ title: 'Calculation practice' }}
      screenLayout={({ children }) => <FeatureGuard feature="calculationPractice">{children}</FeatureGuard>}
    >
      <RootStack.Screen name="CalculationPracticeList" component={CalculationPracticeListScreen} />
      <RootStack.Screen name="CalculationPractice" component={CalculationPracticeScreen} />
    </RootStack.Group>
  </>
);
