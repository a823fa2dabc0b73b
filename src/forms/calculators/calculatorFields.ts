import type { ProductUnit } from '@/src/models/amounts';
import { MAX_PRODUCT_COUNT } from '@/src/models/records/applicationRecord';

import type { NumberRange, QuantityRange } from '../numberRules';
import {
  APPLICATION_VOLUME_RANGE,
  AREA_RANGE,
  COLLECTED_VOLUME_RANGE,
  DOSE_RANGE,
  DURATION_RANGE,
  SPEED_RANGE,
  SWATH_RANGE,
} from '../ranges';

const DISTANCE_RANGE: NumberRange = { min: 1, max: 10_000, unit: 'm' };
const SPRAY_VOLUME_RANGE: NumberRange = { min: 0.1, max: 20_000, unit: 'L' };
const DILUTION_PRODUCT_RANGE: QuantityRange<ProductUnit> = {
  min: 0.00001,
  max: 1000,
  units: DOSE_RANGE.units,
};

const PRODUCT_UNIT_HINT = 'L or mL for a liquid, kg or g for a solid';

/** The number fields, in the order in which every calculator shows them. */
export const CALCULATOR_FIELDS = {
  distanceM: { label: 'Distance', hint: 'Walked at your spraying pace', range: DISTANCE_RANGE },
  collectedMl: {
    label: 'Water collected',
    hint: 'From one nozzle at working pressure',
    range: COLLECTED_VOLUME_RANGE,
  },
  timeSec: { label: 'Time', hint: 'In seconds: 1 min 30 s is 90', range: DURATION_RANGE },
  outputLMin: { label: 'Nozzle output', range: { min: 0.001, max: 100, unit: 'L/min' } },
  speedKmh: { label: 'Forward speed', range: SPEED_RANGE },
  swathM: { label: 'Swath width', hint: 'The width one nozzle covers', range: SWATH_RANGE },
  dose: { label: 'Dose', hint: PRODUCT_UNIT_HINT, range: DOSE_RANGE },
  dilutionProduct: {
    label: 'Product on the label',
    hint: 'The 60 mL of “60 mL in 10 L”',
    range: DILUTION_PRODUCT_RANGE,
  },
  dilutionWaterL: {
    label: 'Water on the label',
    hint: 'The 10 L of “60 mL in 10 L”',
    range: SPRAY_VOLUME_RANGE,
  },
  fillL: { label: 'Tank fill', hint: 'Litres of spray in one tank', range: SPRAY_VOLUME_RANGE },
  volumeLHa: { label: 'Application volume', hint: 'From your calibration', range: APPLICATION_VOLUME_RANGE },
  area: { label: 'Area', range: AREA_RANGE },
  jobArea: { label: 'Area (optional)', hint: 'To plan the tanks for the whole job', range: AREA_RANGE },
};

export type CalculatorFieldName = keyof typeof CALCULATOR_FIELDS;

export function getProductLabels(index: number): { name: string; dose: string } {
  return { name: `Product ${index + 1} name (optional)`, dose: `Product ${index + 1} dose` };
}

/** The label of every field by its path in the form values. */
export const CALCULATOR_FIELD_LABELS: Record<string, string> = Object.fromEntries([
  ...Object.entries(CALCULATOR_FIELDS).map(([name, { label }]) => [name, label]),
  ...Array.from({ length: MAX_PRODUCT_COUNT }).flatMap((_, index) =>
    Object.entries(getProductLabels(index)).map(([name, label]) => [`products.${index}.${name}`, label]),
  ),
]);
