import { isolateLtr } from '../../../utils/text';

const ARABIC_LETTER = /[\u0621-\u064a]/;

/** Keeps a date, phone or amount from a file in its own order within Arabic text. */
export function formatCell(text: string): string {
  return text && !ARABIC_LETTER.test(text) ? isolateLtr(text) : text;
}
