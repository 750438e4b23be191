import { type DrawInput, drawInputSchema, drawRoutes } from '@punnet/domain/draws';
import { sql } from 'kysely';
import times from 'lodash/times.js';

import { createDraw } from '../src/draws/drawWrites';
import type { Server } from '../src/server';
import { createTestMember, type TestMember } from './factories';

/** A weekly draw that is open at TEST_START_TIME. */
export const TEST_DRAW: DrawInput = {
  kind: 'weekly',
  prize: 'Copper pan',
  description: 'Lined with steel.',
  imageKey: null,
  opensAt: '2027-01-03T19:00:00.000Z',
  closesAt: '2027-01-10T19:00:00.000Z',
  winnerCount: 1,
  minimumAge: 18,
  promoter: 'Punnet',
  contest: null,
};

/** Returns the draw's id. */
export function createTestDraw(
  { context }: Server,
  overrides: Partial<DrawInput> = {},
): Promise<string> {
  const input = drawInputSchema.parse({ ...TEST_DRAW, ...overrides });
  return createDraw(context.db, input, context.clock.now());
}

/** New members who have entered the draw. */
export function createTestEntrants(
  server: Server,
  drawId: string,
  entrantCount: number,
): Promise<(TestMember & { ticketCode: string })[]> {
  return Promise.all(
    times(entrantCount, async () => {
      const member = await createTestMember(server);
      const { body } = await member.call(drawRoutes.enterDraw, { params: { id: drawId } });
      return { ...member, ticketCode: body.ticketCode };
    }),
  );
}

/** Inserts entries that have no member, in one statement. */
export async function insertAnonymousEntries(
  { context }: Server,
  drawId: string,
  entryCount: number,
): Promise<void> {
  await sql`
    insert into draw_entry (draw_id, ticket_code, source, created_at)
    select ${drawId}, 'T-' || lpad(serial::text, 9, '0'), 'manual', ${context.clock.now()}
    from generate_series(1, ${entryCount}::integer) as serial
  `.execute(context.db);
}
