/** In the order of a job: calibrate the sprayer, then work out the amounts. */
export const CALCULATOR_IDS = [
  'forwardSpeed',
  'nozzleOutput',
  'applicationVolume',
  'waterForArea',
  'productForArea',
  'productPerTank',
  'tankMix',
] as const;

export type CalculatorId = (typeof CALCULATOR_IDS)[number];

export const CALCULATOR_TITLES: Record<CalculatorId, string> = {
  forwardSpeed: 'Forward speed',
  nozzleOutput: 'Nozzle output',
  applicationVolume: 'Application volume',
  waterForArea: 'Water for an area',
  productForArea: 'Product for an area',
  productPerTank: 'Product per tank',
  tankMix: 'Tank mix',
};
