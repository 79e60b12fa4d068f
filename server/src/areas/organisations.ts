import { auditLogRoutes } from '../modules/auditLog/auditLog.routes.js';
import {
  deleteUnreferencedFilesJob,
  removeOrphanedFileContentJob,
} from '../modules/files/files.jobs.js';
import { fileRoutes } from '../modules/files/files.routes.js';
import { invitationRoutes } from '../modules/invitations/invitations.routes.js';
import { memberRoutes } from '../modules/members/members.routes.js';
import { organisationRoutes } from '../modules/organisations/organisations.routes.js';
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
