import { expect, test } from '@playwright/test';

test('the seal book scrolls to its end with 400 photos without mounting them all', async ({ page }) => {
  const thumbnails = page.getByTestId('photo-thumbnail');
  const lastCell = page.getByRole('button', { name: /^波上宮、/ });
  await page.goto('/records?scenario=complete&photos=400');
  await page.getByRole('tab', { name: '御朱印帳' }).click();
  await expect(thumbnails.first()).toBeVisible();

  const mountedCounts: number[] = [];
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    mountedCounts.push(await thumbnails.count());
    await expect(lastCell).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });

  // The book has 87 thumbnails: the first photo of each sealed shrine.
  expect(Math.max(...mountedCounts)).toBeLessThan(60);
});
