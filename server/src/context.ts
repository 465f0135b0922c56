import type {
  FastifyBaseLogger,
  FastifyInstance,
  onRequestAsyncHookHandler,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Database } from './database/schema';
import type { PublishedCatalog } from './publishing/published';

/** A Fastify instance whose routes take zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What route modules are given. */
export interface Context {
  db: Database;
  catalog: PublishedCatalog;
  now: () => number;
  /** The `onRequest` hook of every call that needs no token. */
  limitPublicCalls: onRequestAsyncHookHandler;
}
