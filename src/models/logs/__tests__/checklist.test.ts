import { type Checklist, getItemText } from '../checklist';
import { partitionItemIds } from '../checklistRun';
import { applyTickChange, type TickChange } from '../checklistTicks';

const checklist: Checklist = {
  title: 'Title',
  description: 'Description',
  sections: [
    { title: 'First section', items: [{ id: 'first', text: 'First item' }] },
    { title: 'Second section', items: [{ id: 'second', text: 'Second item' }] },
  ],
  retiredItems: [{ id: 'retired', text: 'Retired item' }],
};

describe('getItemText', () => {
  it.each([
    ['second', 'Second item'],
    ['retired', 'Retired item'],
    ['unknown', 'An item from a newer checklist. Update the app to read it.'],
  ])('returns the text of the %s item', (itemId, expectedText) => {
    expect(getItemText(checklist, itemId)).toBe(expectedText);
  });
});

describe('partitionItemIds', () => {
  it('partitions the current items and drops a retired one', () => {
    expect(partitionItemIds(checklist, ['retired', 'second'])).toEqual({
      tickedItemIds: ['second'],
      untickedItemIds: ['first'],
    });
  });
});

describe('applyTickChange', () => {
  const change: TickChange = {
    kind: 'ppe',
    runId: 'current',
    itemIds: ['first'],
    isTicked: true,
    date: '2027-06-15',
  };

  it('is idempotent', () => {
    const ticks = applyTickChange(null, change);

    expect(applyTickChange(ticks, change)).toEqual(ticks);
  });

  it('discards the ticks of a previous run', () => {
    expect(applyTickChange({ ppe: { runId: 'previous', tickedItemIds: ['second'] } }, change)).toEqual({
      ppe: { runId: 'current', startDate: '2027-06-15', tickedItemIds: ['first'] },
    });
  });

  it('keeps the ticks of other checklists', () => {
    const clean = { runId: 'other', tickedItemIds: ['second'] };

    expect(applyTickChange({ clean }, change).clean).toEqual(clean);
  });
});
