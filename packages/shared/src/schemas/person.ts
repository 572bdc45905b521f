import * as z from 'zod';
import { nameKeyOf } from '../folding';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { choiceField, dayField, idField, moneySchema, pageQuery, textField } from './fields';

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

export const personSchema = fundPersonSchema.extend({
  charged: moneySchema.meta({ description: 'Charges less waivers, up to today' }),
  paid: moneySchema.meta({ description: 'Their income in the categories marked `paysDues`, up to today' }),
  arrears: moneySchema.meta({ description: 'Below zero is credit' }),
  owingSince: z.string().nullable(),
  pocket: moneySchema.meta({
    description: "The fund's money that they hold. Below zero, the fund owes them",
  }),
});
export type Person = z.infer<typeof personSchema>;

export const personNameField = textField(1, LIMITS.shortText)
  .refine((name) => name === '' || nameKeyOf(name).trim() !== '', { error: msg('Required') })
  .overwrite((name) => name.replace(/\s+/g, ' '));

export const personInput = z.object({ name: personNameField });
export const peopleInput = z.object({
  names: z.array(personNameField, { error: msg('Send a list') }).max(LIMITS.people, {
    error: msg('A fund can have at most {most, number} people', { most: LIMITS.people }),
  }),
});
export const namedPeopleSchema = z.object({ items: z.array(fundPersonSchema) });

export const personPatch = z
  .object({
    name: personNameField
      .nullable()
      .meta({ description: "With null, a member goes by their account's name" }),
    retired: z.boolean({ error: msg('Use true or false') }),
    duesStopOn: dayField.meta({ description: 'Sets their rate to 0 from this day, in every plan' }),
    successorId: idField.meta({ description: 'Who pays those rates from then on, as after a sale' }),
  })
  .partial()
  .refine(({ duesStopOn, successorId }) => duesStopOn || !successorId, {
    path: ['duesStopOn'],
    error: msg('Required'),
  });
export type PersonPatch = z.output<typeof personPatch>;

export const mergeInput = z.object({ into: idField });
export const personParams = z.object({ id: idField, personId: idField });
export const todayQuery = z.object({
  today: dayField.optional().meta({ description: 'By default the day in UTC' }),
});
export const peopleQuery = pageQuery.extend({
  ...todayQuery.shape,
  q: textField(0, LIMITS.shortText).optional(),
  order: choiceField(['name', 'arrears']).default('name'),
});
export type PeopleQuery = z.output<typeof peopleQuery>;

export const personEventSchema = z.object({
  type: z.enum([
    'people_added',
    'people_merged',
    'person_claimed',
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
