import type { Page } from '@playwright/test';
import { captureScreen, scrollBy } from './capture-screen';

const NEW_VISIT_URL = '/visit?shrineId=hitachi-kashima&scenario=in-progress';
const STORED_VISIT_URL = `${NEW_VISIT_URL}&visitId=00000000-0000-4000-8000-000000000003`;

const pressSave = (page: Page) => page.getByRole('button', { name: '保存' }).click();

async function typeDate(page: Page, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: '参拝日' });
  await input.fill(text);
  await input.blur();
}

captureScreen('visit-day', NEW_VISIT_URL);
captureScreen('visit-month', STORED_VISIT_URL);
captureScreen('visit-year', STORED_VISIT_URL, (page) => page.getByRole('tab', { name: '年のみ' }).click());
captureScreen('visit-unknown', STORED_VISIT_URL, (page) => page.getByRole('tab', { name: '不明' }).click());
captureScreen('visit-typed', NEW_VISIT_URL, (page) => typeDate(page, '平成廿八年五月朔日'));
captureScreen('visit-before-1900', NEW_VISIT_URL, (page) => typeDate(page, '明治20年4月1日'));
captureScreen('visit-refused-date', NEW_VISIT_URL, async (page) => {
  await typeDate(page, '28.5.3');
  await pressSave(page);
});
captureScreen('visit-long-note', STORED_VISIT_URL, async (page) => {
  await page.getByRole('textbox', { name: 'メモ' }).fill('参道の杉並木が見事だった。'.repeat(39));
  await pressSave(page);
  await scrollBy(page, 2000);
});
captureScreen('visit-write-error', '/visit?shrineId=hitachi-kashima&scenario=write-error', pressSave);
captureScreen('visit-discard', STORED_VISIT_URL, async (page) => {
  await typeDate(page, 'R1.6');
  await page.getByRole('button', { name: 'キャンセル' }).click();
});
captureScreen('visit-not-found', `${NEW_VISIT_URL}&visitId=missing`);
captureScreen('visit-list-collapsed', '/shrines/hitachi-kashima?scenario=large', (page) => scrollBy(page, 200));
captureScreen('visit-deleted', '/shrines/hitachi-kashima?scenario=in-progress', async (page) => {
  await page.getByRole('button', { name: '2019年5月' }).click();
  await page.getByRole('button', { name: 'この参拝日を削除' }).click();
});
