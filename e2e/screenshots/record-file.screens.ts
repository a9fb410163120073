import type { Page } from '@playwright/test';
import sampleExport from '../../test/fixtures/export-schema-1.json';
import { captureScreen } from './capture-screen';

const SAMPLE_TEXT = JSON.stringify(sampleExport);
const [sampleRecord] = sampleExport.records;
const [sampleVisit] = sampleExport.visits;

const formatExport = (overrides: object) => JSON.stringify({ ...sampleExport, ...overrides });

const REFUSED_FILES = {
  'too-large': ' '.repeat(21 * 1024 * 1024),
  empty: '',
  'not-json': '神社,参拝日',
  truncated: SAMPLE_TEXT.slice(0, 200),
  encoding: SAMPLE_TEXT.replace('奥参道', '\uFFFD'),
  'other-app': formatExport({ app: 'another-app' }),
  'newer-schema': formatExport({ schema: 2 }),
  'missing-key': formatExport({ visits: undefined }),
  'invalid-row': formatExport({ visits: [{ ...sampleVisit, date: '2019-02-30' }] }),
  limit: formatExport({
    records: Array.from({ length: 501 }, (_, index) => ({ ...sampleRecord, shrineId: `shrine-${index}` })),
  }),
};

async function chooseFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'ファイルを選ぶ' }).click();
  const file = { name: 'ichinomiya-20270111.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

async function importFile(page: Page, text: string) {
  await chooseFile(page, text);
  await page.getByRole('button', { name: 'この内容を読み込む' }).click();
}

captureScreen('export', '/export?scenario=in-progress');
captureScreen('export-empty', '/export?scenario=empty');
captureScreen('export-shared', '/export?scenario=large', async (page) => {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'ファイルに書き出す' }).click();
  await (await download).path();
});

captureScreen('import', '/import?scenario=empty');
captureScreen('import-preview', '/import?scenario=empty', (page) => chooseFile(page, SAMPLE_TEXT));
captureScreen('import-preview-update', '/import?scenario=empty', async (page) => {
  await importFile(page, SAMPLE_TEXT);
  const records = [{ ...sampleRecord, shrineId: 'not-in-catalogue' }];
  const visits = [{ ...sampleVisit, updatedAt: '2026-12-01T00:00:00.000Z' }];
  await chooseFile(page, formatExport({ records, visits }));
});
captureScreen('import-done', '/import?scenario=empty', (page) => importFile(page, SAMPLE_TEXT));
captureScreen('import-write-error', '/import?scenario=write-error', (page) => importFile(page, SAMPLE_TEXT));
captureScreen('import-unchanged', '/import?scenario=empty', async (page) => {
  await importFile(page, SAMPLE_TEXT);
  await chooseFile(page, SAMPLE_TEXT);
});

for (const [name, text] of Object.entries(REFUSED_FILES)) {
  captureScreen(`import-refused-${name}`, '/import?scenario=empty', (page) => chooseFile(page, text));
}
