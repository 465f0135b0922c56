import type { FastifyRequest } from 'fastify';
import { findCaller, type Caller } from '../accounts/tokens';
import type { Api, Context } from '../context';
import { Refusal } from '../errors';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set for routes that are added through `withToken`. */
    caller: Caller;
  }
}

export const signedOut = (): Refusal =>
  new Refusal(401, 'The token is missing, unknown or expired. Sign in again.');

/** Adds routes that need a token. It is checked before any body is read. */
export async function withToken(
  api: Api,
  { db, now }: Context,
  addRoutes: (api: Api) => void
): Promise<void> {
  await api.register(async (scope) => {
    scope.decorateRequest('caller');
    scope.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [{ token: [] }] };
    });
    scope.addHook('onRequest', async (request: FastifyRequest) => {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const caller = token && (await findCaller(db, token, now()));
      if (!caller) throw signedOut();
      request.caller = caller;
    });
    addRoutes(scope.withTypeProvider());
  });
}
