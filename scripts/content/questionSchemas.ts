import { z } from 'zod';

import { BANKS, OPTION_LETTERS, type Question, type Source, type Topic } from '@/src/models/content/question';
import { optionIndexSchema } from '@/src/models/revision/attempt';

const nonBlankText = z.string().trim().min(1);

export const topicSchema: z.ZodType<Topic> = z.strictObject({
  id: nonBlankText,
  bank: z.enum(BANKS),
  order: z.int().positive(),
  title: nonBlankText,
  isFree: z.boolean(),
});

export const sourceSchema: z.ZodType<Source> = z.strictObject({
  id: nonBlankText,
  title: nonBlankText,
  publisher: nonBlankText,
  year: z.int().optional(),
  url: z.url().optional(),
});

export const questionSchema: z.ZodType<Question> = z.strictObject({
  id: z.string().regex(/^[a-z0-9]+-\d{2}-\d{3}$/),
  topicId: nonBlankText,
  stem: nonBlankText,
  options: z.array(nonBlankText).length(OPTION_LETTERS.length),
  correctIndex: optionIndexSchema,
  explanation: nonBlankText,
  sourceId: nonBlankText,
  sourceSection: nonBlankText.optional(),
  isSourceChecked: z.boolean(),
  labelPanelId: nonBlankText.optional(),
});
