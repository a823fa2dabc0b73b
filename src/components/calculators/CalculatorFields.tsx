import type { ReactElement } from 'react';

import type { CalculatorId } from '@/src/models/calculators';

import { CalculatorFieldList } from './CalculatorFieldList';
import { ProductPerTankFields } from './ProductPerTankFields';
import { TankMixFields } from './TankMixFields';

const FIELD_ELEMENTS: Record<CalculatorId, ReactElement> = {
  forwardSpeed: <CalculatorFieldList names={['distanceM', 'timeSec']} />,
  nozzleOutput: <CalculatorFieldList names={['collectedMl', 'timeSec']} />,
  applicationVolume: <CalculatorFieldList names={['outputLMin', 'speedKmh', 'swathM']} />,
  waterForArea: <CalculatorFieldList names={['volumeLHa', 'area']} />,
  productForArea: <CalculatorFieldList names={['dose', 'area']} />,
  productPerTank: <ProductPerTankFields />,
  tankMix: <TankMixFields />,
};

export function CalculatorFields({ calculatorId }: { calculatorId: CalculatorId }): ReactElement {
  return FIELD_ELEMENTS[calculatorId];
}
