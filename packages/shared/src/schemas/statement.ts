import * as z from 'zod';
import { msg } from '../language';
import type { EntryContent } from './entry';
import {
  dayRangeFields,
  flagField,
  idField,
  instantSchema,
  pageQuery,
  rangeInOrder,
  timeZoneField,
  wholeNumberField,
} from './fields';
import { todayQuery } from './person';

/** On every page that the server makes, so that a client can tell it from a Wi-Fi portal's. */
export const PAGE_HEADER = 'fundbook-page';

export const statementQuery = z
  .object({
    ...dayRangeFields,
    ...todayQuery.shape,
    memberId: idField.optional().meta({ description: "Asks for this person's statement" }),
    arrears: flagField.optional().meta({ description: 'Adds who owes what' }),
    entries: flagField.optional().meta({ description: 'Adds every entry of the range' }),
  })
  .check(rangeInOrder);
export type StatementQuery = z.output<typeof statementQuery>;

export const linkSchema = z.object({
  id: z.string(),
  fundId: z.string(),
  personId: z.string().nullable().meta({ description: "Null for the fund's summary" }),
  path: z.string().meta({ description: "From the server's origin. Whoever has it can read the page" }),
  createdAt: instantSchema,
});
export type Link = z.infer<typeof linkSchema>;

export const linkInput = z.object({
  personId: idField.nullish(),
  timeZone: timeZoneField.default('UTC').meta({ description: 'Where the page takes its today from' }),
});
export type LinkInput = z.output<typeof linkInput>;

export const linksQuery = pageQuery.extend({ personId: idField.optional() });
export type LinksQuery = z.output<typeof linksQuery>;

export const posterQuery = z.object({
  origin: z
    .url({ protocol: /^https?$/, error: msg('Enter an address that starts with http:// or https://') })
    .max(300, { error: msg('Use at most {most, number} characters', { most: 300 }) })
    .meta({ description: 'The address at which readers reach the server' }),
});

export const linkPageQuery = z.object({ yearsBack: wholeNumberField(0, 200).default(0) });

export const linkEventSchema = z.object({
  type: z.enum(['link_created', 'link_revoked']),
  /** Empty for the fund's summary. The link itself is never in the log. */
  personIds: z.array(z.string()),
});
export type LinkEvent = z.infer<typeof linkEventSchema>;

export const hasSlip = ({ kind, nature }: EntryContent): boolean =>
  kind === 'income' && nature === 'ordinary';
