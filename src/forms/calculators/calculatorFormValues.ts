import type { AreaUnit, ProductUnit } from '@/src/models/amounts';
import { type CalculatorPrefill, roundPrefillValue } from '@/src/models/calculators/prefill';

import { type QuantityText, toNumberText } from '../numberRules';

interface ProductFormValues {
  name: string;
  dose: QuantityText<ProductUnit>;
}

/** The fields of all the calculators. Each calculator has its own copy, and shows and validates a subset. */
export interface CalculatorFormValues {
  distanceM: string;
  collectedMl: string;
  timeSec: string;
  outputLMin: string;
  speedKmh: string;
  swathM: string;
  doseBasis: 'perHectare' | 'dilution';
  dose: QuantityText<ProductUnit>;
  dilutionProduct: QuantityText<ProductUnit>;
  dilutionWaterL: string;
  fillL: string;
  volumeLHa: string;
  area: QuantityText<AreaUnit>;
  jobArea: QuantityText<AreaUnit>;
  products: ProductFormValues[];
}

export const EMPTY_PRODUCT_VALUES: ProductFormValues = { name: '', dose: { text: '', unit: 'L' } };

export const EMPTY_CALCULATOR_VALUES: CalculatorFormValues = {
  distanceM: '',
  collectedMl: '',
  timeSec: '',
  outputLMin: '',
  speedKmh: '',
  swathM: '',
  doseBasis: 'perHectare',
  dose: { text: '', unit: 'L' },
  dilutionProduct: { text: '', unit: 'mL' },
  dilutionWaterL: '',
  fillL: '',
  volumeLHa: '',
  area: { text: '', unit: 'm²' },
  jobArea: { text: '', unit: 'm²' },
  products: [EMPTY_PRODUCT_VALUES],
};

export function toPrefillValues(prefill: CalculatorPrefill): Partial<CalculatorFormValues> {
  const values = Object.fromEntries(
    Object.entries<number | undefined>(prefill).map(([name, value]) => [
      name,
      value === undefined ? '' : toNumberText(roundPrefillValue(value)),
    ]),
  );
  // A dilution has no application volume field, so it would hide the value.
  return 'volumeLHa' in prefill ? { ...values, doseBasis: 'perHectare' } : values;
}
