import { NOTEBOOK_LIMITS, type LimitedTable } from './notebook-limits';

export type SaveFailure = { cause: 'write' } | { cause: 'limit'; table: LimitedTable };

const LIMIT_MESSAGES: Record<LimitedTable, (limit: string) => string> = {
  records: (limit) => `神社の記録は${limit}件まで保存できます。`,
  visits: (limit) => `参拝日は削除したものを含めて${limit}件まで保存できます。`,
  photos: (limit) => `写真は${limit}枚まで保存できます。`,
};

export function describeSaveFailure(failure: SaveFailure): string {
  return failure.cause === 'limit'
    ? LIMIT_MESSAGES[failure.table](NOTEBOOK_LIMITS[failure.table].toLocaleString('ja-JP'))
    : '保存できませんでした。\n空き容量を確認してください。';
}
