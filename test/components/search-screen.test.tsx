import { fireEvent, screen } from '@testing-library/react-native';
import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import { createSampleRecord } from '../../dev/sample-notebooks';
import { advanceTime, renderApp } from '../support/render-app';

const changeText = async (text: string) => fireEvent.changeText(await screen.findByRole('searchbox'), text);

test('results appear 150 ms after the last keystroke', async () => {
  await renderApp('/search');
  await changeText('さむ');
  await advanceTime(100);
  await changeText('さむかわ');

  await advanceTime(149);
  expect(screen.queryByText('寒川神社')).not.toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText('寒川神社')).toBeOnTheScreen();
});

test('slow composition across the debounce never remounts the field or writes to it', async () => {
  await renderApp('/search');
  const field = await screen.findByRole('searchbox');

  for (const text of ['k', 'か', 'かs', 'かし', 'かしm', 'かしま']) {
    await changeText(text);
    await advanceTime(400);
  }

  expect(screen.getByRole('searchbox')).toBe(field);
  expect(field).not.toHaveProp('value');
  expect(field).toHaveProp('defaultValue', '');
  expect(field).toHaveDisplayValue('かしま');
});

test('the first romaji letter keeps the suggestions on screen', async () => {
  await renderApp('/search');

  await changeText('ｋ');
  await advanceTime(400);

  expect(screen.getByText('祭神から探す')).toBeOnTheScreen();
});

test('two shrines with one name each show their own state', async () => {
  const records = [createSampleRecord('nagato-sumiyoshi', { seal: true })];
  await renderApp('/search', { notebook: putRows(EMPTY_NOTEBOOK, { records }) });

  await changeText('住吉神社');

  expect(await screen.findByRole('button', { name: '住吉神社、長門国・山口県、参拝済み、御朱印' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '住吉神社、筑前国・福岡県、未参拝' })).toBeOnTheScreen();
});

test('a suggestion fills the field and lists its shrines', async () => {
  const { press } = await renderApp('/search');

  await press('button', '山城国');

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('山城国');
  expect(await screen.findByText('賀茂別雷神社')).toBeOnTheScreen();
  expect(screen.getByText('賀茂御祖神社')).toBeOnTheScreen();
});

test('clearing the field returns to the suggestions', async () => {
  const { press } = await renderApp('/search');
  await press('button', '山城国');

  await press('button', '入力を消去');

  expect(screen.getByText('祭神から探す')).toBeOnTheScreen();
});
