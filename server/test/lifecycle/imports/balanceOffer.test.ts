import { spawn } from 'node:child_process';
import { beforeEach, expect, it, vi } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { createTestImport } from '../../support/imports.js';

vi.mock('node:child_process', { spy: true });

const WITH_BALANCE = { mapping: { name: 0, balance: 1 } };

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
  vi.mocked(spawn).mockClear();
});

async function previewList(lines, options) {
  const { preview } = await createTestImport(
    clinic,
    ['Name;Balance', ...lines],
    options,
  );
  return preview;
}

it('does not parse the file again when the offered column is mapped', async () => {
  await previewList(['Mona;300'], WITH_BALANCE);

  expect(spawn).toHaveBeenCalledOnce();
});

it('returns the same preview as parsing the file again', async () => {
  const lines = [
    'Mona;1.300',
    'Omar;20,5',
    'Laila;-5',
    'Nour;0',
    ';70',
    'Total;90',
  ];
  // An additional option makes the request differ from the offered one, so the cached output is not used.
  const expectedPreview = await previewList(lines, {
    ...WITH_BALANCE,
    hasHeader: true,
  });

  expect(await previewList(lines, WITH_BALANCE)).toEqual(expectedPreview);
});

it('asks for the decimal separator of an ambiguous balance', async () => {
  const { layout } = await previewList(['Mona;1.300'], WITH_BALANCE);

  expect(layout.blocker).toBe('decimal_separator_required');
});

it('reports no problem of the column while it is not mapped', async () => {
  const { problemRowCount } = await previewList(['Mona;-5'], {});

  expect(problemRowCount).toBe(0);
});
