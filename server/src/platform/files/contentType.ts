import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';

const SAMPLE_SIZE = 4096;
const UTF16_BYTE_ORDER_MARKS = ['fffe', 'feff'];
// Tab, line feed, form feed, carriage return and the DOS end-of-file mark.
const TEXT_CONTROL_BYTES = [0x09, 0x0a, 0x0c, 0x0d, 0x1a];
const TEXT_BASED_TYPES = [
  'application/pdf',
  'application/rtf',
  'application/xml',
  'model/stl',
];

function isText(sample: Buffer): boolean {
  return (
    UTF16_BYTE_ORDER_MARKS.includes(sample.toString('hex', 0, 2)) ||
    sample.every(byte => byte >= 0x20 || TEXT_CONTROL_BYTES.includes(byte))
  );
}

/** Detects the media type from the content, and ignores the type that the client declared. */
export async function detectContentType(path: string): Promise<string> {
  const fileType = await fileTypeFromFile(path);
  const signatureType = fileType?.mime ?? 'application/octet-stream';
  const sample = await buffer(createReadStream(path, { end: SAMPLE_SIZE - 1 }));
  // Text can match a short file signature: a CSV file that starts with "BMI" would be detected as a bitmap.
  return isText(sample) && !TEXT_BASED_TYPES.includes(signatureType)
    ? 'text/plain'
    : signatureType;
}
