import { caseless } from './text';
import { t } from './language';

export const DELETED_USER_NAME = 'Deleted user';
export const UNNAMED_USER_NAME = 'New member';
/** What the app calls its own user. */
export const OWN_NAME = 'You';

/** A name as the API gives it, or its stand-in for someone who has none, in the reader's language. */
export function shownName(name: string): string {
  if (name === DELETED_USER_NAME) return t('Deleted user');
  return name === UNNAMED_USER_NAME ? t('New member') : name;
}

const TAG_LENGTH = 4;
const SPACES_AND_INVISIBLES = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Equal for names that read the same. A tag typed into a name counts for nothing, so nobody can borrow one. */
function looksOf(name: string): string {
  return caseless(name.normalize('NFKC'))
    .replace(SPACES_AND_INVISIBLES, '')
    .replace(/(#[\da-f-]+)+$/, '');
}

/** The fewest leading characters, from four, that tell these ids apart. */
function tagLength(ids: string[]): number {
  let length = TAG_LENGTH;
  while (new Set(ids.map((id) => id.slice(0, length))).size < new Set(ids).size) length++;
  return length;
}

/** Each person's name by user id. Namesakes, and anyone named "You", get a lasting tag from their id: "Sam #3F2A". */
export function distinctNames(people: { userId: string; displayName: string }[]): Map<string, string> {
  const bearers = new Map<string, typeof people>();
  for (const person of people) {
    const looks = looksOf(shownName(person.displayName));
    const namesakes = bearers.get(looks) ?? [];
    namesakes.push(person);
    bearers.set(looks, namesakes);
  }
  const reserved = [OWN_NAME, t('You')].map(looksOf);
  const names = new Map<string, string>();
  for (const [looks, namesakes] of bearers) {
    const isClear = namesakes.length === 1 && !reserved.includes(looks);
    const length = tagLength(namesakes.map(({ userId }) => userId));
    for (const { userId, displayName } of namesakes)
      names.set(
        userId,
        shownName(displayName) + (isClear ? '' : ` #${userId.slice(0, length).toUpperCase()}`),
      );
  }
  return names;
}
