import type { Page } from '@playwright/test';
import regions from '../../assets/data/regions.json';
import { ANIMATION_DURATION_MS, captureScreen } from './capture-screen';

async function pressLocateButton(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.getByRole('button', { name: '現在地を表示' }).click();
}

async function expandSheet(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const sheetBox = await page.getByRole('dialog').boundingBox();
  await page.mouse.move(100, (sheetBox?.y ?? 0) + 10);
  await page.mouse.down();
  await page.mouse.move(100, 140, { steps: 8 });
  await page.mouse.up();
}

async function filterUnvisited(page: Page): Promise<void> {
  // `click` would scroll the screen to reach a sheet that is still sliding in.
  await page.getByRole('radio', { name: '未参拝' }).dispatchEvent('click');
}

/** Taps the centre of a pin, where the target of a neighbour may be on top. */
async function tapPin(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.getByLabel(`：${name}（`).click({ force: true });
}

for (const { id } of regions) captureScreen(`map-${id}`, `/regions/${id}?scenario=in-progress`);

captureScreen('map-national', '/map?scenario=in-progress');
captureScreen('map-national-empty', '/map?scenario=empty');
captureScreen('map-national-complete', '/map?scenario=complete');
captureScreen('map-national-list', '/map?scenario=in-progress', expandSheet);
captureScreen('map-national-zoomed', '/map?scenario=in-progress', (page) => tapPin(page, '賀茂別雷神社'));
captureScreen('map-national-zoomed-suwa', '/map?scenario=in-progress', (page) => tapPin(page, '諏訪大社 上社本宮'));
captureScreen('map-filtered', '/regions/kinki?scenario=in-progress', filterUnvisited);
captureScreen('map-filtered-empty', '/regions/kinki?scenario=complete', filterUnvisited);

captureScreen('map-offline', '/regions/chubu?scenario=offline');
captureScreen('map-tile-error', '/map?scenario=tile-error');
captureScreen('map-unknown-region', '/regions/atlantis?scenario=empty');

captureScreen('map-position', '/regions/kanto?scenario=in-progress', pressLocateButton);
captureScreen('map-location-denied', '/regions/kanto?scenario=location-denied', pressLocateButton);
captureScreen('map-location-off', '/regions/kanto?scenario=in-progress&location=services-off', pressLocateButton);
captureScreen('map-location-no-fix', '/regions/kanto?scenario=offline&location=no-fix', pressLocateButton);
