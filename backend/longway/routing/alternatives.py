"""Return legs of many lengths between the same two points.

One shortest-path tree grows from each end. Every arc outside the end's tree defines a path: the
start's tree up to the arc, the arc, then the end's tree. Those paths are bucketed by true length,
and each bucket gives its best simple path.
"""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from longway.routing.costs import decode_weights
from longway.routing.graph import StreetGraph
from longway.routing.search import SearchArea, find_direct_path, find_path, trace_to_root
from longway.routing.snapping import Snap
from longway.routing.types import Floats, Ints, Points

MAX_ALTERNATIVE_COUNT = 12
MAX_LENGTH_PER_AVOID_LENGTH = 2.5
# Streets wind, so the longest path stays within an ellipse that is this much shorter than it.
AREA_LENGTH_FACTOR = 0.75
MAX_TRIALS_PER_BUCKET = 12
# A score is cost per metre, plus these terms. Roundness is 1 for a circle and 0 for a hairpin.
VIA_PULL_WEIGHT = 0.3
ROUNDNESS_WEIGHT = 1.0
WRONG_SIDE_SCORE = 0.5


@dataclass(frozen=True)
class Tree:
    predecessors: Ints
    weights: Floats
    # The area that the path from the root to each vertex sweeps, anticlockwise about the origin.
    areas_m2: Floats


@dataclass(frozen=True)
class Candidates:
    """One path per element, defined by the arc from `tails` to `heads`."""

    tails: Ints
    heads: Ints
    costs_m: Floats
    lengths_m: Floats


def measure_swept_areas(tail_points: Points, head_points: Points) -> Floats:
    areas_m2: Floats = (tail_points.conj() * head_points).imag / 2
    return areas_m2


def grow_tree(area: SearchArea, points: Points, root: int) -> Tree:
    weights, predecessors = area.grow_tree(root)
    ancestors = np.where(predecessors >= 0, predecessors, np.arange(len(predecessors)))
    areas_m2 = measure_swept_areas(points.take(ancestors), points)
    # Pointer jumping: each round doubles the part of the path that a vertex's area covers.
    while not np.array_equal(next_ancestors := ancestors.take(ancestors), ancestors):
        areas_m2 += areas_m2.take(ancestors)
        ancestors = next_ancestors
    return Tree(predecessors, weights, areas_m2)


def find_stem_roots(start_tree: Tree, end_tree: Tree) -> Ints:
    """For each vertex, find where its paths to the start and to the end part."""
    predecessors = start_tree.predecessors
    is_on_stem = (predecessors == end_tree.predecessors) & (predecessors >= 0)
    roots = np.where(is_on_stem, predecessors, np.arange(len(predecessors)))
    while not np.array_equal(ancestors := roots.take(roots), roots):
        roots = ancestors
    return roots


def list_candidates(
    area: SearchArea, start_tree: Tree, end_tree: Tree, max_length_m: float
) -> Candidates:
    offsets = area.matrix.indptr[: area.end_vertex + 1]
    tails = np.arange(area.end_vertex).repeat(np.diff(offsets))
    heads = area.matrix.indices[: len(tails)].astype(np.intp)
    # Skipping the arcs of the end's tree leaves one arc per path, and no U-turn at its head.
    slots = np.flatnonzero(
        (end_tree.predecessors.take(tails) != heads)
        & (end_tree.predecessors.take(heads) != tails)
        & (heads < area.start_vertex)
    )
    tails, heads = tails[slots], heads[slots]
    weights = start_tree.weights[tails] + area.matrix.data[slots] + end_tree.weights[heads]
    roots = find_stem_roots(start_tree, end_tree)
    is_open = (start_tree.predecessors[tails] != heads) & (roots[tails] != roots[heads])
    kept = np.flatnonzero(is_open & np.isfinite(weights))
    costs_m, lengths_m = decode_weights(weights[kept])
    is_short = lengths_m <= max_length_m
    kept = kept[is_short]
    return Candidates(tails[kept], heads[kept], costs_m[is_short], lengths_m[is_short])


def score_candidates(
    candidates: Candidates, points: Points, trees: tuple[Tree, Tree], start: complex, via: complex
) -> Floats:
    """Lower is better: cheap per metre, near `via`, and enclosing much area on its side.

    All points are relative to the end, so the area that a path sweeps is the area it encloses.
    """
    tail_points = points[candidates.tails]
    areas_m2 = measure_swept_areas(tail_points, points[candidates.heads])
    areas_m2 += trees[0].areas_m2[candidates.tails] - trees[1].areas_m2[candidates.heads]
    areas_m2 *= np.sign((start.conjugate() * via).imag)
    lengths_m = np.maximum(candidates.lengths_m, 1.0)
    roundness = 4 * np.pi * areas_m2 / (lengths_m + abs(start)) ** 2
    via_distances_m = np.abs(tail_points - via)
    pull_m = (via_distances_m - via_distances_m.min()) * VIA_PULL_WEIGHT
    scores: Floats = (candidates.costs_m + pull_m) / lengths_m - roundness * ROUNDNESS_WEIGHT
    return scores + (areas_m2 < 0) * WRONG_SIDE_SCORE


def rank_by_bucket(lengths_m: Floats, scores: Floats, max_length_m: float) -> list[list[int]]:
    """Return the indices of the best candidates of each length bucket, from short to long."""
    bucket_count = MAX_ALTERNATIVE_COUNT + 1
    shortest_m = lengths_m.min()
    bucket_width_m = (max_length_m - shortest_m + 1.0) / bucket_count
    buckets = ((lengths_m - shortest_m) / bucket_width_m).astype(np.intp)
    order = np.argsort(buckets + (scores - scores.min()) / (np.ptp(scores) + 1.0))
    offsets = buckets[order].searchsorted(np.arange(bucket_count + 1)).tolist()
    return [order[first:last][:MAX_TRIALS_PER_BUCKET].tolist() for first, last in pairwise(offsets)]


def trace_simple_path(
    area: SearchArea, trees: tuple[Tree, Tree], tail: int, head: int
) -> Ints | None:
    """Return the path through an arc, unless it visits a junction twice."""
    first_half = trace_to_root(trees[0].predecessors, tail)[::-1]
    second_half = trace_to_root(trees[1].predecessors, head)
    if not set(first_half).isdisjoint(second_half):
        return None
    path = area.convert_path(first_half + second_half)
    topology = area.graph.topology
    junctions = topology.vertex_junctions[topology.arc_tails[path[1:]]].tolist()
    return path if len(set(junctions)) == len(junctions) else None


def select_paths(
    area: SearchArea, start: complex, end: complex, via: complex, max_length_m: float
) -> list[Ints]:
    """Return the path with the best score, then the best of each other bucket."""
    # The area's last three vertices are the start, the end and the sink.
    points = np.append(area.graph.topology.vertex_points[area.vertices], [start, end, end]) - end
    trees = grow_tree(area, points, area.start_vertex), grow_tree(area, points, area.end_vertex)
    candidates = list_candidates(area, *trees, max_length_m)
    if len(candidates.tails) == 0:
        return []

    scores = score_candidates(candidates, points, trees, start - end, via - end)
    paths: dict[int, Ints] = {}
    for indices in rank_by_bucket(candidates.lengths_m, scores, max_length_m):
        for index in indices:
            tail, head = candidates.tails.item(index), candidates.heads.item(index)
            if (path := trace_simple_path(area, trees, tail, head)) is not None:
                paths[index] = path
                break
    return [paths.pop(min(paths, key=scores.item)), *paths.values()] if paths else []


def find_return_paths(
    graph: StreetGraph, start: Snap, end: Snap, via: complex, max_length_m: float, penalties: Floats
) -> list[Ints]:
    """Return the path that suits `via` best, then its alternatives from short to long."""
    area = SearchArea(graph, start, end, max_length_m * AREA_LENGTH_FACTOR, penalties)
    paths = select_paths(area, start.point, end.point, via, max_length_m)
    if not paths:
        return [find_path(graph, start, end, penalties)]
    if start.edge == end.edge:
        # The trees leave a shared edge by its ends, so they miss the stretch between the points.
        paths.insert(1, find_direct_path(start, end))
    return paths[: MAX_ALTERNATIVE_COUNT + 1]
