import { SHRINES } from '@/lib/catalog/catalog';
import { parseNotebook } from '@/lib/notebook/notebook-serialization';
import { countProgress } from '@/lib/notebook/progress';
import storedNotebook from '../../fixtures/stored-notebook-version-1.json';

test('a record that the catalogue lacks is not counted', () => {
  const notebook = parseNotebook(JSON.stringify(storedNotebook));

  expect(countProgress(notebook.records, SHRINES)).toEqual({ total: 109, visited: 1, seal: 1, wanted: 1 });
});
