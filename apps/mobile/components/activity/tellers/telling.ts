import type { FundEvent } from '@fundbook/shared';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui';
import type { NameOf } from '@/hooks/data/people';
import type { PlaceOf } from '@/hooks/data/places';

/** One event as its row shows it: "Amina changed an expense", over "Amount 120.50 → 125.00". */
export interface Telling {
  icon: IconName;
  sentence: string;
  details?: string[];
  /** Signed. A void one counts as neither income nor expense. */
  money?: { value: string; isVoid?: boolean };
  opens?: Href;
}

export interface Setting {
  fundId: string;
  revision: number;
  actorId: string;
  /** The sentence's subject: a name, or "You". */
  actor: string;
  /** Its object: a name, or "you". */
  whom(userId: string): string;
  nameOf: NameOf;
  /** A person's name, even if they are the reader or have been merged away. */
  nameInBooks(personId: string): string;
  placeOf: PlaceOf;
}

export type EventType = FundEvent['type'];
export type EventOf<Type> = FundEvent & { type: Type };

/** How the events of some types are told. */
export type Tellers<Types extends EventType> = {
  [Type in Types]: (event: EventOf<Type>, setting: Setting) => Telling;
};

export type TypesOf<Subject extends string> = Extract<EventType, `${Subject}_${string}`>;
