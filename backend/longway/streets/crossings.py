"""Connects crossings to the streets that they cross.

Where mappers drew crossings without a node on the street, the sidewalks form a separate network,
and a route would walk hundreds of metres to get from one to the other.
"""

from dataclasses import replace

import numpy as np
import shapely

from longway.routing.edges import Edges, WayFlag, WayType
from longway.routing.types import Bools, Ints
from longway.streets.staging import compute_node_keys
from longway.streets.tiles import TileKey, is_in_tile

UNCONNECTABLE_FLAGS = WayFlag.BRIDGE | WayFlag.TUNNEL | WayFlag.CLOSED


def list_segment_ends(ways: Edges, is_listed: Bools, key: TileKey) -> Ints:
    """Return a row of two point indices for each segment that starts in the tile."""
    starts, owners = ways.list_segments()
    is_listed = is_listed & (ways.flags & UNCONNECTABLE_FLAGS == 0)
    starts = starts[is_listed[owners] & is_in_tile(ways.microdegrees[starts], key)]
    return np.column_stack([starts, starts + 1])


def connect_crossings(ways: Edges, key: TileKey) -> Edges:
    """Insert a common node into both ways, where no other tile has a part of either segment."""
    crossings = list_segment_ends(ways, ways.way_types == WayType.CROSSING, key)
    streets = list_segment_ends(ways, ways.way_types >= WayType.RESIDENTIAL, key)
    crossing_lines = np.asarray(shapely.linestrings(ways.microdegrees[crossings]))
    street_lines = np.asarray(shapely.linestrings(ways.microdegrees[streets]))
    pairs = shapely.STRtree(street_lines).query(crossing_lines, "intersects")
    crossing_keys, street_keys = (
        ways.node_keys[crossings[pairs[0]]],
        ways.node_keys[streets[pairs[1]]],
    )
    is_connected = (crossing_keys[:, :, None] == street_keys[:, None, :]).any(axis=(1, 2))
    crossing_indices, street_indices = pairs[:, ~is_connected]
    intersections = shapely.intersection(
        crossing_lines[crossing_indices], street_lines[street_indices]
    )
    added = shapely.get_coordinates(shapely.centroid(intersections)).round().astype(np.int64)
    is_own = is_in_tile(added, key)

    starts = np.concatenate(
        [crossings[crossing_indices[is_own], 0], streets[street_indices[is_own], 0]]
    )
    added = np.concatenate([added[is_own], added[is_own]])
    order = np.lexsort((np.abs(added - ways.microdegrees[starts]).sum(axis=1), starts))
    starts, added = starts[order], added[order]
    # The new nodes have no id.
    added_keys = compute_node_keys(np.insert(added, 0, 0, axis=1))
    return replace(
        ways,
        node_keys=np.insert(ways.node_keys, starts + 1, added_keys),
        microdegrees=np.insert(ways.microdegrees, starts + 1, added, axis=0),
        offsets=ways.offsets + starts.searchsorted(ways.offsets),
    )
