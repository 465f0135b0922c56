import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

type Encoding = 'br' | 'gzip';
type Effort = 'quick' | 'small';

const compress = (text: string, encoding: Encoding, effort: Effort): Promise<Buffer> =>
  encoding === 'gzip'
    ? promisify(gzip)(text, { level: effort === 'small' ? 9 : 6, memLevel: 9 })
    : promisify(brotliCompress)(text, {
        params: {
          [constants.BROTLI_PARAM_QUALITY]: effort === 'small' ? 9 : 5,
          [constants.BROTLI_PARAM_MODE]: constants.BROTLI_MODE_TEXT,
          [constants.BROTLI_PARAM_SIZE_HINT]: text.length,
        },
      });

/** A JSON answer that is compressed, off the main thread, at most once for each encoding. */
export class CompressedBody {
  private readonly encoded: Partial<Record<Encoding, Promise<Buffer>>> = {};

  constructor(
    private readonly text: () => string,
    private readonly effort: Effort
  ) {}

  async send(reply: FastifyReply): Promise<FastifyReply> {
    const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', ['br', 'gzip']);
    reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
    if (!encoding) return reply.send(this.text());
    const bytes = await (this.encoded[encoding] ??= compress(this.text(), encoding, this.effort));
    return reply.header('content-encoding', encoding).send(bytes);
  }
}
