export const NO_BREAK_SPACE = '\u00A0';

/** Returns the first letters of the first and last word: "Birch & Stone" gives "BS". */
export function getInitials(name: string): string {
  const initials = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? []);
  const [first = '?', ...rest] = initials;
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** Joins the non-empty parts of a metadata line: "SO-1126 · Today · 14 items". */
export function joinMetadata(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Converts the digits and decimal separator of Arabic and Persian keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066B', '.');
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}
