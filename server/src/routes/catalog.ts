import { catalogPageSchema } from '@meal-prep/core/catalog/schema';
import * as z from 'zod/mini';
import type { Api, Context } from '../context';
import { CatalogDownloads } from '../publishing/download';
import type { CatalogView } from '../publishing/published';

const schema = {
  summary: 'A page of the catalog, or of its changes since a cursor',
  tags: ['catalog'],
  querystring: z.object({ updatedSince: z.optional(z.string().check(z.maxLength(200))) }),
  response: { 200: catalogPageSchema },
};

export function catalogRoutes(api: Api, { catalog, limitPublicCalls }: Context): void {
  const downloadsByView = new WeakMap<CatalogView, CatalogDownloads>();

  api.get('/catalog', { schema, onRequest: limitPublicCalls }, async (request, reply) => {
    const view = await catalog.current();
    const downloads = downloadsByView.get(view) ?? new CatalogDownloads(view);
    downloadsByView.set(view, downloads);
    return downloads.page(request.query.updatedSince).send(reply);
  });
}
