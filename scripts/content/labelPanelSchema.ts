import { z } from 'zod';

import {
  LABEL_ARTWORKS,
  LABEL_LAYOUTS,
  LABEL_SECTION_ROLES,
  type LabelPanel,
  SIGNAL_WORDS,
} from '@/src/models/content/labelPanel';
import { PICTOGRAM_IDS } from '@/src/models/content/pictogram';
import { BANKS } from '@/src/models/content/question';

const IMAGE_WIDTH_PX = 2000;

const textSchema = z.string().min(1);
const textListSchema = z.array(textSchema).min(1);
const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

const blockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('heading'), text: textSchema }),
  z.strictObject({ type: z.literal('paragraph'), text: textSchema, isBold: z.boolean().optional() }),
  z.strictObject({ type: z.literal('list'), items: textListSchema }),
  z
    .strictObject({ type: z.literal('table'), columns: textListSchema, rows: z.array(textListSchema).min(1) })
    .refine(
      ({ columns, rows }) => rows.every((row) => row.length === columns.length),
      'Each entry of rows must have columns.length cells.',
    ),
  z.strictObject({
    type: z.literal('pictograms'),
    pictogramIds: z.array(z.enum(PICTOGRAM_IDS)).min(1),
    signalWord: z.enum(SIGNAL_WORDS),
  }),
]);

const sectionSchema = z.strictObject({
  role: z.enum(LABEL_SECTION_ROLES),
  title: textSchema,
  blocks: z.array(blockSchema).min(1),
});

export const labelPanelSchema: z.ZodType<LabelPanel> = z.strictObject({
  id: z.string().regex(/^label-\d{2}$/),
  bank: z.enum(BANKS),
  tradeName: textSchema,
  productType: textSchema,
  authorisationNumber: textSchema,
  netContents: textSchema,
  width: z.literal(IMAGE_WIDTH_PX),
  height: z.int().positive().multipleOf(2),
  appearance: z.strictObject({
    layout: z.enum(LABEL_LAYOUTS),
    artwork: z.enum(LABEL_ARTWORKS),
    primaryColor: colorSchema,
    accentColor: colorSchema,
    tintColor: colorSchema,
  }),
  sections: z
    .array(sectionSchema)
    .refine(
      (sections) => sections.map(({ role }) => role).join() === LABEL_SECTION_ROLES.join(),
      `sections must have the roles ${LABEL_SECTION_ROLES.join(', ')}, in that order.`,
    ),
});
