import { sql } from '../db/query.js';
import type { DomainManifest } from '../domain.js';
import {
  cancelOpenRecords,
  selectNotifiedRecordIds,
  selectOpenRecords,
} from './cancellation.js';
import { courseRoutes } from './courses/courses.routes.js';
import { fillUserCourseSeats } from './courses/courses.service.js';
import { enrolmentRoutes } from './courses/enrolments.routes.js';
import { dentistProfileRoutes } from './dentistProfiles/dentistProfiles.routes.js';
import { eraseOrganisation, eraseUser } from './erasure.js';
import { exploreRoutes } from './explore/explore.routes.js';
import { buildOrganisationExport, buildUserExport } from './export.js';
import { legalPageRoutes } from './legalPages/legalPages.routes.js';
import { publicPageRoutes } from './publicPages/publicPages.routes.js';

export {
  unpublishFormerDentistProfile,
  unpublishSoleClinicProfiles,
} from './dentistProfiles/dentistProfiles.service.js';

export const directoryManifest: DomainManifest = {
  routes: [
    ...exploreRoutes,
    ...dentistProfileRoutes,
    ...publicPageRoutes,
    ...legalPageRoutes,
    ...courseRoutes,
    ...enrolmentRoutes,
  ],
  jobs: [],
  buildOrganisationExport,
  buildUserExport,
  buildAmountCondition: id =>
    sql`EXISTS (SELECT FROM courses WHERE academy_id = ${id})`,
  selectNotifiedRecordIds,
  selectOpenRecords,
  cancelOpenRecords,
  restoreUser: fillUserCourseSeats,
  eraseOrganisation,
  eraseUser,
};
