import type { Confirmation } from '../../contexts/DialogContext';
import type { FileSummary } from '../../services/api/generated';
import { inputLimits } from '../../services/api/generatedConstraints';
import { i18n } from '../../utils/language/i18n';
import type { IconName } from '../common';

export interface Attachment extends FileSummary {
  /** The API path that serves the file to this user, without a query string. */
  path: string;
}

export const MAX_ATTACHMENT_COUNT =
  inputLimits.createLabCase.attachmentFileIds.maxItems;

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(byteCount: number): string {
  return byteCount < MEGABYTE
    ? i18n.t('files.kilobytes', { size: Math.ceil(byteCount / KILOBYTE) })
    : i18n.t('files.megabytes', { size: (byteCount / MEGABYTE).toFixed(1) });
}

export function getFileIcon({ contentType }: FileSummary): IconName {
  if (contentType.startsWith('model/') || contentType === 'application/dicom') {
    return 'cube-outline';
  }
  return contentType === 'application/pdf' || contentType === 'text/plain'
    ? 'document-text-outline'
    : 'document-outline';
}

export function getRemoveFileConfirmation({ name }: FileSummary): Confirmation {
  return {
    title: i18n.t('files.remove.title'),
    message: i18n.t('files.remove.message', { name }),
    confirmLabel: i18n.t('common.remove'),
    isDestructive: true,
  };
}
