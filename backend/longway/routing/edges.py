"""Street polylines as packed arrays: the content of a tile, and the input of a graph."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum

import numpy as np

from longway.routing.geometry import MICRODEGREES_PER_DEGREE, count_offsets, expand_ranges
from longway.routing.types import Bools, Floats, Ints

UNNAMED = 0


class WayType(IntEnum):
    """Tiles store these values, so never renumber them."""

    PATH = 0
    SIDEWALK = 1
    CROSSING = 2
    STEPS = 3
    PEDESTRIAN = 4
    TRACK = 5
    SERVICE = 6
    MINOR_SERVICE = 7
    RESIDENTIAL = 8
    TERTIARY = 9
    SECONDARY = 10
    PRIMARY = 11


class WayFlag(IntEnum):
    """Bits of `Edges.flags`. Tiles store these values, so never renumber them."""

    BRIDGE = 1
    TUNNEL = 2
    GREEN = 4
    TIME_RESTRICTED = 8
    HAS_SIDEPATH = 16
    BESIDE_MAIN_ROAD = 32
    # Only during an import: a street closed to walkers still gives its name to its sidewalks.
    CLOSED = 64


@dataclass(frozen=True)
class Edges:
    """Edge `e` consists of the points from `offsets[e]` up to, and excluding, `offsets[e + 1]`.

    Edges are connected where their end points have the same node key.
    """

    node_keys: Ints
    microdegrees: Ints
    offsets: Ints
    way_types: Ints
    flags: Ints
    name_indices: Ints
    names: list[str]

    def __len__(self) -> int:
        return len(self.way_types)

    @property
    def first_points(self) -> Ints:
        return self.offsets[:-1]

    @property
    def last_points(self) -> Ints:
        return self.offsets[1:] - 1

    @property
    def positions(self) -> Floats:
        return self.microdegrees / MICRODEGREES_PER_DEGREE

    def list_segments(self) -> tuple[Ints, Ints]:
        """Return the first point and the edge of every segment."""
        counts = np.diff(self.offsets) - 1
        return expand_ranges(self.first_points, counts), np.arange(len(self)).repeat(counts)

    def select(self, edges: Ints) -> "Edges":
        return self._extract(edges, self.first_points[edges], self.last_points[edges])

    def split(self, is_split_point: Bools) -> "Edges":
        is_start, is_end = is_split_point.copy(), is_split_point.copy()
        is_start[self.first_points], is_start[self.last_points] = True, False
        is_end[self.first_points], is_end[self.last_points] = False, True
        starts = np.flatnonzero(is_start)
        edges = np.searchsorted(self.offsets, starts, side="right") - 1
        return self._extract(edges, starts, np.flatnonzero(is_end))

    def _extract(self, edges: Ints, first_points: Ints, last_points: Ints) -> "Edges":
        counts = last_points - first_points + 1
        points = expand_ranges(first_points, counts)
        return Edges(
            node_keys=self.node_keys[points],
            microdegrees=self.microdegrees.take(points, axis=0),
            offsets=count_offsets(counts),
            way_types=self.way_types[edges],
            flags=self.flags[edges],
            name_indices=self.name_indices[edges],
            names=self.names,
        )


def index_names(names: Sequence[str], name_table: dict[str, int]) -> Ints:
    """Return the index of each name in `name_table`, adding the names that it lacks."""
    return np.array([name_table.setdefault(name, len(name_table)) for name in names], np.int32)


def concatenate_edges(parts: Sequence[Edges]) -> Edges:
    name_table = {"": UNNAMED}
    name_indices = [index_names(part.names, name_table)[part.name_indices] for part in parts]
    return Edges(
        node_keys=np.concatenate([part.node_keys for part in parts]),
        microdegrees=np.concatenate([part.microdegrees for part in parts]),
        offsets=count_offsets(np.concatenate([np.diff(part.offsets) for part in parts])),
        way_types=np.concatenate([part.way_types for part in parts]),
        flags=np.concatenate([part.flags for part in parts]),
        name_indices=np.concatenate(name_indices),
        names=list(name_table),
    )


def merge_regions(edges: Edges) -> Edges:
    """Join edges of several regions, and keep the first copy of those that they share.

    Each region splits a way only at the junctions that it knows of.
    """
    end_keys = edges.node_keys[np.concatenate([edges.first_points, edges.last_points])]
    edges = edges.split(np.isin(edges.node_keys, end_keys))
    signatures = np.add.reduceat(edges.node_keys, edges.first_points)
    return edges.select(np.sort(np.unique(signatures, return_index=True)[1]))


def split_parallel_edges(edges: Edges) -> Edges:
    """Split loops and edges with the same two ends, so that two junctions identify an edge."""
    first_keys, last_keys = edges.node_keys[edges.first_points], edges.node_keys[edges.last_points]
    _, pairs, counts = np.unique(first_keys + last_keys, return_inverse=True, return_counts=True)
    is_ambiguous = (counts[pairs] > 1) | (first_keys == last_keys)
    is_split_point = np.zeros(len(edges.node_keys), dtype=np.bool_)
    is_split_point[edges.first_points[is_ambiguous] + 1] = True
    is_split_point[edges.last_points[is_ambiguous] - 1] = True
    return edges.split(is_split_point)
