import { z } from 'zod';

import type { Bank } from './content/question';
import { instantSchema } from './dates';

export const STUDY_ROUTES = ['pa1', 'pa6a', 'both', 'rodent'] as const;
export type StudyRoute = (typeof STUDY_ROUTES)[number];

export const profileSchema = z.object({ route: z.enum(STUDY_ROUTES), createdAt: instantSchema });
export type Profile = z.infer<typeof profileSchema>;

interface StudyRouteDefinition {
  title: string;
  description: string;
  banks: readonly Bank[];
}

export const STUDY_ROUTE_DEFINITIONS: Record<StudyRoute, StudyRouteDefinition> = {
  pa1: { title: 'PA1', description: 'The pesticide foundation module', banks: ['pa1'] },
  pa6a: { title: 'PA6A', description: 'Knapsack and hand-held sprayers', banks: ['pa6a'] },
  both: { title: 'Both', description: 'PA1 and PA6A together', banks: ['pa1', 'pa6a'] },
  rodent: { title: 'Rodenticide', description: 'Professional rat and mouse baits', banks: ['rodent'] },
};
