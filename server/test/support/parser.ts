import writeXlsxFile from 'write-excel-file/node';
import { parseFile } from '../../src/lifecycle/imports/parser/parseFile.js';

const EGYPT = { country: 'EG', currency: 'EGP', fractionDigits: 2 };

export function parseContent(
  content,
  {
    kind = 'patients',
    contentType = 'text/plain',
    organisation = {},
    ...options
  } = {},
) {
  return parseFile(Buffer.from(content), {
    kind,
    contentType,
    options,
    organisation: { ...EGYPT, ...organisation },
    today: '2027-02-01',
  });
}

export function parseLines(lines, settings = {}) {
  return parseContent(lines.join('\n'), settings);
}

export function listValues({ rows }) {
  return rows.map(row => row.values);
}

/** `sheets` maps each sheet's name to its rows. */
export function buildWorkbook(sheets) {
  return writeXlsxFile(
    Object.entries(sheets).map(([sheet, data]) => ({
      sheet,
      data,
      dateFormat: 'dd/mm/yyyy',
    })),
  ).toBuffer();
}

export async function parseWorkbook(sheets, settings = {}) {
  return parseContent(await buildWorkbook(sheets), {
    contentType: 'application/zip',
    ...settings,
  });
}
