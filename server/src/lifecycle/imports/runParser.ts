// Parsing runs in a child process, so that a large file can neither stall
// other requests nor exhaust the server's memory.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, rename, rm, type FileHandle } from 'node:fs/promises';

import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';

import { HttpError } from '../../http/errors.js';
import { openIfExists } from '../../platform/index.js';
import type { ImportKind } from './imports.schemas.js';
import { ContentTooLargeError } from './parser/refusals.js';
import type {
  ParsedFile,
  ParsedRow,
  ParseOutcome,
  ParseRequest,
} from './parser/types.js';

const MAX_HEAP_MEGABYTES = 768;
const TIMEOUT_MS = 90_000;
// The extension is .ts when the server runs from source.
const ENTRY_POINT = fileURLToPath(
  new URL(`parser/main${extname(import.meta.url)}`, import.meta.url),
);

async function runProcess(
  path: string,
  request: ParseRequest,
  output: FileHandle,
  signal?: AbortSignal,
): Promise<void> {
  const child = spawn(
    process.execPath,
    [
      ...process.execArgv,
      `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
      ENTRY_POINT,
      path,
      JSON.stringify(request),
    ],
    { stdio: ['ignore', output.fd, 'inherit'], timeout: TIMEOUT_MS, signal },
  );
  await once(child, 'close');
  // Node aborts when its heap is full, and `killed` is set by the timeout.
  if (child.signalCode === 'SIGABRT' || child.killed) {
    throw new ContentTooLargeError(
      `parsing must take at most ${MAX_HEAP_MEGABYTES} MB and ${TIMEOUT_MS} ms`,
    );
  }
  if (child.exitCode !== 0) {
    throw new Error(
      `the parser process ended with ${child.signalCode ?? child.exitCode}`,
    );
  }
}

function acceptOfferedBalance<Kind extends ImportKind>(
  row: ParsedRow<Kind>,
): ParsedRow<Kind> {
  const { rowNumber, recordId, values, problems, offeredBalance } = row;
  if (!values || !offeredBalance) {
    return row;
  }
  return {
    rowNumber,
    recordId,
    values: { ...values, balance: offeredBalance.balance },
    problems: [...problems, ...offeredBalance.problems],
  };
}

/**
 * Reads the cached output at `outputPath`. Returns undefined unless `request` equals the cached
 * request or its balance offer.
 */
async function readOutput<Kind extends ImportKind>(
  outputPath: string,
  request: ParseRequest<Kind>,
): Promise<ParsedFile<Kind> | undefined> {
  const output = await openIfExists(outputPath);
  let file: ParsedFile<Kind> | undefined;
  let isOfferAccepted = false;
  try {
    for await (const line of output?.readLines() ?? []) {
      if (file) {
        const rows = JSON.parse(line) as typeof file.rows;
        file.rows.push(
          ...(isOfferAccepted ? rows.map(acceptOfferedBalance) : rows),
        );
        continue;
      }
      const outcome = JSON.parse(line) as ParseOutcome;
      if ('refusal' in outcome) {
        const { status, code, message, extensions } = outcome.refusal;
        throw new HttpError(status, code, message, extensions);
      }
      const match = [outcome, outcome.balanceOffer].find(candidate =>
        isDeepStrictEqual(candidate?.request, request),
      );
      if (!match) {
        break;
      }
      isOfferAccepted = match === outcome.balanceOffer;
      file = { layout: match.layout, rows: [] };
    }
    return file;
  } finally {
    await output?.close();
  }
}

/** Caches the latest output in the file's own directory, so that the job does not parse the previewed file again. */
export async function runParser<Kind extends ImportKind>(
  path: string,
  request: ParseRequest<Kind>,
  signal?: AbortSignal,
): Promise<ParsedFile<Kind>> {
  const cachePath = `${path}.parsed`;
  const cachedFile = await readOutput(cachePath, request);
  if (cachedFile) {
    return cachedFile;
  }
  const outputPath = `${cachePath}.${randomUUID()}`;
  const output = await open(outputPath, 'w');
  try {
    await runProcess(path, request, output, signal).finally(() =>
      output.close(),
    );
    const file = await readOutput(outputPath, request);
    if (!file) {
      throw new Error('the parser process wrote no output');
    }
    await rename(outputPath, cachePath);
    return file;
  } finally {
    await rm(outputPath, { force: true });
  }
}
