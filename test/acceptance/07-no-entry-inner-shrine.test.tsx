import { screen } from '@testing-library/react-native';
import { findInnerShrine } from '@/lib/catalog/catalog';
import { renderApp } from '../support/render-app';

test('氣多大社 奥宮 opens with the no-entry status and the time, then the distant-worship point', async () => {
  const { timeRequired, distantWorship } = findInnerShrine('noto-keta-okumiya')!;
  const { press } = await renderApp('/shrines/noto-keta');

  await press('button', /^奥宮（入らずの森）/);

  await screen.findByText('所要時間');
  const texts = screen
    .getAllByText(/./)
    .map((element) => element.children.filter((child) => typeof child === 'string').join(''));
  const bannerIndex = texts.indexOf('立入不可');
  expect(texts.slice(bannerIndex, bannerIndex + 5)).toEqual([
    '立入不可',
    '所要時間',
    timeRequired,
    '遥拝する場所',
    distantWorship?.name,
  ]);
});
