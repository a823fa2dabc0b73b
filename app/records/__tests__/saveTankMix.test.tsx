import { screen } from '@testing-library/react-native';

import { launchCalculator, submitInputs } from '@/test/calculatorActions';
import { readStoredRecords } from '@/test/recordActions';
import { enterText, pressButton } from '@/test/userActions';

describe('Save as record', () => {
  it('stores the amounts of a tank mix and opens the record list', async () => {
    const { user, services } = await launchCalculator('Tank mix');
    await submitInputs(user, {
      'Product 1 name (optional)': 'Sample Selective',
      'Product 1 dose': '0.75',
      'Tank fill': '15',
      'Application volume': '200',
    });

    await pressButton(user, 'Save as record');
    await enterText(user, 'Operator', 'Sample Operator');
    await pressButton(user, 'Save record');

    expect(screen.getByRole('header', { name: 'Application records' })).toBeOnTheScreen();
    expect(readStoredRecords(services)).toMatchObject([
      { areaHa: 0.075, waterVolLHa: 200, products: [{ dosePerHa: 0.75, totalProduct: 0.05625 }] },
    ]);
  });
});
