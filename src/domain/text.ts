/** Counts code points, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Converts full-width digits and letters to ASCII and trims the result. Not for names or free text. */
export function normalizeWidth(text: string): string {
  return text.normalize('NFKC').trim();
}

/** A Japanese keyboard types 。 and 、 for the period and comma, and NFKC leaves both unchanged. */
export function normalizeNumberText(text: string): string {
  return normalizeWidth(text).replaceAll('。', '.').replaceAll('、', ',');
}

/** Adds a word joiner after each hyphen, because Figtree has no non-breaking hyphen. For display only. */
export function preventHyphenBreaks(text: string): string {
  return text.replaceAll('-', '-\u2060');
}
