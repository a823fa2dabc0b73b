import { CHECKLIST_KINDS, getCurrentItems } from '@/src/models/logs/checklist';

import { getChecklist } from '../checklists';

/** The number of ids ever released for each checklist. Saved runs refer to them, so it never decreases. */
const RELEASED_ID_COUNTS = { preuse: 16, ppe: 16, clean: 16 };

it.each(CHECKLIST_KINDS)('holds each released id of the %s checklist once, as current or retired', (kind) => {
  const checklist = getChecklist(kind);
  const expectedIds = Array.from(
    { length: RELEASED_ID_COUNTS[kind] },
    (_, index) => `${kind}-${String(index + 1).padStart(2, '0')}`,
  );

  const itemIds = [...getCurrentItems(checklist), ...checklist.retiredItems].map((item) => item.id);

  expect(itemIds.sort()).toEqual(expectedIds);
});
