import { sessionSchema, type Credentials, type Session } from '@meal-prep/core/account/credentials';
import { doneSchema, ourError, type Answer, type Send } from '@meal-prep/core/sync/protocol';
import type { AxiosRequestConfig } from 'axios';
import type * as z from 'zod/mini';
import { api } from './api';
import { tokens } from './tokens';

/** Its message is fit to show. The status is 0 when our server did not answer. */
export class AccountError extends Error {
  constructor(
    readonly status: number,
    message: string
  ) {
    super(message);
  }
}

const NO_TOKEN: Answer = { status: 401, body: { statusCode: 401, message: 'Sign in again.' } };

async function request(config: AxiosRequestConfig): Promise<Answer> {
  const { status, data } = await api.request({ ...config, validateStatus: null });
  return { status, body: data };
}

async function requestAs(userId: string, config: AxiosRequestConfig): Promise<Answer> {
  const token = await tokens.get(userId);
  return token ? request({ ...config, headers: { Authorization: `Bearer ${token}` } }) : NO_TOKEN;
}

async function expectAnswer<T>(call: Promise<Answer>, schema: z.ZodMiniType<T>): Promise<T> {
  const answer = await call.catch(() => undefined);
  const expected = answer?.status === 200 && schema.safeParse(answer.body).data;
  if (expected) return expected;
  const error = answer && ourError(answer);
  throw error
    ? new AccountError(error.statusCode, error.message)
    : new AccountError(0, 'The server could not be reached. Check your connection and try again.');
}

export const requestSession = (call: 'signin' | 'signup', data: Credentials): Promise<Session> =>
  expectAnswer(request({ method: 'POST', url: `/auth/${call}`, data }), sessionSchema);

export const requestDeletion = (userId: string): Promise<unknown> =>
  expectAnswer(requestAs(userId, { method: 'DELETE', url: '/account' }), doneSchema);

/** Forgets the token here at once. If the server cannot be told, the token lapses by itself. */
export async function giveUpToken(userId: string): Promise<void> {
  const token = await tokens.get(userId);
  if (!token) return;
  await tokens.remove(userId);
  const headers = { Authorization: `Bearer ${token}` };
  request({ method: 'POST', url: '/auth/signout', data: {}, headers }).catch(() => {});
}

export const sendAs =
  (userId: string): Send =>
  ({ method, path, body }) =>
    requestAs(userId, { method, url: path, data: body });
