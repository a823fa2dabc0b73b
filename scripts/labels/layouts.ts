import type { LabelLayout, LabelSectionRole } from '@/src/models/content/labelPanel';

export type LayoutSlot = LabelSectionRole | 'header';

export interface LayoutColumn {
  /** Width relative to the other columns of the row. */
  flex: number;
  slots: LayoutSlot[];
}

/** Each layout is a list of rows, and each row is a list of columns. */
export const LAYOUT_ROWS: Record<LabelLayout, LayoutColumn[][]> = {
  banner: [
    [{ flex: 1, slots: ['header'] }],
    [
      { flex: 35, slots: ['product', 'hazards'] },
      { flex: 65, slots: ['conditions', 'directions'] },
    ],
    [{ flex: 1, slots: ['precautions', 'supplier'] }],
  ],
  sidebar: [
    [
      { flex: 37, slots: ['header', 'product', 'hazards'] },
      { flex: 63, slots: ['conditions', 'precautions'] },
    ],
    [{ flex: 1, slots: ['directions', 'supplier'] }],
  ],
  split: [
    [
      { flex: 56, slots: ['header', 'product'] },
      { flex: 44, slots: ['hazards'] },
    ],
    [{ flex: 1, slots: ['conditions'] }],
    [
      { flex: 54, slots: ['precautions'] },
      { flex: 46, slots: ['directions', 'supplier'] },
    ],
  ],
  booklet: [
    [
      { flex: 1, slots: ['header', 'conditions', 'hazards'] },
      { flex: 1, slots: ['product', 'directions', 'supplier'] },
    ],
    [{ flex: 1, slots: ['precautions'] }],
  ],
};
