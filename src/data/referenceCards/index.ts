import type { ReferenceCard } from '@/src/models/content/referenceCard';
import type { StudyRoute } from '@/src/models/profile';

import bufferZones from './buffer-zones.json';
import disposal from './disposal.json';
import emergency from './emergency.json';
import glossary from './glossary.json';
import lerap from './lerap.json';
import nozzles from './nozzles.json';
import pictograms from './pictograms.json';
import ppe from './ppe.json';
import rinsing from './rinsing.json';
import rodenticides from './rodenticides.json';
import storage from './storage.json';
import wind from './wind.json';

// JSON imports widen literal types to `string`. The content check validates each file against the schema.
export const referenceCards = [
  emergency,
  pictograms,
  ppe,
  wind,
  bufferZones,
  lerap,
  nozzles,
  rinsing,
  disposal,
  storage,
  rodenticides,
  glossary,
] as readonly ReferenceCard[];

/** Returns every card. The rodenticide route lists its own card second, after the emergency card. */
export function getRouteReferenceCards(route: StudyRoute): readonly ReferenceCard[] {
  const leadingIds = route === 'rodent' ? [emergency.id, rodenticides.id] : [];
  return [
    ...leadingIds.map(getReferenceCard),
    ...referenceCards.filter(({ id }) => !leadingIds.includes(id)),
  ];
}

/** Returns the card with `cardId`, and throws if there is none. */
export function getReferenceCard(cardId: string): ReferenceCard {
  const card = referenceCards.find(({ id }) => id === cardId);
  if (!card) {
    throw new Error(`Unknown cardId "${cardId}".`);
  }
  return card;
}
