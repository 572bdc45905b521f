import type { Day, DayRange } from './dates';
import type { ReportQuery } from './schemas/report';

/** Media types, by the ending of a file's name. */
export const FILE_TYPES = {
  csv: 'text/csv',
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  zip: 'application/zip',
} as const;

export type FileEnding = keyof typeof FILE_TYPES;

/** Some shops' PDFs have a byte-order mark or empty lines before their header. */
export const isPdf = (bytes: Uint8Array): boolean =>
  /^(\xef\xbb\xbf)?\s*%PDF-\d/.test(String.fromCharCode(...bytes.subarray(0, 64)));

/** Keeps a file's name under 255 bytes in any script. */
const NAME_LETTERS = 40;

/** Only the letters and digits of a user's text, so that it is safe in a path and in a header. */
export function fileWords(text: string): string {
  const letters = [...text].slice(0, NAME_LETTERS).join('');
  return letters.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
}

const named = (fundName: string, ...parts: (string | undefined)[]) =>
  [fileWords(fundName) || 'Fund', ...parts].filter(Boolean).join('-');
const dates = ({ from, to }: DayRange) => [from && `from-${from}`, to && `to-${to}`];

/** Exports' names without their endings, such as "Home-by-category-from-2027-01-01". */
export const FILE_NAMES = {
  entries: (fundName: string, range: DayRange) => named(fundName, 'entries', ...dates(range)),
  report: (fundName: string, query: ReportQuery) => named(fundName, `by-${query.group}`, ...dates(query)),
  funds: (range: DayRange) => named('Funds', ...dates(range)),
  arrears: (fundName: string, today: Day) => named(fundName, 'arrears', today),
  archive: (fundName: string, today: Day) => named(fundName, 'everything', today),
};
