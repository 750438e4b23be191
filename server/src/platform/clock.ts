/** The source of time for every rule and query. SQL never calls `now()`. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };
