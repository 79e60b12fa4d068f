const DIGIT_ZERO_CODES = { arabicIndic: 0x0660, persian: 0x06f0 };

/** Converts Arabic-Indic and Persian digits to 0-9, and removes the direction marks that come with pasted text. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669]/g, digit =>
      String(digit.charCodeAt(0) - DIGIT_ZERO_CODES.arabicIndic),
    )
    .replace(/[\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) - DIGIT_ZERO_CODES.persian),
    )
    .replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}
