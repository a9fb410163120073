import { screen } from '@testing-library/react-native';
import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import { createCompleteNotebook, createInProgressNotebook, createSampleRecord } from '../../dev/sample-notebooks';
import { createPhotoNotebook } from '../fixtures/photo-notebook';
import { renderApp } from '../support/render-app';

const renderInProgress = (url = '/records') => renderApp(url, { notebook: createInProgressNotebook() });
const createHokkaidoNotebook = () =>
  putRows(EMPTY_NOTEBOOK, { records: [createSampleRecord('ezo-hokkaido', { seal: true })] });

test.each(['109社中38社を参拝', '御朱印31社', '行きたい6社', '満願まで71社'])('the summary shows %s', async (name) => {
  await renderInProgress();

  expect(await screen.findByLabelText(name)).toBeOnTheScreen();
});

test('a region bar opens that region', async () => {
  const { press } = await renderInProgress();

  await press('button', '四国、4社中0社を参拝');

  expect(await screen.findByRole('button', { name: /^土佐神社、土佐国/ })).toBeOnTheScreen();
});

test("a timeline row opens that visit's editor", async () => {
  const { press } = await renderInProgress();
  await press('tab', '年表');

  await press('button', /^鹿島神宮、2024年11月3日/);

  expect(await screen.findByDisplayValue('朝いちばんの奥参道。要石まで歩いた。')).toBeOnTheScreen();
});

test('an undated shrine opens the editor with an empty date', async () => {
  const { press } = await renderApp('/records', { notebook: createHokkaidoNotebook() });
  await press('tab', '年表');

  await press('button', '北海道神宮、日付未設定');

  expect(await screen.findByLabelText('参拝日（西暦・和暦で入力）')).toHaveDisplayValue('');
});

test('the seal book marks only a completed region', async () => {
  const { press } = await renderApp('/records', { notebook: createHokkaidoNotebook() });

  await press('tab', '御朱印帳');

  expect(screen.getAllByText('全社参拝')).toHaveLength(1);
});

test("the seal book shows a shrine's photo in place of its seal", async () => {
  const { press } = await renderApp('/records', { notebook: createPhotoNotebook(['ezo-hokkaido']) });

  await press('tab', '御朱印帳');

  expect(screen.getByRole('button', { name: '北海道神宮、御朱印の写真' })).toBeOnTheScreen();
});

test.each(['満願', '2011年1月1日', '2025年12月28日'])('109/109 shows %s', async (text) => {
  await renderApp('/records', { notebook: createCompleteNotebook() });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('109/109 shows 参拝済み in place of 満願まで', async () => {
  await renderApp('/records', { notebook: createCompleteNotebook() });

  expect(await screen.findByLabelText('参拝済み109社')).toBeOnTheScreen();
  expect(screen.queryByText('満願まで')).toBeNull();
});

test('探す shows 満願 at 109/109', async () => {
  await renderApp('/', { notebook: createCompleteNotebook() });

  expect(await screen.findByText('満願')).toBeOnTheScreen();
});

test('探す links to the whole 行きたい list', async () => {
  const { press } = await renderInProgress('/');

  await press('button', '行きたい一の宮をすべて表示');

  expect(await screen.findAllByRole('button', { name: /、行きたい$/ })).toHaveLength(6);
});
