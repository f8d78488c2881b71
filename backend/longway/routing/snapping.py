from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from longway.routing.edges import WayFlag
from longway.routing.geometry import to_columns
from longway.routing.graph import StreetGraph
from longway.routing.types import Ints, Points

CANDIDATE_COUNT = 48
# A point near a bridge or a tunnel is more likely to be on the surface street beside it.
OFF_SURFACE_FLAGS = WayFlag.BRIDGE | WayFlag.TUNNEL | WayFlag.TIME_RESTRICTED
OFF_SURFACE_PENALTY_M = 30.0
# A point this close to an edge was taken from an earlier route, which the next must continue.
ON_EDGE_DISTANCE_M = 0.3


@dataclass(frozen=True)
class Snap:
    """The point on an edge that stands for a requested position."""

    edge: int
    network: int
    # Index in `StreetGraph.points` of the first point of the segment that holds `point`.
    segment_point: int
    point: complex
    offset_m: float
    distance_m: float


def snap_points(graph: StreetGraph, points: Points) -> list[Snap]:
    tree = graph.samples.tree
    _, samples = tree.query(to_columns(points), k=min(CANDIDATE_COUNT, tree.n))
    return snap_to_samples(graph, points, np.reshape(samples, (len(points), -1)))


def snap_to_network(graph: StreetGraph, point: complex, network: int) -> Snap:
    samples = np.flatnonzero(graph.edge_networks[graph.samples.edges] == network)
    distances_m = np.abs(graph.samples.tree.data.view(np.complex128)[samples, 0] - point)
    count = min(CANDIDATE_COUNT, len(samples))
    nearest = samples[distances_m.argpartition(count - 1)[:count]]
    return snap_to_samples(graph, np.array([point]), nearest[np.newaxis])[0]


def snap_to_samples(graph: StreetGraph, points: Points, samples: Ints) -> list[Snap]:
    """Project each point on the best segment among its row of `samples`."""
    segment_points, edges = graph.samples.segment_points[samples], graph.samples.edges[samples]
    starts = graph.points[segment_points]
    directions = graph.points[segment_points + 1] - starts
    targets = points[:, np.newaxis]
    squared_lengths = np.maximum(np.abs(directions) ** 2, np.finfo(np.float32).eps)
    fractions = ((targets - starts) * directions.conj()).real / squared_lengths
    projections = starts + directions * np.minimum(np.maximum(fractions, 0), 1)
    distances_m = np.abs(projections - targets)
    is_penalised = (graph.flags[edges] & OFF_SURFACE_FLAGS != 0) & (
        distances_m > ON_EDGE_DISTANCE_M
    )
    best_columns = (distances_m + is_penalised * OFF_SURFACE_PENALTY_M).argmin(axis=1).tolist()

    snaps = []
    for cell in enumerate(best_columns):
        edge, segment_point = edges.item(cell), segment_points.item(cell)
        point = projections.item(cell)
        passed = [*graph.points[graph.point_offsets[edge] : segment_point + 1].tolist(), point]
        offset_m = sum(abs(end - start) for start, end in pairwise(passed))
        snaps.append(
            Snap(
                edge=edge,
                network=graph.edge_networks.item(edge),
                segment_point=segment_point,
                point=point,
                offset_m=min(offset_m, graph.lengths_m.item(edge)),
                distance_m=distances_m.item(cell),
            )
        )
    return snaps
