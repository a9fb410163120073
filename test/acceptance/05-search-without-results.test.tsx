import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

test('nonsense text shows the no-result message', async () => {
  const { user } = await renderApp('/search');

  await user.type(await screen.findByRole('searchbox'), 'ぬぽぺqzx');

  expect(await screen.findByText('該当する一の宮はありません')).toBeOnTheScreen();
});
