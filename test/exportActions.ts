import { screen } from '@testing-library/react-native';

import type { MemoryServicesOptions } from '@/dev/createMemoryServices';

import { openRecordList, SAMPLE_HOLDING } from './recordActions';
import { advanceTimers } from './renderApp';
import { pressButton, pressRow, type User } from './userActions';

type FormatLabel = 'PDF' | 'CSV';

/** Longer than the two frames that an export waits before it builds the file. */
const PAINT_DELAY_MS = 100;

export async function openRangeExport(options: MemoryServicesOptions) {
  const app = await openRecordList(options);
  await pressButton(app.user, 'Export');
  return app;
}

export async function openSingleRecordExport(options: MemoryServicesOptions) {
  const app = await openRecordList(options);
  await pressRow(app.user, SAMPLE_HOLDING);
  await pressButton(app.user, 'Export this record');
  return app;
}

export function getExportButton(format: FormatLabel) {
  return screen.getByRole('button', { name: `Export ${format}` });
}

export async function waitForExport() {
  await advanceTimers(PAINT_DELAY_MS);
}

export async function exportFile(user: User, format: FormatLabel) {
  await user.press(getExportButton(format));
  await waitForExport();
}
