import { randomUUID } from 'node:crypto';
import { expect, type Browser, type Page } from '@playwright/test';
import { SERVER_URL } from './addresses';

export const SHRINE_PATH = '/shrines/hitachi-kashima';

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
export const getVisitedSwitch = (page: Page) => page.getByRole('switch', { name: '参拝済み' });

/** Opens a browser context of its own, signs in as `subject` and waits for the first sync. */
export async function openDevice(browser: Browser, subject: string, path: string): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  const query = new URLSearchParams({ server: SERVER_URL, subject }).toString();
  await page.goto(`/settings?${query}`);
  await getButton(page, 'Appleで続ける').click();
  await expect(page.getByText('バックアップ済み')).toBeVisible();
  await page.goto(`${path}?${query}`);
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  return page;
}

export async function openDevicePair(browser: Browser, path = SHRINE_PATH) {
  const subject = randomUUID();
  const [phone, tablet] = await Promise.all([openDevice(browser, subject, path), openDevice(browser, subject, path)]);
  return { phone, tablet, subject };
}
