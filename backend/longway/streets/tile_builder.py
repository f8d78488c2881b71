"""Turns the ways staged for a tile into its edges, from junction to junction."""

from dataclasses import replace

import numpy as np
import shapely

from longway.routing.edges import Edges, WayFlag, WayType
from longway.routing.types import Ints
from longway.streets.crossings import connect_crossings
from longway.streets.osm_reader import GreenArea
from longway.streets.sidewalks import attach_sidewalks
from longway.streets.tiles import TILE_SIZE_MICRODEGREES, TileKey, is_in_tile


def split_at_junctions(ways: Edges) -> Edges:
    """Also split where a way enters another tile, so that every edge stays near its own tile."""
    _, nodes, use_counts = np.unique(ways.node_keys, return_inverse=True, return_counts=True)
    tiles = ways.microdegrees // TILE_SIZE_MICRODEGREES
    is_split_point = use_counts[nodes] > 1
    is_split_point[1:] |= (tiles[1:] != tiles[:-1]).any(axis=1)
    return ways.split(is_split_point)


def flag_edges(edges: Edges, restricted_keys: Ints, areas: list[GreenArea]) -> Edges:
    flags = edges.flags.copy()
    is_restricted_node = np.isin(edges.node_keys, restricted_keys)
    has_restricted_node = np.logical_or.reduceat(is_restricted_node, edges.first_points)
    flags[has_restricted_node] |= WayFlag.TIME_RESTRICTED.value

    # A street keeps its traffic, and stays open, where it crosses a park.
    paths = np.flatnonzero(
        (edges.way_types <= WayType.TRACK) & (flags & WayFlag.BESIDE_MAIN_ROAD == 0)
    )
    middles = (edges.first_points[paths] + edges.last_points[paths] - 1) // 2
    midpoints = (edges.positions[middles] + edges.positions[middles + 1]) / 2
    tree = shapely.STRtree(shapely.points(midpoints))
    for area in areas:
        flags[paths[tree.query(area.geometry, predicate="contains")]] |= area.flag.value
    return replace(edges, flags=flags)


def build_tile(key: TileKey, ways: Edges, restricted_keys: Ints, areas: list[GreenArea]) -> Edges:
    edges = attach_sidewalks(split_at_junctions(connect_crossings(ways, key)))
    is_kept = is_in_tile(edges.microdegrees[edges.first_points], key)
    is_kept &= edges.flags & WayFlag.CLOSED == 0
    own_edges = edges.select(np.flatnonzero(is_kept))
    return flag_edges(own_edges, restricted_keys, areas)
