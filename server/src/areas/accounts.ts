import { deleteExpiredRecordsJob } from '../accounts/deleteExpiredRecords.job.js';
import { authRoutes } from '../accounts/auth/auth.routes.js';
import {
  eraseAccountsJob,
  eraseOrganisationsJob,
} from '../lifecycle/deletion/deletion.jobs.js';
import { deletionRoutes } from '../lifecycle/deletion/deletion.routes.js';
import { healthRoutes } from '../platform/health/health.routes.js';
import { userRoutes } from '../accounts/users/users.routes.js';
import type { Area } from './area.js';

export const accountsArea: Area = {
  routes: [...healthRoutes, ...authRoutes, ...userRoutes, ...deletionRoutes],
  jobs: [deleteExpiredRecordsJob, eraseAccountsJob, eraseOrganisationsJob],
};
