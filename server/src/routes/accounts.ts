import {
  sessionSchema,
  signInSchema,
  signUpSchema,
  type Credentials,
} from '@meal-prep/core/account/credentials';
import { doneSchema, errorSchema } from '@meal-prep/core/sync/protocol';
import { hashPassword } from '../accounts/passwords';
import { revokeToken } from '../accounts/tokens';
import { createUser, deleteUser, signIn } from '../accounts/users';
import type { Api, Context } from '../context';
import { Refusal } from '../errors';
import { createLimiter } from '../http/rateLimits';

const tags = ['account'];
const BODY_LIMIT = 8192;
const GUESS_WINDOW_MINUTES = 15;

export function signInRoutes(api: Api, { db, now }: Context, triesAMinute: number): void {
  const options = {
    bodyLimit: BODY_LIMIT,
    onRequest: createLimiter(api, { max: triesAMinute }).count,
  };
  const response = { 200: sessionSchema, '4xx': errorSchema };
  // Guesses at one account, from however many addresses.
  const guesses = createLimiter(api, {
    max: triesAMinute,
    minutes: GUESS_WINDOW_MINUTES,
    keyGenerator: (request) => (request.body as Credentials).email,
  });

  api.post(
    '/auth/signup',
    { ...options, schema: { summary: 'Create an account', tags, body: signUpSchema, response } },
    async ({ body }) => {
      const session = await createUser(db, body.email, await hashPassword(body.password), now());
      if (!session) throw new Refusal(409, 'There is already an account with this email address.');
      return session;
    }
  );

  api.post(
    '/auth/signin',
    { ...options, schema: { summary: 'Sign in', tags, body: signInSchema, response } },
    async (request, reply) => {
      await guesses.count(request, reply);
      const session = await signIn(db, request.body, now());
      if (!session) throw new Refusal(401, 'The email address or password is wrong.');
      await guesses.uncount(request);
      return session;
    }
  );
}

export function accountRoutes(api: Api, { db }: Context): void {
  const response = { 200: doneSchema, '4xx': errorSchema };
  const done = { done: true } as const;

  api.post(
    '/auth/signout',
    { schema: { summary: 'End this token', tags, response } },
    async ({ caller }) => {
      await revokeToken(db, caller);
      return done;
    }
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account, its records and its tokens', tags, response } },
    async ({ caller }) => {
      await deleteUser(db, caller.userId);
      return done;
    }
  );
}
