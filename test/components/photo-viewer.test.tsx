import { screen } from '@testing-library/react-native';
import { createSampleUuid } from '../../dev/sample-notebooks';
import { createJpegBytes } from '../fakes/photo-picker';
import { createPhotoNotebook, repeatShrineId } from '../fixtures/photo-notebook';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const PHOTO_ID = createSampleUuid(0);
const BACKUP_LINK = { accountId: 'pilgrim', backupId: 'backup' };

/** Opens the first photo of `shrineIds`. By default that is 鹿島神宮, which is second in book order. */
async function renderViewer({
  shrineIds = ['hitachi-kashima', 'ryukyu-naminoue', 'ezo-hokkaido'],
  hasFiles = true,
  backup = {},
  isSignedIn = false,
} = {}) {
  const notebook = createPhotoNotebook(shrineIds);
  const services = createTestServices({ ...notebook, backup });
  if (isSignedIn) services.backup.seedSession();
  if (hasFiles) for (const photoId of notebook.photos.keys()) services.photoFiles.files.set(photoId, createJpegBytes());
  const app = await renderApp(`/photos?photoId=${PHOTO_ID}`, { services });
  await screen.findByRole('button', { name: '閉じる' });
  return app;
}

function expectCurrentPhoto(shrineName: string, counter: string) {
  expect(screen.getByRole('link', { name: shrineName })).toBeOnTheScreen();
  expect(screen.getByText(counter)).toBeOnTheScreen();
}

describe('paging', () => {
  test('starts at the requested photo', async () => {
    await renderViewer();

    expectCurrentPhoto('鹿島神宮', '2 / 3');
  });

  test.each([
    ['次の写真', '波上宮', '3 / 3'],
    ['前の写真', '北海道神宮', '1 / 3'],
  ])('%s moves to %s', async (buttonName, shrineName, counter) => {
    const { press } = await renderViewer();

    await press('button', buttonName);

    expectCurrentPhoto(shrineName, counter);
  });

  test.each(['次の写真', '前の写真'])('%s is disabled at the end', async (buttonName) => {
    const { press } = await renderViewer();

    await press('button', buttonName);

    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });

  test('mounts only the adjacent photo of 400', async () => {
    await renderViewer({ shrineIds: repeatShrineId('hitachi-kashima', 400) });

    expect(screen.getAllByLabelText('鹿島神宮の御朱印', { includeHiddenElements: true })).toHaveLength(2);
  });

  test('an unknown photo id shows a message', async () => {
    await renderViewer({ shrineIds: [] });

    expect(screen.getByText('写真がありません')).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('shares the current photo', async () => {
    const { press, services } = await renderViewer();
    await press('button', '次の写真');

    await press('button', '写真を共有');

    expect(services.photoFiles.sharedIds).toEqual([createSampleUuid(1)]);
  });

  test('reports a failure', async () => {
    const { press, services } = await renderViewer();
    jest.spyOn(services.photoFiles, 'share').mockRejectedValue(new Error('Sharing is unavailable'));

    await press('button', '写真を共有');

    expect(await screen.findByText(/共有できませんでした/)).toBeOnTheScreen();
  });

  test('is disabled while the placeholder is shown', async () => {
    await renderViewer({ hasFiles: false });

    expect(screen.getByText('この端末に写真がありません')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '写真を共有' })).toBeDisabled();
  });
});

test.each([
  { state: 'signed in', options: { isSignedIn: true }, expected: /バックアップから届きしだい/ },
  { state: 'signed out', options: { backup: BACKUP_LINK }, expected: /サインインすると届きます/ },
  { state: 'without a backup', options: {}, expected: /バックアップがないため/ },
])('a photo without a file reads $expected when $state', async ({ options, expected }) => {
  await renderViewer({ hasFiles: false, ...options });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('deleting', () => {
  async function deleteCurrentPhoto(app: Awaited<ReturnType<typeof renderViewer>>, answer = '削除') {
    await app.press('button', '写真を削除');
    await app.answerDialog(answer);
  }

  test('stores a tombstone and removes the file', async () => {
    const app = await renderViewer();

    await deleteCurrentPhoto(app);

    expect(app.getStoredNotebook().photos.get(PHOTO_ID)?.deleted).toBe(true);
    expect(app.services.photoFiles.listIds()).not.toContain(PHOTO_ID);
  });

  test.each([
    { backup: BACKUP_LINK, expected: /^バックアップからも削除されます/ },
    { backup: {}, expected: /^この操作は取り消せません/ },
  ])('confirms with $expected for the backup link $backup', async ({ backup, expected }) => {
    const { press } = await renderViewer({ backup });

    await press('button', '写真を削除');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('moves to the next photo', async () => {
    await deleteCurrentPhoto(await renderViewer());

    expectCurrentPhoto('波上宮', '2 / 2');
  });

  test('closes the viewer after the only photo', async () => {
    await deleteCurrentPhoto(await renderViewer({ shrineIds: ['hitachi-kashima'] }));

    expect(screen.queryByRole('button', { name: '閉じる' })).not.toBeOnTheScreen();
  });

  test('keeps the photo when the confirmation is cancelled', async () => {
    const app = await renderViewer();

    await deleteCurrentPhoto(app, 'キャンセル');

    expect(app.getStoredNotebook().photos.get(PHOTO_ID)?.deleted).toBe(false);
  });

  test('keeps the file and reports the failure when the tombstone cannot be written', async () => {
    const app = await renderViewer();
    app.services.storage.isFull = true;

    await deleteCurrentPhoto(app);

    expect(await screen.findByText(/空き容量/)).toBeOnTheScreen();
    expect(app.services.photoFiles.listIds()).toContain(PHOTO_ID);
  });
});

describe('opened from Shrine detail', () => {
  async function openFromShrine() {
    const notebook = createPhotoNotebook(['hitachi-kashima', 'ryukyu-naminoue', 'ezo-hokkaido']);
    const app = await renderApp('/shrines/hitachi-kashima', { notebook });
    await app.press('button', '御朱印の写真、1枚目');
    return app;
  }

  test("shows only that shrine's photos", async () => {
    await openFromShrine();

    expectCurrentPhoto('鹿島神宮', '1 / 1');
  });

  test("closes after that shrine's last photo is deleted", async () => {
    const { press, answerDialog } = await openFromShrine();

    await press('button', '写真を削除');
    await answerDialog('削除');

    expect(screen.queryByRole('button', { name: '閉じる' })).not.toBeOnTheScreen();
  });
});
