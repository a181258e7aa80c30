import { setStringAsync } from 'expo-clipboard';
import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';
import { open, press, server } from '../jest/app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const url = 'https://league.test/calendar/abc/floodlit.ics';

test('a phone copies or shares its calendar’s address, and only iOS opens it as webcal', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  server.answer({ '/me/calendar': { url: null } });
  await open('settings');
  await screen.findByText('Calendar');
  server.answer({ '/me/calendar': { url } });
  await press('Add to your calendar');
  await press('Copy address');
  expect(setStringAsync).toHaveBeenCalledWith(url);
  await press('Share address');
  expect(share).toHaveBeenCalledWith({ message: url });

  if (screen.queryByText('Open in Apple Calendar')) await press('Open in Apple Calendar');
  expect(openURL.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['webcal://league.test/calendar/abc/floodlit.ics']] : [],
  );
});
