import { describe, expect, it } from 'vitest';
import { listValues, parseLines } from '../../support/parser.js';

function parsePatientColumn(columnName, cells, settings = {}) {
  return parseLines(
    [`Name\t${columnName}`, ...cells.map(cell => `Mona\t${cell}`)],
    settings,
  );
}

function parseProductColumn(columnName, cells, settings = {}) {
  return parseLines(
    [`SKU\t${columnName}`, ...cells.map(cell => `GLV\t${cell}`)],
    {
      kind: 'products',
      ...settings,
    },
  );
}

describe('phones', () => {
  it.each([
    '0100 123 4567',
    '(010) 0123-4567',
    '1001234567',
    '1001234567.0',
    '\ufe0f1001234567',
    '1.001234567E+09',
    '201001234567',
    '0020 100 123 4567',
    "'+201001234567",
    '="01001234567"',
    '٠١٠٠١٢٣٤٥٦٧',
    '۰۱۰۰۱۲۳۴۵۶۷',
    '०१००१२३४५६७',
    '01001234567 / 01117654321',
    '01001234567-01117654321',
    '+20 100 123 4567 ::: +20 111 765 4321',
  ])('reads %s', async cell => {
    expect(listValues(await parsePatientColumn('Phone', [cell]))).toMatchObject(
      [{ phone: '+201001234567' }],
    );
  });

  it('restores the plus of a foreign number', async () => {
    const file = await parsePatientColumn('Phone', ['966501234567']);

    expect(listValues(file)).toMatchObject([{ phone: '+966501234567' }]);
  });
});

describe('birth dates', () => {
  it.each([
    '1984-08-23',
    '1984/8/23',
    '1984-08-23T00:00:00Z',
    '19840823',
    '23/08/1984',
    '23.08.84',
    '8/23/1984 12:00:00 AM',
    '٢٣/٠٨/١٩٨٤',
    '23-Aug-84',
    'August 23rd, 1984',
    '23 août 1984',
    '23 أغسطس 1984',
    '23 آب 1984',
    '30917',
  ])('reads %s', async cell => {
    expect(listValues(await parsePatientColumn('DOB', [cell]))).toMatchObject([
      { birthDate: '1984-08-23' },
    ]);
  });

  it.each([
    ['23/08/1984', '1990-06-05'],
    ['08/23/1984', '1990-05-06'],
  ])(
    'infers the order of 05/06/1990 from a later %s',
    async (laterCell, expectedDate) => {
      const file = await parsePatientColumn('DOB', ['05/06/1990', laterCell]);

      expect(listValues(file)[0].birthDate).toBe(expectedDate);
    },
  );

  it.each([
    ['leave it open', ['05/06/1990', '01/02/2001']],
    ['contradict each other', ['23/08/1984', '08/23/1984']],
  ])('asks for the order when the values %s', async (_title, cells) => {
    const { layout } = await parsePatientColumn('DOB', cells);

    expect(layout.blocker).toBe('date_order_required');
  });

  it('does not ask when both orders give the same date', async () => {
    const file = await parsePatientColumn('DOB', ['07/07/1990']);

    expect(listValues(file)).toMatchObject([{ birthDate: '1990-07-07' }]);
  });
});

describe('amounts', () => {
  it.each([
    '2350.5',
    '2350,50',
    '2,350.50',
    '2.350,50',
    '2\u202f350,50',
    "2'350.50",
    '٢٬٣٥٠٫٥',
    'EGP 2,350.50',
    'L.E.2350.5',
    '2350.50 ج.م.',
    '2350.5 جنيه',
    '2.3505E+03',
  ])('reads %s', async cell => {
    expect(listValues(await parseProductColumn('Price', [cell]))).toMatchObject(
      [{ price: '2350.50' }],
    );
  });

  it.each([
    ['12,5', '2350.00'],
    ['12.5', '2.35'],
  ])(
    'infers the separator of 2.350 from a later %s',
    async (laterCell, expectedPrice) => {
      const file = await parseProductColumn('Price', ['2.350', laterCell]);

      expect(listValues(file)[0].price).toBe(expectedPrice);
    },
  );

  it('asks for the separator when the values are ambiguous', async () => {
    const { layout } = await parseProductColumn('Price', ['2.350', '90']);

    expect(layout).toMatchObject({
      blocker: 'decimal_separator_required',
      ambiguousNumber: { text: '2.350', point: '2.35', comma: '2350' },
    });
  });

  it('uses the separator that the user chose', async () => {
    const file = await parseProductColumn('Price', ['2.350'], {
      decimalSeparator: 'comma',
    });

    expect(listValues(file)).toMatchObject([{ price: '2350.00' }]);
  });
});

describe('allergies', () => {
  it.each([
    ['Penicillin, Latex', ['Penicillin', 'Latex']],
    ['بنسلين، لاتكس', ['بنسلين', 'لاتكس']],
    ['NKDA', []],
    ['لا يوجد', []],
    ['مفيش', []],
    ['yes', ['Unknown allergy']],
    ['نعم', ['حساسية غير محددة']],
    ['n/a', null],
    ['', null],
  ])('reads "%s" as %j', async (cell, expectedAllergies) => {
    const file = await parsePatientColumn('Allergies', [cell]);

    expect(listValues(file)[0].allergies).toEqual(expectedAllergies);
  });
});

describe('a bad value', () => {
  it.each([
    ['phone', '2.01E+11', 'number_rounded'],
    ['phone', '12345', 'invalid_phone'],
    ['birthDate', '--04-17', 'incomplete_date'],
    ['birthDate', '1984', 'incomplete_date'],
    ['birthDate', '30/02/1984', 'invalid_date'],
    ['birthDate', '1405/03/12', 'invalid_date'],
    ['birthDate', '2030-01-01', 'date_in_future'],
    ['fileNumber', '#N/A', 'spreadsheet_error'],
    ['fileNumber', '1.2E+12', 'number_rounded'],
    ['fileNumber', '7'.repeat(41), 'too_long'],
  ])('leaves %s empty for %s and reports %s', async (field, value, code) => {
    const { rows } = await parsePatientColumn(field, [value]);

    expect(rows).toMatchObject([
      { values: { [field]: null }, problems: [{ field, value, code }] },
    ]);
  });

  it.each([
    ['price', '$12', 'invalid_amount'],
    ['price', '12k', 'invalid_amount'],
    ['price', '10-12', 'invalid_amount'],
    ['price', '(12)', 'negative_amount'],
    ['price', '0.125', 'too_many_fraction_digits'],
    ['stock', '2.5', 'invalid_count'],
    ['stock', '-3', 'invalid_count'],
  ])('reports the %s %s as %s', async (field, value, code) => {
    const { rows } = await parseProductColumn(field, [value]);

    expect(rows).toEqual([
      {
        rowNumber: 2,
        values: { sku: 'GLV' },
        problems: [{ field, value, code }],
      },
    ]);
  });
});

it('keeps every word of an allergy that is longer than an entry', async () => {
  const text = `${'rash after '.repeat(30)}penicillin`;

  const file = await parsePatientColumn('Allergies', [text]);

  expect(listValues(file)[0].allergies.join(' ')).toBe(text);
});

it('uses the second phone when the first is invalid', async () => {
  const file = await parseLines([
    'Name,Mobile,Phone 2',
    'Mona,0100,01001234567',
  ]);

  expect(listValues(file)).toMatchObject([{ phone: '+201001234567' }]);
});

it.each([
  ['Age', '٥٨ سنة', { age: 58 }],
  ['Gender', 'F.', { sex: 'female' }],
  ['National ID', '28503240100123.0', { nationalId: '28503240100123' }],
  ['النوع', 'ذكر', { sex: 'male' }],
  ['العنوان', '9 Nile Street', { address: '9 Nile Street' }],
  ['الرقم القومي', '٢٨٥٠٣١٤', { nationalId: '2850314' }],
  ['Notes', '"Anxious\nCall her son"', { note: 'Anxious\nCall her son' }],
  ['Medical history', 'Hepatitis C', { conditions: ['Hepatitis C'] }],
  ['الأدوية', 'Warfarin', { medications: ['Warfarin'] }],
])('reads the column %s', async (columnName, cell, expectedValues) => {
  const file = await parsePatientColumn(columnName, [cell]);

  expect(listValues(file)).toMatchObject([expectedValues]);
});

it.each([
  ['Age', '6 months', 'invalid_age'],
  ['Sex', '2', 'invalid_sex'],
  ['National ID', '2.85E+13', 'number_rounded'],
])('reports the %s %s as %s', async (columnName, value, code) => {
  const { rows } = await parsePatientColumn(columnName, [value]);

  expect(rows[0].problems).toMatchObject([{ value, code }]);
});

describe('a birth date in three columns', () => {
  const HEADER = 'Name,Birth Month,Birth Day,Birth Year';

  it.each(['5,6,1990', 'May,06,90'])('is read from %s', async cells => {
    const file = await parseLines([HEADER, `Mona,${cells}`]);

    expect(listValues(file)).toMatchObject([{ birthDate: '1990-05-06' }]);
  });

  it('is reported when its year is empty', async () => {
    const { rows } = await parseLines([HEADER, 'Mona,5,6,', 'Omar,1,2,1990']);

    expect(rows[0].problems).toMatchObject([{ code: 'incomplete_date' }]);
  });

  it('does not replace a column of whole dates', async () => {
    const file = await parseLines([
      'Name,Birthday,Month,Year',
      'Mona,1990-05-06,1,2027',
    ]);

    expect(listValues(file)).toMatchObject([{ birthDate: '1990-05-06' }]);
  });
});
