import { describe, expect, it } from 'vitest';
import { listValues, parseContent, parseLines } from '../../support/parser.js';

const HEADER = 'Name,Phone,Birth date';
const MONA = 'Mona Hassan,01001234567,1992-01-20';
const OMAR = 'عمر صالح,01117654321,1985-11-03';
const CLEAN_TEXT = [HEADER, MONA, OMAR].join('\n');
const EXPECTED_PATIENTS = [
  { name: 'Mona Hassan', phone: '+201001234567', birthDate: '1992-01-20' },
  { name: 'عمر صالح', phone: '+201117654321', birthDate: '1985-11-03' },
];

describe('variations of the file format', () => {
  it.each(
    Object.entries({
      commas: CLEAN_TEXT,
      semicolons: CLEAN_TEXT.replaceAll(',', ';'),
      tabs: CLEAN_TEXT.replaceAll(',', '\t'),
      'vertical bars': CLEAN_TEXT.replaceAll(',', '|'),
      'spaces before quoted values': CLEAN_TEXT.replace(
        /,([^,\n]+)/g,
        ', "$1"',
      ),
      'CRLF line endings': CLEAN_TEXT.replaceAll('\n', '\r\n'),
      'CR line endings': CLEAN_TEXT.replaceAll('\n', '\r'),
      'mixed line endings': `${HEADER}\r\n${MONA}\n${OMAR}\r\n`,
      'a UTF-8 byte order mark': `\uFEFF${CLEAN_TEXT}`,
      'a UTF-16 byte order mark': Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le'),
      'a separator line': `sep=,\n${CLEAN_TEXT}`,
      'title rows': `Patient\nPrinted by; Salma; 2027\n\n${CLEAN_TEXT}`,
      'empty rows': `${HEADER}\n,,\n${MONA}\n  \n${OMAR}\n\n,,`,
      'a repeated header': `${HEADER}\n${MONA}\n${HEADER}\n${OMAR}`,
      'control characters': CLEAN_TEXT.replace('Mona ', 'Mona\0\u00a0'),
    }),
  )('parses the same patients with %s', async (_title, content) => {
    expect(listValues(await parseContent(content))).toMatchObject(
      EXPECTED_PATIENTS,
    );
  });

  it.each([
    'PATIENT_NAME,MOBILE NO.,D.O.B',
    'Full Name *,Cell Phone,Date of Birth (yyyy-mm-dd)',
    'اسم المريض,رقم الجوال,تاريخ الولادة',
    'الإسم,التليفون,تاريخ الميلاد',
    'Nom du patient,N° de téléphone,Né(e) le',
    'Name,Phone 1 - Value,Birthday',
  ])('recognises the header %s', async header => {
    expect(listValues(await parseLines([header, MONA, OMAR]))).toMatchObject(
      EXPECTED_PATIENTS,
    );
  });

  it('numbers rows as a spreadsheet does', async () => {
    const { rows } = await parseLines([
      'List',
      '',
      'Name,Notes',
      'Mona,"a\nb"',
      '',
      'Omar,',
    ]);

    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });

  it('keeps the comma of a name in a list with one column', async () => {
    const file = await parseLines(['Name', 'Hassan, Mona']);

    expect(listValues(file)).toMatchObject([{ name: 'Hassan, Mona' }]);
  });

  it.each([
    ['Total,2,', 'total_row'],
    ['Hassan, Mona,01001234567,1992-01-20', 'extra_cells'],
    [',01001234567,', 'missing_name'],
    ['#REF!,01001234567,', 'spreadsheet_error'],
  ])('skips the row %s as %s', async (line, code) => {
    const { rows } = await parseLines([HEADER, line, MONA]);

    expect(rows[0]).toEqual({
      rowNumber: 2,
      problems: [expect.objectContaining({ code })],
    });
  });

  it('refuses an unmatched quotation mark, naming its row', async () => {
    await expect(
      parseLines([HEADER, MONA, `"${OMAR}`, MONA]),
    ).rejects.toMatchObject({
      extensions: { params: { rowNumber: 3 } },
    });
  });
});

describe('the proposed mapping', () => {
  it.each([
    ['LName,FName,MiddleI', 'Hassan,Mona,A'],
    ['Nom,Prénom', 'Hassan,Mona A'],
    ['Name,Surname', 'Mona A,Hassan'],
    ['الاسم,اسم الأب,اللقب', 'Mona,A,Hassan'],
    ['Name,Given Name,Family Name', 'Mona A Hassan,Mona,Hassan'],
  ])('builds the name from %s', async (header, line) => {
    expect(listValues(await parseLines([header, line]))).toMatchObject([
      { name: 'Mona A Hassan' },
    ]);
  });

  it('prefers a mobile column to a home one', async () => {
    const file = await parseLines([
      'Name,HmPhone,WirelessPhone',
      'Mona,0223456789,01001234567',
    ]);

    expect(listValues(file)).toMatchObject([{ phone: '+201001234567' }]);
  });

  it('uses the home phone of a row without a mobile', async () => {
    const file = await parseLines([
      'Name,Home Phone,Mobile',
      'Mona,,01001234567',
      'Omar,0223456789,',
    ]);

    expect(listValues(file)[1].phone).toBe('+20223456789');
  });

  it('names a balance column without mapping it', async () => {
    const { layout } = await parseLines(['Name,Balance', 'Mona,300']);

    expect([layout.mapping, layout.balanceColumnIndex]).toEqual([
      { name: 0 },
      1,
    ]);
  });

  it('asks for the name column when no header names it', async () => {
    const { layout } = await parseLines(['Who,Phone', 'Mona,01001234567']);

    expect(layout.blocker).toBe('missing_column');
  });

  it('keeps the first row of a list without a header', async () => {
    const file = await parseLines([MONA, OMAR], {
      mapping: { name: 0, phone: 1, birthDate: 2 },
    });

    expect(listValues(file)).toMatchObject(EXPECTED_PATIENTS);
  });
});

describe('encodings', () => {
  const WINDOWS_1256_LIST = Buffer.from('Name\n\xe3\xcd\xe3\xcf', 'latin1');

  it('reports text that is not valid UTF-8', async () => {
    const { layout } = await parseContent(WINDOWS_1256_LIST);

    expect(layout).toMatchObject({
      blocker: 'invalid_encoding',
      encoding: 'utf-8',
    });
  });

  it.each([
    ['windows-1256', WINDOWS_1256_LIST, 'محمد'],
    ['windows-1252', Buffer.from('Name\nZo\xe9 C\x9cur', 'latin1'), 'Zoé Cœur'],
  ])('decodes %s when it is chosen', async (encoding, content, name) => {
    expect(listValues(await parseContent(content, { encoding }))).toMatchObject(
      [{ name }],
    );
  });

  it('lets a byte order mark override the chosen encoding', async () => {
    const file = await parseContent('\uFEFFName\nمحمد', {
      encoding: 'windows-1252',
    });

    expect(listValues(file)).toMatchObject([{ name: 'محمد' }]);
  });

  it('accepts valid UTF-8 that contains a replacement character', async () => {
    const file = await parseLines(['Name,Notes', 'Mona,caf\uFFFD']);

    expect(listValues(file)).toMatchObject([{ name: 'Mona' }]);
  });
});
