import { Buffer } from 'node:buffer';
import { exit } from 'node:process';
import { setTimeout } from 'node:timers/promises';

/** Returns `text` as a document after `delayMs`, or ends the thread with `exitCode`. */
export default async function renderText({ text, delayMs = 0, exitCode }) {
  if (exitCode !== undefined) {
    exit(exitCode);
  }
  await setTimeout(delayMs);
  return Buffer.from(text);
}
