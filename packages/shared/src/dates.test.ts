import { afterEach, expect, test, vi } from 'vitest';
import {
  dayField,
  financialYear,
  lastDayOf,
  localDateOf,
  localDayOf,
  periodBefore,
  shiftDay,
  shiftMonth,
} from './index';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('1 August stays 1 August in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(localDateOf('2026-08-01').getTimezoneOffset()).not.toBe(0);
  expect(localDayOf(localDateOf('2026-08-01'))).toBe('2026-08-01');
});

test('17:31 on 3 July in Los Angeles is 3 July', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(localDayOf(new Date('2026-07-04T00:31:00Z'))).toBe('2026-07-03');
});

test('days and months roll over their ends', () => {
  expect([lastDayOf('2024-02'), lastDayOf('2100-02')]).toEqual(['2024-02-29', '2100-02-28']);
  expect([shiftDay('2026-12-31', 1), shiftMonth('2027-01', -5)]).toEqual(['2027-01-01', '2026-08']);
});

test('only real days within the limits are dates', () => {
  const days = ['2026-02-30', '1899-12-31', '2101-01-01', '01/02/2026', '2026-01-01T00:00:00Z', '2024-02-29'];
  expect(days.filter((day) => dayField.safeParse(day).success)).toEqual(['2024-02-29']);
});

test('a financial year may begin in any month', () => {
  expect(financialYear('2027-01-09')).toEqual({ from: '2027-01-01', to: '2027-12-31' });
  expect(financialYear('2027-03-31', 4)).toEqual({ from: '2026-04-01', to: '2027-03-31' });
  expect(financialYear('2028-03-01', 3, -1)).toEqual({ from: '2027-03-01', to: '2028-02-29' });
});

test.each([
  ['2028-01-01', '2028-12-31', '2027-01-01', '2027-12-31'],
  ['2027-03-01', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['2027-01-01', '2027-03-31', '2026-10-01', '2026-12-31'],
  ['2027-03-05', '2027-03-11', '2027-02-26', '2027-03-04'],
])('the period before %s to %s is %s to %s', (start, end, from, to) => {
  expect(periodBefore({ from: start, to: end })).toEqual({ from, to });
  expect(periodBefore({ from: start })).toBeUndefined();
});
