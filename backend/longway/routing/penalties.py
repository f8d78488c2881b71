"""Extra search weight per edge. The last element belongs to transfers and stays 0."""

import numpy as np
from scipy.spatial import cKDTree

from longway.routing.costs import AVOID_FACTOR, AVOID_RADIUS_M, encode_weights
from longway.routing.geometry import accumulate_lengths, to_columns
from longway.routing.graph import StreetGraph
from longway.routing.types import Floats, Ints, Points

LINE_SAMPLE_SPACING_M = 15.0


def penalise_edges(graph: StreetGraph, edges: Ints, lengths_m: Floats) -> Floats:
    """Make `lengths_m` of each of `edges` cost AVOID_FACTOR times as much. Edges may repeat."""
    factors = graph.costs_m[edges] / np.maximum(graph.lengths_m[edges], 1.0)
    penalties = np.zeros(len(graph.lengths_m) + 1)
    np.add.at(penalties, edges, encode_weights(lengths_m * factors * (AVOID_FACTOR - 1), 0.0))
    return penalties


def penalise_line(graph: StreetGraph, line: Points) -> Floats:
    """Penalise the part of each edge that is within AVOID_RADIUS_M of `line`."""
    distances_m = accumulate_lengths(np.abs(line[1:] - line[:-1]))
    stations_m = np.arange(0, distances_m[-1] + LINE_SAMPLE_SPACING_M, LINE_SAMPLE_SPACING_M)
    line_tree = cKDTree(to_columns(np.interp(stations_m, distances_m, line)))
    pairs = line_tree.sparse_distance_matrix(
        graph.samples.tree, AVOID_RADIUS_M, output_type="ndarray"
    )
    samples = np.unique(pairs["j"])
    return penalise_edges(graph, graph.samples.edges[samples], graph.samples.lengths_m[samples])
