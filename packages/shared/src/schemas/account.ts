import * as z from 'zod';
import { inEveryLanguage, searchable } from '../folding';
import { msg } from '../language';
import { LIMITS } from '../limits';
import { currencyField, exactTextField, idField, instantSchema, textField } from './fields';
import { typedInviteCode } from './member';

export const userSchema = z.object({
  id: z.string(),
  /** Only ever the caller's own. */
  identifier: z.string(),
  displayName: z.string().nullable(),
  defaultCurrency: z.string(),
  plan: z.enum(['free', 'premium']),
  premiumUntil: instantSchema.nullable(),
  /** False while the newest code has not been confirmed as saved. */
  recoveryCodeConfirmed: z.boolean().default(true),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const anyIdentifier = textField(1, 254);
const newPassword = exactTextField(8, 128);
const knownPassword = exactTextField(1, 128);
const willConfirm = z.boolean().optional().meta({
  description:
    'The new recovery code counts as unconfirmed until it is sent to /account/recovery-code/confirm.',
});

const inviteCode = textField(0, LIMITS.longText)
  .transform(typedInviteCode)
  .nullish()
  .meta({ description: "Any fund's open invite. A server with SIGNUP=invite needs it; others ignore it." });

export const signUpInput = z.object({
  identifier: anyIdentifier,
  password: newPassword,
  inviteCode,
  willConfirm,
});
export const signInInput = z.object({ identifier: anyIdentifier, password: knownPassword });
export const recoverInput = z.object({
  identifier: anyIdentifier,
  recoveryCode: textField(1, 64),
  password: newPassword,
  willConfirm,
});
export const passwordChangeInput = z.object({ currentPassword: knownPassword, password: newPassword });
export const passwordCheckInput = z.object({ currentPassword: knownPassword, willConfirm });
/** A browser sends no token here: its cookie holds it. */
export const refreshInput = z
  .object({
    refreshToken: textField(1, 200).optional(),
    userId: idField.optional().meta({ description: 'A refusal then says whether this account was deleted.' }),
  })
  .nullish();

/** Braille's blank and Hangul's fillers are no spaces to Unicode, yet show as nothing. */
const VISIBLE = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u115f\u1160\u2800\u3164\uffa0]/u;
const lettersOf = (name: string) => searchable(name).replace(/\P{L}|[\u115f\u1160]/gu, '');

const readsAsDeleted = (name: string) =>
  inEveryLanguage(msg('Deleted user')).map(lettersOf).includes(lettersOf(name));

const displayNameField = textField(2, 40)
  .refine((name) => name === '' || VISIBLE.test(name), { error: msg('Use a name that others can see') })
  .refine((name) => !readsAsDeleted(name), { error: msg('This name is kept for deleted accounts') });

export const profileInput = z.object({ displayName: displayNameField, defaultCurrency: currencyField });
export const profilePatch = profileInput.partial();

export type Credentials = z.output<typeof signInInput>;
export type SignUpInput = z.output<typeof signUpInput>;
export type PasswordCheckInput = z.output<typeof passwordCheckInput>;
export type RecoverInput = z.output<typeof recoverInput>;
export type PasswordChangeInput = z.output<typeof passwordChangeInput>;
export type ProfilePatch = z.output<typeof profilePatch>;

/** A browser sends this header with the value `cookie`, and its refresh token is then a cookie only. */
export const SESSION_MODE_HEADER = 'fundbook-session';

export const signedInSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().nullable(),
  user: userSchema,
});
export const recoveryCodeSchema = z.object({ recoveryCode: z.string() });
export const signedUpSchema = signedInSchema.extend(recoveryCodeSchema.shape);
export type SignedIn = z.infer<typeof signedInSchema>;
export type SignedUp = z.infer<typeof signedUpSchema>;
