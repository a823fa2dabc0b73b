import type { PictogramId } from './pictogram';
import type { Bank } from './question';

export const FICTIONAL_LABEL_NOTICE = 'Fictional label for training';

export const SIGNAL_WORDS = ['Danger', 'Warning'] as const;
export const LABEL_SECTION_ROLES = [
  'product',
  'hazards',
  'conditions',
  'precautions',
  'directions',
  'supplier',
] as const;
export const LABEL_LAYOUTS = ['banner', 'sidebar', 'split', 'booklet'] as const;
export const LABEL_ARTWORKS = ['cereal', 'grass', 'leaves', 'furrows', 'paving'] as const;

export type LabelSectionRole = (typeof LABEL_SECTION_ROLES)[number];
export type LabelLayout = (typeof LABEL_LAYOUTS)[number];
export type LabelArtwork = (typeof LABEL_ARTWORKS)[number];

export type LabelBlock =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string; isBold?: boolean }
  | { type: 'list'; items: string[] }
  | { type: 'table'; columns: string[]; rows: string[][] }
  | { type: 'pictograms'; pictogramIds: PictogramId[]; signalWord: (typeof SIGNAL_WORDS)[number] };

export interface LabelSection {
  /** Selects the section's position and style in the rendered image. */
  role: LabelSectionRole;
  title: string;
  blocks: LabelBlock[];
}

/** Input to `scripts/labels/` only. Colours are `#rrggbb`. */
interface LabelAppearance {
  layout: LabelLayout;
  artwork: LabelArtwork;
  primaryColor: string;
  accentColor: string;
  tintColor: string;
}

export interface LabelPanel {
  id: string;
  bank: Bank;
  tradeName: string;
  productType: string;
  /** As printed, with its prefix: "MAPP T4172". */
  authorisationNumber: string;
  netContents: string;
  /** Image width in pixels. */
  width: number;
  /** Image height in pixels. */
  height: number;
  appearance: LabelAppearance;
  /** One section per role, in reading order. */
  sections: LabelSection[];
}
