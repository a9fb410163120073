import { screen } from '@testing-library/react-native';
import { applyLocalChanges, EMPTY_NOTEBOOK, type BackupLink } from '@/lib/notebook/notebook';
import { createSampleRecord } from '../../dev/sample-notebooks';
import { createJpegBytes } from '../fakes/photo-picker';
import { createPhotoNotebook, repeatShrineId } from '../fixtures/photo-notebook';
import { advanceTime, renderApp } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const SIGN_IN_LABEL = 'Appleで続ける';
const ERASE_LABEL = 'この端末の記録を消す';
const NOTEBOOK = applyLocalChanges(EMPTY_NOTEBOOK, {
  records: [createSampleRecord('hitachi-kashima', { seal: true })],
});

async function renderSignedIn(url: string, services: TestServices = createTestServices(NOTEBOOK)) {
  services.backup.seedSession();
  const app = await renderApp(url, { services });
  await advanceTime(0);
  return app;
}

describe('the status card in Settings', () => {
  test('signs in with one tap', async () => {
    const { press } = await renderApp('/settings', { notebook: NOTEBOOK });

    await press('button', SIGN_IN_LABEL);

    expect(await screen.findByRole('button', { name: /バックアップ済み、最終同期 今日/ })).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', 'サインインを中止しました'],
    ['failed', 'サインインできません'],
  ] as const)('offers the button again after a %s sign-in', async (result, message) => {
    const { press, services } = await renderApp('/settings');
    services.backup.identity.result = result;

    await press('button', SIGN_IN_LABEL);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
  });

  test('names the limit that the server reports', async () => {
    const services = createTestServices(NOTEBOOK);
    services.backup.server.limits.records = 0;

    await renderSignedIn('/settings', services);

    expect(screen.getByRole('button', { name: /同期できません.*1,000件まで/ })).toBeOnTheScreen();
  });

  test('asks for a new sign-in when the session is revoked', async () => {
    const { services } = await renderSignedIn('/settings');

    services.backup.server.revokeSessions();

    expect(await screen.findByText('バックアップ停止中')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
  });

  test('offers no sign-in in a build without a server address', async () => {
    await renderApp('/settings', { services: Object.assign(createTestServices(), { backup: null }) });

    expect(await screen.findByText('バックアップは使えません')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: SIGN_IN_LABEL })).toBeNull();
  });

  test('opens the backup screen', async () => {
    const { press } = await renderSignedIn('/settings');

    await press('button', /バックアップ済み/);

    expect(await screen.findByText('保存先')).toBeOnTheScreen();
  });
});

describe('the backup screen', () => {
  test('leads to the export while signed out', async () => {
    const { press } = await renderApp('/backup', { notebook: NOTEBOOK });

    await press('button', '記録を書き出す');

    expect(await screen.findByRole('button', { name: 'ファイルに書き出す' })).toBeOnTheScreen();
  });

  test('今すぐ同期 shows a failure of the server', async () => {
    const { press, services } = await renderSignedIn('/backup');
    services.backup.transport.fault = { refuse: { status: 500 } };

    await press('button', '今すぐ同期');

    expect(await screen.findByText(/サーバーで問題が起きています（500）/)).toBeOnTheScreen();
  });

  test('offers erasing only after signing out', async () => {
    const { press, answerDialog } = await renderSignedIn('/backup');
    expect(screen.queryByRole('button', { name: ERASE_LABEL })).toBeNull();

    await press('button', 'サインアウト');
    await answerDialog('サインアウト');

    expect(await screen.findByRole('button', { name: ERASE_LABEL })).toBeOnTheScreen();
  });

  test('deletes the backup after a confirmation', async () => {
    const { press, answerDialog, services } = await renderSignedIn('/backup');

    await press('button', 'バックアップを削除');
    await answerDialog('削除');

    expect(await screen.findByText('バックアップを削除しました')).toBeOnTheScreen();
    expect(services.backup.server.accounts.size).toBe(0);
  });

  test('keeps the backup when the deletion is cancelled', async () => {
    const { press, answerDialog, services } = await renderSignedIn('/backup');

    await press('button', 'バックアップを削除');
    await answerDialog('キャンセル');

    expect(services.backup.server.accounts.size).toBe(1);
  });

  test('reports a deletion that failed', async () => {
    const { press, answerDialog, services } = await renderSignedIn('/backup');
    services.backup.transport.fault = { fail: 'request' };

    await press('button', 'バックアップを削除');
    await answerDialog('削除');

    expect(await screen.findByText(/削除できませんでした/)).toBeOnTheScreen();
  });

  test('erasing removes an archived notebook, even when the current one is empty', async () => {
    const services = createTestServices();
    services.storage.set('notebook.unreadable.1', '{"version":');
    const { press, answerDialog } = await renderApp('/backup', { services });

    await press('button', ERASE_LABEL);
    await answerDialog('消す');

    expect(services.storage.getString('notebook.unreadable.1')).toBeUndefined();
  });

  test('erasing removes the last export', async () => {
    const { press, answerDialog, services } = await renderApp('/backup', { notebook: NOTEBOOK });
    await services.files.shareJson('export.json', '{}');

    await press('button', ERASE_LABEL);
    await answerDialog('消す');

    expect(services.files.sharedFiles).toEqual([]);
  });

  const renderWithUnsentChange = () =>
    renderApp('/backup', { notebook: { ...NOTEBOOK, backup: { accountId: 'pilgrim', backupId: 'backup' } } });

  test('warns about unsent changes before erasing', async () => {
    const { press } = await renderWithUnsentChange();

    await press('button', ERASE_LABEL);

    expect(await screen.findByText(/未送信の変更1件は元に戻せません/)).toBeOnTheScreen();
  });

  test('erasing empties the stored notebook', async () => {
    const { press, answerDialog, getStoredNotebook } = await renderWithUnsentChange();

    await press('button', ERASE_LABEL);
    await answerDialog('消す');

    expect(getStoredNotebook()).toEqual(EMPTY_NOTEBOOK);
  });

  test('says that everything is lost when there is no backup', async () => {
    const { press } = await renderApp('/backup', { notebook: NOTEBOOK });

    await press('button', ERASE_LABEL);

    expect(await screen.findByText(/記録と写真はすべて失われます/)).toBeOnTheScreen();
  });
});

describe('the choice after signing in to a different account', () => {
  const renderConflict = () =>
    renderSignedIn('/settings', createTestServices({ ...NOTEBOOK, backup: { accountId: 'previous' } }));

  test('merges the records', async () => {
    const { press, services } = await renderConflict();

    await press('button', /記録をひとつにまとめる/);

    expect(await screen.findByText('バックアップ済み')).toBeOnTheScreen();
    expect(services.backup.server.accounts.get('pilgrim')?.records.size).toBe(1);
  });

  test('says what erasing does', async () => {
    await renderConflict();

    expect(screen.getByRole('button', { name: /消したあと.*バックアップを復元/s })).toBeOnTheScreen();
  });

  test('erases the records', async () => {
    const { press, answerDialog, getStoredNotebook } = await renderConflict();

    await press('button', /端末の記録を消して始める/);
    await answerDialog('消す');

    expect(await screen.findByText('バックアップ済み')).toBeOnTheScreen();
    expect(getStoredNotebook().records.size).toBe(0);
  });

  test('signs out and keeps the records', async () => {
    const { press, getStoredNotebook } = await renderConflict();

    await press('button', /サインインをやめる/);

    expect(await screen.findByRole('button', { name: SIGN_IN_LABEL })).toBeOnTheScreen();
    expect(getStoredNotebook().records.size).toBe(1);
  });
});

describe('photos whose file is not on this device', () => {
  function createPhotoServices({ missingCount, backup = {} }: { missingCount: number; backup?: BackupLink }) {
    const notebook = { ...createPhotoNotebook(repeatShrineId('hitachi-kashima', 3)), backup };
    const services = createTestServices(notebook);
    for (const photoId of [...notebook.photos.keys()].slice(missingCount)) {
      services.photoFiles.files.set(photoId, createJpegBytes());
    }
    return services;
  }

  test.each([
    [2, /写真2枚は失われます。$/],
    [0, /記録と写真は残ります。$/],
  ])('%i of them end the confirmation of a deletion with %s', async (missingCount, expectedMessage) => {
    const { press } = await renderSignedIn('/backup', createPhotoServices({ missingCount }));

    await press('button', 'バックアップを削除');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('are counted in the choice to merge', async () => {
    await renderSignedIn('/settings', createPhotoServices({ missingCount: 2, backup: { accountId: 'previous' } }));

    expect(screen.getByRole('button', { name: /^記録をひとつにまとめる.*写真2枚は除く/s })).toBeOnTheScreen();
  });
});
