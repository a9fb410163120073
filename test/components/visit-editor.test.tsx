import { fireEvent, screen } from '@testing-library/react-native';
import { getToday } from '@/lib/dates/visit-date';
import { EMPTY_NOTEBOOK, getLiveRows, putRows } from '@/lib/notebook/notebook';
import { createLargeNotebook, createSampleRecord, createSampleVisit } from '../../dev/sample-notebooks';
import { getPlatformRole, renderApp } from '../support/render-app';

const shrineId = 'hitachi-kashima';
const visit = createSampleVisit({ shrineId, date: '2024-11-03', note: '要石まで歩いた。' });
const notebook = putRows(EMPTY_NOTEBOOK, {
  records: [createSampleRecord(shrineId, { visited: true })],
  visits: [visit],
});

const getDateInput = () => screen.getByLabelText('参拝日（西暦・和暦で入力）');
const queryEditor = () => screen.queryByRole('button', { name: '保存' });

async function openEditor(buttonName: string | RegExp, initialNotebook = notebook) {
  const app = await renderApp(`/shrines/${shrineId}`, { notebook: initialNotebook });
  await app.press('button', buttonName);
  return { ...app, getStoredVisits: () => getLiveRows(app.getStoredNotebook().visits) };
}

const openNewVisit = () => openEditor('参拝日を追加', EMPTY_NOTEBOOK);
const openStoredVisit = () => openEditor(/^2024年11月3日/);

describe('a new visit', () => {
  test('is dated today', async () => {
    const { press, getStoredVisits } = await openNewVisit();

    await press('button', '保存');

    expect(getStoredVisits()).toMatchObject([{ shrineId, date: getToday(), precision: 'day' }]);
  });

  test('is listed under its own date, with the 和暦 year', async () => {
    const { press } = await openNewVisit();

    await fireEvent.changeText(getDateInput(), '平成二十八年五月三日');
    await press('button', '保存');

    expect(await screen.findByRole('button', { name: '2016年5月3日、平成28年' })).toBeOnTheScreen();
  });
});

describe('the typed date', () => {
  test('sets the precision', async () => {
    await openNewVisit();

    await fireEvent.changeText(getDateInput(), '令和五年十月吉日');

    expect(screen.getByRole(getPlatformRole('tab'), { name: '年月' })).toBeSelected();
  });

  test('is not written back to the input, which would interrupt IME composition', async () => {
    await openStoredVisit();

    await fireEvent.changeText(getDateInput(), 'へいせい');

    expect(getDateInput()).toHaveProp('defaultValue', '2024年11月3日');
    expect(getDateInput()).not.toHaveProp('value');
  });

  test('shows its refusal only after typing ends', async () => {
    await openNewVisit();

    await fireEvent.changeText(getDateInput(), '5/3');
    expect(screen.queryByText(/年がありません/)).toBeNull();
    await fireEvent(getDateInput(), 'blur');

    expect(screen.getByText(/年がありません/)).toBeOnTheScreen();
  });
});

describe('the pickers', () => {
  test.each([
    { tabName: '年月日', role: 'button', name: '2024年11月9日', expected: { date: '2024-11-09', precision: 'day' } },
    { tabName: '年月', role: 'radio', name: '5月', expected: { date: '2024-05', precision: 'month' } },
    { tabName: '年のみ', role: 'radio', name: '2023、令和5年', expected: { date: '2023', precision: 'year' } },
  ])('save a date of $expected.precision precision', async ({ tabName, role, name, expected }) => {
    const { press, getStoredVisits } = await openStoredVisit();

    await press('tab', tabName);
    await press(role, name);
    await press('button', '保存');

    expect(getStoredVisits()).toMatchObject([{ id: visit.id, ...expected }]);
  });

  test('save no date for the unknown precision', async () => {
    const { press, getStoredVisits } = await openStoredVisit();

    await press('tab', '不明');
    await press('button', '保存');

    expect(getStoredVisits().map(({ date, precision }) => [date, precision])).toEqual([[undefined, 'unknown']]);
  });

  test('restore the day after a coarser precision', async () => {
    const { press } = await openStoredVisit();

    await press('tab', '年のみ');
    await press('tab', '年月日');

    expect(getDateInput()).toHaveDisplayValue('2024年11月3日');
  });
});

test('a note over the limit is refused beside its counter', async () => {
  const { press, getStoredVisits } = await openStoredVisit();

  await fireEvent.changeText(screen.getByLabelText('メモ'), '𠮷'.repeat(501));
  await press('button', '保存');

  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(screen.getByText('メモは500文字以内にしてください。')).toBeOnTheScreen();
  expect(getStoredVisits()).toEqual([visit]);
});

test('a failed write is shown in the editor, which stays open', async () => {
  const { press, services } = await openNewVisit();
  services.storage.isFull = true;

  await press('button', '保存');

  expect(screen.getByText(/保存できませんでした/)).toBeOnTheScreen();
  expect(queryEditor()).toBeOnTheScreen();
});

describe('cancelling', () => {
  test('closes an unchanged editor without a question', async () => {
    const { press } = await openStoredVisit();

    await press('button', 'キャンセル');

    expect(queryEditor()).toBeNull();
  });

  test.each([
    { answer: '入力を続ける', isOpen: true },
    { answer: '破棄する', isOpen: false },
  ])('asks about typed text, and follows $answer', async ({ answer, isOpen }) => {
    const { press, answerDialog } = await openStoredVisit();
    await fireEvent.changeText(screen.getByLabelText('メモ'), '雨');

    await press('button', 'キャンセル');
    await answerDialog(answer);

    expect(queryEditor() !== null).toBe(isOpen);
  });
});

describe('deleting', () => {
  test('removes the last visit and leaves the shrine visited', async () => {
    const { press, getStoredVisits, getStoredNotebook } = await openStoredVisit();

    await press('button', 'この参拝日を削除');

    expect(getStoredVisits()).toEqual([]);
    expect(getStoredNotebook().records.get(shrineId)?.visited).toBe(true);
  });

  test('can be undone from the toast', async () => {
    const { press, getStoredVisits } = await openStoredVisit();

    await press('button', 'この参拝日を削除');
    await press('button', '元に戻す');

    expect(getStoredVisits()).toMatchObject([{ id: visit.id, date: visit.date, note: visit.note }]);
  });
});

test.each([
  ['shrineId=missing', '一の宮が見つかりません'],
  [`shrineId=${shrineId}&visitId=missing`, '参拝日が見つかりません'],
  [`shrineId=shimosa-katori&visitId=${visit.id}`, '参拝日が見つかりません'],
])('/visit?%s shows the not-found screen', async (parameters, title) => {
  await renderApp(`/visit?${parameters}`, { notebook });

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a long list of visits expands on request', async () => {
  const { press } = await renderApp(`/shrines/${shrineId}`, { notebook: createLargeNotebook(8 * 109) });
  const getVisitRows = () => screen.getAllByRole('button', { name: /^\d{4}年/ });
  expect(getVisitRows()).toHaveLength(5);

  await press('button', 'すべて表示（8件）');

  expect(getVisitRows()).toHaveLength(8);
});
