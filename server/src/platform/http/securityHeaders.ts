import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** True if no response of the route is a page or a file. */
    isJsonOnly?: boolean;
  }
}

/** helmet's other headers have an effect only on what a browser renders. */
const JSON_SECURITY_HEADERS = {
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function addSecurityHeaders(http: FastifyInstance): void {
  // @fastify/helmet would build this middleware again for every request.
  const setPageHeaders = helmet({
    // Upgrading would break pages served over plain HTTP on a local network.
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });

  http.addHook('onRequest', (request, reply, done) => {
    if (request.routeOptions.config.isJsonOnly) {
      void reply.headers(JSON_SECURITY_HEADERS);
      done();
    } else {
      setPageHeaders(request.raw, reply.raw, () => done());
    }
  });
}
