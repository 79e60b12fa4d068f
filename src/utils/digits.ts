const DIGIT_ZERO_CODES = { arabicIndic: 0x0660, persian: 0x06f0 };

// Unicode's Default_Ignorable_Code_Point class.
const IGNORABLE_CHARACTERS =
  /[\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0\ufff0-\ufff8]|\u034f|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{1bca0}-\u{1bca3}\u{1d173}-\u{1d17a}\u{e0000}-\u{e0fff}]/gu;

/** Converts Arabic-Indic and Persian digits to 0-9, and removes the invisible characters that come with pasted text. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669]/g, digit =>
      String(digit.charCodeAt(0) - DIGIT_ZERO_CODES.arabicIndic),
    )
    .replace(/[\u06f0-\u06f9]/g, digit =>
      String(digit.charCodeAt(0) - DIGIT_ZERO_CODES.persian),
    )
    .replace(IGNORABLE_CHARACTERS, '');
}
