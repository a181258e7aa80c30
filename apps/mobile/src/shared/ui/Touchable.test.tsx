import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, IconButton } from '.';

let now = 0;
beforeEach(() => {
  now += 10_000;
});

const button = (name) => screen.getByRole('button', { name });
const tap = (name, { after = 150, pageY = 300 } = {}) =>
  fireEvent.press(button(name), { nativeEvent: { pageX: 200, pageY, timestamp: (now += after) } });

function Signing({ onDispute }) {
  const [isOpen, setIsOpen] = useState(false);
  return isOpen ? (
    <Button key="dispute" label="Dispute" onPress={onDispute} />
  ) : (
    <Button key="sign" label="Sign the result" onPress={() => setIsOpen(true)} />
  );
}

it('keeps a double tap from the control that its first tap put under the finger', () => {
  const onDispute = jest.fn();
  render(<Signing onDispute={onDispute} />);
  tap('Sign the result');
  tap('Dispute');
  expect(onDispute).not.toHaveBeenCalled();
  tap('Dispute', { after: 500 });
  expect(onDispute).toHaveBeenCalledTimes(1);
});

it('counts quick taps on different rows', () => {
  const onPress = jest.fn();
  render(
    <>
      <Button label="Ana" onPress={onPress} />
      <Button label="Ben" onPress={onPress} />
    </>,
  );
  tap('Ana');
  tap('Ben', { pageY: 344 });
  expect(onPress).toHaveBeenCalledTimes(2);
});

it('counts every tap on a stepper', () => {
  const onPress = jest.fn();
  render(<IconButton repeats icon="add-outline" label="Later" onPress={onPress} />);
  tap('Later');
  tap('Later');
  expect(onPress).toHaveBeenCalledTimes(2);
});

it('counts every press by a screen reader or keyboard', () => {
  const onPress = jest.fn();
  render(<Button label="Undo" onPress={onPress} />);
  tap('Undo');
  fireEvent(button('Undo'), 'click', { nativeEvent: {} });
  fireEvent(button('Undo'), 'click', { nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(3);
});
