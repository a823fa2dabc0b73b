import { z } from 'zod';

import { cpdSchemeSchema, type CpdSchemeSettings } from '@/src/models/logs/cpdScheme';

import { createOptionalNumberRule, toNumberText } from '../numberRules';
import { createOptionalTextRule } from '../textRules';
import { POINTS_RANGE } from './cpdForm';

export const CPD_SCHEME_LABELS = {
  name: 'Scheme name',
  pointsTarget: 'Yearly target',
  startMonth: 'Scheme year starts in',
};

export const cpdSchemeFormSchema = z.object({
  name: createOptionalTextRule(),
  pointsTarget: createOptionalNumberRule(POINTS_RANGE),
  startMonth: cpdSchemeSchema.shape.startMonth,
});

export function toCpdSchemeInput(scheme: CpdSchemeSettings): z.input<typeof cpdSchemeFormSchema> {
  return {
    name: scheme.name ?? '',
    pointsTarget: toNumberText(scheme.pointsTarget),
    startMonth: scheme.startMonth,
  };
}
