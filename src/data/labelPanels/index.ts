import type { LabelPanel } from '@/src/models/content/labelPanel';

import label01 from './label-01.json';
import label02 from './label-02.json';
import label03 from './label-03.json';
import label04 from './label-04.json';
import label05 from './label-05.json';
import label06 from './label-06.json';
import label07 from './label-07.json';
import label08 from './label-08.json';
import label09 from './label-09.json';
import label10 from './label-10.json';
import label11 from './label-11.json';
import label12 from './label-12.json';

// JSON imports widen literal types to `string`. The content check validates each file against the schema.
export const labelPanels = [
  label01,
  label02,
  label03,
  label04,
  label05,
  label06,
  label07,
  label08,
  label09,
  label10,
  label11,
  label12,
] as readonly LabelPanel[];

/** Returns the panel with `id`, and throws if there is none. */
export function getLabelPanel(id: string): LabelPanel {
  const labelPanel = labelPanels.find((candidate) => candidate.id === id);
  if (!labelPanel) {
    throw new Error(`No label panel has id "${id}".`);
  }
  return labelPanel;
}
