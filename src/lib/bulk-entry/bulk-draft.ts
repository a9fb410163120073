import { parseDateInput } from '@/lib/date-input';

/** The unsaved state of bulk entry. It lives outside the rows, which the list recycles. */

export type DraftDate = {
  /** Identifies the text field. A new key replaces the field, and with it the displayed text. */
  key: number;
  text: string;
  /** The draft's `revision` when `text` was last set. */
  revision: number;
};

export type DraftRow = {
  /** An unchecked row keeps its dates, so checking it again restores them. */
  isChecked: boolean;
  /** Undefined while the row follows the draft's `defaultSeal`. */
  seal?: boolean;
  dates: readonly DraftDate[];
};

export type BulkDraft = { rows: ReadonlyMap<string, DraftRow>; defaultSeal: boolean; revision: number };

type RowAction =
  | { type: 'toggleRow' }
  | { type: 'setSeal'; seal: boolean }
  | { type: 'setDateText'; key: number; text: string }
  | { type: 'replaceLastDate'; text: string }
  | { type: 'addDate' };

export type DraftAction = (RowAction & { shrineId: string }) | { type: 'setDefaultSeal'; seal: boolean };

export const EMPTY_DRAFT: BulkDraft = { rows: new Map(), defaultSeal: false, revision: 0 };

function reduceRow(previous: DraftRow | undefined, action: RowAction, revision: number): DraftRow {
  const blankDate = { key: revision, text: '', revision };
  const row = previous ?? { isChecked: false, dates: [blankDate] };
  switch (action.type) {
    case 'toggleRow':
      return { ...row, isChecked: !row.isChecked };
    case 'setSeal':
      return { ...row, seal: action.seal };
    case 'setDateText': {
      const { key, text } = action;
      return { ...row, dates: row.dates.map((date) => (date.key === key ? { key, text, revision } : date)) };
    }
    case 'replaceLastDate':
      return { ...row, dates: [...row.dates.slice(0, -1), { ...blankDate, text: action.text }] };
    case 'addDate':
      return { ...row, dates: [...row.dates, blankDate] };
  }
}

export function reduceDraft(draft: BulkDraft, action: DraftAction): BulkDraft {
  if (action.type === 'setDefaultSeal') return { ...draft, defaultSeal: action.seal };
  const revision = draft.revision + 1;
  const row = reduceRow(draft.rows.get(action.shrineId), action, revision);
  return { ...draft, revision, rows: new Map(draft.rows).set(action.shrineId, row) };
}

export function getCheckedRows(draft: BulkDraft): (DraftRow & { shrineId: string })[] {
  return [...draft.rows].flatMap(([shrineId, row]) => (row.isChecked ? { ...row, shrineId } : []));
}

/** Returns the date that 「前と同じ日」 copies: the accepted date entered last in another checked row. */
export function findPreviousDate(draft: BulkDraft, shrineId: string, today: string): string | undefined {
  const candidates = getCheckedRows(draft)
    .flatMap((row) => (row.shrineId === shrineId ? [] : row.dates))
    .sort((first, second) => second.revision - first.revision);
  for (const { text } of candidates) {
    const { date } = parseDateInput(text, today);
    if (date !== undefined) return date;
  }
  return undefined;
}
