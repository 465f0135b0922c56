import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { MAX_BODY_BYTES } from '@meal-prep/core/sync/protocol';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { en } from 'zod/locales';
import * as z from 'zod/mini';
import type { Api, Context } from './context';
import type { Database } from './database/schema';
import { withToken } from './http/authentication';
import { answerError } from './http/errors';
import { addHeaders } from './http/headers';
import { createLimiter, type RateLimits } from './http/rateLimits';
import { serveWebApp } from './http/web';
import { pictureRoutes } from './pictures/routes';
import { PublishedCatalog } from './publishing/published';
import { accountRoutes, signInRoutes } from './routes/accounts';
import { catalogRoutes } from './routes/catalog';
import { recordRoutes } from './routes/records';
import { serviceRoutes } from './routes/service';
import { suggestionRoutes } from './routes/suggestions';

export interface AppOptions {
  db: Database;
  pictureFolder: string;
  rateLimits: RateLimits;
  webFolder?: string;
  /** The addresses of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  now?: () => number;
}

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Meal Prep Recipe', version: '1' },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } as const } },
};

export async function buildApp(options: AppOptions): Promise<Api> {
  const { db, rateLimits, trustProxy = false, now = Date.now } = options;
  // zod/mini says only "Invalid input" until it is given a language.
  z.config(en());
  const api: Api = Fastify({
    logger: { level: 'warn', stream: process.stderr },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    routerOptions: { maxParamLength: 200 },
    trustProxy,
  }).withTypeProvider();
  api.setValidatorCompiler(validatorCompiler);
  // Response schemas describe and type the answers. What they hold was checked on its way in.
  api.setSerializerCompiler(() => (answer) => JSON.stringify(answer));
  api.setErrorHandler(answerError);
  await addHeaders(api);
  await api.register(rateLimit, { global: false });
  await api.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });

  const catalog = new PublishedCatalog(db, now);
  const limitPublicCalls = createLimiter(api, { max: rateLimits.publicCalls }).count;
  const context: Context = { db, catalog, now, limitPublicCalls };
  serviceRoutes(api, context);
  catalogRoutes(api, context);
  suggestionRoutes(api, context);
  signInRoutes(api, context, rateLimits.signIn);
  await withToken(api, context, (signedIn) => {
    accountRoutes(signedIn, context);
    recordRoutes(signedIn, context);
  });
  await api.register(pictureRoutes, {
    lookup: catalog.pictures,
    cacheFolder: options.pictureFolder,
  });
  await serveWebApp(api, options.webFolder);
  return api;
}
