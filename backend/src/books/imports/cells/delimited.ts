import Papa from 'papaparse';
import { looksLikeEntry } from '../reading/layout';
import { bestBy, countWhere } from '../reading/ranking';
import { RowCollector, TOP_ROWS, tidyText, type Row } from './table';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_CHARACTERS = 100_000;

/** `="0012"` is how a file keeps a spreadsheet from retyping a value. */
const toCell = (text: string) => tidyText(text).replace(/^="(.*)"$/, '$1');

/** The one that gives the most rows a date and an amount. Counting cells alone is misled by titles and decimal commas. */
function delimiterOf(text: string): string {
  const best = bestBy(DELIMITERS, (delimiter) => {
    const rows: string[][] = [];
    eachRecord(text.slice(0, SAMPLE_CHARACTERS), delimiter, (_line, cells) => rows.push(cells));
    const top = rows.slice(0, 2 * TOP_ROWS);
    return countWhere(top, looksLikeEntry) * top.length + countWhere(top, (cells) => cells.length > 1);
  });
  return best ?? ',';
}

function cellsOfLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length > 0
    ? line.split(delimiter).map((cell) => cell.replace(/^"(.*)"$/, '$1'))
    : (data[0] ?? []);
}

function eachRecord(text: string, delimiter: string, take: (line: number, cells: string[]) => void): void {
  const spacedQuote = new RegExp(`([${delimiter}]) +"`, 'g');
  let [line, start] = [1, 0];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before any limit can stop it.
    fastMode: false,
    step({ data, errors, meta }) {
      const record = text.slice(start, meta.cursor).replace(/\r?\n$/, '');
      const lines = record.split(/\r?\n/);
      // A stray quote would swallow the rows after it, so each of those lines is read by itself.
      if (errors.length > 0)
        lines.forEach((one, index) => take(line + index, cellsOfLine(one, delimiter).map(toCell)));
      else if (data.some((cell) => /^ +"/.test(cell)))
        take(line, cellsOfLine(record.replace(spacedQuote, '$1"'), delimiter).map(toCell));
      else take(line, data.map(toCell));
      line += lines.length;
      start = meta.cursor;
    },
  });
}

/** CSV, TSV and cells pasted from a spreadsheet. */
export function readDelimited(whole: string): Row[] {
  const text = (whole.includes('\n') ? whole : whole.replaceAll('\r', '\n')).trimEnd();
  const collector = new RowCollector();
  eachRecord(text, delimiterOf(text), (line, cells) => collector.add(line, cells));
  return collector.rows;
}
