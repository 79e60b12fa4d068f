import type { DomainManifest } from '../domain.js';
import { currencyLockRoutes } from './currencyLock/currencyLock.routes.js';
import {
  eraseAccountsJob,
  eraseOrganisationsJob,
} from './deletion/deletion.jobs.js';
import { deletionRoutes } from './deletion/deletion.routes.js';
import { exportRoutes } from './exports/exports.routes.js';
import {
  cleanUpImportsJob,
  runImportJob,
  runLargeImportJob,
} from './imports/imports.jobs.js';
import { importRoutes } from './imports/imports.routes.js';
import { memberChangeRoutes } from './memberChanges/memberChanges.routes.js';
import { patientDeletionRoutes } from './patientDeletion/patientDeletion.routes.js';
import { patientMergeRoutes } from './patientMerge/patientMerge.routes.js';
import { signInRoutes } from './signIn/signIn.routes.js';

export { DOMAIN_MANIFESTS } from './domainManifests.js';

export const lifecycleManifest: DomainManifest = {
  routes: [
    ...signInRoutes,
    ...memberChangeRoutes,
    ...currencyLockRoutes,
    ...patientDeletionRoutes,
    ...patientMergeRoutes,
    ...deletionRoutes,
    ...importRoutes,
    ...exportRoutes,
  ],
  jobs: [
    eraseAccountsJob,
    eraseOrganisationsJob,
    runImportJob,
    runLargeImportJob,
    cleanUpImportsJob,
  ],
  exportExemptions: {
    import_problems: 'It expires with its import.',
    imports: 'It expires, and the export holds the imported records.',
    organisation_deletions: 'A deleted organisation cannot be exported.',
  },
};
