import { fireEvent, render, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { CrashGuard } from './CrashGuard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function Broken() {
  throw new TypeError('No club for Noor Haddad');
}

it("copies a report of a crash, without the error's own words", async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  render(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Copy diagnostic report' }));

  expect(await screen.findByText(/^Copied/)).toBeOnTheScreen();
  const [[report]] = setStringAsync.mock.calls;
  expect(report).toContain('A screen crashed: TypeError');
  expect(report).not.toContain('Noor');
});
