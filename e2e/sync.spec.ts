import { randomUUID } from 'node:crypto';
import { expect, test, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';
import { SERVER_URL } from './support/addresses';

const SHRINE_PATH = '/shrines/hitachi-kashima';
const LATENCY_SAMPLE_COUNT = 21;

const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
const getVisitedSwitch = (page: Page) => page.getByRole('switch', { name: '参拝済み' });
const getThumbnail = (page: Page) => getButton(page, '御朱印の写真、1枚目');

/** Opens a browser context of its own, signs in as `subject` and waits for the first sync. */
async function openDevice(browser: Browser, subject: string, path: string): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  const query = new URLSearchParams({ server: SERVER_URL, subject }).toString();
  await page.goto(`/settings?${query}`);
  await getButton(page, 'Appleで続ける').click();
  await expect(page.getByText('バックアップ済み')).toBeVisible();
  await page.goto(`${path}?${query}`);
  await page.getByRole('heading').filter({ visible: true }).first().waitFor();
  return page;
}

async function openDevicePair(browser: Browser, path = SHRINE_PATH) {
  const subject = randomUUID();
  const [phone, tablet] = await Promise.all([openDevice(browser, subject, path), openDevice(browser, subject, path)]);
  return { phone, tablet, subject };
}

/** Resolves to the time at which the switch next changes, on the clock that both contexts share. */
async function watchVisitedSwitch(page: Page): Promise<() => Promise<number>> {
  const handle = await getVisitedSwitch(page).evaluateHandle((element) => ({
    changedAtMs: new Promise<number>((resolve) =>
      new MutationObserver(() => resolve(Date.now())).observe(element, { attributeFilter: ['aria-checked'] }),
    ),
  }));
  return () => handle.evaluate(({ changedAtMs }) => changedAtMs);
}

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test('a shrine marked offline goes offline, syncing, idle, and reaches a second device', async ({ browser }) => {
  const { phone, tablet } = await openDevicePair(browser);
  await phone.context().setOffline(true);
  await getVisitedSwitch(phone).click();
  await phone
    .getByLabel(/戻る|back/i)
    .first()
    .click();
  await phone.getByRole('tab', { name: '設定' }).click();
  await expect(getButton(phone, /オフラインです.*未送信の変更 1件/)).toBeVisible();
  await expect(getVisitedSwitch(tablet)).not.toBeChecked();

  // Holds the requests until the status `syncing` has been seen.
  await phone.route(`${SERVER_URL}/sync*`, async (route) => {
    await phone.getByText('同期しています').waitFor();
    await route.continue();
  });
  await phone.context().setOffline(false);

  await expect(getVisitedSwitch(tablet)).toBeChecked();
  await expect(phone.getByText('バックアップ済み')).toBeVisible();
});

test('edits reach a second device through the live connection', async ({ browser }, testInfo) => {
  const { phone, tablet } = await openDevicePair(browser);
  const latenciesMs: number[] = [];

  for (let index = 0; index < LATENCY_SAMPLE_COUNT; index += 1) {
    const [getEditTime, getArrivalTime] = await Promise.all([watchVisitedSwitch(phone), watchVisitedSwitch(tablet)]);
    await getVisitedSwitch(phone).click();
    await expect(getVisitedSwitch(tablet)).toBeChecked({ checked: index % 2 === 0 });
    latenciesMs.push((await getArrivalTime()) - (await getEditTime()));
  }

  // Reported and not asserted, because timings vary between machines.
  latenciesMs.sort((first, second) => first - second);
  const medianMs = latenciesMs[Math.floor(LATENCY_SAMPLE_COUNT / 2)];
  console.log(`${testInfo.title}: median ${medianMs} ms, maximum ${latenciesMs.at(-1)} ms`);
});

test('a photo added offline appears on a second device, and its deletion follows', async ({ browser }) => {
  const { phone, tablet } = await openDevicePair(browser);
  const buffer = await sharp({ create: { width: 600, height: 800, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  await phone.context().setOffline(true);
  const fileChooser = phone.waitForEvent('filechooser');
  await getButton(phone, '写真を選ぶ').click();
  await (await fileChooser).setFiles({ name: 'seal.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getThumbnail(phone)).toBeVisible();

  await phone.context().setOffline(false);
  await expect(getThumbnail(tablet).locator('img')).toHaveJSProperty('naturalWidth', 600);

  await getThumbnail(phone).click();
  await getButton(phone, '写真を削除').click();
  await getButton(phone, '削除').click();
  await expect(getThumbnail(tablet)).toBeHidden();
});

test('a new device gets the records back', async ({ browser }) => {
  const subject = randomUUID();
  const oldPhone = await openDevice(browser, subject, SHRINE_PATH);
  await getVisitedSwitch(oldPhone).click();

  const newPhone = await openDevice(browser, subject, SHRINE_PATH);

  await expect(getVisitedSwitch(newPhone)).toBeChecked();
});

test('deleting the backup signs the other device out', async ({ browser }) => {
  const { phone, tablet } = await openDevicePair(browser, '/backup');

  await getButton(phone, 'バックアップを削除').click();
  await getButton(phone, '削除').click();

  await expect(phone.getByText('バックアップを削除しました')).toBeVisible();
  await expect(getButton(tablet, 'Appleで続ける')).toBeVisible();
});
