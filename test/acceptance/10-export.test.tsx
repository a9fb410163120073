import { DATA_VERSION } from '@/lib/catalog/catalog';
import { EMPTY_NOTEBOOK, putRows } from '@/lib/notebook/notebook';
import { createSampleRecord, createSampleVisit } from '../../dev/sample-notebooks';
import { renderApp } from '../support/render-app';

test('the export holds the 3 records and no deleted visit', async () => {
  const liveVisit = createSampleVisit({ shrineId: 'hitachi-kashima', date: '2019-05', note: '家族で' }, 0);
  const notebook = putRows(EMPTY_NOTEBOOK, {
    records: [
      createSampleRecord('hitachi-kashima', { seal: true }),
      createSampleRecord('shimosa-katori', { visited: true }),
      createSampleRecord('izumo-izumo', { wanted: true }),
    ],
    visits: [liveVisit, { ...createSampleVisit({ shrineId: 'shimosa-katori' }, 1), deleted: true }],
  });
  const { services, press } = await renderApp('/export', { notebook });

  await press('button', 'ファイルに書き出す');

  const updatedAt = '2026-01-01T00:00:00.000Z';
  expect(services.files.sharedFiles.map(({ text }) => JSON.parse(text) as unknown)).toStrictEqual([
    {
      app: 'ichinomiya-log',
      schema: 1,
      exportedAt: expect.stringMatching(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/) as string,
      dataVersion: DATA_VERSION,
      records: [
        { shrineId: 'hitachi-kashima', visited: true, seal: true, wanted: false, updatedAt },
        { shrineId: 'shimosa-katori', visited: true, seal: false, wanted: false, updatedAt },
        { shrineId: 'izumo-izumo', visited: false, seal: false, wanted: true, updatedAt },
      ],
      visits: [liveVisit],
    },
  ]);
});
