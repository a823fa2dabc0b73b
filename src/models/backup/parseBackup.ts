import { z } from 'zod';

import { FORMAT_VERSION } from '../formatVersion';
import { type Backup, backupHeaderSchema, backupSchema, COLLECTION_NAMES, ITEM_NOUNS } from './backup';

const BYTE_ORDER_MARK = /^\uFEFF/;

/** `errorMessage` is shown to the user. */
export type ParsedBackup = { backup: Backup } | { errorMessage: string };

/** Describes a zod issue path such as `['collections', 'cpdEntries', 2, 'points']`. */
function describePath(path: readonly PropertyKey[]): string {
  const [, name, itemIndex, ...fieldPath] = path;
  const collectionName = COLLECTION_NAMES.find((candidate) => candidate === name);
  if (!collectionName || typeof itemIndex !== 'number') {
    return `“${path.join('.')}”`;
  }
  const item = `${ITEM_NOUNS[collectionName]} ${itemIndex + 1}`;
  return fieldPath.length > 0 ? `“${fieldPath.join('.')}” in ${item}` : item;
}

/** Validates the whole of `text` as a backup file. */
export function parseBackup(text: string): ParsedBackup {
  let json: unknown;
  try {
    json = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  } catch {
    return { errorMessage: 'The file is cut short or damaged, or is not a backup. Try another copy.' };
  }

  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) {
    return { errorMessage: 'The file is not a Field Ticket backup.' };
  }
  if (header.data.formatVersion > FORMAT_VERSION) {
    return { errorMessage: 'The backup was made by a newer version of Field Ticket. Update the app first.' };
  }

  const result = z.compile(backupSchema).safeParse(json);
  if (!result.success) {
    return {
      errorMessage: `The backup is damaged: ${describePath(result.error.issues[0].path)} is missing or not valid.`,
    };
  }
  return { backup: result.data };
}
