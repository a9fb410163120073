import type { Page } from '@playwright/test';
import { captureScreen } from './capture-screen';

const SHRINE_URL = '/shrines/hitachi-kashima';
const VIEWER_URL = '/photos?photoId=00000000-0000-4000-8000-000000000000';
const MISSING_PHOTO_URL = `${VIEWER_URL}&photos=1&missingPhotos=1`;

async function scrollToPhotos(page: Page) {
  await page.getByRole('heading', { name: '御朱印の写真' }).evaluate((heading) => {
    heading.scrollIntoView({ block: 'center' });
  });
}

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();

async function openFileChooser(page: Page) {
  await scrollToPhotos(page);
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, '写真を選ぶ')]);
  return fileChooser;
}

captureScreen('photo-row-empty', `${SHRINE_URL}?scenario=empty`, scrollToPhotos);
captureScreen('photo-row-placeholder', `${SHRINE_URL}?scenario=empty&photos=3&missingPhotos=1`, scrollToPhotos);
captureScreen('photo-row-full', `${SHRINE_URL}?scenario=empty&photos=4`, scrollToPhotos);
captureScreen('photo-row-over-limit', `${SHRINE_URL}?scenario=empty&photos=5`, scrollToPhotos);
captureScreen('photo-row-busy', `${SHRINE_URL}?scenario=empty&photos=1`, openFileChooser);
captureScreen('photo-row-camera-denied', `${SHRINE_URL}?scenario=empty&camera=denied`, async (page) => {
  await scrollToPhotos(page);
  await pressButton(page, '撮影する');
});
captureScreen('photo-row-unreadable', `${SHRINE_URL}?scenario=empty`, async (page) => {
  const fileChooser = await openFileChooser(page);
  await fileChooser.setFiles({ name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
});

captureScreen('photo-viewer', `${VIEWER_URL}&scenario=in-progress&photos=24`);
captureScreen('photo-viewer-zoomed', `${VIEWER_URL}&scenario=in-progress&photos=24`, (page) =>
  page.mouse.dblclick(160, 320, { delay: 40 }),
);
captureScreen(
  'photo-viewer-long-name',
  '/shrines/dewa-omonoimi-warabioka?scenario=complete&photos=400',
  async (page) => {
    await pressButton(page, '御朱印の写真、1枚目');
  },
);
captureScreen('photo-viewer-delete', `${VIEWER_URL}&scenario=empty&photos=2`, (page) =>
  pressButton(page, '写真を削除'),
);
captureScreen('photo-viewer-placeholder', `${MISSING_PHOTO_URL}&scenario=in-progress`);
captureScreen('photo-viewer-signed-out', `${MISSING_PHOTO_URL}&scenario=in-progress&backup=expired`);
captureScreen('photo-viewer-no-backup', `${MISSING_PHOTO_URL}&scenario=empty`);
captureScreen('photo-viewer-not-found', `${VIEWER_URL}&scenario=empty`);
