"""Return legs of many lengths between the same two points.

One shortest-path tree grows from each end. Every arc that neither tree walks back along defines a
path: the start's tree up to the arc, the arc, then the end's tree. Those paths are bucketed by
true length, and each bucket gives its best simple path.
"""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from longway.routing.costs import decode_weights
from longway.routing.graph import StreetGraph
from longway.routing.search import SearchArea, find_path, trace_to_root
from longway.routing.snapping import Snap
from longway.routing.types import Floats, Ints

MAX_ALTERNATIVE_COUNT = 12
MAX_LENGTH_PER_AVOID_LENGTH = 2.5
# Streets wind, so the longest path stays within an ellipse that is this much shorter than it.
AREA_LENGTH_FACTOR = 0.85
MAX_TRIALS_PER_BUCKET = 12
# A score is cost per metre, plus these terms.
VIA_PULL_WEIGHT = 0.6
WRONG_SIDE_SCORE = 1.0


@dataclass(frozen=True)
class Trees:
    start_weights: Floats
    start_predecessors: Ints
    end_weights: Floats
    end_predecessors: Ints


@dataclass(frozen=True)
class Candidates:
    """One path per element, defined by the arc from `tails` to `heads`."""

    tails: Ints
    heads: Ints
    costs_m: Floats
    lengths_m: Floats


def find_stem_roots(trees: Trees) -> Ints:
    """For each vertex, find where its paths to the start and to the end part."""
    predecessors = trees.start_predecessors
    is_on_stem = (predecessors == trees.end_predecessors) & (predecessors >= 0)
    roots = np.where(is_on_stem, predecessors, np.arange(len(predecessors)))
    while not np.array_equal(ancestors := roots[roots], roots):
        roots = ancestors
    return roots


def list_candidates(area: SearchArea, trees: Trees, max_length_m: float) -> Candidates:
    offsets = area.matrix.indptr[: area.start_vertex + 1]
    tails = np.arange(area.start_vertex).repeat(np.diff(offsets))
    heads = area.matrix.indices[: len(tails)].astype(np.intp)
    # Skipping the arcs of the start's tree leaves one arc per path, and no U-turn at the tail.
    predecessors = trees.start_predecessors
    slots = np.flatnonzero(
        (predecessors[heads] != tails)
        & (predecessors[tails] != heads)
        & (heads < area.start_vertex)
    )
    tails, heads = tails[slots], heads[slots]
    weights = trees.start_weights[tails] + area.matrix.data[slots] + trees.end_weights[heads]
    roots = find_stem_roots(trees)
    is_open = (trees.end_predecessors[heads] != tails) & (roots[tails] != roots[heads])
    kept = np.flatnonzero(is_open & np.isfinite(weights))
    costs_m, lengths_m = decode_weights(weights[kept])
    is_short = lengths_m <= max_length_m
    kept = kept[is_short]
    return Candidates(tails[kept], heads[kept], costs_m[is_short], lengths_m[is_short])


def measure_via_pull(
    area: SearchArea, candidates: Candidates, start: complex, end: complex, via: complex
) -> Floats:
    """Return a score that grows with the distance from `via`, and on the other side."""
    points = area.graph.vertex_points[area.vertices[candidates.tails]]
    distances_m = np.abs(points - via)
    axis = (end - start).conjugate()
    is_wrong_side = ((points - start) * axis).imag * ((via - start) * axis).imag < 0
    pull: Floats = (distances_m - distances_m.min()) / np.maximum(candidates.lengths_m, 1.0)
    return pull * VIA_PULL_WEIGHT + is_wrong_side * WRONG_SIDE_SCORE


def trace_simple_path(area: SearchArea, trees: Trees, tail: int, head: int) -> Ints | None:
    """Return the path through an arc, unless it visits a junction twice."""
    first_half = trace_to_root(trees.start_predecessors, tail)[::-1]
    second_half = trace_to_root(trees.end_predecessors, head)
    if not set(first_half).isdisjoint(second_half):
        return None
    path = area.convert_path(first_half + second_half)
    topology = area.graph.topology
    junctions = topology.vertex_junctions[topology.arc_tails[path[1:]]].tolist()
    return path if len(set(junctions)) == len(junctions) else None


def find_return_paths(
    graph: StreetGraph, start: Snap, end: Snap, via: complex, max_length_m: float, penalties: Floats
) -> list[Ints]:
    """Return the path that suits `via` best, then its alternatives from short to long."""
    area = SearchArea(graph, start, end, max_length_m * AREA_LENGTH_FACTOR, penalties)
    trees = Trees(*area.grow_tree(area.start_vertex), *area.grow_tree(area.end_vertex))
    candidates = list_candidates(area, trees, max_length_m)
    if len(candidates.tails) == 0:
        return [find_path(graph, start, end, penalties)]

    lengths_m = candidates.lengths_m
    pull = measure_via_pull(area, candidates, start.point, end.point, via)
    scores = candidates.costs_m / np.maximum(lengths_m, 1.0) + pull
    bucket_count = MAX_ALTERNATIVE_COUNT + 1
    shortest_m = lengths_m.min()
    bucket_width_m = (max_length_m - shortest_m + 1.0) / bucket_count
    buckets = ((lengths_m - shortest_m) / bucket_width_m).astype(np.intp)
    order = np.argsort(buckets + scores / (scores.max() + 1.0))
    bucket_offsets = buckets[order].searchsorted(np.arange(bucket_count + 1)).tolist()

    paths: dict[int, Ints] = {}
    for first, last in pairwise(bucket_offsets):
        for index in order[first:last][:MAX_TRIALS_PER_BUCKET].tolist():
            tail, head = candidates.tails.item(index), candidates.heads.item(index)
            if (path := trace_simple_path(area, trees, tail, head)) is not None:
                paths[index] = path
                break
    if not paths:
        return [find_path(graph, start, end, penalties)]
    main_path = paths.pop(min(paths, key=scores.item))
    return [main_path, *paths.values()]
