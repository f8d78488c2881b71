"""The search graph, with turn costs.

Dijkstra on junctions cannot charge for a turn, and on a grid it returns staircases. So a junction
gets one vertex for each street that runs straight through it, joined by a transfer edge that
costs a turn. A street that ends at the junction pays for the turn in its own weight.
"""

from dataclasses import dataclass

import numpy as np

from longway.routing.costs import TURN_COST_M, encode_weights
from longway.routing.geometry import count_offsets
from longway.routing.junctions import NO_ARC
from longway.routing.types import Floats, Ints, Points


@dataclass(frozen=True)
class Topology:
    """A symmetric sparse matrix in CSR form. A slot is a position in `heads` and `weights`."""

    # Vertices are numbered from south to north, so that a band of latitude is a slice.
    vertex_points: Points
    vertex_northings_m: Floats
    vertex_junctions: Ints
    arc_tails: Ints
    arc_slots: Ints
    row_offsets: Ints
    heads: Ints
    weights: Floats
    # The arc of each slot. A transfer has `transfer_arc`, one past the last real arc.
    slot_arcs: Ints
    slot_keys: Ints

    @property
    def transfer_arc(self) -> int:
        return len(self.arc_tails)

    def find_arcs(self, vertices: Ints) -> Ints:
        """Return the arcs along a path of vertices, without its transfers."""
        keys = vertices[:-1] * len(self.vertex_junctions) + vertices[1:]
        arcs: Ints = self.slot_arcs[self.slot_keys.searchsorted(keys)]
        return arcs.compress(arcs != self.transfer_arc)


def build_topology(
    arc_junctions: Ints, arc_points: Points, obvious_arcs: Ints, costs_m: Floats, lengths_m: Floats
) -> Topology:
    arcs = np.arange(len(arc_junctions))
    junction_count = int(arc_junctions.max()) + 1
    # Two arcs that leave a junction form a through street if each leads on to the other.
    partners = obvious_arcs[arcs ^ 1]
    is_through = (partners != NO_ARC) & (partners[partners] == arcs)
    through_arcs = np.flatnonzero(is_through & (arcs < partners))
    first_indices = np.unique(arc_junctions[through_arcs], return_index=True)[1]
    crossing_arcs = np.delete(through_arcs, first_indices)

    extra_vertices = junction_count + np.arange(len(crossing_arcs))
    extra_junctions = arc_junctions[crossing_arcs]
    arc_tails = arc_junctions.copy()
    arc_tails[crossing_arcs] = arc_tails[partners[crossing_arcs]] = extra_vertices

    turn_counts = (~is_through[0::2]).astype(np.intp) + ~is_through[1::2]
    edge_weights = encode_weights(costs_m + turn_counts * TURN_COST_M, lengths_m)
    transfer_count = 2 * len(extra_vertices)
    transfer_weights = encode_weights(np.full(transfer_count, TURN_COST_M), 0.0)

    vertex_count = junction_count + len(extra_vertices)
    points = np.empty(vertex_count, dtype=np.complex64)
    points[arc_tails] = arc_points
    vertex_order = np.argsort(points.imag)
    numbers = invert_permutation(vertex_order)
    tails = numbers[np.concatenate([arc_tails, extra_vertices, extra_junctions])]
    heads = numbers[np.concatenate([arc_tails[arcs ^ 1], extra_junctions, extra_vertices])]
    keys = tails * vertex_count + heads
    slot_order = np.argsort(keys)
    junctions = np.concatenate([np.arange(junction_count), extra_junctions], dtype=np.int32)
    return Topology(
        vertex_points=points[vertex_order],
        vertex_northings_m=points.imag[vertex_order].astype(np.float64),
        vertex_junctions=junctions[vertex_order],
        arc_tails=tails[: len(arcs)].astype(np.int32),
        arc_slots=invert_permutation(slot_order)[: len(arcs)].astype(np.int32),
        row_offsets=count_offsets(np.bincount(tails)),
        heads=heads[slot_order].astype(np.int32),
        weights=np.concatenate([edge_weights.repeat(2), transfer_weights])[slot_order],
        slot_arcs=np.minimum(slot_order, len(arcs)).astype(np.int32),
        slot_keys=keys[slot_order],
    )


def invert_permutation(order: Ints) -> Ints:
    ranks = np.empty_like(order)
    ranks[order] = np.arange(len(order))
    return ranks
