import type { DomainManifest } from '../domain.js';
import {
  deleteUnreferencedFilesJob,
  removeOrphanedFileContentJob,
} from './files/files.jobs.js';
import { fileRoutes } from './files/files.routes.js';
import { eraseOwnedFiles, erasePatientFiles } from './files/files.service.js';
import { healthRoutes } from './health/health.routes.js';

export {
  assertDirectoryBound,
  assertDirectoryWritable,
} from './files/directoryBinding.service.js';
export { copyFile, storeFile } from './files/fileCreation.service.js';
export {
  fileIdsSchema,
  fileParamsSchema,
  fileQuerySchema,
  fileReferenceSchema,
  fileSummarySchema,
  photoQuerySchema,
  type FileSummary,
  type FileVariant,
} from './files/files.schemas.js';
export {
  assertFilesAttachable,
  createFileResponse,
  deleteFiles,
  eraseFiles,
  findUploadedFile,
  getFile,
  listPhotoFileIds,
  prepareFileDirectory,
} from './files/files.service.js';
export { FILE_SUMMARY_JSON } from './files/files.sql.js';
export {
  createTemporaryDirectory,
  getFilePath,
  hasFileContent,
  removeDirectory,
} from './files/fileStorage.js';
export { openIfExists } from './files/openIfExists.js';
export { eraseQuarantinedFiles } from './files/quarantine.service.js';
export { createPdfResponse, renderQueuedPdf } from './pdf/createPdfResponse.js';
export { pdfQuerySchema } from './pdf/pdf.schemas.js';
export type {
  PdfContent,
  PdfField,
  PdfSection,
  PdfTotalsSection,
} from './pdf/pdfContent.js';
export {
  createPdfFormat,
  PDF_AMOUNT_COLUMN,
  type PdfFormat,
} from './pdf/pdfFormat.js';
export {
  createWorkerRenderer,
  type Renderer,
} from './rendering/workerRenderer.js';
export {
  createAmountCell,
  createDateCell,
  createHeaderRow,
  createTextCell,
} from './workbooks/cells.js';
export {
  WORKBOOK_CONTENT_TYPE,
  type WorkbookContent,
} from './workbooks/writeWorkbook.js';

const INFRASTRUCTURE_TABLES = {
  file_directory_binding: 'It identifies the database to its file directory.',
  job_schedules: 'It holds the next occurrence of each job.',
  migrations: 'It holds the version of the schema.',
};

export const platformManifest: DomainManifest = {
  routes: [...healthRoutes, ...fileRoutes],
  jobs: [deleteUnreferencedFilesJob, removeOrphanedFileContentJob],
  exportExemptions: INFRASTRUCTURE_TABLES,
  erasePatient: erasePatientFiles,
  eraseOrganisation: eraseOwnedFiles,
  eraseUser: eraseOwnedFiles,
  erasureExemptions: INFRASTRUCTURE_TABLES,
};
