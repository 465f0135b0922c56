import * as z from 'zod/mini';
import type { Api, Context } from '../context';

export function serviceRoutes(api: Api, { db, limitPublicCalls }: Context): void {
  const schema = {
    summary: 'Whether the server can reach its database',
    tags: ['service'],
    response: { 200: z.object({ status: z.literal('ok') }) },
  };
  api.get('/health', { schema }, async () => {
    await db.selectFrom('catalog_state').select('revision').execute();
    return { status: 'ok' as const };
  });

  api.get(
    '/openapi.json',
    { schema: { summary: 'This description', tags: ['service'] }, onRequest: limitPublicCalls },
    async () => api.swagger()
  );
}
