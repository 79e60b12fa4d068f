import type { DomainManifest } from '../domain.js';
import { auditLogRoutes } from './auditLog/auditLog.routes.js';
import { authRoutes } from './auth/auth.routes.js';
import { deleteExpiredRecordsJob } from './deleteExpiredRecords.job.js';
import { deviceRoutes } from './devices/devices.routes.js';
import { eraseOrganisation, eraseUser } from './erasure.js';
import { buildOrganisationExport, buildUserExport } from './export.js';
import { mergePatients } from './merge.js';
import { invitationRoutes } from './invitations/invitations.routes.js';
import {
  notifyMemberLeaving,
  notifyMemberStaying,
} from './members/leavingMembers.service.js';
import { memberRoutes } from './members/members.routes.js';
import { deleteOldNotificationsJob } from './notifications/notifications.job.js';
import { notificationRoutes } from './notifications/notifications.routes.js';
import { organisationRoutes } from './organisations/organisations.routes.js';
import { userRoutes } from './users/users.routes.js';

export type { NewAuditEntry } from './auditLog/auditLog.schemas.js';
export { recordAuditEntry } from './auditLog/auditLog.service.js';
export {
  signInRequestSchema,
  signInResultSchema,
  type SignInRequest,
  type SignInResult,
} from './auth/auth.schemas.js';
export {
  createUser,
  lockDestinationUser,
  startSession,
} from './auth/auth.service.js';
export { consumeCode } from './auth/codes.service.js';
export { createCodeSender, type CodeSender } from './auth/codeSender.js';
export { parseDestination } from './auth/destination.js';
export {
  lockDeletableOrganisation,
  markAccountDeleted,
  markAccountRestored,
  markOrganisationDeleted,
  markOrganisationRestored,
} from './deletionState.js';
export {
  memberChangesSchema,
  memberParamsSchema,
  memberSchema,
  type Member,
  type MemberChanges,
} from './members/members.schemas.js';
export { removeMember, updateMember } from './members/members.service.js';
export { listSoleOwnerships } from './members/owners.service.js';
export {
  assertBookableDentist,
  assertTreatingDentist,
  lockTreatingDentist,
} from './members/treatingDentist.service.js';
export {
  deleteLinkNotifications,
  deleteRecordNotifications,
  deleteSelectedRecordNotifications,
  retractNotifications,
} from './notifications/notificationRemoval.service.js';
export type { NewNotification } from './notifications/notifications.schemas.js';
export {
  notifyMember,
  notifyMembers,
  notifyOtherManagers,
  notifyUsers,
} from './notifications/notifications.service.js';
export { PostgresPushGateway } from './notifications/PostgresPushGateway.js';
export {
  organisationProfileSchema,
  organisationSchema,
  profileChangesSchema,
  type Organisation,
  type OrganisationProfile,
  type OrganisationSettings,
  type ProfileChanges,
} from './organisations/organisations.schemas.js';
export {
  getOrganisation,
  lockOrganisation,
} from './organisations/organisations.service.js';
export {
  addPhoto,
  getProfile,
  lockProfile,
  updateProfile,
} from './organisations/profiles.service.js';
export type { User } from './users/users.schemas.js';
export {
  getAccount,
  getUser,
  lockSignedInUser,
} from './users/users.service.js';

export const accountsManifest: DomainManifest = {
  routes: [
    ...authRoutes,
    ...userRoutes,
    ...organisationRoutes,
    ...memberRoutes,
    ...invitationRoutes,
    ...notificationRoutes,
    ...deviceRoutes,
    ...auditLogRoutes,
  ],
  jobs: [deleteExpiredRecordsJob, deleteOldNotificationsJob],
  buildOrganisationExport,
  buildUserExport,
  exportExemptions: {
    change_subscriptions: 'It holds ids for three hours.',
    changes: 'It holds resource names and ids for three hours.',
    idempotency_keys: 'It holds copies of responses for 24 hours.',
    notification_counters: 'It holds the cursors of the long poll.',
    rate_limit_counters: 'It holds request counts.',
    sign_in_attempts: 'It holds failure counts.',
    sign_in_codes: 'It holds hashes of secrets.',
  },
  mergePatients,
  mergeExemptions: {
    audit_entries:
      'The log is append-only. Reading it resolves the id of a merged patient.',
  },
  eraseOrganisation,
  suspendUser: notifyMemberLeaving,
  restoreUser: notifyMemberStaying,
  eraseUser,
  erasureExemptions: {
    rate_limit_counters: 'Its keys are hashed, and its rows expire.',
  },
};
