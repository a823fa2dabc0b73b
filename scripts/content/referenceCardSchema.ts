import { z } from 'zod';

import { PICTOGRAM_IDS } from '@/src/models/content/pictogram';
import {
  DIAGRAM_IDS,
  LIST_MARKERS,
  type ReferenceCard,
  SPRAY_PATTERNS,
} from '@/src/models/content/referenceCard';
import { type NozzleColor, nozzleColors } from '@/src/themes/nozzleColors';

const MIN_GLOSSARY_ENTRY_COUNT = 60;
/** A third column would break words on a 320 dp screen. */
const TABLE_COLUMN_COUNT = 2;
/** A three-digit service number, or a national number of 10 or 11 digits with optional spaces. */
const PHONE_NUMBER_PATTERN = /^(\d{3}|0( ?\d){9,10})$/;

const textSchema = z.string().min(1);
const toneSchema = z.enum(['info', 'success', 'warning', 'error']);
const tableRowSchema = z.array(textSchema).length(TABLE_COLUMN_COUNT);

const legendItemSchema = z.strictObject({
  symbol: z.union([
    z.strictObject({ icon: textSchema, tone: toneSchema.optional() }),
    z.strictObject({ pictogramId: z.enum(PICTOGRAM_IDS) }),
    z.strictObject({ nozzleColor: z.enum(Object.keys(nozzleColors) as NozzleColor[]) }),
    z.strictObject({ sprayPattern: z.enum(SPRAY_PATTERNS) }),
  ]),
  title: textSchema,
  text: textSchema,
  detail: textSchema.optional(),
});

const blockSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('paragraph'), text: textSchema }),
  z.strictObject({
    type: z.literal('notice'),
    tone: toneSchema,
    title: textSchema,
    message: textSchema.optional(),
  }),
  z.strictObject({
    type: z.literal('list'),
    marker: z.enum(LIST_MARKERS),
    items: z.array(textSchema).min(1),
  }),
  z.strictObject({ type: z.literal('table'), columns: tableRowSchema, rows: z.array(tableRowSchema).min(1) }),
  z.strictObject({ type: z.literal('legend'), items: z.array(legendItemSchema).min(1) }),
  z.strictObject({ type: z.literal('diagram'), diagramId: z.enum(DIAGRAM_IDS), caption: textSchema }),
  z.strictObject({
    type: z.literal('call'),
    phoneNumber: z.string().regex(PHONE_NUMBER_PATTERN),
    description: textSchema,
    isEmergency: z.boolean().optional(),
  }),
]);

const citationSchema = z.strictObject({
  subject: textSchema,
  sourceId: textSchema,
  sourceSection: textSchema.optional(),
  isSourceChecked: z.boolean(),
});

const baseCardSchema = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  title: textSchema,
  summary: textSchema,
  icon: textSchema,
  citations: z.array(citationSchema).min(1),
});

export const referenceCardSchema: z.ZodType<ReferenceCard> = z.discriminatedUnion('type', [
  baseCardSchema.extend({
    type: z.literal('guide'),
    leadBlocks: z.array(blockSchema).min(1),
    sections: z.array(z.strictObject({ title: textSchema, blocks: z.array(blockSchema).min(1) })).min(1),
    hasSectionPicker: z.boolean().optional(),
  }),
  baseCardSchema.extend({
    type: z.literal('glossary'),
    entries: z
      .array(z.strictObject({ term: textSchema, definition: textSchema }))
      .min(MIN_GLOSSARY_ENTRY_COUNT),
  }),
]);
