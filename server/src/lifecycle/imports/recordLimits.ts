// Each import starts a parser process, which needs only these schemas and limits.
// Importing them through a domain's index.ts would load the whole server into that process.
/* eslint-disable import-x/no-restricted-paths */
export {
  MAX_STOCK,
  newProductSchema,
} from '../../partners/products/products.schemas.js';
export {
  FileTooLargeError,
  MEGABYTE,
} from '../../platform/files/sizeLimits.js';
export { healthFileChangesSchema } from '../../records/healthFiles/healthFileChanges.schemas.js';
export {
  allergiesSchema,
  newPatientSchema,
  sexSchema,
} from '../../records/patients/patients.schemas.js';
