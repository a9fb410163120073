import { createHash, randomUUID } from 'node:crypto';
import { expect, test, type APIRequestContext, type Page } from '@playwright/test';
import { SERVER_URL } from './support/addresses';

const GOOGLE_SCRIPT_URL = 'https://accounts.google.com/gsi/client';

/** Signs in as `subject` and returns the headers of that session. */
async function createSession(request: APIRequestContext, subject: string) {
  const nonce = randomUUID();
  const identity = { provider: 'google', subject, nonce: createHash('sha256').update(nonce).digest('hex') };
  const tokenResponse = await request.post(`${SERVER_URL}/dev/id-tokens`, { data: identity });
  const { idToken } = (await tokenResponse.json()) as { idToken: string };
  const sessionResponse = await request.post(`${SERVER_URL}/sessions`, {
    data: { provider: 'google', idToken, nonce },
  });
  const { sessionToken } = (await sessionResponse.json()) as { sessionToken: string };
  return { Authorization: `Bearer ${sessionToken}` };
}

/** Replaces Google's script with one whose button uses the test login, and presses that button. */
async function signInOnPage(page: Page, subject: string) {
  const body = `
    let options;
    window.google = { accounts: { id: {
      initialize: (value) => (options = value),
      renderButton(parent) {
        const button = parent.appendChild(document.createElement('button'));
        button.textContent = 'Google';
        button.onclick = async () => {
          const response = await fetch('/dev/id-tokens', {
            method: 'POST',
            headers: { 'Content-Type': 'application/json' },
            body: JSON.stringify({ provider: 'google', subject: '${subject}', nonce: options.nonce }),
          });
          options.callback({ credential: (await response.json()).idToken });
        };
      },
    } } };`;
  await page.route(GOOGLE_SCRIPT_URL, (route) => route.fulfill({ contentType: 'text/javascript', body }));
  await page.goto(`${SERVER_URL}/delete-backup`);
  await page.getByRole('button', { name: 'Google' }).click();
}

// A test's own `page.route` takes precedence over this route.
test.beforeEach(({ context }) =>
  context.route(
    (url) => url.origin !== SERVER_URL,
    (route) => route.abort(),
  ),
);

test("the page deletes the signed-in account's backup", async ({ page, request }) => {
  const subject = randomUUID();
  const headers = await createSession(request, subject);
  const getPullStatus = async () => (await request.get(`${SERVER_URL}/sync`, { headers })).status();
  await signInOnPage(page, subject);
  expect(await getPullStatus()).toBe(200);

  await page.getByRole('button', { name: 'バックアップを削除' }).click();

  await expect(page.getByRole('status')).toContainText('削除しました');
  expect(await getPullStatus()).toBe(401);
});

test('a failed deletion offers the sign-in again', async ({ page }) => {
  await page.route(`${SERVER_URL}/account`, (route) => route.fulfill({ status: 503 }));
  await signInOnPage(page, randomUUID());

  await page.getByRole('button', { name: 'バックアップを削除' }).click();

  await expect(page.getByRole('status')).toContainText('削除できませんでした');
  await expect(page.getByRole('button', { name: 'Google' })).toBeVisible();
});

test("a failure to load Google's script is shown", async ({ page }) => {
  await page.route(GOOGLE_SCRIPT_URL, (route) => route.abort());

  await page.goto(`${SERVER_URL}/delete-backup`);

  await expect(page.getByRole('status')).toContainText('Googleに接続できませんでした');
});
