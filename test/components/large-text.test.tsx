import { screen } from '@testing-library/react-native';
import { createInProgressNotebook } from '../../dev/sample-notebooks';
import { setFontScale } from '../support/font-scale';
import { renderApp } from '../support/render-app';

test.each([
  { fontScale: 1, expectedWidth: 86 },
  { fontScale: 2, expectedWidth: 173 },
])('a seal book cell is $expectedWidth points wide at font scale $fontScale', async ({ fontScale, expectedWidth }) => {
  setFontScale(fontScale);
  const { press } = await renderApp('/records', { notebook: createInProgressNotebook() });

  await press('tab', '御朱印帳');

  expect(screen.getByRole('button', { name: /^北海道神宮、/ })).toHaveStyle({ width: expectedWidth });
});

test('a shrine name fits one line at font scale 2', async () => {
  setFontScale(2);

  await renderApp('/shrines/hitachi-kashima');

  // The four characters share the 246 points beside the seal.
  expect(await screen.findByRole('heading', { name: '鹿島神宮' })).toHaveStyle({ fontSize: 61 });
});
