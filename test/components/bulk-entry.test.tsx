import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SEARCH_DEBOUNCE_MS } from '@/components/search/search-field';
import { getLiveRows, type Notebook } from '@/lib/notebook/notebook';
import { createInProgressNotebook } from '../../dev/sample-notebooks';
import { advanceTime, renderApp } from '../support/render-app';

const getDateInput = (shrineName: string) => screen.getByLabelText(`${shrineName}の参拝日`);
const getFilterInput = () => screen.getByRole('searchbox');

async function typeQuery(query: string) {
  await fireEvent.changeText(getFilterInput(), query);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

async function openBulkEntry(notebook?: Notebook) {
  const app = await renderApp('/bulk-entry', { notebook });
  return {
    ...app,
    checkShrine: async (shrineName: string, dateText = '') => {
      await typeQuery(shrineName);
      await app.press('checkbox', new RegExp(`^${shrineName}、`));
      await fireEvent.changeText(getDateInput(shrineName), dateText);
    },
    getStoredDates: () => getLiveRows(app.getStoredNotebook().visits).map(({ shrineId, date }) => [shrineId, date]),
  };
}

test('a row shows what is already recorded', async () => {
  await openBulkEntry(createInProgressNotebook());

  await typeQuery('かしま');

  expect(screen.getByRole('checkbox', { name: /^鹿島神宮、.*参拝済み.*2024年11月3日 ほか1件$/ })).not.toBeChecked();
});

test('a filter without a match says so', async () => {
  await openBulkEntry();

  await typeQuery('ぬぬぬ');

  expect(screen.getByText('該当する一の宮はありません')).toBeOnTheScreen();
});

test("a recycled row does not show or save another row's date", async () => {
  const { checkShrine, press, getStoredDates } = await openBulkEntry();
  await checkShrine('北海道神宮', 'H28.5.3');
  await typeQuery('波上宮');
  await press('checkbox', /^波上宮、/);
  expect(getDateInput('波上宮')).toHaveDisplayValue('');

  await typeQuery('北海道神宮');
  expect(getDateInput('北海道神宮')).toHaveDisplayValue('H28.5.3');
  await press('button', '2社を保存');

  expect(getStoredDates()).toEqual([['ezo-hokkaido', '2016-05-03']]);
});

test('「前と同じ日」 copies the date entered last', async () => {
  const { checkShrine, press } = await openBulkEntry();
  await checkShrine('香取神宮', 'R1.5');
  await checkShrine('鹿島神宮');

  await press('button', /^前と同じ日/);

  expect(getDateInput('鹿島神宮')).toHaveDisplayValue('2019年5月');
});

test('a second date records a repeat visit', async () => {
  const { checkShrine, press, getStoredDates } = await openBulkEntry();
  await checkShrine('鹿島神宮', 'H28');

  await press('button', '鹿島神宮に別の日を追加');
  await fireEvent.changeText(screen.getByLabelText('鹿島神宮の2件目の参拝日'), 'R2');
  await press('button', '1社を保存');

  expect(getStoredDates().map(([, date]) => date)).toEqual(['2016', '2020']);
});

test("a row's pickers write to its date", async () => {
  const { checkShrine, press, getStoredDates } = await openBulkEntry();
  await checkShrine('鹿島神宮', 'H28');

  await press('button', '鹿島神宮の参拝日をカレンダーで選ぶ');
  await press('tab', '年月');
  await press('radio', '5月');
  await press('button', '1社を保存');

  expect(getStoredDates()).toEqual([['hitachi-kashima', '2016-05']]);
});

test('the calendar of an empty row opens at once', async () => {
  const { checkShrine, press } = await openBulkEntry();
  await checkShrine('香取神宮', 'H28.5.3');
  await checkShrine('鹿島神宮');

  await press('button', '鹿島神宮の参拝日をカレンダーで選ぶ');
  await press('button', '2016年5月4日');

  expect(getDateInput('鹿島神宮')).toHaveDisplayValue('2016年5月4日');
});

test('opening the pickers, changing the precision and closing them records no date', async () => {
  const { checkShrine, press, getStoredDates } = await openBulkEntry();
  await checkShrine('鹿島神宮');

  await press('button', '鹿島神宮の参拝日をカレンダーで選ぶ');
  await press('tab', '不明');
  await press('tab', '年月日');
  await press('button', '鹿島神宮の参拝日をカレンダーで選ぶ');
  await press('button', '1社を保存');

  expect(getStoredDates()).toEqual([]);
});

test('the pickers of an empty row start at the date entered last', async () => {
  const { checkShrine, press } = await openBulkEntry();
  await checkShrine('香取神宮', 'H28.5.3');
  await checkShrine('鹿島神宮');

  await press('button', '鹿島神宮の参拝日をカレンダーで選ぶ');
  await press('button', '2016年5月3日にする');

  expect(getDateInput('鹿島神宮')).toHaveDisplayValue('2016年5月3日');
});

test('the return key in a filtered row moves on to an empty filter', async () => {
  const { checkShrine } = await openBulkEntry();
  await checkShrine('鹿島神宮', 'H28');

  await fireEvent(getDateInput('鹿島神宮'), 'submitEditing');

  expect(getFilterInput()).toHaveDisplayValue('');
  expect(getFilterInput()).toHaveProp('autoFocus', true);
});

test('the seal chip records a seal', async () => {
  const { checkShrine, press, getStoredNotebook } = await openBulkEntry();
  await checkShrine('鹿島神宮');

  await press('checkbox', '鹿島神宮の御朱印');
  await press('button', '1社を保存');

  expect(getStoredNotebook().records.get('hitachi-kashima')?.seal).toBe(true);
});

test('the seal switch turns on the seal of each checked row', async () => {
  const { checkShrine, press } = await openBulkEntry();

  await press('switch', '御朱印も一緒に記録');
  await checkShrine('鹿島神宮');

  expect(screen.getByRole('checkbox', { name: '鹿島神宮の御朱印' })).toBeChecked();
});

test('「選択中」 lists only the checked rows', async () => {
  const { checkShrine, press } = await openBulkEntry();
  await checkShrine('波上宮');
  await typeQuery('');

  await press('radio', '選択中');

  expect(screen.getAllByRole('checkbox', { name: /未参拝$/ })).toEqual([
    screen.getByRole('checkbox', { checked: true }),
  ]);
});

test('a refused date blocks the save and brings its row into view', async () => {
  const { checkShrine, press, getStoredNotebook } = await openBulkEntry();
  await checkShrine('波上宮', '2019/2/30');
  await checkShrine('鹿島神宮', 'H28');

  await press('button', '2社を保存');

  expect(screen.getByText(/存在しない日付です/)).toBeOnTheScreen();
  expect(getStoredNotebook().records.size).toBe(0);
});

test('saving is one write', async () => {
  const { checkShrine, press, services } = await openBulkEntry();
  await checkShrine('鹿島神宮', 'H28');
  await checkShrine('香取神宮', 'H28');
  const initialWriteCount = services.storage.writeCount;

  await press('button', '2社を保存');

  expect(services.storage.writeCount - initialWriteCount).toBe(1);
});

test('a failed write is shown and keeps the input', async () => {
  const { checkShrine, press, services } = await openBulkEntry();
  await checkShrine('鹿島神宮', 'H28');
  services.storage.isFull = true;

  await press('button', '1社を保存');

  expect(screen.getByText(/保存できませんでした/)).toBeOnTheScreen();
  expect(screen.getByText('2016年 平成28年')).toBeOnTheScreen();
});

test('leaving with a checked row asks first', async () => {
  const { checkShrine, answerDialog } = await openBulkEntry();
  await checkShrine('鹿島神宮');

  await act(() => router.back());
  await answerDialog('入力を続ける');

  expect(screen.getByRole('button', { name: '1社を保存' })).toBeOnTheScreen();
});
