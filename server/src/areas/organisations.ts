import { auditLogRoutes } from '../accounts/auditLog/auditLog.routes.js';
import {
  deleteUnreferencedFilesJob,
  removeOrphanedFileContentJob,
} from '../platform/files/files.jobs.js';
import { fileRoutes } from '../platform/files/files.routes.js';
import { invitationRoutes } from '../accounts/invitations/invitations.routes.js';
import { memberRoutes } from '../accounts/members/members.routes.js';
import { organisationRoutes } from '../accounts/organisations/organisations.routes.js';
import type { Area } from './area.js';

export const organisationsArea: Area = {
  routes: [
    ...organisationRoutes,
    ...memberRoutes,
    ...invitationRoutes,
    ...fileRoutes,
    ...auditLogRoutes,
  ],
  jobs: [deleteUnreferencedFilesJob, removeOrphanedFileContentJob],
};
