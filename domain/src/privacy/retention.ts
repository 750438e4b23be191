/** The deadline that members are promised, counted from their deletion request. */
export const PURGE_DEADLINE_DAYS = 30;

/** Leaves two days for downtime before the deadline. */
export const PURGE_DELAY_DAYS = PURGE_DEADLINE_DAYS - 2;
