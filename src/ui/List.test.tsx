import { render, screen } from '@testing-library/react-native';
import * as en from '@/i18n/en';
import { DictionaryContext } from '@/i18n/useT';
import { List } from './List';
import { Text } from './Text';

const list = (items) => (
  <DictionaryContext value={en}>
    <List pages={{ items }} row={() => null} empty={<Text>No sessions</Text>} />
  </DictionaryContext>
);

test('a list that is still being read does not say that it is empty', async () => {
  await render(list(undefined));
  expect(screen.queryByText('No sessions')).toBeNull();
  await screen.rerender(list([]));
  expect(screen.queryByText('No sessions')).not.toBeNull();
});
