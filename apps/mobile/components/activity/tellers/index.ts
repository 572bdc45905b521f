import { fundEventSchema, shownName, t, type Activity } from '@fundbook/shared';
import type { NameOf } from '@/hooks/data/people';
import type { PlaceOf } from '@/hooks/data/places';
import { CATEGORY_TELLERS } from './categories';
import { ENTRY_TELLERS } from './entries';
import { FUND_TELLERS } from './funds';
import { IMPORT_TELLERS } from './imports';
import { LINK_TELLERS } from './links';
import { MEMBER_TELLERS } from './members';
import { PLACE_TELLERS } from './places';
import type { EventOf, EventType, Setting, Tellers, Telling } from './telling';
import { PEOPLE_TELLERS } from './people';
import { DUES_TELLERS } from './dues';
import { BULK_TELLERS } from './bulk';
import { PLAN_TELLERS } from './plans';

const TELLERS: Tellers<EventType> = {
  ...ENTRY_TELLERS,
  ...BULK_TELLERS,
  ...MEMBER_TELLERS,
  ...PEOPLE_TELLERS,
  ...DUES_TELLERS,
  ...CATEGORY_TELLERS,
  ...FUND_TELLERS,
  ...LINK_TELLERS,
  ...IMPORT_TELLERS,
  ...PLACE_TELLERS,
  ...PLAN_TELLERS,
};

const tell = <Type extends EventType>(type: Type, event: EventOf<Type>, setting: Setting) =>
  TELLERS[type](event, setting);

export function tellActivity(
  { event, revision, actorId, actorName, names }: Activity,
  reader: { fundId: string; userId: string; nameOf: NameOf; placeOf: PlaceOf },
): Telling {
  const actor = reader.nameOf(actorId, actorName);
  const known = fundEventSchema.safeParse(event).data;
  if (!known) {
    return {
      icon: 'history',
      sentence: t('{actor} made a change that this version of the app cannot show', { actor }),
    };
  }
  const nameOf = (userId: string) => reader.nameOf(userId, names[userId]);
  const whom = (userId: string) =>
    userId === reader.userId ? t('you|the object of a sentence') : nameOf(userId);
  const nameInBooks = (id: string) => shownName(names[id] ?? '');
  return tell(known.type, known, {
    nameInBooks,
    fundId: reader.fundId,
    revision,
    actorId,
    actor,
    whom,
    nameOf,
    placeOf: reader.placeOf,
  });
}
