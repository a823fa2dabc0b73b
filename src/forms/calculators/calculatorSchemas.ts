import { z } from 'zod';

import { type AreaUnit, convertToBaseUnit, type ProductUnit } from '@/src/models/amounts';
import {
  calculateApplicationVolume,
  calculateForwardSpeed,
  calculateNozzleOutput,
  calculateProductForArea,
  calculateProductForDilution,
  calculateProductPerTank,
  calculateTankMix,
  calculateWaterForArea,
  type Calculation,
  type CalculatorId,
} from '@/src/models/calculators';
import type { AreaInputs, Dose } from '@/src/models/calculators/areaAmounts';
import { isHighDose } from '@/src/models/calculators/concentration';
import { createRecordPrefill } from '@/src/models/calculators/prefill';
import { groupTankMixResults, type ResultGroup } from '@/src/models/calculators/resultGroups';
import { MAX_PRODUCT_NAME_LENGTH, type RecordPrefill } from '@/src/models/records/applicationRecord';

import { checkConcentration } from '../checkConcentration';
import {
  createNumberRule,
  createOptionalQuantityRule,
  createQuantityRule,
  type Quantity,
} from '../numberRules';
import { createOptionalTextRule } from '../textRules';
import { CALCULATOR_FIELDS } from './calculatorFields';
import type { CalculatorFormValues } from './calculatorFormValues';

export interface CalculatorOutput {
  calculation: Calculation;
  resultGroups: ResultGroup[];
  hasHighDose?: boolean;
  recordPrefill?: RecordPrefill;
}

const distanceM = createNumberRule(CALCULATOR_FIELDS.distanceM.range);
const collectedMl = createNumberRule(CALCULATOR_FIELDS.collectedMl.range);
const timeSec = createNumberRule(CALCULATOR_FIELDS.timeSec.range);
const outputLMin = createNumberRule(CALCULATOR_FIELDS.outputLMin.range);
const speedKmh = createNumberRule(CALCULATOR_FIELDS.speedKmh.range);
const swathM = createNumberRule(CALCULATOR_FIELDS.swathM.range);
const dose = createQuantityRule(CALCULATOR_FIELDS.dose.range);
const dilutionProduct = createQuantityRule(CALCULATOR_FIELDS.dilutionProduct.range);
const dilutionWaterL = createNumberRule(CALCULATOR_FIELDS.dilutionWaterL.range);
const fillL = createNumberRule(CALCULATOR_FIELDS.fillL.range);
const volumeLHa = createNumberRule(CALCULATOR_FIELDS.volumeLHa.range);
const area = createQuantityRule(CALCULATOR_FIELDS.area.range);
const jobArea = createOptionalQuantityRule(CALCULATOR_FIELDS.jobArea.range);
const products = z.array(z.object({ name: createOptionalTextRule(MAX_PRODUCT_NAME_LENGTH), dose }));

function toAreaInputs({ value, unit }: Quantity<AreaUnit>): AreaInputs {
  return { areaHa: convertToBaseUnit(value, unit), areaUnit: unit };
}

function toDose({ value, unit }: Quantity<ProductUnit>): Dose {
  return { dosePerHa: value, doseUnit: unit };
}

function toOutput(calculation: Calculation): CalculatorOutput {
  return { calculation, resultGroups: [{ title: 'Result', results: calculation.results }] };
}

const dosePerTankSchema = z
  .object({ doseBasis: z.literal('perHectare'), dose, fillL, volumeLHa })
  .transform((inputs, context) => {
    checkConcentration([inputs.dose], inputs.volumeLHa, context, () => ['dose']);
    const calculation = calculateProductPerTank({
      ...toDose(inputs.dose),
      tankL: inputs.fillL,
      volumeLHa: inputs.volumeLHa,
    });
    return { ...toOutput(calculation), hasHighDose: isHighDose(inputs.dose) };
  });

const dilutionPerTankSchema = z
  .object({ doseBasis: z.literal('dilution'), dilutionProduct, dilutionWaterL, fillL })
  .transform(({ dilutionProduct: product, dilutionWaterL: waterL, fillL: tankL }, context) => {
    checkConcentration([product], waterL, context, () => ['dilutionProduct']);
    return toOutput(
      calculateProductForDilution({ productAmount: product.value, productUnit: product.unit, waterL, tankL }),
    );
  });

const tankMixSchema = z.object({ fillL, volumeLHa, jobArea, products }).transform((values, context) => {
  const doses = values.products.map((product) => product.dose);
  checkConcentration(doses, values.volumeLHa, context, (index) => ['products', index, 'dose']);
  const inputs = {
    fillL: values.fillL,
    volumeLHa: values.volumeLHa,
    products: values.products.map((product) => ({ name: product.name, ...toDose(product.dose) })),
    ...(values.jobArea && toAreaInputs(values.jobArea)),
  };
  const calculation = calculateTankMix(inputs);
  return {
    calculation,
    resultGroups: groupTankMixResults(calculation),
    hasHighDose: doses.some(isHighDose),
    recordPrefill: createRecordPrefill(inputs, calculation),
  };
});

/** Each schema validates its calculator's fields, ignores the others, and outputs the calculation. */
export const CALCULATOR_SCHEMAS: Record<
  CalculatorId,
  z.ZodType<CalculatorOutput, Partial<CalculatorFormValues>>
> = {
  forwardSpeed: z.object({ distanceM, timeSec }).transform(calculateForwardSpeed).transform(toOutput),
  nozzleOutput: z.object({ collectedMl, timeSec }).transform(calculateNozzleOutput).transform(toOutput),
  applicationVolume: z
    .object({ outputLMin, speedKmh, swathM })
    .transform(calculateApplicationVolume)
    .transform(toOutput),
  waterForArea: z
    .object({ volumeLHa, area })
    .transform((inputs) =>
      calculateWaterForArea({ volumeLHa: inputs.volumeLHa, ...toAreaInputs(inputs.area) }),
    )
    .transform(toOutput),
  productForArea: z.object({ dose, area }).transform((inputs) => ({
    ...toOutput(calculateProductForArea({ ...toDose(inputs.dose), ...toAreaInputs(inputs.area) })),
    hasHighDose: isHighDose(inputs.dose),
  })),
  productPerTank: z.discriminatedUnion('doseBasis', [dosePerTankSchema, dilutionPerTankSchema]),
  tankMix: tankMixSchema,
};
