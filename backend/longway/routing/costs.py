"""What a metre of each street costs the search."""

import numpy as np

from longway.routing.edges import Edges, WayFlag, WayType
from longway.routing.types import Floats

TYPE_FACTORS = {
    WayType.PATH: 1.15,
    WayType.SIDEWALK: 1.2,
    WayType.CROSSING: 1.5,
    WayType.STEPS: 2.0,
    WayType.PEDESTRIAN: 1.1,
    WayType.TRACK: 1.2,
    WayType.SERVICE: 1.5,
    WayType.MINOR_SERVICE: 1.9,
    WayType.RESIDENTIAL: 1.25,
    WayType.TERTIARY: 1.5,
    WayType.SECONDARY: 1.9,
    WayType.PRIMARY: 2.2,
}
FLAG_FACTORS = {
    WayFlag.GREEN: 0.75,
    WayFlag.TUNNEL: 1.3,
    WayFlag.BESIDE_MAIN_ROAD: 1.4,
    WayFlag.HAS_SIDEPATH: 1.5,
    WayFlag.TIME_RESTRICTED: 10.0,
}
# The edge through a gate that is locked at night may be only a few metres long.
TIME_RESTRICTED_COST_M = 500.0
TURN_COST_M = 30.0
AVOID_FACTOR = 4.0
AVOID_RADIUS_M = 20.0

# A search weight holds two sums at once: whole decimetres of cost in its integer part, and the
# true length in its fraction. One Dijkstra run so gives the cost and the length of every path.
WEIGHT_PER_COST_M = 10.0
WEIGHT_PER_LENGTH_M = 2.0**-20


def compute_edge_costs(edges: Edges, lengths_m: Floats) -> Floats:
    costs_m: Floats = np.array([TYPE_FACTORS[way_type] for way_type in WayType])[edges.way_types]
    costs_m *= lengths_m
    for flag, factor in FLAG_FACTORS.items():
        costs_m[edges.flags & flag != 0] *= factor
    costs_m[edges.flags & WayFlag.TIME_RESTRICTED != 0] += TIME_RESTRICTED_COST_M
    return costs_m


def encode_weights(
    costs_m: Floats | list[float], lengths_m: Floats | list[float] | float
) -> Floats:
    weights: Floats = np.ceil(np.multiply(costs_m, WEIGHT_PER_COST_M, dtype=np.float64))
    weights += np.multiply(lengths_m, WEIGHT_PER_LENGTH_M)
    return weights


def decode_weights(weights: Floats) -> tuple[Floats, Floats]:
    """Return the costs and the lengths, in metres, of finite weights."""
    whole = np.floor(weights)
    return whole / WEIGHT_PER_COST_M, (weights - whole) / WEIGHT_PER_LENGTH_M
