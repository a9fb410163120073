import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import { createSampleRecord } from '../../dev/sample-notebooks';
import { renderApp } from '../support/render-app';

async function addVisitDate(dateText: string) {
  const notebook = putRows(EMPTY_NOTEBOOK, { records: [createSampleRecord('hitachi-kashima', { visited: true })] });
  const app = await renderApp('/shrines/hitachi-kashima', { notebook });
  await app.press('button', '参拝日を追加');
  await fireEvent.changeText(screen.getByLabelText('参拝日（西暦・和暦で入力）'), dateText);
  await app.press('button', '保存');
  return app;
}

test('a date of month precision appears in the timeline under its year', async () => {
  const { press } = await addVisitDate('2019-05');

  await act(() => router.navigate('/records'));
  await press('tab', '年表');

  expect(screen.getByRole('heading', { name: /^2019/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '鹿島神宮、2019年5月' })).toBeOnTheScreen();
});

test('a future date is rejected', async () => {
  const { getStoredNotebook } = await addVisitDate(dayjs().add(1, 'month').format('YYYY-MM'));

  expect(screen.getByText('未来の日付は記録できません。')).toBeOnTheScreen();
  expect(getStoredNotebook().visits.size).toBe(0);
});
