import { caseless } from './text';
import { t } from './language';
import { nameKeyOf } from './folding';
import { NO_PERSON, type FundPerson } from './schemas/person';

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
    .replace(/(#[\da-f-]{4,})+$/, '');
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

/** What to call each of a fund's people, by every id that names them. */
export function namesOfPeople(people: FundPerson[]): Map<string, string> {
  const names = distinctNames(people.map(({ id, name }) => ({ userId: id, displayName: name })));
  for (const { id, aliases } of people) for (const alias of aliases) names.set(alias, names.get(id) ?? '');
  return names.set(NO_PERSON, t('No one in particular'));
}

const finders = new WeakMap<FundPerson[], Map<string, FundPerson>>();

/** Finds a person by their id, by their user's id, or by that of someone merged into them. */
export function personFinder(people: FundPerson[]): (id: string) => FundPerson | undefined {
  const byId =
    finders.get(people) ??
    new Map(people.flatMap((person) => [person.id, ...person.aliases].map((id) => [id, person])));
  finders.set(people, byId);
  return (id) => byId.get(id);
}

/** By folded name. Of two namesakes it is the one who is not retired. */
export function peopleByName(people: FundPerson[]): Map<string, FundPerson> {
  const retiredFirst = [...people].sort((a, b) => Number(b.retired) - Number(a.retired));
  return new Map(retiredFirst.map((person) => [nameKeyOf(person.name), person]));
}
