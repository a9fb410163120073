import { screen } from '@testing-library/react-native';
import { IMPORT_SIZE_LIMIT_BYTES } from '@/lib/record-file/import-file';
import type { PickedFile } from '@/services/files';
import { createInProgressNotebook } from '../../dev/sample-notebooks';
import { createPickedFile } from '../fakes/files';
import sampleExport from '../fixtures/export-schema-1.json';
import { formatExport } from '../support/record-file';
import { renderApp } from '../support/render-app';

const SAMPLE_TEXT = JSON.stringify(sampleExport);

const createExportFile = (overrides: object) => createPickedFile(formatExport(overrides));

describe('export', () => {
  const renderExportScreen = () => renderApp('/export', { notebook: createInProgressNotebook() });

  test('shows the counts', async () => {
    await renderExportScreen();

    expect(await screen.findByLabelText('参拝済み 38社')).toBeOnTheScreen();
    expect(screen.getByLabelText('参拝日とメモ 7件')).toBeOnTheScreen();
  });

  test('says that photos are not included', async () => {
    await renderExportScreen();

    expect(await screen.findByText('御朱印の写真は含まれません')).toBeOnTheScreen();
  });

  test.each([
    [new Date(2027, 0, 1, 0, 30), 'ichinomiya-20270101.json'],
    [new Date(2026, 11, 31, 23, 30), 'ichinomiya-20261231.json'],
  ])('at %s the file is named after the local date, %s', async (now, expectedFileName) => {
    const { services, press } = await renderExportScreen();
    jest.setSystemTime(now);

    await press('button', 'ファイルに書き出す');

    expect(services.files.sharedFiles[0]?.fileName).toBe(expectedFileName);
  });

  test('a failure is shown', async () => {
    const { services, press } = await renderExportScreen();
    jest.spyOn(services.files, 'shareJson').mockRejectedValue(new Error('No space left on device.'));

    await press('button', 'ファイルに書き出す');

    expect(await screen.findByText('書き出せませんでした')).toBeOnTheScreen();
  });

  test('an empty notebook has nothing to export', async () => {
    await renderApp('/export');

    expect(await screen.findByText('書き出す記録がありません')).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function chooseFile(file: PickedFile) {
    const app = await renderApp('/import');
    app.services.files.pickedFile = file;
    await app.press('button', 'ファイルを選ぶ');
    return app;
  }

  test('the preview shows what will be added', async () => {
    await chooseFile(createPickedFile(SAMPLE_TEXT));

    expect(await screen.findByLabelText('参拝済み 2社')).toBeOnTheScreen();
    expect(screen.getByLabelText('鹿島神宮、常陸国・茨城県・参拝日2件、参拝済み、御朱印')).toBeOnTheScreen();
  });

  test('the preview saves nothing', async () => {
    const { getStoredNotebook } = await chooseFile(createPickedFile(SAMPLE_TEXT));

    await screen.findByRole('button', { name: 'この内容を読み込む' });

    expect(getStoredNotebook().records.size).toBe(0);
  });

  test.each([
    ['accepted', SAMPLE_TEXT.length],
    ['refused unread', IMPORT_SIZE_LIMIT_BYTES + 1],
  ])('the copy of a file that is %s is removed', async (_, byteCount) => {
    const file = { ...createPickedFile(SAMPLE_TEXT), byteCount };

    await chooseFile(file);

    expect(file.removeCopy).toHaveBeenCalledTimes(1);
  });

  test('confirming reports the import', async () => {
    const { press } = await chooseFile(createPickedFile(SAMPLE_TEXT));

    await press('button', 'この内容を読み込む');

    expect(screen.getByText('記録を読み込みました')).toBeOnTheScreen();
  });

  test('confirming queues every row for sync', async () => {
    const { press, getStoredNotebook } = await chooseFile(createPickedFile(SAMPLE_TEXT));

    await press('button', 'この内容を読み込む');

    const { queue } = getStoredNotebook();
    expect([queue.records.size, queue.visits.size]).toEqual([3, 4]);
  });

  test('confirming is one write', async () => {
    const { services, press } = await chooseFile(createPickedFile(SAMPLE_TEXT));
    const writeCount = services.storage.writeCount;

    await press('button', 'この内容を読み込む');

    expect(services.storage.writeCount).toBe(writeCount + 1);
  });

  test('importing 3 records and 2 visits twice leaves 3 and 2', async () => {
    const { press, getStoredNotebook } = await chooseFile(createExportFile({ visits: sampleExport.visits.slice(2) }));
    await press('button', 'この内容を読み込む');

    await press('button', '別のファイルを選ぶ');

    const { records, visits } = getStoredNotebook();
    expect(await screen.findByText('追加する記録はありません')).toBeOnTheScreen();
    expect([records.size, visits.size]).toEqual([3, 2]);
  });

  async function confirmWithFullStorage() {
    const app = await chooseFile(createPickedFile(SAMPLE_TEXT));
    app.services.storage.isFull = true;
    await app.press('button', 'この内容を読み込む');
    return app;
  }

  test('a failed write is shown', async () => {
    await confirmWithFullStorage();

    expect(screen.getByText(/保存できませんでした/)).toBeOnTheScreen();
  });

  test('a failed write can be retried', async () => {
    const { services, press, getStoredNotebook } = await confirmWithFullStorage();

    services.storage.isFull = false;
    await press('button', 'この内容を読み込む');

    expect(getStoredNotebook().records.size).toBe(3);
  });

  test('cancelling the picker leaves the button enabled', async () => {
    const { press, services } = await renderApp('/import');
    const pickFile = jest.spyOn(services.files, 'pickFile').mockResolvedValue(undefined);

    await press('button', 'ファイルを選ぶ');

    expect(pickFile).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('button', { name: 'ファイルを選ぶ' })).toBeEnabled();
  });

  const tooManyRecords = Array.from({ length: 501 }, (_, index) => ({
    ...sampleExport.records[0],
    shrineId: `shrine-${index}`,
  }));
  const invalidVisits = [{ ...sampleExport.visits[0], date: '2019-02-30' }];

  test.each([
    [/20MBまで/, { ...createPickedFile(SAMPLE_TEXT), byteCount: IMPORT_SIZE_LIMIT_BYTES + 1 }],
    [/途中で切れている/, createPickedFile(SAMPLE_TEXT.slice(0, -20))],
    [/ほかのアプリのファイル/, createExportFile({ app: 'another-app' })],
    [/アプリを最新版に/, createExportFile({ schema: 2 })],
    [/参拝日（visits）がない/, createExportFile({ visits: undefined })],
    [/参拝日の1件目（鹿島神宮）\s日付（date）/, createExportFile({ visits: invalidVisits })],
    [/500件まで/, createExportFile({ records: tooManyRecords })],
  ])('a refusal says %s and changes nothing', async (expectedMessage, file) => {
    const { getStoredNotebook } = await chooseFile(file);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getStoredNotebook().records.size).toBe(0);
  });
});
