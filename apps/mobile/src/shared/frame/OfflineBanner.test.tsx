import { render, screen } from '@testing-library/react-native';
import { OfflineBanner } from './OfflineBanner';

let mockState;

jest.mock('@/state', () => ({
  serverNow: () => Date.parse('2026-10-22T19:00:00Z'),
  useLeague: () => ({ timeZone: 'Europe/London' }),
  useAccountPhase: () => mockState.phase,
  useIsOffline: () => mockState.offline,
  useLastSynced: () => mockState.synced && Date.parse(mockState.synced),
}));

function bannerFor(state) {
  mockState = { phase: 'approved', offline: true, synced: null, ...state };
  render(<OfflineBanner />);
  return screen.queryByTestId('offline-banner');
}

it.each([
  ['2026-10-22T18:42:00Z', 'Offline · last synced 19:42'],
  ['2026-10-21T23:05:00Z', 'Offline · last synced 00:05'],
  ['2026-10-21T22:55:00Z', /^Offline · last synced 23:55\s*Wed 21 Oct$/],
  [null, 'Offline'],
])("dates a sync at %s in the league's time zone", (synced, text) => {
  expect(bannerFor({ synced })).toHaveTextContent(text);
});

it.each([{ offline: false }, { phase: 'signedOut' }, { phase: 'pending' }])('stays away for %j', (state) => {
  expect(bannerFor(state)).toBeNull();
});
