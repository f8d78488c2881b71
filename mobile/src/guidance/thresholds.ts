export const ARRIVAL_COUNTDOWN_S = 10;

export const OFF_ROUTE_DISTANCE_M = 40;
export const OFF_ROUTE_DELAY_MS = 20_000;

/** A fix with a larger accuracy radius is ignored for arrival, off-route, distance and track. */
export const MAX_RELIABLE_ACCURACY_M = 50;

export const NO_FIX_TIMEOUT_MS = 30_000;

/** Bounds the distance that a walker can cover between two fixes. */
export const MAX_WALKING_SPEED_MPS = 2.5;

/** A walk with no event for this long is closed as abandoned. */
export const WALK_EXPIRY_MS = 12 * 60 * 60 * 1000;
