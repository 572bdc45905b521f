import { expect, test } from 'vitest';
import { readPastedList } from './pasted-list';

const read = (text, device = { decimal: '.', group: ',' }) => readPastedList(text, device, 'USD');
const brief = ({ people }) => people.map(({ name, rate }) => (rate ? `${name}=${rate}` : name));

test.each([
  ['Flat 1\r\n\r\n  Flat   2 \n', ['Flat 1', 'Flat 2']],
  ['Smith, John\n12', ['Smith, John', '12']],
  ['Flat\tMonthly fee\nFlat 1\t$1,250.00\nFlat 2\t\nTotal\t1250', ['Flat 1=1250.00', 'Flat 2']],
  ['Resident\t2027 fee\nAda\t5', ['Ada=5.00']],
  ['Name\nAda\nBo', ['Ada', 'Bo']],
  ['1\t350\n2\t0', ['1=350.00', '2=0.00']],
  ['\t12\tMr Khan\t350\t', ['12 Mr Khan=350.00']],
  ['Smith, John, 1,250.50\nFlat 1,350', ['Smith, John=1250.50', 'Flat 1=350.00']],
  ['"The ""Mews""";12,50', ['The "Mews"=12.50']],
  ['الاسم\tالرسم\nشقة ١\t٣٥٠٫٥', ['شقة ١=350.50']],
])('%j is read', (text, people) => {
  expect(read(text).problems).toEqual([]);
  expect(brief(read(text))).toEqual(people);
});

test.each([
  ['Flat 1\t350\n\nFlat 2\t35o', 3, /Enter a number/],
  ['Flat 1\t35o', 1, /Enter a number/],
  ['Ada\t35o\nBo\t350', 1, /Enter a number/],
  ['Flat 1\tabc\nFlat 2\t350', 1, /Enter a number/],
  ['Flat 1\nflat  1', 2, /also on line 1/],
  ['Flat 1\t-5', 1, /0 or more/],
  ['Flat 1\t1.255', 1, /2 decimals/],
  ['Flat 1\t82\t350', 1, /one column of rates/],
  ['Flat 1\t350\n\t350', 2, /name is missing/],
  ['x'.repeat(121), 1, /at most 120/],
])('%j is refused by its line', (text, line, message) => {
  expect(read(text).problems).toEqual([{ line, message: expect.stringMatching(message) }]);
});

test("rates follow the device's way of writing numbers", () => {
  expect(brief(read('A\t1.250,50\nB\t1.250', { decimal: ',', group: '.' }))).toEqual([
    'A=1250.50',
    'B=1250.00',
  ]);
});
