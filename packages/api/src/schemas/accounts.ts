import { LIMITS } from '@progress/domain';
import { z } from 'zod';
import { id, instant, shortText } from './common';

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(LIMITS.shortText)
  .regex(z.regexes.html5Email, 'Not an e-mail');
export const newPassword = z.string().min(LIMITS.passwordMin).max(LIMITS.passwordMax);
const givenPassword = z.string().min(1).max(LIMITS.passwordMax);
const secret = z.string().min(1).max(LIMITS.shortText);

export const user = z.object({ id, email: z.string(), displayName: z.string(), isAdmin: z.boolean() });
export type User = z.infer<typeof user>;

export const account = user.extend({ active: z.boolean(), hasPassword: z.boolean() });
export type Account = z.infer<typeof account>;

// Any text may be tried as an e-mail, so that a typo reads as wrong credentials.
export const credentials = z.object({ email: shortText.toLowerCase().min(1), password: givenPassword });
export const tokens = z.object({ token: z.string(), refreshToken: z.string(), user });
export type Tokens = z.infer<typeof tokens>;
export const refreshRequest = z.object({ refreshToken: secret });

export const newAccount = z.object({
  email,
  displayName: shortText.min(1),
  password: newPassword.optional(),
  isAdmin: z.boolean().default(false),
});
export const accountChange = z
  .object({ displayName: shortText.min(1), isAdmin: z.boolean(), active: z.boolean() })
  .partial();
export const passwordChange = z.object({ currentPassword: givenPassword, newPassword });

/** `link` is `<server>/welcome#<token>`: a fragment reaches no log. */
export const oneTimeLink = z.object({ link: z.string(), linkExpiresAt: instant });
export const linkQuestion = z.object({ token: secret });
export const linkInfo = z.object({
  purpose: z.enum(['setup', 'invite', 'reset']),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
});
/** The e-mail and name are for the first-run link alone. */
export const linkRedemption = z.object({
  token: secret,
  password: newPassword,
  email: email.optional(),
  displayName: shortText.min(1).optional(),
});
