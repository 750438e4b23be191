import { defineRoute } from '../api';
import { cardSchema, tokenPairSchema, tokenRequestSchema } from './schemas';

export const cardRoutes = {
  getCard: defineRoute({
    method: 'GET',
    path: '/card',
    access: 'member',
    summary: "Get the card's number, points and status",
    response: cardSchema,
  }),
  refreshToken: defineRoute({
    method: 'POST',
    path: '/card/token',
    access: 'member',
    summary: 'Activate a successor token, keep the current one, or rotate when given neither',
    body: tokenRequestSchema.nullish(),
    response: tokenPairSchema,
  }),
};
