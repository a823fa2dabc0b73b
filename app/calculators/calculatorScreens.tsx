import { CALCULATOR_TITLES } from '@/src/models/calculators';

import { CalculatorListScreen } from './CalculatorListScreen';
import { CalculatorScreen } from './CalculatorScreen';
import { FeatureGuard } from '../navigation/FeatureGuard';
import { RootStack } from '../navigation/rootStack';

export const calculatorScreens = (
  <RootStack.Group
    screenLayout={({ children }) => <FeatureGuard feature="calculators">{children}</FeatureGuard>}
  >
    <RootStack.Screen
      name="CalculatorList"
      component={CalculatorListScreen}
      options={{ title: 'Spray calculators' }}
    />
    <RootStack.Screen
      name="Calculator"
      component={CalculatorScreen}
      // Sending a result on pushes the next calculator, so Back returns to the first.
      getId={({ params }) => params.calculatorId}
      options={({ route }) => ({ title: CALCULATOR_TITLES[route.params.calculatorId] })}
    />
  </RootStack.Group>
);
