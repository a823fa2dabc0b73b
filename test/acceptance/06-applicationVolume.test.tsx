import { screen } from '@testing-library/react-native';

import { launchCalculator, submitInputs } from '../calculatorActions';

describe('acceptance check 6: application volume', () => {
  it('gives 180 L/ha in three working lines for 1.2 L/min, 4 km/h and 1 m', async () => {
    const { user } = await launchCalculator('Application volume');

    await submitInputs(user, { 'Nozzle output': '1.2', 'Forward speed': '4', 'Swath width': '1' });

    const workingLines = screen.getAllByRole('listitem');
    expect(screen.getByText('180.00 L/ha')).toBeOnTheScreen();
    expect(workingLines).toHaveLength(3);
    expect(workingLines[0]).toHaveTextContent(/^1\. .*1\.2 L\/min × 600 = 720$/);
    expect(workingLines[1]).toHaveTextContent(/^2\. .*4 km\/h × 1 m = 4$/);
    expect(workingLines[2]).toHaveTextContent(/^3\. .*720 ÷ 4 = 180 L\/ha$/);
  });
});
