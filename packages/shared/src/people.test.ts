import { expect, test } from 'vitest';
import { distinctNames } from './people';

function shown(people) {
  const names = distinctNames(
    Object.entries(people).map(([userId, displayName]) => ({ userId, displayName })),
  );
  return Object.keys(people).map((userId) => names.get(userId));
}

test.each(['Sam  Lee', 'Sam\u200b Lee', 'Ｓam Lee', 'Sam Lee #A1B2'])(
  '%j is a namesake of Sam Lee',
  (name) => {
    expect(shown({ a1b2c3: 'Sam Lee', d4e5f6: name })).toEqual(['Sam Lee #A1B2', `${name} #D4E5`]);
  },
);

test('tags grow until they differ', () => {
  expect(shown({ a1b2c3: 'Sam', a1b2c4: 'Sam' })).toEqual(['Sam #A1B2C3', 'Sam #A1B2C4']);
});

test('someone named "You" does not pass for the reader', () => {
  expect(shown({ a1b2c3: 'you' })).toEqual(['you #A1B2']);
});
