import type { Page } from '@playwright/test';
import { captureScreen } from './capture-screen';

const EMPTY_URL = '/bulk-entry?scenario=empty';
const IN_PROGRESS_URL = '/bulk-entry?scenario=in-progress';

const pressSave = (page: Page) => page.getByRole('button', { name: /社を保存/ }).click();

async function typeQuery(page: Page, query: string): Promise<void> {
  await page.getByRole('searchbox').fill(query);
  // The options disappear when the debounced filter applies. A click before that can miss its moving row.
  await page.getByRole('switch').waitFor({ state: 'hidden' });
}

async function checkShrine(page: Page, name: string, dateText = ''): Promise<void> {
  await page.getByRole('checkbox', { name: `${name}、` }).click();
  await page.getByRole('textbox', { name: `${name}の参拝日` }).fill(dateText);
}

captureScreen('bulk-entry', IN_PROGRESS_URL);
captureScreen('bulk-entry-checked', EMPTY_URL, async (page) => {
  await checkShrine(page, '北海道神宮', '平成二十八年五月三日');
  await page.getByRole('checkbox', { name: '北海道神宮の御朱印' }).click();
  await checkShrine(page, '鹽竈神社');
});
captureScreen('bulk-entry-filtered', IN_PROGRESS_URL, async (page) => {
  await typeQuery(page, 'かしま');
  await checkShrine(page, '鹿島神宮', 'R1.5');
  await page.getByRole('button', { name: '別の日を追加' }).click();
});
captureScreen('bulk-entry-picker', EMPTY_URL, async (page) => {
  await typeQuery(page, '蕨岡');
  await checkShrine(page, '鳥海山大物忌神社 蕨岡口之宮', 'H28.5.3');
  await page.getByRole('button', { name: 'カレンダーで選ぶ' }).click();
});
captureScreen('bulk-entry-picker-empty', EMPTY_URL, async (page) => {
  await typeQuery(page, '蕨岡');
  await checkShrine(page, '鳥海山大物忌神社 蕨岡口之宮');
  await page.getByRole('button', { name: 'カレンダーで選ぶ' }).click();
});
captureScreen('bulk-entry-no-match', EMPTY_URL, (page) => typeQuery(page, '明治神宮'));
captureScreen('bulk-entry-none-checked', EMPTY_URL, (page) => page.getByRole('radio', { name: '選択中' }).click());
captureScreen('bulk-entry-refused-date', EMPTY_URL, async (page) => {
  await checkShrine(page, '北海道神宮', '2019/2/30');
  await pressSave(page);
});
captureScreen('bulk-entry-write-error', '/bulk-entry?scenario=write-error', async (page) => {
  await checkShrine(page, '北海道神宮');
  await pressSave(page);
});
captureScreen('bulk-entry-discard', EMPTY_URL, async (page) => {
  await checkShrine(page, '北海道神宮');
  await page.getByRole('link', { name: /戻る/ }).click();
});
