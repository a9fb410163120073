import { screen } from '@testing-library/react-native';
import { getLiveRows, getRecord } from '@/lib/notebook/notebook';
import { NOTEBOOK_LIMITS } from '@/lib/notebook/notebook-limits';
import { getShrinePhotos } from '@/lib/photo/photo-order';
import { createJpegBytes } from '../fakes/photo-picker';
import { createPhotoNotebook, repeatShrineId } from '../fixtures/photo-notebook';
import { renderApp } from '../support/render-app';

const SHRINE_ID = 'hitachi-kashima';
const THUMBNAIL_NAME = /^御朱印の写真、/;

const renderShrine = (photoShrineIds: string[] = []) =>
  renderApp(`/shrines/${SHRINE_ID}`, { notebook: createPhotoNotebook(photoShrineIds) });

async function expectNothingSaved({ services }: Awaited<ReturnType<typeof renderShrine>>, message: RegExp) {
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(services.storage.writeCount).toBe(0);
  expect(services.photoFiles.listIds()).toEqual([]);
}

describe('adding', () => {
  test('a taken photo appears in the row', async () => {
    const { press } = await renderShrine();

    await press('button', '撮影する');

    expect(await screen.findByRole('button', { name: '御朱印の写真、1枚目' })).toBeOnTheScreen();
  });

  test('a photo turns 御朱印 and 参拝済み on', async () => {
    const { press, getStoredNotebook } = await renderShrine();

    await press('button', '撮影する');

    expect(getRecord(getStoredNotebook(), SHRINE_ID)).toMatchObject({ seal: true, visited: true });
  });

  test("the first photo offers to record today's date", async () => {
    const { press } = await renderShrine();

    await press('button', '撮影する');

    expect(await screen.findByRole('button', { name: '今日の日付を記録' })).toBeOnTheScreen();
  });

  test('chosen photos are stored in the order of selection', async () => {
    const { press, services, getStoredNotebook } = await renderShrine();
    const chosenPhotos = [1, 2, 3].map(createJpegBytes);
    services.photoPicker.choosePhotos.mockResolvedValue(chosenPhotos);

    await press('button', '写真を選ぶ');

    const rows = getShrinePhotos(getStoredNotebook().photos, SHRINE_ID);
    expect(rows.map(({ id }) => services.photoFiles.files.get(id))).toEqual(chosenPhotos);
  });

  test('cancelling the picker saves nothing', async () => {
    const { press, services } = await renderShrine();
    services.photoPicker.choosePhotos.mockResolvedValue([]);

    await press('button', '写真を選ぶ');

    expect(await screen.findByRole('button', { name: '写真を選ぶ' })).toBeOnTheScreen();
    expect(services.storage.writeCount).toBe(0);
  });

  test('a denied camera permission links to the system settings', async () => {
    const { press, services } = await renderShrine();
    services.photoPicker.takePhoto.mockResolvedValue('denied');

    await press('button', '撮影する');
    await press('button', '設定を開く');

    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the limit of four per shrine', () => {
  test('bounds the selection', async () => {
    const { press, services } = await renderShrine([SHRINE_ID]);

    await press('button', '写真を選ぶ');

    expect(services.photoPicker.choosePhotos).toHaveBeenCalledWith(3);
  });

  test('removes the add buttons', async () => {
    await renderShrine(repeatShrineId(SHRINE_ID, 4));

    expect(await screen.findAllByRole('button', { name: THUMBNAIL_NAME })).toHaveLength(4);
    expect(screen.queryByRole('button', { name: '撮影する' })).not.toBeOnTheScreen();
  });

  test('is shown beside the count', async () => {
    await renderShrine(repeatShrineId(SHRINE_ID, 4));

    expect(await screen.findByText('4 / 4枚')).toBeOnTheScreen();
  });

  test('does not hide further photos that were synced', async () => {
    await renderShrine(repeatShrineId(SHRINE_ID, 6));

    expect(await screen.findAllByRole('button', { name: THUMBNAIL_NAME })).toHaveLength(6);
  });
});

describe('a failure changes nothing and leaves no file', () => {
  test('when an image cannot be read', async () => {
    const app = await renderShrine();
    app.services.photoPicker.choosePhotos.mockRejectedValue(new Error('Corrupted image'));

    await app.press('button', '写真を選ぶ');

    await expectNothingSaved(app, /読み込めませんでした/);
  });

  test('when the disk is full for one of two files', async () => {
    const app = await renderShrine();
    app.services.photoPicker.choosePhotos.mockResolvedValue([1, 2].map(createJpegBytes));
    jest.spyOn(app.services.photoFiles, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

    await app.press('button', '写真を選ぶ');

    await expectNothingSaved(app, /空き容量/);
  });

  test('when the disk is full for the row', async () => {
    const app = await renderShrine();
    app.services.storage.isFull = true;

    await app.press('button', '撮影する');

    await expectNothingSaved(app, /空き容量/);
  });

  test('when the notebook is at its photo limit', async () => {
    const app = await renderShrine(repeatShrineId('ezo-hokkaido', NOTEBOOK_LIMITS.photos));

    await app.press('button', '撮影する');

    await expectNothingSaved(app, /写真は500枚まで/);
    expect(app.services.photoPicker.takePhoto).not.toHaveBeenCalled();
  });
});

test('turning 御朱印 off keeps the photo and its file', async () => {
  const { press, services, getStoredNotebook } = await renderShrine();
  await press('button', '撮影する');

  await press('switch', '御朱印');

  expect(getRecord(getStoredNotebook(), SHRINE_ID).seal).toBe(false);
  expect(getLiveRows(getStoredNotebook().photos)).toHaveLength(1);
  expect(services.photoFiles.listIds()).toHaveLength(1);
});
