import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Avatar, QueryView, Text } from '.';

describe('QueryView', () => {
  const refetch = jest.fn();
  const error = new Error("Can't connect");
  const show = (query) =>
    render(
      <QueryView
        query={{ error: null, refetch, ...query }}
        skeleton={<Text>Skeleton</Text>}
        isEmpty={(rows) => rows.length === 0}
        empty={<Text>No results yet</Text>}
      >
        {(rows) => <Text>{rows.join()}</Text>}
      </QueryView>,
    );

  it.each([
    ['Skeleton', {}],
    ['No results yet', { data: [] }],
    ['fresh', { data: ['fresh'] }],
    ['cached', { data: ['cached'], error }],
  ])('shows "%s"', (text, query) => {
    show(query);
    expect(screen.root).toHaveTextContent(text);
  });

  it('offers a retry when it has only an error', async () => {
    show({ error });
    expect(screen.getByText("Can't connect")).toBeOnTheScreen();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Try again' })));
    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

describe('Avatar', () => {
  const initials = (text) => screen.queryByText(text, { includeHiddenElements: true });

  it.each([
    ['Ana Maria da Costa', 'AC'],
    [' élodie ', 'É'],
    ['𠮷田 花子', '𠮷花'],
  ])('shortens "%s" to %s', (name, text) => {
    render(<Avatar name={name} />);
    expect(initials(text)).not.toBeNull();
  });

  it('falls back to initials when the photo fails', () => {
    render(<Avatar name="Robin Vale" photoUrl="https://league.test/robin.png" />);
    expect(initials('RV')).toBeNull();
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(initials('RV')).not.toBeNull();
  });
});
