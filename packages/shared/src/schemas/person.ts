import * as z from 'zod';

/** As a `memberId`: the payment was nobody's, as with a collection box. */
export const NO_PERSON = 'none';

/** Someone whose payments a fund records. They need no account. */
export const fundPersonSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Their account, if they are or were a member. */
  userId: z.string().nullable(),
  retired: z.boolean(),
  aliases: z.array(z.string()).meta({ description: 'Other ids that name this person, as after a merge' }),
});
export type FundPerson = z.infer<typeof fundPersonSchema>;

export const personEventSchema = z.object({
  type: z.enum([
    'people_added',
    'people_merged',
    'person_renamed',
    'person_retired',
    'person_reinstated',
    'person_deleted',
  ]),
  /** The first few of those added. Of a merge, the person who went and then the one kept. */
  personIds: z.array(z.string()),
  count: z.int(),
});
export type PersonEvent = z.infer<typeof personEventSchema>;
