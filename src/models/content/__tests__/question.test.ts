import { formatSourceLine } from '../question';

describe('formatSourceLine', () => {
  it.each([
    [{ isSourceChecked: true }, 'Rodenticides (HSE)'],
    [{ isSourceChecked: true, sourceSection: 'Annex F' }, 'Rodenticides (HSE), Annex F'],
    [{ isSourceChecked: false }, 'Rodenticides (HSE) (citation not checked)'],
  ])('formats %j', (citation, expected) => {
    expect(formatSourceLine({ title: 'Rodenticides', publisher: 'HSE' }, citation)).toBe(expected);
  });
});
