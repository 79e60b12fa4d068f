/** The part of a query hook's result that does not depend on its data. */
export interface QueryStatus {
  error?: unknown;
  requestId?: string;
  fulfilledTimeStamp?: number;
  refetch(): Promise<unknown>;
}

export interface QueryResult<Data> extends QueryStatus {
  currentData?: Data;
}

/** Returns whether a query has no data yet. A skipped query awaits none. */
export function isAwaitingData(query: {
  isUninitialized: boolean;
  currentData?: unknown;
}): boolean {
  return !query.isUninitialized && query.currentData === undefined;
}
