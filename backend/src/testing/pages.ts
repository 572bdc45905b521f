import { DomUtils, parseDocument } from 'htmlparser2';

const tagged = (name, node) => DomUtils.getElementsByTagName(name, node);
const textOf = (node) =>
  DomUtils.textContent(node)
    .replace(/[\u200e\u200f\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** A figure as the API writes it, and any other text as it is. */
export const plainFigure = (text) =>
  /^−?[\d,]+\.\d\d$/.test(text) ? text.replace('−', '-').replaceAll(',', '') : text;

/** A page as a reader has it. `tables` holds each one's rows of cells, without its headings, by its title. */
export function readPage(html) {
  const document = parseDocument(String(html));
  const cellsOf = (row) => row.children.map((cell) => plainFigure(textOf(cell)));
  return {
    html: String(html),
    text: textOf(tagged('body', document)),
    tags: tagged(() => true, document).map(({ name }) => name),
    addresses: tagged(() => true, document).flatMap(({ attribs }) => attribs.href ?? attribs.src ?? []),
    tables: Object.fromEntries(
      tagged('table', document).map((table) => [
        table.attribs['aria-label'],
        tagged('tr', table).slice(1).map(cellsOf),
      ]),
    ),
  };
}

export const statementOf = async (reader, fund, query = {}) =>
  readPage(await reader.ok('GET', `/funds/${fund.id}/statement?${new URLSearchParams(query)}`));
