import type { Organisation, OrganisationSettings } from './accounts/index.js';
import type { Context, MemberContext } from './context.js';
import type { Sql } from './db/query.js';
import type { Route } from './http/route.js';
import type { Job } from './jobs/job.js';

/** One query per CSV file, by the file's name without its extension. */
export type ExportTables = Record<string, Sql>;

/** A domain's part of an export archive. */
export interface ExportPart {
  tables: ExportTables;
  /** Selects the ids of the stored files to include. */
  fileIds?: Sql;
}

/** The records of `duplicateId` move to `patientId`. */
export interface PatientMerge {
  patientId: string;
  duplicateId: string;
}

export const OPEN_RECORD_KINDS = [
  'appointments',
  'bookingRequests',
  'labCases',
  'priceRequests',
  'orders',
  'groupBuys',
  'enrolments',
] as const;

/** For each kind of record, a query with one row per open record. */
export type OpenRecordQueries = Partial<
  Record<(typeof OPEN_RECORD_KINDS)[number], Sql>
>;

/**
 * A domain's routes and jobs, and its part of each operation that spans domains.
 * `lifecycle` runs each operation in one transaction, and erases from the last domain to the first.
 */
export interface DomainManifest {
  routes: Route[];
  jobs: Job[];

  buildOrganisationExport?(
    organisation: OrganisationSettings,
    now: Date,
  ): ExportPart;
  buildUserExport?(userId: string): ExportPart;
  /** The tables that no export holds, each with the reason. */
  exportExemptions?: Record<string, string>;

  /** Returns a condition that holds when the organisation has an amount, which fixes its currency. */
  buildAmountCondition?(organisationId: string): Sql;

  /** Selects the ids of the organisation's records that a notification can be about. */
  selectNotifiedRecordIds?(organisationId: string): Sql;
  /** Selects the records that `cancelOpenRecords` would cancel. */
  selectOpenRecords?(organisationId: string, now: Date): OpenRecordQueries;
  /** Cancels the open records of a deleted organisation, and notifies the other parties. */
  cancelOpenRecords?(
    context: Context,
    organisation: Organisation,
  ): Promise<void>;

  /** Moves the duplicate's rows. Both patients are locked, and the duplicate is deleted after the last domain. */
  mergePatients?(context: MemberContext, merge: PatientMerge): Promise<void>;
  /** The tables with a patient id that no merge changes, each with the reason. */
  mergeExemptions?: Record<string, string>;

  /** Runs when a user asks to delete their account. */
  suspendUser?(context: Context, userId: string): Promise<void>;
  /** Runs when a sign-in cancels that deletion. */
  restoreUser?(context: Context, userId: string): Promise<void>;

  /** Throws a 409 when the domain's records forbid the deletion. */
  erasePatient?(context: MemberContext, patientId: string): Promise<void>;
  eraseOrganisation?(context: Context, organisationId: string): Promise<void>;
  eraseUser?(context: Context, userId: string): Promise<void>;
  /** The tables that no erasure changes, each with the reason. */
  erasureExemptions?: Record<string, string>;
}
