import { deleteExpiredRecordsJob } from '../jobs/deleteExpiredRecords.js';
import { authRoutes } from '../modules/auth/auth.routes.js';
import {
  eraseAccountsJob,
  eraseOrganisationsJob,
} from '../modules/deletion/deletion.jobs.js';
import { deletionRoutes } from '../modules/deletion/deletion.routes.js';
import { healthRoutes } from '../modules/health/health.routes.js';
import { userRoutes } from '../modules/users/users.routes.js';
import type { Area } from './area.js';

export const accountsArea: Area = {
  routes: [...healthRoutes, ...authRoutes, ...userRoutes, ...deletionRoutes],
  jobs: [deleteExpiredRecordsJob, eraseAccountsJob, eraseOrganisationsJob],
};
