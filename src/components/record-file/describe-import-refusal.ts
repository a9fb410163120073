import { findShrine } from '@/lib/catalog/catalog';
import { EARLIEST_YEAR } from '@/lib/dates/visit-date';
import { NOTE_LENGTH_LIMIT } from '@/lib/notebook/note';
import { IMPORT_SIZE_LIMIT_MB, type ImportRefusal, type InvalidRowRefusal } from '@/lib/record-file/import-file';
import type { ImportedField } from '@/lib/record-file/import-rows';

export type RefusalText = { title: string; message: string };

const CHOOSE_EXPORT = '「記録を書き出す」で作った\nファイルを選んでください。';
const EXPORT_AGAIN = '元の端末で書き出し直してください。';

const FILE_REFUSALS: Record<Exclude<ImportRefusal['cause'], 'invalidKey' | 'invalidRow'>, RefusalText> = {
  tooLarge: {
    title: 'ファイルが大きすぎます',
    message: `読み込めるのは${IMPORT_SIZE_LIMIT_MB}MBまでです。\n${CHOOSE_EXPORT}`,
  },
  unreadable: {
    title: 'ファイルを開けません',
    message: 'ファイルを端末に保存してから、\nもう一度選んでください。',
  },
  empty: { title: 'ファイルが空です', message: EXPORT_AGAIN },
  notJson: { title: '形式が違うファイルです', message: `UTF-8のJSONではありません。\n${CHOOSE_EXPORT}` },
  malformed: {
    title: 'ファイルが壊れています',
    message: `途中で切れているか、\n書式が崩れています。\n${EXPORT_AGAIN}`,
  },
  encoding: { title: '文字化けしています', message: `UTF-8で保存し直すか、\n${EXPORT_AGAIN}` },
  otherApp: {
    title: 'ほかのアプリのファイルです',
    message: `いちのみちの\n${CHOOSE_EXPORT}`,
  },
  newerSchema: {
    title: '新しい形式のファイルです',
    message: 'アプリを最新版に更新してから、\nもう一度読み込んでください。',
  },
};

const TABLE_LABELS = { records: '神社の記録', visits: '参拝日' };
const KEY_LABELS = { ...TABLE_LABELS, schema: '形式の番号' };

const FIELD_PROBLEMS: Record<ImportedField, string> = {
  id: 'ID（id）がUUIDではありません',
  shrineId: '神社のID（shrineId）が正しくありません',
  visited: '参拝済み（visited）がtrueでもfalseでもありません',
  seal: '御朱印（seal）がtrueでもfalseでもありません',
  wanted: '行きたい（wanted）がtrueでもfalseでもありません',
  deleted: '削除の印（deleted）がtrueでもfalseでもありません',
  date: `日付（date）が正しくありません。\n${EARLIEST_YEAR}年から今日までの日付を、\n「2019-05-03」の形で書きます`,
  precision: '日付の詳しさ（precision）が日付と合いません',
  note: `メモ（note）が${NOTE_LENGTH_LIMIT}文字以内の文章ではありません`,
  createdAt: '作成日時（createdAt）が正しくありません',
  updatedAt: '更新日時（updatedAt）が正しくありません',
};

function describeInvalidRow({ table, rowIndex, field, shrineId = '' }: InvalidRowRefusal): RefusalText {
  const shrine = findShrine(shrineId);
  const rowLabel = `${TABLE_LABELS[table]}の${rowIndex + 1}件目${shrine ? `（${shrine.nameJa}）` : ''}`;
  const problem = field ? FIELD_PROBLEMS[field] : '記録の形になっていません';
  return {
    title: '記録に誤りがあります',
    message: `${rowLabel}\n${problem}。\nファイルを直すか、\n${EXPORT_AGAIN}`,
  };
}

export function describeImportRefusal(refusal: ImportRefusal): RefusalText {
  if (refusal.cause === 'invalidRow') return describeInvalidRow(refusal);
  if (refusal.cause !== 'invalidKey') return FILE_REFUSALS[refusal.cause];
  return {
    title: '必要な項目がありません',
    message: `${KEY_LABELS[refusal.key]}（${refusal.key}）がないか、\n正しくありません。\n${EXPORT_AGAIN}`,
  };
}
