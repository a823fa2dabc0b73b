import { screen } from '@testing-library/react-native';

import { buildCpdEntries } from '@/dev/sampleData/fieldLogs';
import { renderApp } from '@/test/renderApp';
import { matchRowTitle, openTab } from '@/test/userActions';

it.each([
  ['both', ['Tools', 'Spraying', 'Checklists', 'Reference and CPD']],
  ['rodent', ['Tools', 'Reference and CPD', 'Spraying', 'Checklists']],
] as const)('orders the sections for the %s route', async (route, expectedHeaders) => {
  const { user } = await renderApp({ route });

  await openTab(user, 'Tools');

  expect(screen.getAllByRole('header').map((header) => header.props.children)).toEqual(expectedHeaders);
});

it.each([
  ['a free user', {}, ['Spray calculators', 'Reference cards', 'CPD log']],
  [
    'a free user with CPD entries',
    { cpdEntries: buildCpdEntries(1) },
    ['Spray calculators', 'Reference cards'],
  ],
  ['a subscriber', { isPro: true }, []],
])('marks the locked tools for %s', async (_description, options, expectedTitles) => {
  const { user } = await renderApp(options);

  await openTab(user, 'Tools');

  const lockedRows = screen.queryAllByRole('button', { name: /, locked$/ });
  expect(lockedRows.map((row) => row.props.accessibilityLabel)).toEqual(
    expectedTitles.map((title) => expect.stringMatching(matchRowTitle(title))),
  );
});
