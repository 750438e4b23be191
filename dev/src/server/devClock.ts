import type { Clock } from '@punnet/server/platform/clock';
import type { Database } from '@punnet/server/platform/database/connection';
import { sql } from 'kysely';

/** Runs at normal speed, ahead of real time. It never goes back, since data would be in its future. */
export interface DevClock extends Clock {
  getOffsetMs: () => number;
  advance: (milliseconds: number) => Promise<void>;
}

/** Sets the time that the next clock loaded from `db` starts at. */
export async function setDevClockTime(db: Database, epochMs: number): Promise<void> {
  await sql`update demo.clock set offset_ms = ${epochMs - Date.now()}`.execute(db);
}

export async function loadDevClock(db: Database): Promise<DevClock> {
  const { rows } = await sql<{ offsetMs: number }>`select offset_ms from demo.clock`.execute(db);
  let offsetMs = rows[0]?.offsetMs ?? 0;

  return {
    now: () => new Date(Date.now() + offsetMs),
    getOffsetMs: () => offsetMs,
    async advance(milliseconds) {
      offsetMs += milliseconds;
      await setDevClockTime(db, Date.now() + offsetMs);
    },
  };
}
