import type { Checklist, ChecklistKind } from '@/src/models/logs/checklist';

import checklistsJson from './checklists.json';

export function getChecklist(kind: ChecklistKind): Checklist {
  return checklistsJson[kind];
}
