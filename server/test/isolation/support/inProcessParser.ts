// Import this module first. It parses imports in the test's process, because starting one per request is slow.
import { readFile } from 'node:fs/promises';
import { vi } from 'vitest';
import { parseFile } from '../../../src/lifecycle/imports/parser/parseFile.js';

vi.mock('../../../src/lifecycle/imports/runParser.js', () => ({
  async runParser(path, request) {
    const result = await parseFile(await readFile(path), request);
    // The parser process outputs JSON, which drops undefined values.
    return JSON.parse(JSON.stringify(result));
  },
}));
