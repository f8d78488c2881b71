"""Cheapest paths between snapped points.

A path is an array of arcs. Its first arc holds the start and its last arc holds the end, so only
a part of those two is walked.
"""

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from longway.routing.costs import decode_weights, encode_weights
from longway.routing.geometry import accumulate_from_zero, expand_ranges
from longway.routing.graph import StreetGraph
from longway.routing.snapping import Snap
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
        penalties: Floats,
        start_costs_m: tuple[float, float] = (0.0, 0.0),
    ) -> None:
        self.graph = graph
        topology = graph.topology
        # Four links lead from the start and from the end to both ends of their edges.
        self._link_arcs = [2 * start.edge, 2 * start.edge + 1, 2 * end.edge, 2 * end.edge + 1]
        link_heads = topology.arc_tails[[arc ^ 1 for arc in self._link_arcs]]

        detours_m = np.abs(graph.vertex_points - start.point)
        detours_m += np.abs(graph.vertex_points - end.point)
        is_inside = detours_m <= max_length_m
        is_inside[link_heads] = True
        self.vertices = is_inside.nonzero()[0]
        count = len(self.vertices)
        self.start_vertex, self.end_vertex, sink = count, count + 1, count + 2
        local_vertices = np.full(len(is_inside), sink, dtype=np.int32)
        local_vertices[self.vertices] = np.arange(count)

        first_slots = topology.row_offsets[self.vertices]
        degrees = topology.row_offsets[1:][self.vertices] - first_slots
        slots = expand_ranges(first_slots, degrees)
        slot_edges = topology.slot_arcs[slots] >> 1
        weights = topology.weights[slots] + penalties.take(slot_edges)
        # A path that walks the whole of either edge would pass that point twice.
        weights[(slot_edges == start.edge) | (slot_edges == end.edge)] = np.inf

        self.link_heads: list[int] = local_vertices[link_heads].tolist()
        self.link_weights = weigh_links(graph, start, end, penalties, start_costs_m)
        heads = local_vertices.take(np.concatenate([topology.heads[slots], link_heads]))
        offsets = accumulate_from_zero(np.concatenate([degrees, [2, 2, 0]])).astype(np.int32)
        self.matrix = csr_array(
            (np.concatenate([weights, self.link_weights]), heads, offsets),
            shape=(sink + 1, sink + 1),
        )

    def grow_tree(self, root: int) -> tuple[Floats, Ints]:
        """Return each vertex's weight from `root` and its predecessor, negative if it has none."""
        weights, predecessors = dijkstra(self.matrix, indices=root, return_predecessors=True)
        return weights, predecessors

    def convert_path(self, vertices: list[int]) -> Ints:
        """Convert the vertices between the start and the end, both excluded, to a path."""
        first_arc = self._link_arcs[0 if vertices[0] == self.link_heads[0] else 1]
        last_arc = self._link_arcs[2 if vertices[-1] == self.link_heads[2] else 3] ^ 1
        arcs = self.graph.topology.find_arcs(self.vertices.take(vertices))
        return np.concatenate([[first_arc], arcs, [last_arc]])


def weigh_links(
    graph: StreetGraph,
    start: Snap,
    end: Snap,
    penalties: Floats,
    start_costs_m: tuple[float, float],
) -> Floats:
    edges = [start.edge, start.edge, end.edge, end.edge]
    edge_lengths_m = graph.lengths_m.take(edges)
    lengths_m = np.array(
        [
            edge_lengths_m[0] - start.offset_m,
            start.offset_m,
            edge_lengths_m[2] - end.offset_m,
            end.offset_m,
        ]
    )
    costs_m = measure_partial_costs(graph, edges, lengths_m, penalties)
    costs_m[:2] += start_costs_m
    weights = encode_weights(costs_m, lengths_m)
    if start.edge == end.edge:
        # Each leads only away from the other; `find_direct_path` covers the stretch between.
        weights[[0, 3] if start.offset_m <= end.offset_m else [1, 2]] = np.inf
    return weights


def measure_partial_costs(
    graph: StreetGraph, edges: list[int], lengths_m: Floats, penalties: Floats
) -> Floats:
    costs_m = graph.costs_m.take(edges) + decode_weights(penalties.take(edges))[0]
    return costs_m * lengths_m / np.maximum(graph.lengths_m.take(edges), 1.0)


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
    penalties: Floats,
    start_costs_m: tuple[float, float] = (0.0, 0.0),
) -> Ints:
    """Find the cheapest path between two points of the same network.

    `start_costs_m` is the extra cost of leaving the start along, and against, its edge.
    """
    max_length_m = abs(end.point - start.point) * INITIAL_DETOUR_FACTOR + INITIAL_DETOUR_M
    direct_cost_m = np.inf
    if start.edge == end.edge:
        direct_length_m = np.array([abs(end.offset_m - start.offset_m)])
        direct_cost_m = measure_partial_costs(graph, [start.edge], direct_length_m, penalties)[0]
        max_length_m = max(max_length_m, direct_cost_m)

    while True:
        area = SearchArea(graph, start, end, max_length_m, penalties, start_costs_m)
        weights, predecessors = area.grow_tree(area.start_vertex)
        totals = weights[area.link_heads[2:]] + area.link_weights[2:]
        side = int(totals.argmin())
        if np.isinf(totals[side]):
            if start.edge == end.edge:
                return find_direct_path(start, end)
            max_length_m *= AREA_GROWTH_FACTOR
            continue
        cost_m, length_m = decode_weights(totals[side])
        if direct_cost_m <= cost_m:
            return find_direct_path(start, end)
        required_length_m = float(max(length_m, cost_m / MAX_COST_PER_AREA_M))
        if required_length_m <= max_length_m:
            return area.convert_path(trace_to_root(predecessors, area.link_heads[2 + side])[::-1])
        max_length_m = required_length_m
