import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

test('an unknown route shows the not-found screen', async () => {
  await renderApp('/missing');

  expect(await screen.findByText('ページが見つかりません')).toBeOnTheScreen();
});
