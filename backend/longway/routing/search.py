"""Cheapest paths between snapped points.

A path is an array of arcs. Its first arc holds the start and its last arc holds the end, so only
a part of those two is walked.
"""

from math import inf, sqrt

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from longway.routing.costs import WEIGHT_PER_COST_M, decode_weights, encode_weights
from longway.routing.geometry import count_offsets, expand_ranges
from longway.routing.graph import StreetGraph
from longway.routing.snapping import Snap
from longway.routing.topology import Topology
from longway.routing.types import Floats, Ints

INITIAL_DETOUR_FACTOR = 1.4
INITIAL_DETOUR_M = 250.0
AREA_GROWTH_FACTOR = 2.0
# A path that costs more than this per metre of the area may have a cheaper rival outside it.
MAX_COST_PER_AREA_M = 1.7


class SearchArea:
    """The part of a graph that a path of at most `max_length_m` can reach: an ellipse.

    Vertices are renumbered from 0, so a search takes time for the area and not for the graph.
    After them come `start_vertex`, `end_vertex`, and a sink for the arcs that leave the area.
    """

    def __init__(
        self,
        graph: StreetGraph,
        start: Snap,
        end: Snap,
        max_length_m: float,
        penalties: Floats | None,
        start_costs_m: tuple[float, float] = (0.0, 0.0),
    ) -> None:
        self.graph = graph
        topology = graph.topology
        # Four links lead from the start and from the end to both ends of their edges.
        self._link_arcs = [2 * start.edge, 2 * start.edge + 1, 2 * end.edge, 2 * end.edge + 1]
        link_heads = [topology.arc_tails.item(arc ^ 1) for arc in self._link_arcs]
        self.vertices = select_vertices(topology, start.point, end.point, max_length_m, link_heads)
        count = len(self.vertices)
        self.start_vertex, self.end_vertex, sink = count, count + 1, count + 2

        first_slots = topology.row_offsets[self.vertices]
        degrees = topology.row_offsets[1:][self.vertices] - first_slots
        slots = expand_ranges(first_slots, degrees)
        self.link_weights = weigh_links(graph, start, end, penalties, start_costs_m)
        weights = np.concatenate([topology.weights[slots], self.link_weights])
        if penalties is not None:
            weights[: len(slots)] += penalties.take(topology.slot_arcs[slots] >> 1)
        # A path that walks the whole of either edge would pass that point twice.
        weights[slots.searchsorted(topology.arc_slots.take(self._link_arcs))] = inf

        # The table has one more entry at each end, to which vertices beyond it are clipped.
        base = self.vertices.item(0) - 1
        local_vertices = np.full(self.vertices.item(-1) - base + 2, sink, dtype=np.int32)
        local_vertices[self.vertices - base] = np.arange(count)
        heads = np.concatenate([topology.heads[slots], link_heads])
        local_heads = local_vertices.take(heads - base, mode="clip")
        self.link_heads: list[int] = local_heads[len(slots) :].tolist()
        offsets = count_offsets(np.concatenate([degrees, [2, 2, 0]])).astype(np.int32)
        self.matrix = csr_array((weights, local_heads, offsets), shape=(sink + 1, sink + 1))

    def grow_tree(self, root: int) -> tuple[Floats, Ints]:
        """Return each vertex's weight from `root` and its predecessor, negative if it has none."""
        weights, predecessors, _ = dijkstra(
            self.matrix, indices=[root], return_predecessors=True, min_only=True
        )
        return weights, predecessors

    def convert_path(self, vertices: list[int]) -> Ints:
        """Convert the vertices between the start and the end, both excluded, to a path."""
        first_arc = self._link_arcs[0 if vertices[0] == self.link_heads[0] else 1]
        last_arc = self._link_arcs[2 if vertices[-1] == self.link_heads[2] else 3] ^ 1
        arcs = self.graph.topology.find_arcs(self.vertices.take(vertices))
        return np.concatenate([[first_arc], arcs, [last_arc]])


def select_vertices(
    topology: Topology, start: complex, end: complex, max_length_m: float, required: list[int]
) -> Ints:
    """Return, in ascending order, `required` and the vertices in the ellipse about two foci."""
    middle_m = (start.imag + end.imag) / 2
    reach_m = sqrt(max(max_length_m**2 - (start.real - end.real) ** 2, 0.0)) / 2
    northings_m = topology.vertex_northings_m
    first, last = northings_m.searchsorted((middle_m - reach_m, middle_m + reach_m)).tolist()
    first, last = min(first, *required), max(last, *required)
    points = topology.vertex_points[first : last + 1]
    is_inside = np.abs(points - start) + np.abs(points - end) <= max_length_m
    for vertex in required:
        is_inside[vertex - first] = True
    vertices: Ints = is_inside.nonzero()[0] + first
    return vertices


def weigh_links(
    graph: StreetGraph,
    start: Snap,
    end: Snap,
    penalties: Floats | None,
    start_costs_m: tuple[float, float],
) -> Floats:
    lengths_m, costs_m = [], []
    for snap, extra_costs_m in ((start, start_costs_m), (end, (0.0, 0.0))):
        ahead_m = graph.lengths_m.item(snap.edge) - snap.offset_m
        factor = get_cost_factor(graph, snap.edge, penalties)
        lengths_m += [ahead_m, snap.offset_m]
        costs_m += [ahead_m * factor + extra_costs_m[0], snap.offset_m * factor + extra_costs_m[1]]
    weights = encode_weights(costs_m, lengths_m)
    if start.edge == end.edge:
        # Each leads only away from the other; `find_direct_path` covers the stretch between.
        weights[[0, 3] if start.offset_m <= end.offset_m else [1, 2]] = inf
    return weights


def get_cost_factor(graph: StreetGraph, edge: int, penalties: Floats | None) -> float:
    penalty_m = 0.0 if penalties is None else penalties.item(edge) / WEIGHT_PER_COST_M
    return float(graph.costs_m.item(edge) + penalty_m) / max(float(graph.lengths_m.item(edge)), 1.0)


def trace_to_root(predecessors: Ints, vertex: int) -> list[int]:
    """List the vertices from `vertex` towards the root of its tree, without the root."""
    lookup = predecessors.data
    vertices = []
    while (predecessor := lookup[vertex]) >= 0:
        vertices.append(vertex)
        vertex = predecessor
    return vertices


def find_direct_path(start: Snap, end: Snap) -> Ints:
    """Return the path between two points of the same edge."""
    return np.array([2 * start.edge + (start.offset_m > end.offset_m)])


def find_path(
    graph: StreetGraph,
    start: Snap,
    end: Snap,
    penalties: Floats | None = None,
    start_costs_m: tuple[float, float] = (0.0, 0.0),
) -> Ints:
    """Find the cheapest path between two points of the same network.

    `start_costs_m` is the extra cost of leaving the start along, and against, its edge.
    """
    max_length_m = abs(end.point - start.point) * INITIAL_DETOUR_FACTOR + INITIAL_DETOUR_M
    direct_cost_m = inf
    if start.edge == end.edge:
        factor = get_cost_factor(graph, start.edge, penalties)
        direct_cost_m = abs(end.offset_m - start.offset_m) * factor
        max_length_m = max(max_length_m, direct_cost_m)

    while True:
        area = SearchArea(graph, start, end, max_length_m, penalties, start_costs_m)
        weights, predecessors = area.grow_tree(area.start_vertex)
        weight, last_vertex = min(
            (weights[area.link_heads[link]] + area.link_weights[link], area.link_heads[link])
            for link in (2, 3)
        )
        cost_m, length_m = decode_weights(weight) if weight < inf else (inf, inf)
        if start.edge == end.edge and direct_cost_m <= cost_m:
            return find_direct_path(start, end)
        required_length_m = float(max(length_m, cost_m / MAX_COST_PER_AREA_M))
        if required_length_m <= max_length_m:
            return area.convert_path(trace_to_root(predecessors, last_vertex)[::-1])
        max_length_m = required_length_m if weight < inf else max_length_m * AREA_GROWTH_FACTOR
