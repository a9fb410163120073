import { screen } from '@testing-library/react-native';
import { describeSaveFailure } from '@/lib/notebook/save-failure';
import { NOTEBOOK_KEY } from '@/store/notebook-store';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test.each([
  ['/missing', 'ページが見つかりません'],
  ['/shrines/missing', '一の宮が見つかりません'],
  ['/inner-shrines/missing', '奥宮・聖地が見つかりません'],
])('%s shows 「%s」', async (url, expected) => {
  await renderApp(url);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('the not-found screen links to 探す', async () => {
  const { press } = await renderApp('/missing');

  await press('button', '一の宮を探す');

  expect(await screen.findByText('諸国一の宮')).toBeOnTheScreen();
});

test('a failed write is shown and leaves the toggle off', async () => {
  const { press, services } = await renderApp('/shrines/izumo-izumo');
  services.storage.isFull = true;

  await press('switch', '御朱印');

  expect(await screen.findByText(/^保存できませんでした/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: '御朱印' })).not.toBeChecked();
});

test('a limit is written with a thousands separator', () => {
  expect(describeSaveFailure({ cause: 'limit', table: 'visits' })).toContain('25,000件');
});

describe('unreadable stored data', () => {
  function renderUnreadable() {
    const services = createTestServices();
    services.storage.set(NOTEBOOK_KEY, '{"version":');
    return renderApp('/', { services });
  }

  test('can be shared as it is', async () => {
    const { press, services } = await renderUnreadable();

    await press('button', 'データを書き出して保管');

    expect(services.files.sharedFiles.map((file) => file.text)).toEqual(['{"version":']);
  });

  test('says what to do when sharing fails', async () => {
    const { press, services } = await renderUnreadable();
    jest.spyOn(services.files, 'shareJson').mockRejectedValue(new Error('No space left on device.'));

    await press('button', 'データを書き出して保管');

    expect(await screen.findByText(/書き出せませんでした.*空き容量/s)).toBeOnTheScreen();
  });

  test('is replaced by a new notebook after confirmation', async () => {
    const { press, answerDialog } = await renderUnreadable();

    await press('button', '新しい記録帳で始める');
    await answerDialog('始める');

    expect(await screen.findByText('諸国一の宮')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  async function crashVisitEditor() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const DatePicker = jest.fn((): never => {
      throw new Error('The date picker failed to render.');
    });
    const app = await renderApp('/shrines/izumo-izumo', { services: { ...createTestServices(), DatePicker } });
    await app.press('button', '参拝日を追加');
    await screen.findByText('画面を表示できませんでした');
    return app;
  }

  afterEach(() => jest.restoreAllMocks());

  test('is reported as a crash', async () => {
    const { services } = await crashVisitEditor();

    expect(services.eventCollector.batches.flat()).toContainEqual(expect.objectContaining({ kind: 'crash', count: 1 }));
  });

  test('a retry restarts at 探す', async () => {
    const { press } = await crashVisitEditor();

    await press('button', 'もう一度試す');

    expect(screen.getByRole('heading', { name: '諸国一の宮' })).toBeOnTheScreen();
    expect(screen.queryByText('画面を表示できませんでした')).not.toBeOnTheScreen();
  });
});
