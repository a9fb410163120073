import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import sharp from 'sharp';
import { SERVER_URL } from './support/addresses';
import { getButton, getVisitedSwitch, openDevice, openDevicePair, SHRINE_PATH } from './support/devices';

const PHOTO_WIDTH = 600;

const getThumbnail = (page: Page) => getButton(page, '御朱印の写真、1枚目');

async function addPhoto(page: Page) {
  const buffer = await sharp({ create: { width: PHOTO_WIDTH, height: 800, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, '写真を選ぶ').click();
  await (await fileChooser).setFiles({ name: 'seal.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getThumbnail(page)).toBeVisible();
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

test('an edit reaches a second device through the live connection', async ({ browser }) => {
  const { phone, tablet } = await openDevicePair(browser);

  await getVisitedSwitch(phone).click();

  await expect(getVisitedSwitch(tablet)).toBeChecked();
});

test('a photo added offline appears on a second device', async ({ browser }) => {
  const { phone, tablet } = await openDevicePair(browser);
  await phone.context().setOffline(true);
  await addPhoto(phone);

  await phone.context().setOffline(false);

  await expect(getThumbnail(tablet).locator('img')).toHaveJSProperty('naturalWidth', PHOTO_WIDTH);
});

test("a photo's deletion reaches a second device", async ({ browser }) => {
  const { phone, tablet } = await openDevicePair(browser);
  await addPhoto(phone);
  await getThumbnail(tablet).waitFor();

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
