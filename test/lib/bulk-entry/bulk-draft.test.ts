import { EMPTY_DRAFT, findPreviousDate, reduceDraft, type BulkDraft } from '@/lib/bulk-entry/bulk-draft';
import { parseDraft } from '@/lib/bulk-entry/bulk-entry';

const TODAY = '2027-01-11';

const toggleRow = (draft: BulkDraft, shrineId: string) => reduceDraft(draft, { type: 'toggleRow', shrineId });

function typeDate(draft: BulkDraft, shrineId: string, text: string) {
  const key = draft.rows.get(shrineId)?.dates.at(-1)?.key ?? NaN;
  return reduceDraft(draft, { type: 'setDateText', shrineId, key, text });
}

/** Checks each shrine and types its date, in order. */
function createDraft(dateTexts: Record<string, string>) {
  return Object.entries(dateTexts).reduce(
    (draft, [shrineId, text]) => typeDate(toggleRow(draft, shrineId), shrineId, text),
    EMPTY_DRAFT,
  );
}

describe('parseDraft', () => {
  test('a checked row needs no date', () => {
    expect(parseDraft(createDraft({ a: '' }), TODAY)).toEqual({
      entries: [{ shrineId: 'a', seal: false, dates: [] }],
      refusedShrineIds: [],
    });
  });

  test('lists the rows with a refused date', () => {
    expect(parseDraft(createDraft({ a: 'H28', b: '5/3' }), TODAY).refusedShrineIds).toEqual(['b']);
  });

  test('leaves out an unchecked row', () => {
    expect(parseDraft(toggleRow(createDraft({ a: '5/3' }), 'a'), TODAY)).toEqual({ entries: [], refusedShrineIds: [] });
  });

  test('a row that is checked again still has its date', () => {
    const draft = toggleRow(toggleRow(createDraft({ a: 'H28' }), 'a'), 'a');

    expect(parseDraft(draft, TODAY).entries[0]?.dates).toEqual(['2016']);
  });

  test('a row can have several dates', () => {
    const draft = typeDate(reduceDraft(createDraft({ a: 'H28' }), { type: 'addDate', shrineId: 'a' }), 'a', 'R1.5');

    expect(parseDraft(draft, TODAY).entries[0]?.dates).toEqual(['2016', '2019-05']);
  });

  test('the default seal applies to the rows whose seal was not set', () => {
    const draft = reduceDraft(createDraft({ a: '', b: '' }), { type: 'setSeal', shrineId: 'a', seal: false });

    const { entries } = parseDraft(reduceDraft(draft, { type: 'setDefaultSeal', seal: true }), TODAY);

    expect(entries.map((entry) => entry.seal)).toEqual([false, true]);
  });
});

describe('findPreviousDate', () => {
  test('returns the date typed last, whichever row was checked first', () => {
    const draft = typeDate(createDraft({ a: '', b: 'H28', c: '' }), 'a', 'H29');

    expect(findPreviousDate(draft, 'c', TODAY)).toBe('2017');
  });

  test('skips refused text', () => {
    expect(findPreviousDate(createDraft({ a: 'H28', b: '5/3' }), 'c', TODAY)).toBe('2016');
  });

  test('skips an unchecked row', () => {
    expect(findPreviousDate(toggleRow(createDraft({ a: 'H28' }), 'a'), 'b', TODAY)).toBeUndefined();
  });

  test("skips the row's own dates", () => {
    expect(findPreviousDate(createDraft({ a: 'H28' }), 'a', TODAY)).toBeUndefined();
  });
});
