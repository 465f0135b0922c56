import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const MAX_MESSAGE_LENGTH = 500;

export const errorBody = (statusCode: number, message: string): object => ({
  statusCode,
  error: STATUS_CODES[statusCode],
  message: message.slice(0, MAX_MESSAGE_LENGTH),
});

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const { statusCode = 500 } = error;
  if (statusCode >= 500) {
    // Only the stack: a database error's other fields can quote the row.
    request.log.error(`${request.method} ${request.routeOptions.url}: ${error.stack}`);
    reply.code(statusCode).send(errorBody(statusCode, 'The server could not do that. Try again.'));
    return;
  }
  const message =
    error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
      ? `The request's body is over the limit of ${request.routeOptions.bodyLimit} bytes.`
      : error.message;
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(statusCode).send(errorBody(statusCode, message));
}
