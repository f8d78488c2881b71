"""A path that passes a via point and has no U-turn spur."""

import numpy as np

from longway.routing.graph import StreetGraph
from longway.routing.penalties import penalise_edges
from longway.routing.search import find_direct_path, find_path
from longway.routing.snapping import Snap
from longway.routing.types import Ints

# Turning back at the via point removes it from the route, so walking on is preferred...
TURN_BACK_COST_M = 1_000.0
# ...unless the via point is this close to the junction that the route passes anyway.
VIA_TOLERANCE_M = 15.0


def find_path_through(graph: StreetGraph, start: Snap, via: Snap, end: Snap) -> Ints:
    inbound = find_path(graph, start, via)
    is_reversed = bool(inbound[-1] & 1)
    entered_m = graph.lengths_m[via.edge] - via.offset_m if is_reversed else via.offset_m
    turn_back_cost_m = TURN_BACK_COST_M if entered_m > VIA_TOLERANCE_M else 0.0
    start_costs_m = (turn_back_cost_m, 0.0) if is_reversed else (0.0, turn_back_cost_m)
    walked_edges = inbound[:-1] >> 1
    penalties = penalise_edges(graph, walked_edges, graph.lengths_m[walked_edges])
    onward = find_path(graph, via, end, penalties, start_costs_m)
    return join_without_spur(inbound, onward, start, end)


def join_without_spur(inbound: Ints, onward: Ints, start: Snap, end: Snap) -> Ints:
    """Join two paths that meet on one edge, leaving out what `onward` only walks back."""
    if inbound[-1] == onward[0]:
        return np.concatenate([inbound, onward[1:]])
    while inbound[-1] == onward[0] ^ 1:
        if len(inbound) == 1:
            return find_direct_path(start, end) if len(onward) == 1 else onward
        if len(onward) == 1:
            return inbound
        inbound, onward = inbound[:-1], onward[1:]
    return np.concatenate([inbound, onward])
