import { msg } from '@fundbook/shared';
import { DAY_MS, instantFrom } from './clock';
import type { Reader, Writer } from './database/database';
import { Refusal } from './errors';
import { fingerprint } from './secrets';
import type { KeyedRequest, Visitor } from './services';

const KEPT_MS = 7 * DAY_MS;

export const keyInUse = () =>
  new Refusal('taken', msg('This Idempotency-Key was already used for another change.'), {
    extra: { keyUsed: true },
  });

const storedKeyOf = ({ sender, key }: KeyedRequest) => fingerprint(JSON.stringify([sender, key]));

/** A quick hash would expose passwords, so they are left out. A route that takes one checks it on a repeat. */
export function requestHashOf({ key, content }: KeyedRequest): string {
  return fingerprint(
    JSON.stringify([key, content], (name, value) => (/password/i.test(name) ? null : value)),
  );
}

/** Answers the id that an earlier request stored under this key. One still under way is waited for. */
async function claimKey(tx: Writer, { clock }: Visitor, keyed: KeyedRequest): Promise<string | undefined> {
  const [key, requestHash] = [storedKeyOf(keyed), requestHashOf(keyed)];
  await tx.deleteFrom('requestKeys').where('expiresAt', '<=', instantFrom(clock)).execute();
  const stored = await tx
    .insertInto('requestKeys')
    .values({ key, requestHash, resultId: null, expiresAt: instantFrom(clock, KEPT_MS) })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (stored.requestHash !== requestHash) throw keyInUse();
  return stored.resultId ?? undefined;
}

/**
 * The one transaction of a create. `create` answers the new thing's id, and `read` the reply. A request whose key
 * has taken effect runs only `read`, which must therefore check the caller's rights itself.
 */
export function createOnce<T>(
  visitor: Visitor,
  read: (tx: Reader, id: string) => Promise<T>,
  create: (tx: Writer) => Promise<string>,
): Promise<T> {
  const { db, keyed } = visitor;
  return db.write(async (tx) => {
    if (!keyed) return read(tx, await create(tx));
    const earlierId = await claimKey(tx, visitor, keyed);
    keyed.isRepeat = earlierId !== undefined;
    const resultId = earlierId ?? (await create(tx));
    await tx.updateTable('requestKeys').set({ resultId }).where('key', '=', storedKeyOf(keyed)).execute();
    return read(tx, resultId);
  });
}

/** The one transaction of a keyed change that makes nothing new. A repeat does nothing. */
export function changeOnce(visitor: Visitor, change: (tx: Writer) => Promise<unknown>): Promise<void> {
  return createOnce(
    visitor,
    async () => {},
    (tx) => change(tx).then(() => ''),
  );
}

/** For a check that comes before the transaction, and that a request's own effect would make fail. */
export async function hasTakenEffect({ db, clock, keyed }: Visitor): Promise<boolean> {
  if (!keyed) return false;
  const stored = await db.direct
    .selectFrom('requestKeys')
    .select('requestHash')
    .where('key', '=', storedKeyOf(keyed))
    .where('expiresAt', '>', instantFrom(clock))
    .executeTakeFirst();
  return stored?.requestHash === requestHashOf(keyed);
}
