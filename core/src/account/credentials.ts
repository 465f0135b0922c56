import * as z from 'zod/mini';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

/** Addresses in any script are real, so only the outline is checked. */
// eslint-disable-next-line no-control-regex
const EMAIL = /^[^\s@\x00-\x1f]+@[^\s@.\x00-\x1f]+(\.[^\s@.\x00-\x1f]+)+$/;

export const emailSchema = z
  .string('Enter your email address')
  .check(
    z.trim(),
    z.toLowerCase(),
    z.normalize(),
    z.minLength(1, { error: 'Enter your email address', abort: true }),
    z.maxLength(MAX_EMAIL_LENGTH, { error: 'That email address is too long', abort: true }),
    z.regex(EMAIL, 'Enter an email address like name@example.com')
  );

const password = (minLength: number, tooShort: string): z.ZodMiniString<string> =>
  z
    .string('Enter a password')
    .check(
      z.minLength(minLength, tooShort),
      z.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters`)
    );

export const signInSchema = z.object({
  email: emailSchema,
  password: password(1, 'Enter your password'),
});

export const signUpSchema = z.object({
  email: emailSchema,
  password: password(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
});
export type Credentials = z.infer<typeof signUpSchema>;

export const sessionSchema = z.object({ token: z.string(), userId: z.string(), email: z.string() });
export type Session = z.infer<typeof sessionSchema>;
