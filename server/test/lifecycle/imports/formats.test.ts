import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { utils, write } from '@e965/xlsx';
import { ZipArchive } from 'archiver';
import { describe, expect, it } from 'vitest';
import { MAX_IMPORT_FILE_SIZE } from '../../../src/lifecycle/imports/limits.js';
import { createTestClinic } from '../../support/accounts.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { downloadArchive } from '../../support/exports.js';
import { createTestImport, postImport } from '../../support/imports.js';
import { listValues, parseLines } from '../../support/parser.js';

async function buildArchive(entries: Record<string, string | Buffer>) {
  const archive = new ZipArchive({ store: true });
  for (const [name, content] of Object.entries(entries)) {
    archive.append(content, { name });
  }
  const [content] = await Promise.all([buffer(archive), archive.finalize()]);
  return content;
}

function buildCard(version, ...lines) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD'];
}

it.each(['xls', 'ods'] as const)('reads a .%s workbook', async bookType => {
  const sheet = utils.aoa_to_sheet(
    [
      ['الاسم', 'Mobile', 'Birth date'],
      ['منى حسن', 1001234567, new Date('1990-05-06')],
    ],
    { UTC: true },
  );
  const content = write(utils.book_new(sheet), { type: 'buffer', bookType });

  const { preview } = await createTestImport(await createTestClinic(), content);

  expect(preview.firstRows).toMatchObject([
    {
      values: {
        name: 'منى حسن',
        phone: '+201001234567',
        birthDate: '1990-05-06',
      },
    },
  ]);
});

describe('a ZIP file', () => {
  it("is read when it is another clinic's export", async () => {
    const source = await createTestClinic();
    const values = { name: 'Nada Ibrahim', sex: 'female', age: 58 };
    await createTestPatient(source, values);

    const { preview } = await createTestImport(
      await createTestClinic(),
      await downloadArchive(source),
    );

    expect(preview.firstRows).toMatchObject([{ values }]);
  });

  it('can exceed the size limit with attachments', async () => {
    const content = await buildArchive({
      'patients.csv': 'name\nMona Hassan',
      'files/scan.stl': randomBytes(MAX_IMPORT_FILE_SIZE),
    });

    const { preview } = await createTestImport(
      await createTestClinic(),
      content,
    );

    expect(preview.newCount).toBe(1);
  });

  it('returns 422 when it has no patient list', async () => {
    const content = await buildArchive({ 'products.csv': 'sku\nGLV' });

    const response = await postImport(await createTestClinic(), content);

    expect(response.body.errors).toEqual([
      { field: 'fileId', code: 'import_unreadable' },
    ]);
  });
});

describe('a contacts file', () => {
  it.each([
    [
      '2.1',
      [
        'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=D9=85=D9=86=D9=89=20=D8=',
        '=AD=D8=B3=D9=86',
        'TEL;HOME:0223456789',
        'TEL;CELL;PREF:010-012-34567',
        'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
        ' SkZJRg==',
        '',
        'BDAY:1990-05-06',
      ],
    ],
    [
      '3.0',
      [
        'N:حسن;منى;;;',
        'item1.TEL;type=CELL;type=pref:+20 100 123',
        '  4567',
        'BDAY;value=date:1990-05-06',
      ],
    ],
    [
      '4.0',
      [
        'FN:منى حسن',
        'TEL;VALUE=uri;TYPE="voice,cell":tel:+20-100-123-4567',
        'BDAY:19900506',
      ],
    ],
  ])('is read in version %s', async (version, lines) => {
    const file = await parseLines(buildCard(version, ...lines));

    expect(listValues(file)).toMatchObject([
      { name: 'منى حسن', phone: '+201001234567', birthDate: '1990-05-06' },
    ]);
  });

  it('supplies the sex, address and note', async () => {
    const file = await parseLines(
      buildCard(
        '4.0',
        'FN:Mona',
        'GENDER:F',
        'ADR;TYPE=home:;;9 Nile Street\\, flat 2;Cairo;;;',
        'NOTE:Anxious\\nCall her son',
      ),
    );

    expect(listValues(file)).toMatchObject([
      {
        sex: 'female',
        address: '9 Nile Street, flat 2, Cairo',
        note: 'Anxious\nCall her son',
      },
    ]);
  });

  it('reports a contact without a name by its number', async () => {
    const { rows } = await parseLines([
      ...buildCard('3.0', 'FN:Mona'),
      ...buildCard('3.0', 'N:', 'TEL:01001234567'),
    ]);

    expect(rows[1]).toMatchObject({
      rowNumber: 2,
      problems: [{ code: 'missing_name' }],
    });
  });

  it('is refused when it is truncated', async () => {
    await expect(
      parseLines(buildCard('3.0', 'FN:Mona').slice(0, -1)),
    ).rejects.toMatchObject({ status: 422 });
  });
});
