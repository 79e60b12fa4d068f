// Parsing runs in a child process, so that a large file cannot stall other
// requests and a workbook that expands beyond all reason cannot end the server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import pLimit from 'p-limit';
import { HttpError } from '../../http/errors.js';
import type { ImportKind } from './imports.schemas.js';
import { ContentTooLargeError } from './parser/refusals.js';
import type {
  ParsedFile,
  ParseRequest,
  ParserMessage,
} from './parser/types.js';

const MAX_HEAP_MEGABYTES = 768;
const TIMEOUT_MS = 90_000;
const MAX_PROCESS_COUNT = 2;
// The extension is .ts when the server runs from source.
const ENTRY_POINT = fileURLToPath(
  new URL(`parser/main${extname(import.meta.url)}`, import.meta.url),
);

const limitConcurrency = pLimit(MAX_PROCESS_COUNT);

async function readMessages<Kind extends ImportKind>(
  input: Readable,
): Promise<ParserMessage<Kind>[]> {
  const messages: ParserMessage<Kind>[] = [];
  for await (const line of createInterface({ input })) {
    messages.push(JSON.parse(line) as ParserMessage<Kind>);
  }
  return messages;
}

async function runProcess<Kind extends ImportKind>(
  path: string,
  request: ParseRequest<Kind>,
): Promise<ParsedFile<Kind>> {
  const child = spawn(
    process.execPath,
    [
      ...process.execArgv,
      `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
      ENTRY_POINT,
      path,
      JSON.stringify(request),
    ],
    { stdio: ['ignore', 'pipe', 'inherit'], timeout: TIMEOUT_MS },
  );
  const [messages] = await Promise.all([
    readMessages<Kind>(child.stdout),
    once(child, 'close'),
  ]);
  // Node aborts when its heap is full, and `killed` is set by the timeout.
  if (child.signalCode === 'SIGABRT' || child.killed) {
    throw new ContentTooLargeError(
      `parsing must take at most ${MAX_HEAP_MEGABYTES} MB and ${TIMEOUT_MS} ms`,
    );
  }
  const [first] = messages;
  if (child.exitCode !== 0 || !first || 'rows' in first) {
    throw new Error(
      `the parser process ended with ${child.signalCode ?? child.exitCode}`,
    );
  }
  if ('refusal' in first) {
    const { status, code, message, extensions } = first.refusal;
    throw new HttpError(status, code, message, extensions);
  }
  return {
    layout: first.layout,
    rows: messages.flatMap(message => ('rows' in message ? message.rows : [])),
  };
}

export function runParser<Kind extends ImportKind>(
  path: string,
  request: ParseRequest<Kind>,
): Promise<ParsedFile<Kind>> {
  return limitConcurrency(() => runProcess(path, request));
}
