import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { z } from 'zod';

// Frees the open files and the queue slot of a client that has stopped reading.
const STREAM_IDLE_TIMEOUT_MS = 120_000;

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

async function sendStream(body: Readable, response: Response): Promise<void> {
  if (response.destroyed) {
    body.destroy();
    return;
  }
  response.setTimeout(STREAM_IDLE_TIMEOUT_MS, () => response.destroy());
  await pipeline(body, response).catch(ignoreCancelledDownload);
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
      await sendStream(body, response);
    } else {
      response.send(body);
    }
  }
}

export const binaryResponseSchema = z.instanceof(BinaryResponse);
