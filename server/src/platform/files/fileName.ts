import { extname } from 'node:path';
import { unescape } from 'node:querystring';

// At 2 bytes per Arabic letter, this fits the 255-byte limit of a phone's file system.
const MAX_STEM_LENGTH = 100;
const MAX_EXTENSION_LENGTH = 12;
const PERCENT_ENCODED = /^(?:[\w.!~*'()-]|%[0-9A-F]{2})+$/;
// Direction controls can disguise an extension; the others are not portable in a file name.
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Surrogate}\p{Bidi_Control}/\\:*?"<>|]/gu;

/** Returns a name that is safe to display, and to save under on a phone or in an archive. */
export function normalizeFileName(clientName: string): string {
  // React Native's FormData percent-encodes the name; browsers send UTF-8.
  const decodedName = PERCENT_ENCODED.test(clientName)
    ? unescape(clientName)
    : clientName;
  const name = decodedName.normalize().replace(UNSAFE_CHARACTERS, '').trim();
  const extension = extname(name);
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/^\.+/, '');
  return (
    (truncateText(stem, MAX_STEM_LENGTH) || 'file') +
    truncateText(extension, MAX_EXTENSION_LENGTH)
  );
}

function truncateText(text: string, maxCodePointCount: number): string {
  return Array.from(text).slice(0, maxCodePointCount).join('');
}
