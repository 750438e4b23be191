import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

function createList(names) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

it('ignores a layout event that arrives after its row was removed', async () => {
  render(createList(['Leeks', 'Pears']));
  await act(() => jest.runOnlyPendingTimersAsync());
  const { onLayout } = screen.root.find(
    ({ type, props }) => type === 'View' && props.index === 1,
  ).props;

  screen.rerender(createList(['Leeks']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 52 } } })).not.toThrow();
});
