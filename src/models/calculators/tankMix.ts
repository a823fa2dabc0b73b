import Big from 'big.js';

import {
  type AreaInputs,
  deriveHectares,
  deriveProductForArea,
  deriveWaterForArea,
  type Dose,
} from './areaAmounts';
import type { Calculation, CalculationResult } from './calculation';
import { deriveProductPerTank } from './tankAmounts';
import { createConstant, createTerm, type Term, Working } from './Working';

interface TankMixProduct extends Dose {
  name?: string;
}

/** With `areaHa`, the calculation plans the tanks for the whole job. */
export interface TankMixInputs extends Partial<AreaInputs> {
  fillL: number;
  volumeLHa: number;
  products: TankMixProduct[];
}

/** A quantity of spray: one tank, or the whole job. */
export interface Mix {
  /** One result per product, in input order. */
  products: CalculationResult[];
  volume: CalculationResult;
  area: CalculationResult;
}

export interface Tank extends Mix {
  /** 'tank' is the single fill of a calculation with no job area. */
  kind: 'tank' | 'full tank' | 'part tank';
  /** The number of identical tanks to mix. The amounts are per tank. */
  tankCount: number;
}

interface TankPlan {
  tanks: Tank[];
  /** Present if the job takes more than one tank. */
  jobTotal?: Mix;
}

export type TankMixCalculation = Calculation & TankPlan;

function getProductName({ name }: TankMixProduct, index: number): string {
  return name || `Product ${index + 1}`;
}

function deriveTank(
  working: Working,
  { products, volumeLHa }: TankMixInputs,
  fill: Term<'L'>,
  kind: Tank['kind'],
  tankCount = 1,
): Tank {
  const productResults = products.map((product, index) => {
    const name = getProductName(product, index);
    const amount = deriveProductPerTank(working, `${name} per ${kind}`, { ...product, volumeLHa }, fill);
    return working.addAmountResult(name, amount);
  });
  const volume = working.addAmountResult('Spray mix', fill);
  const area = working.addStep(`Area per ${kind}`, [fill, '÷', createTerm(volumeLHa, 'L/ha')], 'ha');
  return {
    kind,
    tankCount,
    products: productResults,
    volume,
    area: working.addAmountResult('Area covered', area),
  };
}

/** Divides the job's volume, not its area: the area per tank can be a recurring decimal. */
function deriveJobTanks(working: Working, inputs: TankMixInputs, jobVolume: Term<'L'>): Tank[] {
  const fill = createTerm(inputs.fillL, 'L');
  if (jobVolume.value.lt(fill.value)) {
    return [deriveTank(working, inputs, jobVolume, 'part tank')];
  }
  const quotient = working.addStep('Number of tanks', [jobVolume, '÷', fill], '').value;
  const fullTankCount = quotient.round(0, Big.roundDown).toNumber();
  const fullTanks = deriveTank(working, inputs, fill, 'full tank', fullTankCount);
  if (quotient.eq(fullTankCount)) {
    return [fullTanks];
  }
  const fullVolume = working.addStep(
    'Spray mix in full tanks',
    [createConstant(fullTankCount), '×', fill],
    'L',
  );
  const partFill = working.addStep('Spray mix in the part tank', [jobVolume, '−', fullVolume], 'L');
  return [fullTanks, deriveTank(working, inputs, partFill, 'part tank')];
}

function planJob(working: Working, inputs: TankMixInputs & AreaInputs): TankPlan {
  const area = deriveHectares(working, inputs);
  const jobVolume = deriveWaterForArea(working, 'Spray mix for the job', inputs.volumeLHa, area);
  const tanks = deriveJobTanks(working, inputs, jobVolume);
  if (jobVolume.value.lte(inputs.fillL)) {
    return { tanks };
  }
  const products = inputs.products.map((product, index) => {
    const name = getProductName(product, index);
    return working.addAmountResult(name, deriveProductForArea(working, `${name} for the job`, product, area));
  });
  const volume = working.addAmountResult('Spray mix', jobVolume);
  return { tanks, jobTotal: { products, volume, area: { label: 'Area', value: inputs.areaHa, unit: 'ha' } } };
}

/** Returns the amount of each product per tank. Products are never summed: each is measured separately. */
export function calculateTankMix(inputs: TankMixInputs): TankMixCalculation {
  const { areaHa, fillL } = inputs;
  const working = new Working();
  const plan: TankPlan =
    areaHa === undefined
      ? { tanks: [deriveTank(working, inputs, createTerm(fillL, 'L'), 'tank')] }
      : planJob(working, { ...inputs, areaHa });
  const mixes = plan.jobTotal ? [...plan.tanks, plan.jobTotal] : plan.tanks;
  const results = mixes.flatMap(({ products, volume, area }) => [...products, volume, area]);
  return { ...working.toCalculation(results), ...plan };
}
