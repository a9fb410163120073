import type { Page } from '@playwright/test';
import { captureScreen } from './capture-screen';

const pressButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();
const signIn = (page: Page) => pressButton(page, 'Appleで続ける');

captureScreen('sync-idle', '/settings?scenario=in-progress');
captureScreen('sync-syncing', '/settings?scenario=in-progress&backup=slow');
captureScreen('sync-offline', '/settings?scenario=offline');
captureScreen('sync-error', '/settings?scenario=sync-error');
captureScreen('sync-no-account', '/settings?scenario=no-account');
captureScreen('sync-session-expired', '/settings?scenario=in-progress&backup=expired');
captureScreen('sync-other-account', '/settings?scenario=in-progress&backup=other-account');
captureScreen('sync-unavailable', '/settings?scenario=in-progress&backup=unavailable');

captureScreen('sign-in-waiting', '/settings?scenario=no-account&backup=slow', signIn);
captureScreen('sign-in-cancelled', '/settings?scenario=no-account&backup=sign-in-cancelled', signIn);
captureScreen('sign-in-failed', '/settings?scenario=no-account&backup=sign-in-failed', signIn);

captureScreen('backup-signed-in', '/backup?scenario=in-progress');
captureScreen('backup-error', '/backup?scenario=sync-error');
captureScreen('backup-signed-out', '/backup?scenario=no-account');
captureScreen('backup-unavailable', '/backup?scenario=in-progress&backup=unavailable');
captureScreen('backup-erase-dialog', '/backup?scenario=no-account', (page) =>
  pressButton(page, 'この端末の記録を消す'),
);
captureScreen('backup-deleted', '/backup?scenario=in-progress', async (page) => {
  await pressButton(page, 'バックアップを削除');
  await pressButton(page, '削除');
});
