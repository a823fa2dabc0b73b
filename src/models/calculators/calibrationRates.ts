import type { RateUnit } from '../amounts';
import type { Calculation, CalculationResult } from './calculation';
import { createConstant, createTerm, type Term, Working } from './Working';

/** 10,000 m²/ha × 60 min/h ÷ 1,000 m/km. */
const APPLICATION_VOLUME_FACTOR = createConstant(600);
const KMH_PER_METRE_PER_SECOND = createConstant(3.6);
const SECONDS_PER_MINUTE = createConstant(60);

function toRateResult(label: string, { value, unit }: Term<RateUnit>): CalculationResult {
  return { label, value: value.toNumber(), unit };
}

/** km/h = m × 3.6 ÷ s */
export function calculateForwardSpeed(inputs: { distanceM: number; timeSec: number }): Calculation {
  const label = 'Forward speed';
  const working = new Working();
  const distance = createTerm(inputs.distanceM, 'm');
  const dividend = working.addStep('Distance × 3.6', [distance, '×', KMH_PER_METRE_PER_SECOND], '');
  const speed = working.addStep(label, [dividend, '÷', createTerm(inputs.timeSec, 's')], 'km/h');
  return working.toCalculation([toRateResult(label, speed)]);
}

/** L/min = mL ÷ 1000 × 60 ÷ s */
export function calculateNozzleOutput(inputs: { collectedMl: number; timeSec: number }): Calculation {
  const label = 'Nozzle output';
  const working = new Working();
  const collected = working.convertAmount('Water collected', createTerm(inputs.collectedMl, 'mL'), 'L');
  const dividend = working.addStep('Water collected × 60', [collected, '×', SECONDS_PER_MINUTE], '');
  const output = working.addStep(label, [dividend, '÷', createTerm(inputs.timeSec, 's')], 'L/min');
  return working.toCalculation([toRateResult(label, output)]);
}

/** L/ha = L/min × 600 ÷ (km/h × m) */
export function calculateApplicationVolume(inputs: {
  outputLMin: number;
  speedKmh: number;
  swathM: number;
}): Calculation {
  const label = 'Application volume';
  const working = new Working();
  const output = createTerm(inputs.outputLMin, 'L/min');
  const speed = createTerm(inputs.speedKmh, 'km/h');
  const dividend = working.addStep('Output × 600', [output, '×', APPLICATION_VOLUME_FACTOR], '');
  const divisor = working.addStep('Speed × swath', [speed, '×', createTerm(inputs.swathM, 'm')], '');
  const volume = working.addStep(label, [dividend, '÷', divisor], 'L/ha');
  return working.toCalculation([toRateResult(label, volume)]);
}
