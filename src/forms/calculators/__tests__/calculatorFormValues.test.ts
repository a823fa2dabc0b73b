import { toPrefillValues } from '../calculatorFormValues';

describe('toPrefillValues', () => {
  it('gives a short text for each key present, and no other keys', () => {
    expect(toPrefillValues({ speedKmh: 360 / 95 })).toStrictEqual({ speedKmh: '3.7895' });
  });

  it('selects the per-hectare dose basis for an application volume', () => {
    expect(toPrefillValues({ volumeLHa: 180 })).toEqual({ volumeLHa: '180', doseBasis: 'perHectare' });
  });

  it('clears an input whose value is undefined', () => {
    expect(toPrefillValues({ swathM: undefined })).toStrictEqual({ swathM: '' });
  });
});
