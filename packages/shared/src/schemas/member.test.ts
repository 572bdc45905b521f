import { expect, test } from 'vitest';
import { joinInput } from './member';

test.each([
  'K7MD4QXP',
  ' k7md 4qxp ',
  'k7md-4qxp',
  'K7MD–4QXP',
  'https://books.example.org/join/K7MD4QXP',
  'https://books.example.org/join/k7md4qxp/?from=chat',
  'fundbook://join/K7MD4QXP',
  'Join Cedar Court on Fundbook: http://10.0.0.2:8000/join/K7MD4QXP.',
])('Join fund reads the code in %j', (code) => {
  expect(joinInput.parse({ code })).toEqual({ code: 'K7MD4QXP' });
});

test.each(['', 'K7MD4QX', 'K7MD4QXPP', 'http://b', '../funds'])('%j is no code', (code) => {
  expect(joinInput.safeParse({ code }).error.issues[0].message).toBe(
    'An invite code has 8 letters and digits',
  );
});
