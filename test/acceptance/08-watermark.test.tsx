import { screen } from '@testing-library/react-native';

import { buildApplicationRecords } from '@/dev/sampleData/applicationRecords';

import { exportFile, getExportButton, openSingleRecordExport } from '../exportActions';

const applicationRecords = buildApplicationRecords(1);

describe('acceptance check 8: watermark', () => {
  it('watermarks the PDF of a free user', async () => {
    const { user, services } = await openSingleRecordExport({ applicationRecords });

    await exportFile(user, 'PDF');

    expect(services.fileSystem.sharedPdfs[0].html).toContain('free version');
  });

  it('does not watermark the PDF of a subscriber', async () => {
    const { user, services } = await openSingleRecordExport({ applicationRecords, isPro: true });

    await exportFile(user, 'PDF');

    expect(services.fileSystem.sharedPdfs[0].html).not.toContain('free version');
  });

  it('disables CSV for a free user and gives the reason', async () => {
    await openSingleRecordExport({ applicationRecords });

    expect(getExportButton('CSV')).toBeDisabled();
    expect(screen.getByText('CSV needs the full version')).toBeOnTheScreen();
  });
});
