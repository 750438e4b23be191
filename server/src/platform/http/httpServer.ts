import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { SERVER_TIME_HEADER } from '@punnet/domain/api';
import { STAFF_SESSION_COOKIE } from '@punnet/domain/office';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import once from 'lodash/once.js';
import { z } from 'zod';

import type { ServerDependencies } from '../context';
import { getErrorCode, OperatorError } from '../operatorError';
import { sendErrorResponse } from './errorHandler';
import { createNotFoundError, HttpError } from './httpError';
import { addSecurityHeaders } from './securityHeaders';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** The time allowed for receiving a request, which may be a video upload. */
const REQUEST_TIMEOUT_MS = 120_000;

// Clients often send a JSON content type with no body, which Fastify's own parser refuses.
function acceptEmptyJsonBodies(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

/** Each schema is compiled on first use, which keeps the start short. */
function registerSchemaCompilers(http: FastifyInstance): void {
  http.setValidatorCompiler<z.ZodType>(part => {
    const getValidator = once(() => validatorCompiler({ ...part, schema: z.compile(part.schema) }));
    return input => getValidator()(input);
  });
  http.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const getCompiledSchema = once(() => z.compile(schema));
    return response => JSON.stringify(getCompiledSchema().parse(response));
  });
}

async function registerApiDocs(http: FastifyInstance): Promise<void> {
  await http.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Punnet API', version: '1.0.0' },
      components: {
        securitySchemes: {
          bearer: { type: 'http', scheme: 'bearer' },
          staffCookie: { type: 'apiKey', in: 'cookie', name: STAFF_SESSION_COOKIE },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  await http.register(swaggerUi, { routePrefix: '/docs' });
}

export async function createHttpServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { settings, clock } = dependencies;
  const logger: FastifyBaseLogger = dependencies.logger;
  const http = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request that arrives on an open connection during shutdown is served, not refused.
    return503OnClosing: false,
    frameworkErrors: sendErrorResponse,
  });

  registerSchemaCompilers(http);
  http.setErrorHandler(sendErrorResponse);
  http.setNotFoundHandler((request, reply) => {
    sendErrorResponse(createNotFoundError('address'), request, reply);
  });
  acceptEmptyJsonBodies(http);

  http.addHook('onRequest', (_request, reply, done) => {
    void reply.header(SERVER_TIME_HEADER, clock.now().getTime());
    done();
  });
  // Logs the route's pattern rather than the URL, whose query may hold a position.
  http.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs });
    done();
  });
  // Closing ends only the idle connections. A busy one would be kept alive and stall the shutdown.
  http.addHook('preClose', done => {
    http.server.keepAliveTimeout = 1;
    done();
  });

  addSecurityHeaders(http);
  await http.register(rateLimit, {
    global: false,
    errorResponseBuilder: () =>
      new HttpError(429, 'rate_limited', 'Too many requests. Please try again in a minute.'),
  });
  await registerApiDocs(http);
  return http;
}

/** Resolves to the server's URL. Errors name the HOST and PORT settings with `settingPrefix`. */
export async function startListening(
  http: FastifyInstance,
  { host, port }: { host: string; port: number },
  settingPrefix = '',
): Promise<string> {
  await http.ready();
  try {
    return await http.listen({ host, port });
  } catch (error) {
    const message =
      getErrorCode(error) === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that listens on it, or set ${settingPrefix}PORT.`
        : `Cannot listen on ${host}:${port} (${String(getErrorCode(error))}). Check ${settingPrefix}HOST and ${settingPrefix}PORT.`;
    throw new OperatorError(message, { cause: error });
  }
}
