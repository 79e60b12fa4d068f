import type { DomainManifest } from '../domain.js';
import {
  deleteUnreferencedFilesJob,
  removeOrphanedFileContentJob,
} from './files/files.jobs.js';
import { fileRoutes } from './files/files.routes.js';
import { eraseOwnedFiles } from './files/files.service.js';
import { healthRoutes } from './health/health.routes.js';

export { copyFile } from './files/fileCreation.service.js';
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
  findUploadedFile,
  getFile,
  listPhotoFileIds,
} from './files/files.service.js';
export { FILE_SUMMARY_JSON } from './files/files.sql.js';
export {
  createFileDirectory,
  getFileDirectory,
  getFilePath,
  removeFileDirectory,
} from './files/fileStorage.js';
export { openIfExists } from './files/openIfExists.js';
export { FileTooLargeError, MEGABYTE } from './files/sizeLimits.js';
export { createPdfResponse } from './pdf/createPdfResponse.js';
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

export const platformManifest: DomainManifest = {
  routes: [...healthRoutes, ...fileRoutes],
  jobs: [deleteUnreferencedFilesJob, removeOrphanedFileContentJob],
  exportExemptions: { migrations: 'It holds the version of the schema.' },
  eraseOrganisation: eraseOwnedFiles,
  eraseUser: eraseOwnedFiles,
  erasureExemptions: { migrations: 'It holds the version of the schema.' },
};
