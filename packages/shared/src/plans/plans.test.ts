import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newContent } from '../entry-content';
import { Recurrence } from '../recurrence';
import { Tally } from '../tally';
import { budgetLines, occurrencesOf, outlookOf, runsFrom, withDay, withoutDay } from '.';

function scheduleOf(every, startsOn, entry = {}, fundId = 'home') {
  const terms = { id: startsOn, fundId, every, startsOn, endsOn: null, entry };
  return { ...terms, waiting: runsFrom(terms, startsOn) };
}

test('the runs hold exactly the days that wait, and no more runs than those days', () => {
  const steps = fc.array(fc.tuple(fc.nat(30), fc.boolean()), { maxLength: 120, size: 'max' });
  const property = fc.property(fc.constantFrom('week', 'month', 'quarter', 'year'), steps, (every, taps) => {
    const [schedule, days] = [scheduleOf(every, '2027-12-31'), new Recurrence('2027-12-31', every)];
    const waiting = new Set(Array.from({ length: 31 }, (_, index) => days.dayAt(index)));
    for (const [index, isUndo] of taps) {
      const day = days.dayAt(index);
      if (waiting.delete(day)) schedule.waiting = withoutDay(schedule.waiting, day);
      else if (isUndo && waiting.add(day)) schedule.waiting = withDay(schedule.waiting, day, null);
    }
    expect(occurrencesOf([schedule], { to: days.dayAt(30) }).map(({ date }) => date)).toEqual(
      [...waiting].sort(),
    );
    expect(schedule.waiting.length).toBeLessThanOrEqual(waiting.size + 1);
  });
  fc.assert(property, { seed: 19 });
});

test('the outlook counts overdue bills, entries dated ahead and moves, and finds the first day below zero', () => {
  const pay = newContent({ kind: 'income', amount: '900.00', date: '2027-01-25' }, 'me');
  const expense = (amount, otherSide) => ({ kind: 'expense', amount, otherSide });
  const schedules = [
    scheduleOf('once', '2027-01-02', expense('60.00')),
    scheduleOf('week', '2027-01-12', expense('30.00')),
    scheduleOf('once', '2027-01-10', expense('500.00', { fundId: 'home' })),
    scheduleOf('once', '2027-01-30', expense('10.00', { fundId: 'home', amount: '12.00' }), 'abroad'),
  ];
  const waiting = occurrencesOf(schedules, { to: '2027-03-01' });
  expect(
    outlookOf({ id: 'home', balance: '1000.00' }, new Tally().count(pay).totals, waiting, '2027-01-09'),
  ).toEqual({
    to: '2027-02-08',
    balance: 83200n,
    shortfall: { date: '2027-01-19', balance: -2000n },
  });
});

test.each([
  ['month', '2027-01-01', '2027-12-31', 1_400_000n],
  ['month', '2027-04-01', '2027-04-15', 60_000n],
  ['month', undefined, undefined, 320_000n],
  ['year', '2028-02-01', '2028-02-29', 10_000n],
  ['year', '2026-01-01', '2026-12-31', undefined],
  ['once', '2027-05-01', '2027-05-31', 120_000n],
])('a budget each %s, raised in March, allows from %s to %s', (every, from, to, budgeted) => {
  const formerAmounts = [{ before: '2027-03-01', amount: '1000.00' }];
  const budget = {
    kind: 'expense',
    categoryId: null,
    amount: '1200.00',
    every,
    startsOn: '2027-01-01',
    formerAmounts,
  };
  const [line] = budgetLines({ budgets: [budget], categories: [] }, { from, to }, '2027-03-09');
  expect(line?.budgeted).toBe(budgeted);
  if (line) expect(line.covers).toEqual({ from: from ?? '2027-01-01', to: to ?? '2027-03-31' });
});
