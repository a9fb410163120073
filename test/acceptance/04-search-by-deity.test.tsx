import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';

test('a deity typed in katakana lists the shrines that write it in kanji', async () => {
  const { user } = await renderApp('/search');

  await user.type(await screen.findByRole('searchbox'), 'タケミカヅチ');

  expect(await screen.findByText('3社')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^鹿島神宮、常陸国・茨城県/ })).toHaveTextContent(/祭神武甕槌大神/);
  expect(screen.getByRole('button', { name: /^鹽竈神社/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^枚岡神社/ })).toBeOnTheScreen();
});
