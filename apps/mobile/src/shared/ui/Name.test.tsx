import { fireEvent, render, screen } from '@testing-library/react-native';
import { Name } from './Name';
import { Text } from './Text';

jest.mock('../textScale', () => ({ useTextScale: () => 1 }));

const NAME = 'Jo Featherstonehaugh-Cholmondeley';

test.each([
  [320, { variant: 'title', numberOfLines: 3 }],
  [180, { variant: 'body', numberOfLines: 3 }],
  [100, { variant: 'caption', numberOfLines: 2 }],
  [10, { variant: 'caption', numberOfLines: 1 }],
])('in %i points, a long name keeps its words whole', (width, look) => {
  render(
    <Name variant="title" numberOfLines={3}>
      {NAME}
    </Name>,
  );
  fireEvent(screen.getByText(NAME), 'layout', { nativeEvent: { layout: { width } } });
  expect(screen.UNSAFE_getByType(Text).props).toMatchObject({ ...look, weight: 'heavy' });
});
