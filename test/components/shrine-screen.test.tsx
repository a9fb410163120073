import { screen } from '@testing-library/react-native';
import { findShrine, getSources } from '@/lib/catalog/catalog';
import { getToday } from '@/lib/dates/visit-date';
import { getLiveRows, putRows } from '@/lib/notebook/notebook';
import { createCompleteNotebook, createInProgressNotebook, createSampleRecord } from '../../dev/sample-notebooks';
import { renderApp } from '../support/render-app';

const KASHIMA = findShrine('hitachi-kashima')!;
const KASHIMA_URL = `/shrines/${KASHIMA.id}`;

afterEach(() => jest.restoreAllMocks());

describe('turning 参拝済み off on a shrine with a seal', () => {
  async function answerConfirmation(answer: string) {
    const { press, answerDialog, getStoredNotebook } = await renderApp(KASHIMA_URL, {
      notebook: createInProgressNotebook(),
    });
    await press('switch', '参拝済み');
    await answerDialog(answer);
    return getStoredNotebook().records.get(KASHIMA.id);
  }

  test('clears both flags when confirmed', async () => {
    expect(await answerConfirmation('未参拝に戻す')).toMatchObject({ visited: false, seal: false });
  });

  test('changes nothing when cancelled', async () => {
    expect(await answerConfirmation('キャンセル')).toMatchObject({ visited: true, seal: true });
  });

  test('keeps the visit dates on the screen', async () => {
    await answerConfirmation('未参拝に戻す');

    expect(screen.getByRole('button', { name: /2024年11月3日/ })).toBeOnTheScreen();
  });
});

test('marking a shrine visited creates no visit', async () => {
  const { press, getStoredNotebook } = await renderApp(KASHIMA_URL);

  await press('switch', '参拝済み');

  expect(getStoredNotebook().visits.size).toBe(0);
});

test("the toast after marking records today's date", async () => {
  const { press, getStoredNotebook } = await renderApp(KASHIMA_URL);
  await press('switch', '参拝済み');

  await press('button', '今日の日付を記録');

  expect(getLiveRows(getStoredNotebook().visits)).toMatchObject([{ shrineId: KASHIMA.id, date: getToday() }]);
});

test('the toast adds no second visit when today was recorded in the meantime', async () => {
  const { press, getStoredNotebook } = await renderApp(KASHIMA_URL);
  await press('switch', '参拝済み');
  await press('button', '参拝日を追加');
  await press('button', '保存');

  await press('button', '今日の日付を記録');

  expect(getStoredNotebook().visits.size).toBe(1);
});

test('a verified shrine shows its access guidance', async () => {
  await renderApp(KASHIMA_URL);

  expect(await screen.findByText(KASHIMA.access.transport!)).toBeOnTheScreen();
});

test('an unverified shrine hides its access guidance and official links', async () => {
  jest.replaceProperty(KASHIMA.access, 'verified', false);
  await renderApp(KASHIMA_URL);

  await screen.findByText('御祭神');

  expect(screen.queryByText(KASHIMA.access.transport!)).not.toBeOnTheScreen();
  expect(screen.queryByText('公式サイト')).not.toBeOnTheScreen();
});

test('the official site opens in the in-app browser', async () => {
  const { press, services } = await renderApp(KASHIMA_URL);

  await press('button', '公式サイト');

  expect(services.links.openInAppBrowser).toHaveBeenCalledWith('https://kashimajingu.jp/');
});

test('expanding the sources lists all of them', async () => {
  const { press } = await renderApp(KASHIMA_URL);

  await press('button', /^すべて表示/);

  expect(screen.getAllByRole('link')).toHaveLength(
    getSources([...KASHIMA.access.sourceIds, ...KASHIMA.sourceIds]).length,
  );
});

test('the toast after marking names the shrine', async () => {
  const { press } = await renderApp(KASHIMA_URL);

  await press('switch', '参拝済み');

  expect(await screen.findByText(/^鹿島神宮を\s参拝済みにしました$/)).toBeOnTheScreen();
});

test('marking the last shrine announces 満願', async () => {
  const notebook = putRows(createCompleteNotebook(), { records: [createSampleRecord(KASHIMA.id, { visited: false })] });
  const { press } = await renderApp(KASHIMA_URL, { notebook });

  await press('switch', '参拝済み');

  expect(await screen.findByText(/満願を迎えました/)).toBeOnTheScreen();
});

test('a shrine on a summit warns against driving to its position', async () => {
  await renderApp('/shrines/etchu-oyama-mine');

  expect(await screen.findByText(/カーナビの目的地にはしないでください/)).toBeOnTheScreen();
});

test('the editor says when the date is already recorded', async () => {
  const { press } = await renderApp(KASHIMA_URL);
  await press('switch', '参拝済み');
  await press('button', '今日の日付を記録');

  await press('button', '参拝日を追加');

  expect(await screen.findByText('この日付は記録済みです。')).toBeOnTheScreen();
});
