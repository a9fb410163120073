import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

test('a fresh install shows the empty state and 0/109 on 記録', async () => {
  const { press } = await renderApp();

  await press('tab', '記録');

  expect(await screen.findByText('まだ記録がありません')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '109社中0社を参拝' })).toBeOnTheScreen();
});
