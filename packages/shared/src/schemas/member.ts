import * as z from 'zod';
import { msg } from '../language';
import { bareCode } from '../text';
import { choiceField, flagField, idField, instantSchema, moneySchema, pageQuery } from './fields';
import { roleSchema } from './fund';

export const memberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  role: roleSchema,
  joinedAt: instantSchema,
  leftAt: instantSchema.nullable(),
  /** The income and the expense recorded as this member's. */
  paidIn: moneySchema,
  paidOut: moneySchema,
});
export type Member = z.infer<typeof memberSchema>;

export const memberListQuery = pageQuery.extend({ former: flagField.default(false) });
export type MemberListQuery = z.output<typeof memberListQuery>;

/** Ownership is transferred, never granted. */
const grantedRoleSchema = choiceField(['editor', 'viewer']);
export type GrantedRole = z.infer<typeof grantedRoleSchema>;

export const roleInput = z.object({ role: grantedRoleSchema });
export const transferInput = z.object({ userId: idField });
export const memberInput = roleInput.extend(transferInput.shape);
export const memberParams = z.object({ id: idField, userId: idField });
export type MemberInput = z.output<typeof memberInput>;

/** The limits of a member's plan that owning this fund would put them at, or past. */
export const transferOutlookSchema = z.object({ pastMemberLimit: z.boolean(), pastFundLimit: z.boolean() });
export type TransferOutlook = z.infer<typeof transferOutlookSchema>;

/** Someone whom the owner can add, because they share another fund. */
export const candidateSchema = memberSchema
  .pick({ userId: true, displayName: true })
  .extend({ fundName: z.string() });
export type Candidate = z.infer<typeof candidateSchema>;

export const INVITE_CODE_LENGTH = 8;
export const inviteParams = z.object({ code: idField.transform(bareCode) });

const WHOLE_CODE = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);

export const inviteLink = (origin: string, code: string) => `${origin}/join/${code}`;

/** The code in an invite link, which may stand among other words. */
export const codeInLink = (text: string): string | undefined => /\/join\/([\w-]+)/i.exec(text)?.[1];

/** From a code as it was typed, or a pasted link. */
export const typedInviteCode = (typed: string): string => bareCode(codeInLink(typed) ?? typed);

export const joinInput = z.object({
  code: z
    .string()
    .transform(typedInviteCode)
    .pipe(
      z.string().regex(WHOLE_CODE, {
        error: msg('An invite code has {length} letters and digits', { length: INVITE_CODE_LENGTH }),
      }),
    ),
});

export const inviteInput = roleInput.extend({
  personId: idField
    .nullish()
    .meta({ description: 'Makes it a personal invite: used once, by whoever is this person' }),
});
export type InviteInput = z.output<typeof inviteInput>;

export const inviteSchema = z.object({
  code: z.string(),
  fundId: z.string(),
  role: grantedRoleSchema,
  expiresAt: instantSchema,
  usedCount: z.int(),
  personId: z.string().nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePreviewSchema = inviteSchema.pick({ fundId: true, role: true, expiresAt: true }).extend({
  fundName: z.string(),
  /** Whom a personal invite makes its user. */
  personName: z.string().nullable(),
  isMember: z.boolean(),
  /** The error that joining would meet now. */
  obstacle: z.enum(['fund_full', 'fund_archived']).nullable(),
});
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
