// The errors for a file that no option can make importable.
import { HttpError, InvalidFieldError } from '../../../http/errors.js';
import { MAX_ROW_COUNT } from '../limits.js';

export class TooManyRowsError extends HttpError {
  constructor() {
    super(
      413,
      'import_too_many_rows',
      `the file must have at most ${MAX_ROW_COUNT} rows`,
    );
  }
}

export class ContentTooLargeError extends HttpError {
  constructor(detail: string) {
    super(413, 'import_content_too_large', detail);
  }
}

export class UnreadableFileError extends InvalidFieldError {
  constructor() {
    super(
      'fileId',
      'import_unreadable',
      'fileId must refer to an intact CSV, TSV, XLSX, XLS, ODS, vCard or export file without a password',
    );
  }
}

export function refuseUnreadableFile(): never {
  throw new UnreadableFileError();
}

export class NoRowsError extends InvalidFieldError {
  constructor() {
    super('fileId', 'import_no_rows', 'fileId refers to a file without rows');
  }
}

export class UnmatchedQuoteError extends InvalidFieldError {
  constructor(rowNumber: number) {
    super(
      'fileId',
      'import_unmatched_quote',
      `row ${rowNumber} has an unmatched quotation mark`,
      { rowNumber },
    );
  }
}
