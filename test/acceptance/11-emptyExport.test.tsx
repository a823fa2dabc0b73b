import { screen } from '@testing-library/react-native';

import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';

import { exportFile, openRangeExport } from '../exportActions';
import { pressRadio } from '../userActions';

describe('acceptance check 11: empty export', () => {
  it.each(['PDF', 'CSV'] as const)('reports an empty period and shares no %s', async (format) => {
    const applicationRecords = [buildApplicationRecord({ date: '2027-05-31' })];
    const { user, services } = await openRangeExport({ applicationRecords, isPro: true });

    await pressRadio(user, 'This month');
    await exportFile(user, format);

    expect(screen.getByText('No records in this period')).toBeOnTheScreen();
    expect(services.fileSystem).toMatchObject({ sharedPdfs: [], sharedTextFiles: [] });
  });
});
