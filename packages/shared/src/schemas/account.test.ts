import { expect, test } from 'vitest';
import { loadCatalogue } from '../language';
import { profilePatch } from './account';

await loadCatalogue('ar');

const problemWith = (displayName) => profilePatch.safeParse({ displayName }).error?.issues[0].message;

test.each(['\u200b\u200b', '\u3164\u3164', '\u2800 \u2800', '\u200f\u0301\u2060'])(
  'the name %j is invisible',
  (name) => expect(problemWith(name)).toBe('Use a name that others can see'),
);

test.each(['Deleted user', 'DELETED  User.', 'Dele\u200bted-usér', 'Ｄeleted user', 'مستخدم محذوف'])(
  'the name %j is kept for deleted accounts',
  (name) => expect(problemWith(name)).toBe('This name is kept for deleted accounts'),
);

test.each(['Amina', 'آمنة', '李明', '🌲🌲', 'Deleted users club'])('%j is a name', (name) =>
  expect(problemWith(name)).toBeUndefined(),
);
