"""The geometry of a response's paths.

All paths are laid end to end in one track, because a NumPy call on thirteen routes takes hardly
longer than on one.
"""

from itertools import accumulate, pairwise
from typing import NamedTuple

import numpy as np

from longway.routing.geometry import accumulate_lengths, count_offsets, measure_segments
from longway.routing.graph import StreetGraph
from longway.routing.snapping import Snap
from longway.routing.types import Floats, Ints, Points


class Track(NamedTuple):
    """Each path's last arc is listed twice: the copy holds only the end point.

    `routes` gives the index in `arcs` of each path's first arc and of that copy.
    """

    routes: list[tuple[int, int]]
    arcs: Ints
    # Index in `points` at which each arc begins.
    arc_offsets: Ints
    points: Points
    positions: Floats
    distances_m: Floats


def build_track(graph: StreetGraph, paths: list[Ints], start: Snap, end: Snap) -> Track:
    arcs = np.concatenate([part for path in paths for part in (path, path[-1:])])
    limits = accumulate((len(path) + 1 for path in paths), initial=0)
    routes = [(first, following - 1) for first, following in pairwise(limits)]
    is_reversed = arcs & 1
    edges = arcs >> 1
    entries = graph.point_offsets[edges + is_reversed] - is_reversed
    exits = graph.point_offsets[edges + 1 - is_reversed] - (1 - is_reversed)
    for first, last in routes:
        # The snapped points take the place of the outer points of their segments.
        entries[first] = start.segment_point + is_reversed.item(first)
        exits[last - 1] = end.segment_point + 1 - is_reversed.item(last)
        exits[last] = entries[last]

    point_counts = np.maximum(np.abs(exits - entries), 1)
    arc_offsets = count_offsets(point_counts)[:-1]
    directions = 1 - 2 * is_reversed
    indices = (entries - directions * arc_offsets).repeat(point_counts)
    indices += directions.repeat(point_counts) * np.arange(len(indices))
    points = graph.points[indices].astype(np.complex128)
    for first, last in routes:
        points[arc_offsets.item(first)], points[arc_offsets.item(last)] = start.point, end.point

    positions = graph.projection.unproject(points)
    lengths_m = measure_segments(positions)
    for _, last in routes[:-1]:
        # Any gap between routes keeps the running distance increasing.
        lengths_m[arc_offsets.item(last)] = 1.0
    if not lengths_m.all():
        # A point that snapped to a vertex repeats it.
        is_kept = lengths_m > 0
        arc_offsets = count_offsets(is_kept)[arc_offsets]
        kept = np.append(is_kept.nonzero()[0], len(lengths_m))
        points, positions, lengths_m = points[kept], positions.take(kept, 0), lengths_m[is_kept]
    return Track(routes, arcs, arc_offsets, points, positions, accumulate_lengths(lengths_m))
