import type { FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { DrawingCache } from './cache';
import { DISH, pictureUrl, type PictureSource, type Size } from './source';

export interface PictureLookup {
  source(recipeId: string): Promise<PictureSource | undefined>;
  photo(recipeId: string, order: number, size: Size): Promise<Buffer | undefined>;
}

interface PictureOptions {
  lookup: PictureLookup;
  cacheFolder: string;
}

const schema = {
  summary: "A picture of a recipe's dish or of one of its steps, as WebP",
  tags: ['catalog'],
  params: z.object({
    recipeId: z.string().regex(/^[\w-]+$/),
    hash: z.string(),
    picture: z.string().regex(/^(dish|[1-9]\d{0,2})$/, "Expected 'dish' or a step's number"),
  }),
  querystring: z.object({ size: z.enum(['card', 'full']).default('full') }),
};

const noSuchPicture = (): Error =>
  Object.assign(new Error('There is no such picture.'), { statusCode: 404 });

export async function pictureRoutes(
  app: FastifyInstance,
  { lookup, cacheFolder }: PictureOptions
): Promise<void> {
  const drawings = new DrawingCache(cacheFolder, app.log);
  app.setValidatorCompiler(validatorCompiler);

  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/pictures/:recipeId/:hash/:picture', { schema }, async (request, reply) => {
      const { recipeId, hash, picture } = request.params;
      const { size } = request.query;
      const order = picture === 'dish' ? DISH : Number(picture);
      const source = await lookup.source(recipeId);
      if (!source || order > source.subject.steps.length) throw noSuchPicture();

      // The web app may be served from another origin.
      reply.header('cross-origin-resource-policy', 'cross-origin');
      if (hash !== source.hash) {
        // Relative, so that it holds behind a proxy that adds a path.
        const current = `../../..${pictureUrl(recipeId, source.hash, order)}?size=${size}`;
        return reply.header('cache-control', 'no-store').redirect(current);
      }

      const bytes = source.photoOrders.includes(order)
        ? await lookup.photo(recipeId, order, size)
        : await drawings.get(source, order, size);
      if (!bytes) throw noSuchPicture();
      return reply
        .type('image/webp')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    });
}
