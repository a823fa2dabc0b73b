import { screen } from '@testing-library/react-native';

import { launchCalculator, submitInputs } from '@/test/calculatorActions';
import { enterText, pressButton, pressRadio, pressRow } from '@/test/userActions';

/** 30 g/ha of "Granules" and 5 L/ha of an unnamed product, in 15 L fills at 200 L/ha. */
async function calculateTwoProductMix(areaText = '') {
  const { user } = await launchCalculator('Tank mix');
  await enterText(user, 'Product 1 name (optional)', 'Granules');
  await pressRadio(user, 'g/ha');
  await pressButton(user, 'Add another product');
  await submitInputs(user, {
    'Product 1 dose': '30',
    'Product 2 dose': '5',
    'Tank fill': '15',
    'Application volume': '200',
    'Area (optional)': areaText,
  });
  return user;
}

describe('tank mix', () => {
  it('shows a solid by weight and a liquid by volume', async () => {
    await calculateTwoProductMix();

    expect(screen.getByText('2.25 g')).toBeOnTheScreen();
    expect(screen.getByText('375.00 mL')).toBeOnTheScreen();
    expect(screen.getAllByText('Solid: weigh it')).toHaveLength(1);
  });

  it('plans the part tank for a job area', async () => {
    await calculateTwoProductMix('1000');

    expect(screen.getByText('Then 1 part tank')).toBeOnTheScreen();
    expect(screen.getByText('125.00 mL')).toBeOnTheScreen();
  });

  it.each(['Add another product', 'Remove product 1'])('clears the result on "%s"', async (buttonName) => {
    const user = await calculateTwoProductMix();

    await pressButton(user, buttonName);

    expect(screen.queryByText('In the tank')).not.toBeOnTheScreen();
  });

  it('keeps the dose and unit of the remaining product after a removal', async () => {
    const user = await calculateTwoProductMix();
    await pressButton(user, 'Remove product 1');
    await pressButton(user, 'Back');

    await pressRow(user, 'Tank mix');

    expect(screen.getByLabelText(/^Product \d dose$/)).toHaveDisplayValue('5');
    expect(screen.getByRole('radio', { name: 'L/ha' })).toBeChecked();
  });

  it('takes at most six products', async () => {
    const { user } = await launchCalculator('Tank mix');

    for (let productCount = 1; productCount < 6; productCount += 1) {
      await pressButton(user, 'Add another product');
    }

    expect(screen.getAllByLabelText(/^Product \d dose$/)).toHaveLength(6);
    expect(screen.queryByRole('button', { name: 'Add another product' })).not.toBeOnTheScreen();
  });
});
