import { z } from 'zod';

import { createTextSchema, defineRoute, emptySchema } from '../api';
import { gameBoardSchema, gameSessionSchema, gameStatusSchema } from './schemas';

export const gameRoutes = {
  getStatus: defineRoute({
    method: 'GET',
    path: '/games/status',
    access: 'member',
    summary: "Get the game's odds and prize, and the plays left today",
    response: gameStatusSchema,
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/games/sessions',
    access: 'member',
    summary: 'Play once. A repeated Idempotency-Key returns the same play',
    headers: z.looseObject({ 'idempotency-key': createTextSchema(255).min(1).optional() }),
    body: emptySchema.nullish(),
    response: gameSessionSchema,
    status: 201,
  }),
  getBoard: defineRoute({
    method: 'POST',
    path: '/games/board',
    access: 'guest',
    summary: "Exchange a play's ticket for its crates",
    body: z.object({ ticket: z.string().max(200) }),
    response: gameBoardSchema,
  }),
};
