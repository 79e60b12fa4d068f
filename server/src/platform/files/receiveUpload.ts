import { basename, dirname } from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { HttpError, InvalidFieldError } from '../../http/errors.js';
import { FileTooLargeError, MAX_FILE_SIZE } from './sizeLimits.js';

export interface UploadExchange {
  request: Request;
  response: Response;
}

function mapUploadError(error: unknown): unknown {
  if (error instanceof multer.MulterError) {
    return error.code === 'LIMIT_FILE_SIZE'
      ? new FileTooLargeError(MAX_FILE_SIZE)
      : new InvalidFieldError(
          'file',
          'invalid',
          `the form must have one part named file: ${error.message}`,
        );
  }
  // A file system error, such as a full disk, is a server error and not a malformed request.
  if (error instanceof Error && 'syscall' in error) {
    return error;
  }
  return new HttpError(
    400,
    'malformed_request',
    'the multipart body is malformed or incomplete',
  );
}

/** Streams the request's `file` part to `outputPath`, and returns the client's name for it. */
export async function receiveUpload(
  { request, response }: UploadExchange,
  outputPath: string,
): Promise<string> {
  const parseForm = multer({
    storage: multer.diskStorage({
      destination: dirname(outputPath),
      filename: (_request, _file, callback) =>
        callback(null, basename(outputPath)),
    }),
    defParamCharset: 'utf8',
    limits: { fileSize: MAX_FILE_SIZE, files: 1, fields: 10, fieldSize: 1024 },
  }).single('file');
  try {
    await promisify(parseForm)(request, response);
  } catch (error) {
    throw mapUploadError(error);
  }
  if (!request.file) {
    throw new InvalidFieldError(
      'file',
      'required',
      'the body must be a multipart form with a part named file',
    );
  }
  return request.file.originalname;
}
