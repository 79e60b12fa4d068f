import { HttpError } from '../../http/errors.js';

export const MEGABYTE = 1024 * 1024;
export const GIGABYTE = 1024 * MEGABYTE;

export const MAX_IMAGE_SIZE = 25 * MEGABYTE;
export const MAX_FILE_SIZE = 300 * MEGABYTE;

export class FileTooLargeError extends HttpError {
  constructor(maxSize: number) {
    super(413, 'file_too_large', `file must be at most ${maxSize} bytes`, {
      params: { maxMegabytes: maxSize / MEGABYTE },
    });
  }
}
