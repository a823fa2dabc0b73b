export const CHECKLIST_KINDS = ['preuse', 'ppe', 'clean'] as const;
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];

/** Saved runs refer to items by `id`, so an id is never reused and its meaning never changes. */
interface ChecklistItem {
  id: string;
  text: string;
}

export interface Checklist {
  title: string;
  description: string;
  sections: { title: string; items: ChecklistItem[] }[];
  /** An item that leaves `sections` moves here, so that earlier runs can still show its text. */
  retiredItems: ChecklistItem[];
}

export function getCurrentItems(checklist: Checklist): ChecklistItem[] {
  return checklist.sections.flatMap((section) => section.items);
}

/** `itemId` is unknown only in a run that was restored from a later version of the app. */
export function getItemText(checklist: Checklist, itemId: string): string {
  const item = [...getCurrentItems(checklist), ...checklist.retiredItems].find(({ id }) => id === itemId);
  return item?.text ?? 'An item from a newer checklist. Update the app to read it.';
}
