/** The part of a query hook's result that does not depend on its data. */
export interface QueryStatus {
  error?: unknown;
  requestId?: string;
  fulfilledTimeStamp?: number;
  refetch(): Promise<unknown>;
}
