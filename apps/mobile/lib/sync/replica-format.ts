import { entrySchema, fundPartsSchema, fundSchema, totalSchema, totalsCodec } from '@fundbook/shared';
import * as z from 'zod';

const TOTAL_FIELDS = totalSchema.keyof().options;

/** A replica that does not fit this is simply read again from the server. */
const storedReplicaSchema = z.object({
  fund: fundSchema,
  marker: z.string(),
  parts: fundPartsSchema,
  totals: z
    .array(z.array(z.unknown()))
    .transform((rows) =>
      totalsCodec.parse(
        rows.map((row) => Object.fromEntries(TOTAL_FIELDS.map((field, index) => [field, row[index]]))),
      ),
    ),
  totalsDay: z.string(),
  entries: z.array(entrySchema),
  end: z.object({ date: z.string(), position: z.int(), cursor: z.string().optional() }).nullable(),
});
type StoredReplica = z.output<typeof storedReplicaSchema>;

const ID_OR_MARK = /[\da-f]{8}-[\da-f-]{27}|~/g;
const SHORT_ID = /~(\d*)~/g;

/**
 * JSON, with each total as a row of values and each id written once, in `ids`; elsewhere it is "~7~", and a
 * user's own "~" is doubled. Written out in full, a fund of 2,000 people would not fit one record on Android.
 */
export function writeReplica(replica: StoredReplica): string {
  const totals = totalsCodec.encode(replica.totals).map((total) => TOTAL_FIELDS.map((field) => total[field]));
  const places = new Map<string, number>();
  const short = JSON.stringify({ ...replica, totals }).replace(ID_OR_MARK, (id) => {
    if (id !== '~' && !places.has(id)) places.set(id, places.size);
    return `~${places.get(id) ?? ''}~`;
  });
  return `{"ids":${JSON.stringify([...places.keys()])},${short.slice(1)}`;
}

export function readReplica(text: string): StoredReplica {
  const { ids } = z.object({ ids: z.array(z.string()) }).parse(JSON.parse(text));
  const full = text.replace(SHORT_ID, (_, place: string) => (place && ids[Number(place)]) || '~');
  return storedReplicaSchema.parse(JSON.parse(full));
}
