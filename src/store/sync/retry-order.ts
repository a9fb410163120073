import sortBy from 'lodash-es/sortBy';

export type RetryOrder = {
  /** Puts the ids that have never failed first, then the others from the least to the most recently failed. */
  sortIds: (ids: readonly string[]) => string[];
  recordFailure: (id: string) => void;
};

/** A transfer run ends at its first failure. This order keeps an id that always fails from starving the others. */
export function createRetryOrder(): RetryOrder {
  const lastFailureNumbers = new Map<string, number>();
  let failureCount = 0;
  return {
    sortIds: (ids) => sortBy(ids, (id) => lastFailureNumbers.get(id) ?? 0),
    recordFailure(id) {
      failureCount += 1;
      lastFailureNumbers.set(id, failureCount);
    },
  };
}
