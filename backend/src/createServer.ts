import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import type { ZodType } from 'zod';
import type { Config } from './config';
import { addEntitlementRoute } from './purchases/addEntitlementRoute';
import { UpstreamError } from './UpstreamError';
import { addWeatherRoute } from './weather/addWeatherRoute';

const BODY_LIMIT_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 10_000;

interface Dependencies {
  getTimeMs: () => number;
  logStream: { write(line: string): void };
}

export async function createServer(
  config: Config,
  { getTimeMs, logStream }: Dependencies,
): Promise<FastifyInstance> {
  const server = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    logger: {
      level: config.logLevel,
      stream: logStream,
      // The default serializers log the client's address, the URL and error messages.
      serializers: {
        req: request => ({ method: request.method, route: request.routeOptions.url }),
        err: serializeError,
      },
    },
  });

  server.setValidatorCompiler<ZodType>(({ schema }) => input => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  addErrorHandlers(server);
  closeConnectionsOnShutdown(server);
  await server.register(rateLimit, { max: config.rateLimitPerMinute, timeWindow: '1 minute' });

  server.get('/health', { logLevel: 'warn', config: { rateLimit: false } }, () => ({
    status: 'ok',
  }));
  addEntitlementRoute(server, config, getTimeMs);
  addWeatherRoute(server, config, getTimeMs);
  return server;
}

/** Omits the message of an unexpected error, because it can quote the request. */
function serializeError(error: Error) {
  if (error instanceof UpstreamError)
    return { type: error.name, message: error.message, stack: '' };
  return { type: error.name, message: '', stack: error.stack?.replace(error.message, '') ?? '' };
}

function addErrorHandlers(server: FastifyInstance): void {
  server.setNotFoundHandler((_request, reply) => reply.code(404).send({ error: 'not-found' }));
  server.setErrorHandler<FastifyError>((error, request, reply) => {
    const { statusCode = 500 } = error;
    if (statusCode === 429) return reply.code(429).send({ error: 'rate-limited' });
    if (statusCode < 500) return reply.code(statusCode).send({ error: 'invalid-request' });
    request.log.error({ err: error }, 'request failed');
    return error instanceof UpstreamError
      ? reply.code(503).send({ error: 'upstream-unavailable' })
      : reply.code(500).send({ error: 'internal' });
  });
}

/** Without this, a request in flight leaves a keep-alive connection that delays close by 72 s. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('Connection', 'close');
  });
}
