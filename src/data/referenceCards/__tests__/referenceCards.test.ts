import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { PICTOGRAM_IDS } from '@/src/models/content/pictogram';

import { getReferenceCard, getRouteReferenceCards, referenceCards } from '..';
import { getSourceLine } from '../../citations';
import { getPictogram } from '../../pictograms';

const legendItems = referenceCards
  .filter((card) => card.type === 'guide')
  .flatMap((card) => [...card.leadBlocks, ...card.sections.flatMap(({ blocks }) => blocks)])
  .flatMap((block) => (block.type === 'legend' ? block.items : []));

describe('referenceCards', () => {
  it('has twelve distinct cards', () => {
    expect(new Set(referenceCards.map(({ id }) => id)).size).toBe(12);
  });

  it.each(referenceCards)('cites only known sources in $id', ({ citations }) => {
    expect(() => citations.map(getSourceLine)).not.toThrow();
  });

  it('uses only icons that are in the icon font', () => {
    const iconNames = [...referenceCards, ...legendItems.map(({ symbol }) => symbol)].flatMap((item) =>
      'icon' in item ? [item.icon] : [],
    );

    expect(iconNames.filter((name) => !(name in MaterialCommunityIcons.glyphMap))).toEqual([]);
  });

  it.each(PICTOGRAM_IDS.map(getPictogram))('shows pictogram $id under the name "$name"', ({ id, name }) => {
    expect(legendItems).toContainEqual(expect.objectContaining({ symbol: { pictogramId: id }, title: name }));
  });

  it('lists each glossary term once, in alphabetical order', () => {
    const terms = referenceCards
      .filter((card) => card.type === 'glossary')
      .flatMap(({ entries }) => entries.map(({ term }) => term.toLowerCase()));

    expect(terms).toEqual([...new Set(terms)].sort());
  });
});

describe('getReferenceCard', () => {
  it('throws for an unknown cardId', () => {
    expect(() => getReferenceCard('tractors')).toThrow('Unknown cardId "tractors".');
  });
});

describe('getRouteReferenceCards', () => {
  it.each([
    ['rodent', ['emergency', 'rodenticides']],
    ['pa1', ['emergency', 'pictograms']],
  ])('starts the %s route with %j', (route, expectedIds) => {
    const cardIds = getRouteReferenceCards(route).map(({ id }) => id);

    expect(cardIds.slice(0, 2)).toEqual(expectedIds);
  });
});
