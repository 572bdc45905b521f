import { listText, t, type PersonEvent } from '@fundbook/shared';
import type { Setting, Tellers } from './telling';

/** "Flat 1, Flat 2, Flat 3 and 21 more". */
export function whoText(
  { personIds, count }: Pick<PersonEvent, 'personIds' | 'count'>,
  { nameInBooks }: Setting,
) {
  const more = count - personIds.length;
  return listText([...personIds.map(nameInBooks), ...(more > 0 ? [t('{more, number} more', { more })] : [])]);
}

const about = (sentence: (actor: string) => string) => (event: PersonEvent, setting: Setting) => ({
  icon: 'address-book-o' as const,
  sentence: sentence(setting.actor),
  details: [whoText(event, setting)],
});

export const PEOPLE_TELLERS: Tellers<PersonEvent['type']> = {
  people_added: (event, setting) =>
    about((actor) =>
      t('{actor} added {count, plural, one {a person} other {# people}}', { actor, count: event.count }),
    )(event, setting),
  people_merged: about((actor) => t('{actor} merged two people', { actor })),
  person_claimed: ({ personIds: [, id = ''] }, { actor, nameInBooks }) => ({
    icon: 'address-book-o',
    sentence: t('{actor} used the invite for {name}', { actor, name: nameInBooks(id) }),
  }),
  person_renamed: about((actor) => t('{actor} renamed a person', { actor })),
  person_retired: about((actor) => t('{actor} retired a person', { actor })),
  person_reinstated: about((actor) => t('{actor} brought a person back', { actor })),
  person_deleted: about((actor) => t('{actor} deleted a person', { actor })),
};
