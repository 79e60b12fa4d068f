import { buffer } from 'node:stream/consumers';
import { ZipArchive } from 'archiver';
import { afterEach, expect, it, vi } from 'vitest';
import { MAX_UNPACKED_SIZE } from '../../../src/lifecycle/imports/limits.js';
import {
  buildWorkbook,
  listValues,
  parseContent,
  parseWorkbook,
} from '../../support/parser.js';

const SHEETS = {
  Notes: [['Ask Salma before editing']],
  Adults: [['Name'], ['Mona Hassan']],
  Children: [['Name'], ['Laila Hassan']],
};

afterEach(() => {
  vi.unstubAllEnvs();
});

it('reads date cells and phones stored as numbers', async () => {
  const file = await parseWorkbook({
    Patients: [
      ['Name', 'Mobile', 'Birth date'],
      ['Mona Hassan', 1001234567, new Date('1990-05-06')],
    ],
  });

  expect(listValues(file)).toMatchObject([
    { phone: '+201001234567', birthDate: '1990-05-06' },
  ]);
});

it.each(['Africa/Cairo', 'America/Los_Angeles'])(
  'reads date cells unchanged on a server in %s',
  async timeZone => {
    const dates = [
      new Date('1990-05-06T00:00Z'),
      new Date('1990-05-06T23:30Z'),
    ];
    const content = await buildWorkbook({
      Patients: [
        ['Name', 'Birth date'],
        ...dates.map(date => ['Mona Hassan', date]),
      ],
    });
    vi.stubEnv('TZ', timeZone);

    const file = await parseContent(content, {
      contentType: 'application/zip',
    });

    expect(listValues(file)).toMatchObject([
      { birthDate: '1990-05-06' },
      { birthDate: '1990-05-06' },
    ]);
  },
);

it('reads a number cell without asking for its separator', async () => {
  const file = await parseWorkbook(
    {
      Products: [
        ['SKU', 'Price'],
        ['0042', 2.351],
      ],
    },
    { kind: 'products', organisation: { currency: 'TND', fractionDigits: 3 } },
  );

  expect(listValues(file)).toMatchObject([{ sku: '0042', price: '2.351' }]);
});

it('rounds off the floating-point error of a calculated price', async () => {
  const file = await parseWorkbook(
    {
      Products: [
        ['SKU', 'Price'],
        ['GLV', 100 * 1.1],
      ],
    },
    { kind: 'products' },
  );

  expect(listValues(file)).toMatchObject([{ price: '110.00' }]);
});

it.each([
  ['00000', '00042'],
  ['000-000', '000-042'],
  ['"P"0000', 'P0042'],
  ['0', '42'],
  ['#,##0.00', '42'],
])(
  'reads the file number 42 in the format %s as %s',
  async (format, fileNumber) => {
    const file = await parseWorkbook({
      Patients: [
        ['Name', 'File no'],
        ['Mona Hassan', { value: 42, format }],
      ],
    });

    expect(listValues(file)).toMatchObject([{ fileNumber }]);
  },
);

it('keeps the displayed zeros of a SKU, and the values of a price and a stock', async () => {
  const format = '00000';

  const file = await parseWorkbook(
    {
      Products: [
        ['SKU', 'Price', 'Stock'],
        [417, 185.5, 40].map(value => ({ value, format })),
      ],
    },
    { kind: 'products' },
  );

  expect(listValues(file)).toMatchObject([
    { sku: '00417', price: '185.50', stock: 40 },
  ]);
});

it('numbers the rows as the sheet does when it starts with empty ones', async () => {
  const { rows } = await parseWorkbook({
    Patients: [[], [], [null, 'Name'], [], [null, 'Mona Hassan']],
  });

  expect(rows).toMatchObject([
    { rowNumber: 5, values: { name: 'Mona Hassan' } },
  ]);
});

it('proposes the first sheet that has a known header', async () => {
  expect(listValues(await parseWorkbook(SHEETS))).toMatchObject([
    { name: 'Mona Hassan' },
  ]);
});

it('reads the sheet that the user chose', async () => {
  const file = await parseWorkbook(SHEETS, { sheetIndex: 2 });

  expect(listValues(file)).toMatchObject([{ name: 'Laila Hassan' }]);
});

it('refuses a truncated workbook', async () => {
  const content = (await buildWorkbook(SHEETS)).subarray(0, 1000);

  await expect(
    parseContent(content, { contentType: 'application/zip' }),
  ).rejects.toMatchObject({ status: 422 });
});

it('refuses a workbook that unpacks beyond the limit', async () => {
  const archive = new ZipArchive();
  archive.append(Buffer.alloc(MAX_UNPACKED_SIZE + 1), {
    name: 'xl/worksheets/sheet1.xml',
  });
  const [content] = await Promise.all([buffer(archive), archive.finalize()]);

  await expect(
    parseContent(content, { contentType: 'application/zip' }),
  ).rejects.toMatchObject({
    code: 'import_content_too_large',
  });
});

it('reads a row with a note in a column without a heading', async () => {
  const { rows } = await parseWorkbook({
    Patients: [
      ['Name', 'Phone'],
      ['Mona Hassan', '01001234567', 'Call after five'],
    ],
  });

  expect(rows).toMatchObject([
    { values: { name: 'Mona Hassan' }, problems: [] },
  ]);
});
