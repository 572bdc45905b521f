import { caseless } from './text';

export const DELETED_USER_NAME = 'Deleted user';
export const UNNAMED_USER_NAME = 'New member';

/** Each person's name by user id. Namesakes get a lasting tag from their id: "Sam #3F2A". */
export function distinctNames(people: { userId: string; displayName: string }[]): Map<string, string> {
  const bearers = new Map<string, number>();
  for (const { displayName } of people) {
    const name = caseless(displayName);
    bearers.set(name, (bearers.get(name) ?? 0) + 1);
  }
  return new Map(
    people.map(({ userId, displayName }) => [
      userId,
      bearers.get(caseless(displayName)) === 1
        ? displayName
        : `${displayName} #${userId.slice(0, 4).toUpperCase()}`,
    ]),
  );
}
