import { expect, test, type Page } from '@playwright/test';
import { SERVER_URL } from './support/addresses';

const START_URL = `/?server=${SERVER_URL}`;

async function expectOneVisitInKanto(page: Page) {
  await expect(page.getByRole('button', { name: '関東、13社中1社を参拝' })).toBeVisible();
  await page.getByRole('tab', { name: '記録' }).click();
  await expect(page.getByRole('img', { name: '109社中1社を参拝', exact: true })).toBeVisible();
  await expect(page.getByLabel('御朱印1社', { exact: true })).toBeVisible();
}

async function recordSealInKanto(page: Page) {
  await page.goto(START_URL);
  await page.getByRole('button', { name: /^関東/ }).click();
  await page.getByRole('button', { name: /^寒川神社、相模国/ }).click();
  await page.getByRole('switch', { name: '御朱印' }).click();
  await page.goBack();
  await page.goBack();
}

test('a seal raises the tile and the 記録 count', async ({ page }) => {
  await recordSealInKanto(page);

  await expectOneVisitInKanto(page);
});

test('a seal is still there after a restart', async ({ page }) => {
  await recordSealInKanto(page);

  await page.goto(START_URL);

  await expectOneVisitInKanto(page);
});

test('a screen view arrives at the server', async ({ page, request }) => {
  await page.goto(`/privacy?server=${SERVER_URL}`);

  await expect
    .poll(async (): Promise<unknown> => (await request.get(`${SERVER_URL}/dev/event-counts`)).json(), {
      timeout: 40_000,
    })
    .toEqual({ events: expect.arrayContaining([{ kind: 'screenView', screen: 'privacy', count: 1 }]) });
});
