import Big from 'big.js';

import { convertToBaseUnit, getBaseUnit } from '../amounts';
import type { CalculatorId } from './calculatorIds';
import type { TankMixCalculation, TankMixInputs } from './tankMix';
import type { RecordPrefill } from '../records/applicationRecord';

/** Limits the relative rounding error to 0.005%. */
const SIGNIFICANT_DIGIT_COUNT = 5;

/** Values for a calculator's inputs. An `undefined` value clears its input; an absent key leaves it as it is. */
export type CalculatorPrefill = Partial<
  Record<'collectedMl' | 'timeSec' | 'outputLMin' | 'speedKmh' | 'swathM' | 'volumeLHa', number>
>;

interface ResultTarget {
  sourceId: CalculatorId;
  targetId: CalculatorId;
  inputName: keyof CalculatorPrefill;
}

const RESULT_TARGETS: ResultTarget[] = [
  { sourceId: 'forwardSpeed', targetId: 'applicationVolume', inputName: 'speedKmh' },
  { sourceId: 'nozzleOutput', targetId: 'applicationVolume', inputName: 'outputLMin' },
  { sourceId: 'applicationVolume', targetId: 'waterForArea', inputName: 'volumeLHa' },
  { sourceId: 'applicationVolume', targetId: 'productPerTank', inputName: 'volumeLHa' },
  { sourceId: 'applicationVolume', targetId: 'tankMix', inputName: 'volumeLHa' },
];

/** Returns the inputs of other calculators that take the result of `sourceId`. */
export function getResultTargets(sourceId: CalculatorId): ResultTarget[] {
  return RESULT_TARGETS.filter((target) => target.sourceId === sourceId);
}

/** Shortens a calculated value, which can be a recurring decimal, for use in an input. */
export function roundPrefillValue(value: number): number {
  return new Big(value).prec(SIGNIFICANT_DIGIT_COUNT, Big.roundHalfUp).toNumber();
}

/** The record's area is the job area if `inputs` has one, else the area that one fill covers. */
export function createRecordPrefill(inputs: TankMixInputs, { tanks }: TankMixCalculation): RecordPrefill {
  return {
    areaHa: inputs.areaHa ?? roundPrefillValue(tanks[0].area.value),
    waterVolLHa: inputs.volumeLHa,
    products: inputs.products.map(({ name = '', dosePerHa, doseUnit }) => ({
      product: name,
      dosePerHa: convertToBaseUnit(dosePerHa, doseUnit),
      doseUnit: getBaseUnit(doseUnit),
      typedDoseUnit: doseUnit,
    })),
  };
}
