"""Which way a walker goes at each junction when given no instruction.

An arc is an edge with a direction: arc `2 * e` follows edge `e`, and `arc ^ 1` is its reverse.
"""

from dataclasses import dataclass

import numpy as np

from longway.routing.edges import UNNAMED, Edges, WayType
from longway.routing.geometry import count_offsets
from longway.routing.types import Floats, Ints

NO_ARC = -1
MAX_STRAIGHT_ANGLE_DEG = 44.0
MIN_OBVIOUS_LEAD_DEG = 25.0
SAME_NAME_BONUS_DEG = 20.0
OTHER_CLASS_HANDICAP_DEG = 20.0
# Above any turn angle: nobody on a street considers a driveway.
MINOR_SERVICE_HANDICAP_DEG = 360.0


@dataclass(frozen=True)
class Continuations:
    """For each arc, its likeliest and second likeliest next arc, or NO_ARC."""

    likeliest: Ints
    second: Ints
    # The likeliest arc where it needs no instruction, otherwise NO_ARC.
    obvious: Ints


def wrap_degrees(angles: Floats) -> Floats:
    wrapped: Floats = angles - 360 * np.rint(angles / 360)
    return wrapped


def score_options(edges: Edges, arrivals: Ints, options: Ints, angles_deg: Floats) -> Floats:
    """Return how unlikely a walker is to take each option, in degrees of turn angle."""
    old_edges, new_edges = arrivals >> 1, options >> 1
    old_types, new_types = edges.way_types[old_edges], edges.way_types[new_edges]
    old_names, new_names = edges.name_indices[old_edges], edges.name_indices[new_edges]
    is_same_name = (old_names == new_names) & (old_names != UNNAMED)
    is_other_class = (old_types >= WayType.SERVICE) != (new_types >= WayType.SERVICE)
    is_minor = (new_types == WayType.MINOR_SERVICE) & (old_types >= WayType.RESIDENTIAL)
    scores: Floats = (
        angles_deg
        - is_same_name * np.float32(SAME_NAME_BONUS_DEG)
        + is_other_class * np.float32(OTHER_CLASS_HANDICAP_DEG)
        + is_minor * np.float32(MINOR_SERVICE_HANDICAP_DEG)
    )
    return scores


def find_continuations(edges: Edges, arc_junctions: Ints, headings_deg: Floats) -> Continuations:
    """`arc_junctions` and `headings_deg` give where, and in which direction, each arc starts."""
    arc_count = len(arc_junctions)
    by_junction = np.argsort(arc_junctions).astype(np.int32)
    junction_degrees = np.bincount(arc_junctions)
    degrees = junction_degrees.repeat(junction_degrees)
    ends = count_offsets(junction_degrees)[1:].repeat(junction_degrees)
    likeliest, second = np.full((2, arc_count), NO_ARC, dtype=np.int32)
    best_scores, second_scores = np.full((2, arc_count), np.inf, dtype=np.float32)

    # Each pass pairs every arrival with one more of the arcs that leave its junction.
    ranks = np.arange(arc_count)
    for shift in range(1, junction_degrees.max()):
        ranks = ranks[degrees[ranks] > shift]
        shifted = ranks + shift
        options = by_junction[shifted - degrees[ranks] * (shifted >= ends[ranks])]
        arrivals = by_junction[ranks].astype(np.intp) ^ 1
        angles = np.abs(wrap_degrees(headings_deg[options] - headings_deg[arrivals ^ 1] - 180))
        scores = score_options(edges, arrivals, options, angles)
        old_best, old_score = likeliest[arrivals], best_scores[arrivals]
        is_best = scores < old_score
        displaced_scores = np.maximum(scores, old_score)
        is_second = displaced_scores < second_scores[arrivals]
        second[arrivals[is_second]] = np.where(is_best, old_best, options)[is_second]
        second_scores[arrivals[is_second]] = displaced_scores[is_second]
        likeliest[arrivals] = np.where(is_best, options, old_best)
        best_scores[arrivals] = np.minimum(scores, old_score)

    arrival_headings = headings_deg[np.arange(arc_count) ^ 1] + 180
    is_straight = (
        np.abs(wrap_degrees(headings_deg[likeliest] - arrival_headings)) <= MAX_STRAIGHT_ANGLE_DEG
    )
    is_clear = is_straight & (second_scores >= best_scores + MIN_OBVIOUS_LEAD_DEG)
    is_only_option = np.isinf(second_scores) | (
        (second_scores >= MINOR_SERVICE_HANDICAP_DEG) & (best_scores < MINOR_SERVICE_HANDICAP_DEG)
    )
    # To a walker, a sidewalk that bends from one street into another is a junction.
    old_names, new_names = edges.name_indices.repeat(2), edges.name_indices[likeliest >> 1]
    is_corner = (old_names != new_names) & (np.minimum(old_names, new_names) != UNNAMED)
    is_obvious = is_clear | (is_only_option & (is_straight | ~is_corner))
    return Continuations(likeliest, second, np.where(is_obvious, likeliest, NO_ARC))
