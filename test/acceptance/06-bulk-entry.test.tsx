import { fireEvent, screen } from '@testing-library/react-native';
import { SHRINES } from '@/lib/catalog/catalog';
import { renderApp } from '../support/render-app';

test('five checked shrines, two of them dated, reach the records and the timeline', async () => {
  const { press } = await renderApp('/records');
  const shrineNames = SHRINES.slice(0, 5).map((shrine) => shrine.nameJa);
  await press('button', 'まとめて入力');

  for (const shrineName of shrineNames) await press('checkbox', new RegExp(`^${shrineName}、`));
  await fireEvent.changeText(screen.getByLabelText(`${shrineNames[0]}の参拝日`), '平成二十八年五月三日');
  await fireEvent.changeText(screen.getByLabelText(`${shrineNames[1]}の参拝日`), 'R1.5');
  await press('button', '5社を保存');

  expect(await screen.findByText('5社を保存しました')).toBeOnTheScreen();
  await press('tab', '年表');
  expect(screen.getByRole('img', { name: /109社中5社/ })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /、\d{4}年/ })).toHaveLength(2);
});
