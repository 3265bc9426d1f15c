/** "1 piece", "5,000 pieces". */
export const counted = (count: number, one: string, many: string = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

/** Leaves room for a suffix within the 255 bytes that file systems allow. */
const MAX_NAME_CHARACTERS = 50;

/** A user's text as a file name, without extension, that every system accepts. */
export function safeFileName(text: string, whenEmpty: string): string {
  const plain = text.replace(/[\p{Cc}\u202A-\u202E\u2066-\u2069<>:"/\\|?*%#^`{}[\]\s]+/gu, ' ');
  const name = [...plain.trim()]
    .slice(0, MAX_NAME_CHARACTERS)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return !name || /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i.test(name) ? whenEmpty : name;
}

/** "a, b and c". Past `most` of them, the rest are only counted. */
export function listed(parts: string[], most: number = Infinity): string {
  const named =
    parts.length > most ? [...parts.slice(0, most), counted(parts.length - most, 'other')] : parts;
  return named.length > 1 ? `${named.slice(0, -1).join(', ')} and ${named.at(-1)}` : (named[0] ?? '');
}

export const quoted = (text: string): string => `“${text}”`;

export const singleSpaced = (text: string): string => text.trim().replace(/\s+/g, ' ');
