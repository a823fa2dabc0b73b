import type { Tone } from '@/src/themes/colors';
import type { NozzleColor } from '@/src/themes/nozzleColors';

import type { PictogramId } from './pictogram';
import type { Citation } from './question';

export const LIST_MARKERS = ['number', 'tick', 'cross'] as const;
export const DIAGRAM_IDS = ['bufferZone', 'knapsackBuffer', 'store', 'tripleRinse'] as const;
export const SPRAY_PATTERNS = ['deflector', 'evenFan', 'flatFan', 'hollowCone', 'fullCone'] as const;

export type ListMarker = (typeof LIST_MARKERS)[number];
export type DiagramId = (typeof DIAGRAM_IDS)[number];
export type SprayPattern = (typeof SPRAY_PATTERNS)[number];

export type LegendSymbol =
  | { icon: string; tone?: Tone }
  | { pictogramId: PictogramId }
  | { nozzleColor: NozzleColor }
  | { sprayPattern: SprayPattern };

export interface LegendItem {
  symbol: LegendSymbol;
  title: string;
  text: string;
  detail?: string;
}

export interface PhoneContact {
  /** As displayed, with spaces. */
  phoneNumber: string;
  description: string;
  isEmergency?: boolean;
}

export type ReferenceBlock =
  | { type: 'paragraph'; text: string }
  | { type: 'notice'; tone: Tone; title: string; message?: string }
  | { type: 'list'; marker: ListMarker; items: string[] }
  | { type: 'table'; columns: string[]; rows: string[][] }
  | { type: 'legend'; items: LegendItem[] }
  | { type: 'diagram'; diagramId: DiagramId; caption: string }
  | ({ type: 'call' } & PhoneContact);

export interface ReferenceSection {
  title: string;
  blocks: ReferenceBlock[];
}

export interface ReferenceCitation extends Citation {
  /** The part of the card that the source supports. */
  subject: string;
}

export interface GlossaryEntry {
  term: string;
  definition: string;
}

interface BaseCard {
  id: string;
  title: string;
  summary: string;
  /** A Material Community Icons name. */
  icon: string;
  citations: ReferenceCitation[];
}

export interface GuideCard extends BaseCard {
  type: 'guide';
  /** Shown above `sections`, with no heading. */
  leadBlocks: ReferenceBlock[];
  sections: ReferenceSection[];
  /** Shows one section at a time, so that the start of each is reached without scrolling. */
  hasSectionPicker?: boolean;
}

export interface GlossaryCard extends BaseCard {
  type: 'glossary';
  /** In alphabetical order of `term`. */
  entries: GlossaryEntry[];
}

export type ReferenceCard = GuideCard | GlossaryCard;
