"""The routable streets of one area. A graph is never modified, so threads can share it."""

from dataclasses import dataclass

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import cKDTree

from longway.routing.costs import compute_edge_costs
from longway.routing.edges import Edges, split_parallel_edges
from longway.routing.geometry import (
    Projection,
    accumulate_lengths,
    measure_segments,
    sample_segments,
    to_columns,
)
from longway.routing.junctions import Continuations, find_continuations
from longway.routing.labels import label_edges
from longway.routing.topology import Topology, build_topology
from longway.routing.types import Floats, Ints, Points

HEADING_DISTANCE_M = 12.0
SAMPLE_SPACING_M = 20.0
# A smaller network is a courtyard or a mapping error, unless the area has nothing larger.
MIN_NETWORK_LENGTH_M = 2_000.0


@dataclass(frozen=True)
class SampleIndex:
    """Points along the segments of every network that is large enough to walk on."""

    tree: "cKDTree[None]"
    segment_points: Ints
    edges: Ints
    lengths_m: Floats


@dataclass(frozen=True)
class StreetGraph:
    """A network is a connected component. Arcs are defined in `junctions`."""

    projection: Projection
    points: Points
    point_offsets: Ints
    way_types: Ints
    flags: Ints
    # See `labels`.
    labels: Ints
    names: list[str]
    lengths_m: Floats
    costs_m: Floats
    edge_networks: Ints
    network_lengths_m: Floats
    headings_deg: Floats
    continuations: Continuations
    topology: Topology
    samples: SampleIndex


def measure_headings(edges: Edges, points: Points, distances_m: Floats) -> Floats:
    """Return each arc's initial direction, in degrees anticlockwise from east."""
    first_m, last_m = distances_m[edges.first_points], distances_m[edges.last_points]
    reach_m = np.minimum(last_m - first_m, HEADING_DISTANCE_M)
    forward = np.interp(first_m + reach_m, distances_m, points) - points[edges.first_points]
    backward = np.interp(last_m - reach_m, distances_m, points) - points[edges.last_points]
    directions = np.column_stack([forward, backward]).ravel().astype(np.complex64)
    headings: Floats = np.angle(directions, deg=True)
    return headings


def label_networks(topology: Topology) -> Ints:
    matrix = csr_array((topology.weights, topology.heads, topology.row_offsets), dtype=np.float64)
    labels: Ints = connected_components(matrix, directed=False)[1]
    return labels[topology.arc_tails[0::2]]


def index_samples(edges: Edges, points: Points, network_lengths_m: Floats) -> SampleIndex:
    """`network_lengths_m` gives, for each edge, the length of its network."""
    is_indexed = network_lengths_m >= min(MIN_NETWORK_LENGTH_M, network_lengths_m.max() / 2)
    starts, segment_edges = edges.list_segments()
    starts, segment_edges = (
        values[is_indexed[segment_edges]] for values in (starts, segment_edges)
    )
    samples, segments, lengths_m = sample_segments(
        points[starts], points[starts + 1], SAMPLE_SPACING_M
    )
    return SampleIndex(
        tree=cKDTree(to_columns(samples), leafsize=64, balanced_tree=False, compact_nodes=False),
        segment_points=starts.astype(np.int32)[segments],
        edges=segment_edges.astype(np.int32)[segments],
        lengths_m=lengths_m.astype(np.float32),
    )


def measure_edges(edges: Edges, points: Points) -> tuple[Floats, Floats]:
    """Return the length of each edge and the heading of each arc."""
    segment_lengths_m = measure_segments(edges.positions)
    # Any gap between edges keeps the running distance increasing, as interpolation requires.
    segment_lengths_m[edges.last_points[:-1]] = 1.0
    distances_m = accumulate_lengths(segment_lengths_m)
    lengths_m: Floats = distances_m[edges.last_points] - distances_m[edges.first_points]
    return lengths_m, measure_headings(edges, points, distances_m)


def build_graph(edges: Edges) -> StreetGraph:
    edges = split_parallel_edges(edges)
    projection = Projection(edges.positions[edges.first_points].mean(axis=0))
    points = projection.project(edges.positions).astype(np.complex64)
    lengths_m, headings_deg = measure_edges(edges, points)
    costs_m = compute_edge_costs(edges, lengths_m)

    arc_points = np.column_stack([edges.first_points, edges.last_points]).ravel()
    arc_junctions = np.unique(edges.node_keys[arc_points], return_inverse=True)[1]
    continuations = find_continuations(edges, arc_junctions, headings_deg)
    topology = build_topology(
        arc_junctions, points[arc_points], continuations.obvious, costs_m, lengths_m
    )
    edge_networks = label_networks(topology)
    network_lengths_m = np.bincount(edge_networks, weights=lengths_m).astype(np.float64)

    return StreetGraph(
        projection=projection,
        points=points,
        point_offsets=edges.offsets.astype(np.int32),
        way_types=edges.way_types,
        flags=edges.flags,
        labels=label_edges(edges),
        names=edges.names,
        lengths_m=lengths_m.astype(np.float32),
        costs_m=costs_m.astype(np.float32),
        edge_networks=edge_networks,
        network_lengths_m=network_lengths_m,
        headings_deg=headings_deg,
        continuations=continuations,
        topology=topology,
        samples=index_samples(edges, points, network_lengths_m[edge_networks]),
    )
