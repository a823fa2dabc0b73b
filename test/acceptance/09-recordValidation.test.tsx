import { screen } from '@testing-library/react-native';

import { fillRequiredFields, openNewRecord, readStoredRecords } from '../recordActions';
import { pickDateTime, pressButton } from '../userActions';

async function saveWithEndBeforeStart() {
  const app = await openNewRecord();
  await fillRequiredFields(app.user);
  await pickDateTime(app.user, 'Start time', new Date('2027-06-15T09:30'));
  await pickDateTime(app.user, 'End time', new Date('2027-06-15T08:15'));
  await pressButton(app.user, 'Save record');
  return app;
}

describe('acceptance check 9: validation', () => {
  it('shows an inline error and saves nothing when the end time is before the start time', async () => {
    const { services } = await saveWithEndBeforeStart();

    expect(screen.getByRole('alert')).toHaveTextContent(
      'End time must be after start time. Record a job that passes midnight as two.',
    );
    expect(readStoredRecords(services)).toEqual([]);
  });

  it('clears the error when the start time is corrected', async () => {
    const { user } = await saveWithEndBeforeStart();

    await pickDateTime(user, 'Start time', new Date('2027-06-15T07:30'));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
