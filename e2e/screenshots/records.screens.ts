import type { Page } from '@playwright/test';
import { captureScreen, scrollBy } from './capture-screen';

async function openView(page: Page, name: string, scrollDistance = 0) {
  await page.getByRole('tab', { name }).click();
  await scrollBy(page, scrollDistance);
}

const IN_PROGRESS_URL = '/records?scenario=in-progress';

captureScreen('records-empty', '/records?scenario=empty');
captureScreen('records-regions', IN_PROGRESS_URL);
captureScreen('records-timeline', IN_PROGRESS_URL, (page) => openView(page, '年表'));
captureScreen('records-timeline-undated', IN_PROGRESS_URL, (page) => openView(page, '年表', 700));
captureScreen('records-seal-book', IN_PROGRESS_URL, (page) => openView(page, '御朱印帳'));
captureScreen('records-seal-book-scrolled', IN_PROGRESS_URL, (page) => openView(page, '御朱印帳', 760));
captureScreen('records-seal-book-photos', `${IN_PROGRESS_URL}&photos=12`, (page) => openView(page, '御朱印帳', 200));
captureScreen('records-complete', '/records?scenario=complete');
