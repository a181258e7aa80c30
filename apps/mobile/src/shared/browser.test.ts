import { openURL } from 'expo-linking';
import { openInBrowser } from './browser';

beforeEach(() => openURL.mockClear());

it.each(['https://league.test/live?arena=A', 'http://league.test/'])('opens %s', async (link) => {
  await openInBrowser(link);
  expect(openURL).toHaveBeenCalledWith(link);
});

it.each(['javascript:alert(1)', 'file:///data/notes', 'tel:123', 'floodlit://match/1', 'league.test', ''])(
  'ignores "%s"',
  async (link) => {
    await openInBrowser(link);
    expect(openURL).not.toHaveBeenCalled();
  },
);
