import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { z } from 'zod';

interface BinaryContent {
  contentType: string;
  body: string | Buffer | Readable;
  /** Makes the response a download with this name. */
  fileName?: string;
  headers?: Record<string, string>;
  status?: number;
}

function ignoreCancelledDownload(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') {
    throw error;
  }
}

/** A handler's result that is not JSON: a file, a document or a web page. */
export class BinaryResponse {
  constructor(private readonly content: BinaryContent) {}

  async send(response: Response): Promise<void> {
    const {
      contentType,
      body,
      fileName,
      headers = {},
      status = 200,
    } = this.content;
    if (fileName !== undefined) {
      response.attachment(fileName);
    }
    response.status(status).type(contentType).set(headers);
    if (body instanceof Readable) {
      await pipeline(body, response).catch(ignoreCancelledDownload);
    } else {
      response.send(body);
    }
  }
}

export const binaryResponseSchema = z.instanceof(BinaryResponse);
