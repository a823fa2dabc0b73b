import { screen } from '@testing-library/react-native';

import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import {
  chooseUnit,
  editRecord,
  fillRequiredFields,
  getQuantityText,
  getUnitGroup,
  openNewRecord,
  openRecordList,
  readStoredRecords,
} from '@/test/recordActions';
import { enterText, pressButton, pressRow } from '@/test/userActions';

/** Opens a form with 5 L/ha on 350 m². */
async function openRepeatJob() {
  const app = await openRecordList({ applicationRecords: [buildApplicationRecord()] });
  await pressRow(app.user, 'Repeat job');
  return app;
}

describe('total product', () => {
  it('follows the area and the dose', async () => {
    const { user } = await openRepeatJob();

    await enterText(user, 'Area treated', '700');
    expect(getQuantityText('Total used')).toBe('350 mL');

    await enterText(user, 'Dose', '20');
    expect(getQuantityText('Total used')).toBe('1.4 L');
  });

  it('keeps a typed total when the area changes', async () => {
    const { user } = await openRepeatJob();

    await enterText(user, 'Total used', '200');
    await enterText(user, 'Area treated', '700');

    expect(getQuantityText('Total used')).toBe('200 mL');
  });

  it('follows dose × area again on request', async () => {
    const { user } = await openRepeatJob();
    await enterText(user, 'Total used', '200');

    await pressButton(user, 'Use dose × area: 175 mL');
    await enterText(user, 'Area treated', '700');

    expect(getQuantityText('Total used')).toBe('350 mL');
  });

  it('converts a calculated total when its unit changes', async () => {
    const { user } = await openRepeatJob();

    await chooseUnit(user, 'Total used', 'L');

    expect(getQuantityText('Total used')).toBe('0.175 L');
  });

  it('offers only solid units for a solid dose', async () => {
    const { user } = await openRepeatJob();
    await enterText(user, 'Total used', '200');

    await chooseUnit(user, 'Dose', 'kg/ha');

    expect(getQuantityText('Total used')).toBe('200 g');
    expect(getUnitGroup('Total used').queryByRole('radio', { name: /L$/ })).toBeNull();
  });

  it('returns 350 m² and 175 mL unchanged after two saves', async () => {
    const { user } = await openNewRecord();
    await fillRequiredFields(user);
    await enterText(user, 'Total used', '175');

    for (let saveCount = 0; saveCount < 2; saveCount += 1) {
      await pressButton(user, 'Save record');
      await editRecord(user, 'No site');
    }

    expect(['Area treated', 'Total used'].map(getQuantityText)).toEqual(['350 m²', '175 mL']);
  });
});

describe('products of a mix', () => {
  it('saves a second product with its own total', async () => {
    const { user, services } = await openRepeatJob();

    await pressButton(user, 'Add another product');
    await enterText(user, 'Product 2', 'Sample Granule');
    await enterText(user, 'Dose (product 2)', '30');
    await chooseUnit(user, 'Dose (product 2)', 'g/ha');
    await pressButton(user, 'Save record');

    expect(readStoredRecords(services)[1].products).toMatchObject([
      { totalProduct: 0.175 },
      { product: 'Sample Granule', dosePerHa: 0.03, doseUnit: 'kg', totalProduct: 0.00105 },
    ]);
  });

  it('stops at six products', async () => {
    const { user } = await openNewRecord();

    for (let productCount = 1; productCount < 6; productCount += 1) {
      await pressButton(user, 'Add another product');
    }

    expect(screen.getByLabelText('Product 6')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add another product' })).toBeNull();
  });

  it('removes a blank product without asking', async () => {
    const { user } = await openNewRecord();
    await pressButton(user, 'Add another product');

    await pressButton(user, 'Remove product 2');

    expect(screen.queryByLabelText('Product 2')).toBeNull();
  });

  it('keeps the second product, in the form and in the draft, when the first is removed', async () => {
    const { user } = await openRecordList({ applicationRecords: buildApplicationRecords(2) });
    await editRecord(user, 'Tŷ Gwyn Farm');

    await pressButton(user, 'Remove product 1');
    await pressButton(user, 'Remove');
    expect(['Dose', 'Total used'].map(getQuantityText)).toEqual(['30 g/ha', '36 g']);

    await pressButton(user, 'Back');
    await pressButton(user, 'Continue');
    expect(['Dose', 'Total used'].map(getQuantityText)).toEqual(['30 g/ha', '36 g']);
    expect(screen.queryByLabelText('Product 2')).toBeNull();
  });
});
