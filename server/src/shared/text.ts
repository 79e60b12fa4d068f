export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Removes the invisible characters that come with pasted text, such as U+FE0F. */
export function removeIgnorableCharacters(text: string): string {
  return text.replace(/\p{Default_Ignorable_Code_Point}/gu, '');
}
