import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../context';
import { Refusal } from '../errors';

/** Expo puts a hash of its content in the name of every file that may be kept for good. */
const HASHED_FILE = /[.-][0-9a-f]{32}[.@][^/\\]+$/;
const SHARED_LINK = /^\/(recipe|category|collection|book)\/[^/]+$/;

const wantsTheApp = ({ method, url, headers }: FastifyRequest): boolean =>
  (method === 'GET' || method === 'HEAD') &&
  (SHARED_LINK.test(url) || Boolean(headers.accept?.includes('text/html')));

/** Serves the web build, if there is one, and its index page for each of the app's own routes. */
export async function serveWebApp(api: Api, folder: string | undefined): Promise<void> {
  if (folder) {
    await api.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders: (response, path) => {
        const kept = HASHED_FILE.test(path);
        response.setHeader(
          'cache-control',
          kept ? 'public, max-age=31536000, immutable' : 'no-cache'
        );
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }
  api.setNotFoundHandler(async (request, reply) => {
    if (folder && wantsTheApp(request)) return reply.sendFile('index.html');
    throw new Refusal(404, `There is no ${request.method} ${request.url.split('?')[0]}.`);
  });
}
