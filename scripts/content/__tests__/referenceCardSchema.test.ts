import { getReferenceCard, referenceCards } from '@/src/data/referenceCards';

import { referenceCardSchema } from '../referenceCardSchema';

describe('referenceCardSchema', () => {
  it.each(referenceCards)('accepts $id', (card) => {
    expect(referenceCardSchema.parse(card)).toEqual(card);
  });

  it.each([
    ['a table row with a missing cell', { type: 'table', columns: ['Job', 'Add'], rows: [['Mixing']] }],
    ['a truncated phone number', { type: 'call', phoneNumber: '0800 80 70', description: 'Hotline' }],
    ['an unknown diagram', { type: 'diagram', diagramId: 'tractor', caption: 'A tractor.' }],
  ])('rejects %s', (_, block) => {
    const card = { ...getReferenceCard('ppe'), leadBlocks: [block] };

    expect(referenceCardSchema.safeParse(card).success).toBe(false);
  });

  it('rejects a card with no citations', () => {
    expect(referenceCardSchema.safeParse({ ...getReferenceCard('ppe'), citations: [] }).success).toBe(false);
  });
});
