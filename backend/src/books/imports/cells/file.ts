import type { ReadingPatch } from '@fundbook/shared';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { readDelimited } from './delimited';
import { isOfx, readOfx } from './ofx';
import { UnreadableFile, type Table } from './table';
import { readWorkbook } from './workbook';

const ZIP = '504b0304';
/** XLS, and any workbook with a password. */
const OLD_OFFICE = 'd0cf11e0';
/** A PDF, a web page or other XML, JSON, QIF, or no text at all. */
const OTHER_FORMAT = /^\s*(%PDF|<[?!a-z]|\[?\s*\{\s*"|!(Type|Account|Option))|(\0[^\0]*){4}/i;
const SAMPLE_BYTES = 1024 * 1024;

function encodingOf(bytes: Buffer): string {
  if (isUtf8(bytes) && !bytes.includes(0)) return 'utf-8';
  const found = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(({ name }) => iconv.encodingExists(name));
  return (found?.name ?? 'ascii').toLowerCase().replace(/^(ascii|iso-8859-1)$/, 'windows-1252');
}

/** A file's cells. Its kind is told from its bytes, since names and media types are often wrong. */
export async function readTable(
  bytes: Buffer,
  chosen: Pick<ReadingPatch, 'sheet' | 'encoding'>,
): Promise<Table> {
  const start = bytes.toString('hex', 0, 4);
  if (start === ZIP) return readWorkbook(bytes, chosen.sheet);
  if (start === OLD_OFFICE) throw new UnreadableFile('oldWorkbook');

  const encoding = chosen.encoding ?? encodingOf(bytes);
  if (!iconv.encodingExists(encoding)) throw new UnreadableFile('noSuchEncoding');
  const text = iconv.decode(bytes, encoding).replace(/^\ufeff+/, '');
  if (isOfx(text)) return { ...readOfx(text, chosen.sheet), encoding };
  if (OTHER_FORMAT.test(text.slice(0, 1000))) throw new UnreadableFile('otherFormat');
  return { rows: readDelimited(text), sheets: [], sheet: null, encoding };
}
