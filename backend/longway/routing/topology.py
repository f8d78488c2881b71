"""The search graph, with turn costs.

Dijkstra on junctions cannot charge for a turn, and on a grid it returns staircases. So a junction
gets one vertex for each street that runs straight through it, joined by a transfer edge that
costs a turn. A street that ends at the junction pays for the turn in its own weight.
"""

from dataclasses import dataclass

import numpy as np

from longway.routing.costs import TURN_COST_M, encode_weights
from longway.routing.geometry import accumulate_from_zero
from longway.routing.junctions import NO_ARC
from longway.routing.types import Floats, Ints


@dataclass(frozen=True)
class Topology:
    """A symmetric sparse matrix in CSR form. A slot is a position in `heads` and `weights`."""

    vertex_junctions: Ints
    arc_tails: Ints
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
        arcs = self.slot_arcs[self.slot_keys.searchsorted(keys)]
        return arcs[arcs != self.transfer_arc]


def build_topology(
    arc_junctions: Ints, obvious_arcs: Ints, costs_m: Floats, lengths_m: Floats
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
    transfer_weights = encode_weights(np.full(transfer_count, TURN_COST_M))

    vertex_count = junction_count + len(extra_vertices)
    tails = np.concatenate([arc_tails, extra_vertices, extra_junctions])
    heads = np.concatenate([arc_tails[arcs ^ 1], extra_junctions, extra_vertices])
    keys = tails * vertex_count + heads
    order = np.argsort(keys)
    return Topology(
        vertex_junctions=np.concatenate([np.arange(junction_count), extra_junctions], dtype="i4"),
        arc_tails=arc_tails.astype(np.int32),
        row_offsets=accumulate_from_zero(np.bincount(tails)).astype(np.int32),
        heads=heads[order].astype(np.int32),
        weights=np.concatenate([edge_weights.repeat(2), transfer_weights])[order],
        slot_arcs=np.minimum(order, len(arcs)).astype(np.int32),
        slot_keys=keys[order],
    )
