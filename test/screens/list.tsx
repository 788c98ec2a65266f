import { expect, jest, test } from '@jest/globals';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { List } from '@/components/List';

const listOf = (letters: string[]) => (
  <List
    data={letters}
    keyExtractor={(letter) => letter}
    renderItem={({ item }) => <Text>{item}</Text>}
  />
);

// These rows make FlashList throw (Shopify/flash-list#2440). React's second try must succeed.
test('a list survives losing rows after the keyboard has made it shorter', async () => {
  const measures = jest.requireMock<{ measureParentSize: () => object }>(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout'
  );
  const rows = 'cefghijklnoq'.split('');
  await renderAsync(listOf('abcdefghijklmnopq'.split('')));
  await screen.rerenderAsync(listOf(rows));

  const shorter = { ...measures.measureParentSize(), height: 200 };
  const size = jest
    .spyOn(measures, 'measureParentSize')
    .mockReturnValue(shorter);
  await screen.rerenderAsync(listOf(rows));
  await screen.rerenderAsync(listOf('efghijklno'.split('')));
  size.mockRestore();
  expect(screen.getAllByText('e')[0]).toBeOnTheScreen();
  expect(screen.queryByText(/^[cq]$/)).not.toBeOnTheScreen();
});
