"""The geometry of a path."""

from dataclasses import dataclass

import numpy as np

from longway.routing.geometry import accumulate_from_zero, measure_segments
from longway.routing.graph import StreetGraph
from longway.routing.snapping import Snap
from longway.routing.types import Floats, Ints, Points


@dataclass(frozen=True)
class Track:
    arcs: Ints
    # Index in `points` at which each arc begins, and then the index of the last point.
    arc_offsets: Ints
    points: Points
    positions: Floats
    distances_m: Floats


def build_track(graph: StreetGraph, arcs: Ints, start: Snap, end: Snap) -> Track:
    edges, is_reversed = arcs >> 1, arcs & 1
    first_points, last_points = graph.point_offsets[edges], graph.point_offsets[edges + 1] - 1
    entries = np.where(is_reversed, last_points, first_points)
    exits = np.where(is_reversed, first_points, last_points)
    # The snapped points take the place of the outer points of their segments.
    entries[0] = start.segment_point + is_reversed[0]
    exits[-1] = end.segment_point + 1 - is_reversed[-1]

    segment_counts = np.maximum(np.abs(exits - entries), 1)
    arc_offsets = accumulate_from_zero(segment_counts)
    directions = 1 - 2 * is_reversed
    indices = (entries - directions * arc_offsets[:-1]).repeat(segment_counts)
    indices += directions.repeat(segment_counts) * np.arange(len(indices))
    points = np.empty(len(indices) + 1, dtype=np.complex128)
    points[:-1] = graph.points[indices]
    points[0], points[-1] = start.point, end.point

    positions = graph.projection.unproject(points)
    lengths_m = measure_segments(positions)
    if not lengths_m.all():
        # A point that snapped to a vertex repeats it. A route of length 0 keeps its two points.
        is_kept = lengths_m > 0
        is_kept[0] |= not is_kept.any()
        arc_offsets = accumulate_from_zero(is_kept)[arc_offsets]
        kept = np.concatenate([[True], is_kept])
        points, positions, lengths_m = points[kept], positions[kept], lengths_m[is_kept]
    return Track(arcs, arc_offsets, points, positions, accumulate_from_zero(lengths_m))
