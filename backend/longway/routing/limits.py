"""Request limits. Each sits above the longest walk: 20,000 steps at 1.2 m, or 24 km."""

MAX_BODY_BYTES = 512 * 1024
MAX_AVOID_POINT_COUNT = 10_000
MAX_DISTANCE_M = 30_000
MAX_START_SNAP_DISTANCE_M = 1_000
MAX_TARGET_SNAP_DISTANCE_M = 2_000
