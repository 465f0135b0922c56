import cors from '@fastify/cors';
import helmet from 'helmet';
import type { Api } from '../context';

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      // react-native-web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'data:', 'blob:'],
      // It would break the app over plain http on a home network.
      upgradeInsecureRequests: null,
    },
  },
  // Over plain http, browsers answer these two with errors in the console.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  strictTransportSecurity: { includeSubDomains: false },
});

export async function addHeaders(api: Api): Promise<void> {
  api.addHook('onRequest', (request, reply, done) => {
    // Files and pictures set their own.
    reply.raw.setHeader('cache-control', 'no-store');
    setSecurityHeaders(request.raw, reply.raw, () => done());
  });
  // Any origin may call: there are no cookies, so a page can act only with a token that it holds.
  await api.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
}
