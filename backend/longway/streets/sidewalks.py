"""Finds the street that each separately mapped sidewalk runs beside."""

from dataclasses import replace
from math import radians, sin
from typing import NamedTuple

import numpy as np
import shapely

from longway.routing.edges import UNNAMED, Edges, WayFlag, WayType
from longway.routing.geometry import Projection, measure_segments, sample_segments, to_columns
from longway.routing.types import Bools, Floats, Ints, Points

SAMPLE_SPACING_M = 10.0
MAX_ANGLE_DEG = 25.0
# A way tagged as a sidewalk may be farther from the centre line than a path that only looks so.
MAX_SIDEWALK_DISTANCE_M = 35.0
MAX_PATH_DISTANCE_M = 18.0
MIN_SIDEWALK_SHARE = 0.3
MIN_PATH_SHARE = 0.6


class Matches(NamedTuple):
    """The samples of paths that have a parallel street beside them, in the order of the points."""

    segment_points: Ints
    paths: Ints
    lengths_m: Floats
    street_names: Ints
    is_main_road: Bools


def list_segments(edges: Edges, points: Points, is_listed: Bools) -> tuple[Ints, Ints]:
    """Return the first point and the edge of each segment of the listed edges."""
    starts, segment_edges = edges.list_segments()
    kept = is_listed[segment_edges] & (points[starts] != points[starts + 1])
    return starts[kept], segment_edges[kept]


def match_samples(edges: Edges) -> Matches:
    points = Projection(edges.positions[0]).project(edges.positions)
    is_at_surface = edges.flags & WayFlag.TUNNEL == 0
    is_sidewalk = edges.way_types == WayType.SIDEWALK
    is_path = (is_sidewalk | (edges.way_types == WayType.PATH)) & is_at_surface
    is_street = (edges.way_types >= WayType.RESIDENTIAL) & is_at_surface
    path_points, paths = list_segments(edges, points, is_path)
    street_points, streets = list_segments(edges, points, is_street)
    path_starts, path_ends = points[path_points], points[path_points + 1]
    street_starts, street_ends = points[street_points], points[street_points + 1]
    samples, sample_owners, lengths_m = sample_segments(path_starts, path_ends, SAMPLE_SPACING_M)

    lines = shapely.linestrings(np.stack([to_columns(street_starts), to_columns(street_ends)], 1))
    reach_m = np.where(is_sidewalk, MAX_SIDEWALK_DISTANCE_M, MAX_PATH_DISTANCE_M)
    sample_reach_m = reach_m[paths[sample_owners]]
    x, y = samples.real, samples.imag
    boxes = shapely.box(
        x - sample_reach_m, y - sample_reach_m, x + sample_reach_m, y + sample_reach_m
    )
    pair_samples, pair_lines = shapely.STRtree(np.asarray(lines)).query(boxes)

    # In the street segment's frame, the real part is along it and the imaginary part across it.
    axes = (street_ends - street_starts)[pair_lines]
    rotations = np.abs(axes) / axes
    offsets = (samples[pair_samples] - street_starts[pair_lines]) * rotations
    distances_m = np.abs(offsets - offsets.real.clip(0, np.abs(axes)))
    directions = (path_ends - path_starts)[sample_owners[pair_samples]] * rotations
    is_parallel = np.abs(directions.imag) <= np.abs(directions) * sin(radians(MAX_ANGLE_DEG))
    # A path that continues a street's dead end is in line with the street, not beside it.
    is_beside = np.abs(offsets.imag) >= distances_m / 2
    pairs = np.flatnonzero(is_parallel & is_beside & (distances_m <= sample_reach_m[pair_samples]))
    pairs = pairs[np.argsort(distances_m[pairs])]
    matched_samples, nearest = np.unique(pair_samples[pairs], return_index=True)
    matched_streets = streets[pair_lines[pairs[nearest]]]
    return Matches(
        segment_points=path_points[sample_owners[matched_samples]],
        paths=paths[sample_owners[matched_samples]],
        lengths_m=lengths_m[matched_samples],
        street_names=edges.name_indices[matched_streets],
        is_main_road=edges.way_types[matched_streets] >= WayType.SECONDARY,
    )


def split_at_corners(edges: Edges, matches: Matches) -> tuple[Edges, Matches]:
    """Split a sidewalk where it leaves one street for another, often without a junction."""
    # A short segment may be a kerb that happens to be parallel to the side street.
    is_long = matches.lengths_m >= SAMPLE_SPACING_M / 2
    segment_points, paths = matches.segment_points[is_long], matches.paths[is_long]
    is_corner = (np.diff(paths) == 0) & (np.diff(segment_points) != 0)
    is_corner &= np.diff(matches.street_names[is_long]) != 0
    is_split_point = np.zeros(len(edges.node_keys), dtype=np.bool_)
    is_split_point[segment_points[1:][is_corner]] = True
    added_counts = is_split_point.cumsum()[matches.segment_points]
    return edges.split(is_split_point), matches._replace(
        segment_points=matches.segment_points + added_counts, paths=matches.paths + added_counts
    )


def attach_sidewalks(edges: Edges) -> Edges:
    """Give each unnamed sidewalk its street's name, and flag those beside a main road."""
    edges, (_, paths, lengths_m, street_names, is_main_road) = split_at_corners(
        edges, match_samples(edges)
    )
    starts, segment_edges = edges.list_segments()
    edge_lengths_m = np.bincount(segment_edges, measure_segments(edges.positions)[starts])
    shares = np.where(edges.way_types == WayType.SIDEWALK, MIN_SIDEWALK_SHARE, MIN_PATH_SHARE)
    required_m = np.maximum(edge_lengths_m * shares, np.finfo(np.float64).eps)

    is_beside_main_road = np.bincount(paths, lengths_m * is_main_road, len(edges)) >= required_m
    flags = edges.flags.copy()
    flags[is_beside_main_road] |= WayFlag.BESIDE_MAIN_ROAD.value

    name_count = len(edges.names)
    votes, vote_indices = np.unique(paths * name_count + street_names, return_inverse=True)
    vote_lengths_m = np.bincount(vote_indices, lengths_m)
    # Sorted by length, the first vote of each path is for the street that it follows longest.
    order = np.argsort(-vote_lengths_m)
    winners = order[np.unique(votes[order] // name_count, return_index=True)[1]]
    named_paths, names = np.divmod(votes[winners], name_count)
    is_named = (vote_lengths_m[winners] >= required_m[named_paths]) & (
        edges.name_indices[named_paths] == UNNAMED
    )
    name_indices = edges.name_indices.copy()
    name_indices[named_paths[is_named]] = names[is_named]
    return replace(edges, flags=flags, name_indices=name_indices)
