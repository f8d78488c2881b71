"""Sorts ways and green areas by tile on disk, so that an import holds one tile in memory."""

import sqlite3
from array import array
from itertools import chain
from pathlib import Path

import numpy as np
import shapely

from longway.routing.edges import UNNAMED, Edges, WayFlag, index_names
from longway.routing.geometry import MICRODEGREES_PER_DEGREE, Bounds, count_offsets
from longway.routing.types import Ints
from longway.streets.osm_reader import GreenArea, Node, Way
from longway.streets.tiles import TileKey, TileRange, get_tile_bounds

# A tile also receives what lies this close to it: a sidewalk's street may be in the next tile.
HALO_M = 50.0
# Odd 64-bit constants that spread the bits of a node key.
KEY_MULTIPLIERS = np.array([0x1E3779B97F4A7C15, 0x3F58476D1CE4E5B9, 0x14D049BB133111EB])


def compute_node_keys(identities: Ints) -> Ints:
    """Hash rows of node id, x and y. Files may reuse an id, and a bridge may share a position."""
    keys: Ints = identities @ KEY_MULTIPLIERS
    keys ^= keys >> 31
    keys *= KEY_MULTIPLIERS[0]
    return keys


class StagingStore:
    def __init__(self, scratch_directory: Path) -> None:
        self._connection = sqlite3.connect(scratch_directory / "staging.sqlite3")
        self._connection.executescript(
            """
            PRAGMA journal_mode = OFF;
            PRAGMA synchronous = OFF;
            CREATE TABLE way (x, y, way_type, flags, name, nodes);
            CREATE TABLE green_area (x, y, flag, geometry);
            """
        )

    def close(self) -> None:
        self._connection.close()

    def add_way(self, way: Way) -> None:
        _, xs, ys, _ = zip(*way.nodes, strict=True)
        limits = (min(xs), min(ys), max(xs), max(ys))
        bounds = Bounds(*(limit / MICRODEGREES_PER_DEGREE for limit in limits))
        values = (int(way.way_type), way.flags, way.name, array("q", chain(*way.nodes)).tobytes())
        self._connection.executemany(
            "INSERT INTO way VALUES (?, ?, ?, ?, ?, ?)",
            (key + values for key in TileRange.from_bounds(bounds.pad(HALO_M)).iterate_keys()),
        )

    def add_green_area(self, area: GreenArea) -> None:
        geometry = shapely.make_valid(area.geometry, method="structure", keep_collapsed=False)
        if geometry.is_empty:
            return
        for key in TileRange.from_bounds(Bounds(*geometry.bounds)).iterate_keys():
            part = geometry.intersection(shapely.box(*get_tile_bounds(key).pad(HALO_M)))
            if part.area > 0:
                self._connection.execute(
                    "INSERT INTO green_area VALUES (?, ?, ?, ?)", (*key, int(area.flag), part.wkb)
                )

    def index_tiles(self) -> list[TileKey]:
        """Finish staging, and return the tiles that received a way."""
        self._connection.execute("CREATE INDEX way_tile ON way (x, y)")
        self._connection.execute("CREATE INDEX green_area_tile ON green_area (x, y)")
        return self._connection.execute("SELECT DISTINCT x, y FROM way ORDER BY x, y").fetchall()

    def load_ways(self, key: TileKey) -> tuple[Edges, Ints]:
        """Return a tile's ways as one edge each, and the keys of their time-restricted nodes."""
        rows = self._connection.execute(
            "SELECT way_type, flags, name, nodes FROM way WHERE x = ? AND y = ?", key
        )
        way_types, flags, names, blobs = zip(*rows, strict=True)
        nodes = np.frombuffer(b"".join(blobs), dtype=np.int64).reshape(-1, len(Node._fields))
        node_keys = compute_node_keys(nodes[:, :3])
        name_table = {"": UNNAMED}
        ways = Edges(
            node_keys=node_keys,
            microdegrees=nodes[:, 1:3].copy(),
            offsets=count_offsets(np.array([len(blob) for blob in blobs])) // nodes[0].nbytes,
            way_types=np.array(way_types, dtype=np.uint8),
            flags=np.array(flags, dtype=np.uint8),
            name_indices=index_names(names, name_table),
            names=list(name_table),
        )
        return ways, node_keys[nodes[:, 3] != 0]

    def load_green_areas(self, key: TileKey) -> list[GreenArea]:
        rows = self._connection.execute(
            "SELECT flag, geometry FROM green_area WHERE x = ? AND y = ?", key
        )
        return [GreenArea(WayFlag(flag), shapely.from_wkb(geometry)) for flag, geometry in rows]
