import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { Route, RouteResponse } from '@punnet/domain/api';
import type { FastifyReply } from 'fastify';
import once from 'lodash/once.js';

/** A response that is validated, encoded and compressed once, to be cached and sent many times. */
export class SerializedResponse<R extends Route> {
  readonly json: Buffer;
  private readonly getGzippedJson = once(() => promisify(gzip)(this.json));

  constructor(
    readonly route: R,
    response: RouteResponse<R>,
  ) {
    this.json = Buffer.from(JSON.stringify(route.response.parse(response)));
  }

  /** Resolves to the body in an encoding that the client accepts, and names it in `reply`. */
  async encodeBody(reply: FastifyReply): Promise<Buffer> {
    void reply.header('vary', 'accept-encoding');
    if (!negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip'])) {
      return this.json;
    }
    const body = await this.getGzippedJson();
    void reply.header('content-encoding', 'gzip');
    return body;
  }
}
