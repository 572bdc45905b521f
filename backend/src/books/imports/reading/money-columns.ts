// Finds the money by its values, where no heading names it.
import { magnitude, type ColumnRole, type Hundredths } from '@fundbook/shared';
import type { Profile } from './profiles';
import { allBestBy, countWhere } from './ranking';

type Values = Profile['values'];

export interface MoneyColumns {
  found: Partial<Record<ColumnRole, Profile>>;
  /** The values allow another reading, so the user must confirm this one. */
  isGuess: boolean;
}

/** In how many rows the balance moves by the amount, whichever way the file runs. */
function stepsFollowed(balances: Values, amounts: Values, seen = (value: Hundredths) => value): number {
  const followed = (earlier: -1 | 1) =>
    countWhere(balances, (balance, row) => {
      const [before, amount] = [balances[row + earlier], amounts[row]];
      return (
        balance !== undefined && before !== undefined && amount && seen(balance - before) === seen(amount)
      );
    });
  return Math.max(followed(-1), followed(1));
}

function balanceOf(amounts: Values, others: Profile[]): Profile | undefined {
  return others.find(({ values }) => {
    const steps = stepsFollowed(values, amounts, magnitude);
    return steps > 0 && steps * 2 >= amounts.length - 1;
  });
}

const difference = (first: Profile, second: Profile): Values =>
  first.values.map((value, row) => magnitude(value ?? 0n) - magnitude(second.values[row] ?? 0n));

const hasMinus = ({ values }: Profile) => values.some((value) => value && value < 0n);
const hasFractions = ({ cells }: Profile) =>
  cells.some((cell) => /[.,٫]\p{Nd}{1,2}(?!\p{Nd})|\p{Sc}/u.test(String(cell)));
const isFull = ({ values }: Profile) => countWhere(values, Boolean) >= values.length * 0.8;

/** Account numbers, references and row numbers. */
function isNumbering({ cells, values }: Profile): boolean {
  const countsUp =
    values.length > 2 && values.every((value, row) => row === 0 || value === (values[row - 1] ?? 0n) + 100n);
  return countsUp || cells.every((cell) => /^(0\d+|\d{9,})$/.test(String(cell)));
}

function asTwoColumns(first: Profile, second: Profile, all: Profile[]): MoneyColumns {
  const [asIs, reversed] = [difference(first, second), difference(second, first)];
  const others = all.filter((column) => column !== first && column !== second);
  const balance = balanceOf(asIs, others);
  const lead =
    Number(hasMinus(second)) - Number(hasMinus(first)) ||
    (balance ? stepsFollowed(balance.values, asIs) - stepsFollowed(balance.values, reversed) : 0);
  // With nothing else to go by, money goes out more often than it comes in.
  const isIncomeFirst = (lead || countWhere(second.values, Boolean) - countWhere(first.values, Boolean)) > 0;
  const [income, expense] = isIncomeFirst ? [first, second] : [second, first];
  return { found: { income, expense, balance }, isGuess: lead === 0 };
}

export function findMoneyColumns(free: Profile[]): MoneyColumns {
  const numeric = free.filter(
    (column) => column.isNumeric && column.values.some(Boolean) && !isNumbering(column),
  );
  for (let gap = 1; gap < numeric.length; gap++) {
    for (const [at, first] of numeric.entries()) {
      const second = numeric[at + gap];
      const takeTurns = second && first.values.every((value, row) => !value || !second.values[row]);
      if (takeTurns && isFull({ ...first, values: difference(first, second) }))
        return asTwoColumns(first, second, numeric);
    }
  }
  for (const amount of [...numeric.filter(hasMinus), ...numeric]) {
    const balance = balanceOf(
      amount.values,
      numeric.filter((other) => other !== amount),
    );
    if (balance) return { found: { amount, balance }, isGuess: false };
  }
  const [amount, rival] = allBestBy(
    numeric,
    (column) =>
      4 * Number(isFull(column)) +
      2 * Number(hasFractions(column) || hasMinus(column)) +
      Number(hasMinus(column)),
  );
  return { found: { amount }, isGuess: rival !== undefined };
}
