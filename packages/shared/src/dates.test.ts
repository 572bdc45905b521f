import { afterEach, expect, test, vi } from 'vitest';
import { dayField, lastDayOf, localDateOf, localDayOf, shiftDay, shiftMonth } from './index';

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
