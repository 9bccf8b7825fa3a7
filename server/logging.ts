import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** Not debug or trace: at those, Fastify logs the raw bytes of a malformed request. */
export const LOG_LEVELS = ['info', 'warn', 'error', 'silent'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

/** Leaves out the client's address, and the query, which holds the signature. */
const describeRequest = ({ method, url }: { method?: string; url?: string }) => ({
  method,
  url: url?.split(/[?&#;%]/, 1)[0],
});

class OneLinePerRequest extends LogController {
  override incomingRequest() {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply) {
    const line = { req: request, status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    if (error) request.log.error({ ...line, err: error }, 'Request failed');
    else request.log.info(line, 'Request');
  }
}

export const loggingOptions = (level: LogLevel) => ({
  logger: level !== 'silent' && { level, serializers: { req: describeRequest } },
  logController: new OneLinePerRequest(),
});
