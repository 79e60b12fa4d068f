// Converts a vCard file of version 2.1, 3.0 or 4.0 to a table with one row for each contact.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { decode as decodeQuotedPrintable } from 'libqp';
import VCard from 'vcf';
import { UnreadableFileError } from './refusals.js';
import type { SheetRow } from './types.js';

// In version 2.1, a quoted-printable value continues after each line that ends with "=".
const CONTINUED_LINES = /^[^:\n]*QUOTED-PRINTABLE(?:.*=\n)+/gim;
const COMPONENT_SEPARATOR = /(?<!\\);/;

function listProperties(card: VCard, name: string): VCard.Property[] {
  return [card.data[name] ?? []].flat().filter(property => property.valueOf());
}

function decodeValue(property: VCard.Property | undefined): string {
  if (!property) {
    return '';
  }
  const [, { encoding, type, charset = 'utf-8' }] = property.toJSON();
  // The library reports a parameter without a name as a type.
  return /quoted-printable/i.test(String(encoding ?? type))
    ? legacyHookDecode(
        decodeQuotedPrintable(property.valueOf()),
        String(charset),
      )
    : property.valueOf();
}

function unescapeValue(value: string): string {
  return value.replace(/\\([n,;:\\])/gi, (_match, character: string) =>
    character.toLowerCase() === 'n' ? '\n' : character,
  );
}

function readText(card: VCard, name: string): string {
  return unescapeValue(decodeValue(listProperties(card, name)[0]));
}

function readComponents(card: VCard, name: string): string[] {
  return decodeValue(listProperties(card, name)[0])
    .split(COMPONENT_SEPARATOR)
    .map(unescapeValue);
}

function readName(card: VCard): string {
  const [lastName, firstName, middleName] = readComponents(card, 'n');
  return (
    readText(card, 'fn') ||
    [firstName, middleName, lastName].filter(Boolean).join(' ')
  );
}

/** Lists the mobile numbers first, because the first valid number is imported. */
function readPhones(card: VCard): string {
  return listProperties(card, 'tel')
    .sort((a, b) => Number(b.is('cell')) - Number(a.is('cell')))
    .map(property => decodeValue(property).replace(/^tel:/i, ''))
    .join(' / ');
}

const READERS_BY_COLUMN_NAME: Record<string, (card: VCard) => string> = {
  Name: readName,
  Phone: readPhones,
  Birthday: card => readText(card, 'bday'),
  Gender: card => readComponents(card, 'gender')[0] ?? '',
  Address: card => readComponents(card, 'adr').filter(Boolean).join(', '),
  Note: card => readText(card, 'note'),
};

/** A row's number is that of its contact in the file. */
export function readContactRows(text: string): SheetRow[] {
  // The library needs CRLF line endings, and does not join quoted-printable lines.
  const lines = text
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(CONTINUED_LINES, match => match.replaceAll('=\n', ''))
    .replaceAll('\n', VCard.EOL);
  const readers = Object.values(READERS_BY_COLUMN_NAME);
  try {
    const rows = VCard.parse(lines).map(card =>
      readers.map(read => read(card)),
    );
    return [Object.keys(READERS_BY_COLUMN_NAME), ...rows].map(
      (cells, rowNumber) => ({ rowNumber, cells }),
    );
  } catch {
    throw new UnreadableFileError();
  }
}
