import { ANALYTICS_BATCH_DELAY_MS } from '@/store/analytics';
import { advanceTime, renderApp } from '../support/render-app';

async function browseFiveScreens(press: (role: string, name: string | RegExp) => Promise<void>) {
  await press('tab', '記録');
  await press('tab', '探す');
  await press('button', '奥宮・聖地の一覧');
  await press('button', /^駒形神社/);
  await press('link', '駒形神社を開く');
  await advanceTime(ANALYTICS_BATCH_DELAY_MS);
}

test('with analytics off, browsing five screens sends nothing', async () => {
  const { press, services } = await renderApp('/settings');
  await press('switch', '匿名の利用状況を送る');

  await browseFiveScreens(press);

  expect(services.eventCollector.batches).toEqual([]);
});

test('with analytics on, the same screens are sent as names and counts only', async () => {
  const { press, services } = await renderApp('/settings');

  await browseFiveScreens(press);

  expect(services.eventCollector.batches.flat()).toEqual(
    ['settings', 'records', 'explore', 'innerShrineList', 'innerShrine', 'shrine'].map((screenName) => ({
      kind: 'screenView',
      screen: screenName,
      count: 1,
    })),
  );
});
