from itertools import pairwise
from math import inf
from typing import NamedTuple

import numpy as np

from longway.routing.edges import WayFlag, WayType
from longway.routing.geometry import to_columns
from longway.routing.graph import SAMPLE_SPACING_M, StreetGraph

CANDIDATE_COUNT = 48
# A point near a bridge or a tunnel is more likely to be on the surface street beside it.
OFF_SURFACE_FLAGS = WayFlag.BRIDGE | WayFlag.TUNNEL | WayFlag.TIME_RESTRICTED
OFF_SURFACE_PENALTY_M = 30.0
# A point this close to an edge was taken from an earlier route, which the next must continue.
ON_EDGE_DISTANCE_M = 0.5
# A point in open country should lead to a street, and not up somebody's drive.
SERVICE_TYPES = (WayType.SERVICE, WayType.MINOR_SERVICE)
ON_SERVICE_ROAD_DISTANCE_M = 25.0
SERVICE_ROAD_FACTOR = 3.0


class Snap(NamedTuple):
    """The point on an edge that stands for a requested position."""

    edge: int
    network: int
    # Index in `StreetGraph.points` of the first point of the segment that holds `point`.
    segment_point: int
    point: complex
    offset_m: float
    distance_m: float


def snap_points(graph: StreetGraph, points: list[complex]) -> list[Snap]:
    nearest = graph.samples.tree.query(to_columns(np.array(points)), k=CANDIDATE_COUNT)
    distances_m, samples = map(np.asarray, nearest)
    rows = zip(points, samples.tolist(), distances_m.tolist(), strict=True)
    return [snap_to_samples(graph, *row) for row in rows]


def snap_to_network(graph: StreetGraph, point: complex, network: int) -> Snap:
    samples = np.flatnonzero(graph.edge_networks[graph.samples.edges] == network)
    distances_m = np.abs(graph.samples.tree.data.view(np.complex128)[samples, 0] - point)
    nearest = distances_m.argsort()[:CANDIDATE_COUNT]
    return snap_to_samples(graph, point, samples[nearest].tolist(), distances_m[nearest].tolist())


def project_on_segment(point: complex, start: complex, end: complex) -> complex:
    fraction = ((point - start) / (end - start)).real if start != end else 0.0
    return start if fraction <= 0 else end if fraction >= 1 else start + (end - start) * fraction


def score_edge(graph: StreetGraph, edge: int, distance_m: float) -> float:
    """Return the distance to an edge, increased if the edge is unlikely to be the one meant."""
    if distance_m > ON_EDGE_DISTANCE_M and graph.flags.item(edge) & OFF_SURFACE_FLAGS:
        return distance_m + OFF_SURFACE_PENALTY_M
    if distance_m > ON_SERVICE_ROAD_DISTANCE_M and graph.way_types.item(edge) in SERVICE_TYPES:
        return distance_m * SERVICE_ROAD_FACTOR
    return distance_m


def snap_to_samples(
    graph: StreetGraph, target: complex, samples: list[int], sample_distances_m: list[float]
) -> Snap:
    """Project `target` on the best of the segments of `samples`, which go from near to far."""
    get_point = graph.points.item
    best_score_m = inf
    for sample, sample_distance_m in zip(samples, sample_distances_m, strict=True):
        if sample_distance_m >= best_score_m + SAMPLE_SPACING_M / 2:
            break
        segment_point = graph.samples.segment_points.item(sample)
        point = project_on_segment(target, get_point(segment_point), get_point(segment_point + 1))
        distance_m = abs(point - target)
        if distance_m < best_score_m:
            edge = graph.samples.edges.item(sample)
            if (score_m := score_edge(graph, edge, distance_m)) < best_score_m:
                best_score_m, best = score_m, (edge, segment_point, point)

    edge, segment_point, point = best
    passed = [*graph.points[graph.point_offsets.item(edge) : segment_point + 1].tolist(), point]
    offset_m = sum(abs(end - start) for start, end in pairwise(passed))
    return Snap(
        edge=edge,
        network=graph.edge_networks.item(edge),
        segment_point=segment_point,
        point=point,
        offset_m=min(offset_m, graph.lengths_m.item(edge)),
        distance_m=abs(point - target),
    )
