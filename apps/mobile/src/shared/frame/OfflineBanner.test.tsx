import { render, screen } from '@testing-library/react-native';
import { OfflineBanner } from './OfflineBanner';

let mockState;

jest.mock('@/state', () => ({
  useClockOffset: () => 0,
  useServerIsNewer: () => mockState.isNewer,
  useLeague: () => ({ timeZone: 'Europe/London' }),
  useAccountPhase: () => mockState.phase,
  useTrouble: () => mockState.trouble,
  useLastSynced: () => mockState.synced && Date.parse(mockState.synced),
}));

jest.useFakeTimers({ now: Date.parse('2026-10-22T19:00:00Z') });

function bannerFor(state) {
  mockState = { phase: 'approved', trouble: 'no_connection', synced: null, ...state };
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

it.each([
  [{ trouble: 'server_trouble' }, 'Server trouble · last synced 19:42'],
  [{ trouble: 'app_too_old' }, 'Update Floodlit · last synced 19:42'],
  [{ trouble: undefined, isNewer: true }, 'Update Floodlit to see everything'],
])('says why for %j', (state, text) => {
  expect(bannerFor({ synced: '2026-10-22T18:42:00Z', ...state })).toHaveTextContent(text);
});

it.each([{ trouble: undefined }, { phase: 'signedOut' }, { phase: 'pending' }])(
  'stays away for %j',
  (state) => {
    expect(bannerFor(state)).toBeNull();
  },
);
