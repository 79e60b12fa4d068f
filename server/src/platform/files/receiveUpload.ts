import { createWriteStream } from 'node:fs';
import { basename, dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { HttpError, InvalidFieldError } from '../../http/errors.js';
import { parseInput } from '../../http/parseInput.js';
import {
  RAW_UPLOAD_TYPE,
  uploadHeaderSchema,
} from '../../http/uploadHeaders.js';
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
    'the body is malformed or incomplete',
  );
}

async function receiveForm(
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
      `the body must be ${RAW_UPLOAD_TYPE}, or a multipart form with a part named file`,
    );
  }
  return request.file.originalname;
}

function parseUploadHeaders(request: Request) {
  const headers = parseInput(uploadHeaderSchema, {
    'File-Name': request.get('File-Name'),
    'File-Size': request.get('File-Size'),
  });
  return { name: headers['File-Name'] ?? '', size: headers['File-Size'] ?? 0 };
}

async function receiveRawBody(
  request: Request,
  outputPath: string,
): Promise<string> {
  const { name, size } = parseUploadHeaders(request);
  let byteCount = 0;

  // The excess is read and discarded, because closing the request would also lose the response.
  async function* limitSize(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount <= MAX_FILE_SIZE) {
        yield chunk;
      }
    }
  }

  try {
    await pipeline(request, limitSize, createWriteStream(outputPath));
  } catch (error) {
    throw mapUploadError(error);
  }
  if (byteCount > MAX_FILE_SIZE) {
    throw new FileTooLargeError(MAX_FILE_SIZE);
  }
  // The app's upload library ends a chunked body normally when it fails to read the rest of the file.
  if (byteCount < size) {
    throw new HttpError(
      400,
      'malformed_request',
      `File-Size is ${size}, but the body has ${byteCount} bytes`,
    );
  }
  return name;
}

/** Returns the size that the request announces before its body, or 0. */
export function getDeclaredSize(request: Request): number {
  return Number(
    request.get('Content-Length') ?? parseUploadHeaders(request).size,
  );
}

/** Streams the uploaded file to `outputPath`, and returns the client's name for it. */
export function receiveUpload(
  exchange: UploadExchange,
  outputPath: string,
): Promise<string> {
  return exchange.request.is(RAW_UPLOAD_TYPE)
    ? receiveRawBody(exchange.request, outputPath)
    : receiveForm(exchange, outputPath);
}
