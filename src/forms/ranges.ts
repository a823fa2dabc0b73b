/** The accepted ranges of the quantities that more than one form asks for. */
import { AREA_UNITS, type AreaUnit, PRODUCT_UNITS, type ProductUnit } from '@/src/models/amounts';

import type { NumberRange, QuantityRange } from './numberRules';

export const SPEED_RANGE: NumberRange = { min: 0.5, max: 10, unit: 'km/h' };
export const SWATH_RANGE: NumberRange = { min: 0.1, max: 5, unit: 'm' };
export const APPLICATION_VOLUME_RANGE: NumberRange = { min: 0.1, max: 50_000, unit: 'L/ha' };
/** The minimum rejects litres typed as millilitres. */
export const COLLECTED_VOLUME_RANGE: NumberRange = { min: 5, max: 100_000, unit: 'mL' };
/** The minimum rejects minutes typed as seconds. */
export const DURATION_RANGE: NumberRange = { min: 5, max: 3600, unit: 's' };

export const AREA_RANGE: QuantityRange<AreaUnit> = { min: 0.001, max: 1000, units: AREA_UNITS };
export const DOSE_RANGE: QuantityRange<ProductUnit> = {
  min: 0.0001,
  max: 5000,
  units: PRODUCT_UNITS,
  unitSuffix: '/ha',
};
