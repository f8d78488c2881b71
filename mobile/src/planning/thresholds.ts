/** Street distance over straight-line distance. */
export const DETOUR_FACTOR = 1.3;

/** An accepted plan's length differs from the target by at most this share. */
export const LENGTH_TOLERANCE = 0.15;
export const MAX_OVERLAP_PCT = 30;
export const OVERLAP_RADIUS_M = 15;

export const ARRIVAL_RADIUS_M = 25;
