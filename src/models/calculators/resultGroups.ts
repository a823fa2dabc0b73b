import { formatAmount } from '../amounts';
import type { CalculationResult } from './calculation';
import type { Mix, Tank, TankMixCalculation } from './tankMix';

/** A smaller fraction of the job is within the rounding error of a prefilled application volume. */
const MIN_PART_TANK_FRACTION = 0.0001;

/** Results that are displayed together. */
export interface ResultGroup {
  title: string;
  results: CalculationResult[];
  note?: string;
  /** Marks amounts that span several tanks, which must not be mistaken for amounts to measure out. */
  isJobTotal?: boolean;
}

export function formatResult({ value, unit }: CalculationResult): string {
  return formatAmount(value, unit);
}

function getTankTitle({ kind, tankCount }: Tank, index: number): string {
  switch (kind) {
    case 'tank':
      return 'In the tank';
    case 'full tank':
      return tankCount === 1 ? '1 full tank' : `${tankCount} full tanks, each with`;
    case 'part tank':
      return index === 0 ? '1 part tank' : 'Then 1 part tank';
  }
}

function createTankGroup(tank: Tank, index: number): ResultGroup {
  return {
    title: getTankTitle(tank, index),
    results: tank.products,
    note: `Make up to ${formatResult(tank.volume)} with water.\nCovers ${formatResult(tank.area)}.`,
  };
}

function createJobTotalGroup({ products, volume, area }: Mix): ResultGroup {
  return {
    title: 'Total for the whole job',
    results: products,
    note: `${formatResult(volume)} of spray mix.\nCovers ${formatResult(area)}.`,
    isJobTotal: true,
  };
}

export function groupTankMixResults({ tanks, jobTotal }: TankMixCalculation): ResultGroup[] {
  if (!jobTotal) {
    return tanks.map(createTankGroup);
  }
  const minVolumeL = jobTotal.volume.value * MIN_PART_TANK_FRACTION;
  const tanksToMix = tanks.filter(({ kind, volume }) => kind === 'full tank' || volume.value >= minVolumeL);
  return [...tanksToMix.map(createTankGroup), createJobTotalGroup(jobTotal)];
}

/** Returns `groups` as plain text, for a screen reader to announce. */
export function formatResultGroups(groups: readonly ResultGroup[]): string {
  return groups
    .map(({ title, results, note = '' }) => {
      const amounts = results.map((result) => `${result.label}: ${formatResult(result)}.`);
      return [`${title}.`, ...amounts, note].join(' ').trimEnd();
    })
    .join('\n');
}
