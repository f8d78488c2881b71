/** Street distance over straight-line distance. */
export const DETOUR_FACTOR = 1.3;

/** The outbound leg's share of the target distance. */
export const OUTBOUND_SHARE = 0.375;

/** An accepted plan's length differs from the target by at most this share. */
export const LENGTH_TOLERANCE = 0.15;
/** A plan is on target from the target distance to this share above it. */
export const MAX_PREFERRED_EXCESS = 0.1;

export const MAX_OVERLAP_PCT = 30;
export const OVERLAP_RADIUS_M = 15;

export const ARRIVAL_RADIUS_M = 25;
