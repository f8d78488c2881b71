"""The tile grid, and the stored form of a tile's edges."""

from collections.abc import Iterator
from io import BytesIO
from itertools import product
from math import floor
from typing import NamedTuple

import numpy as np

from longway.routing.edges import Edges
from longway.routing.geometry import MICRODEGREES_PER_DEGREE, Bounds
from longway.routing.types import Bools, Ints

TILE_SIZE_MICRODEGREES = 20_000
TILE_SIZE_DEG = TILE_SIZE_MICRODEGREES / MICRODEGREES_PER_DEGREE

TileKey = tuple[int, int]


class TileRange(NamedTuple):
    """A rectangle of tiles, with its limits included."""

    min_x: int
    min_y: int
    max_x: int
    max_y: int

    @classmethod
    def from_bounds(cls, bounds: Bounds) -> "TileRange":
        return cls(*[floor(limit / TILE_SIZE_DEG) for limit in bounds])

    def pad(self, margin: int) -> "TileRange":
        return TileRange(
            self.min_x - margin, self.min_y - margin, self.max_x + margin, self.max_y + margin
        )

    def contains(self, other: "TileRange") -> bool:
        return (
            self.min_x <= other.min_x <= other.max_x <= self.max_x
            and self.min_y <= other.min_y <= other.max_y <= self.max_y
        )

    def overlaps(self, other: "TileRange") -> bool:
        return (
            self.min_x <= other.max_x
            and other.min_x <= self.max_x
            and self.min_y <= other.max_y
            and other.min_y <= self.max_y
        )

    def union(self, other: "TileRange") -> "TileRange":
        return TileRange(*map(min, self[:2], other[:2]), *map(max, self[2:], other[2:]))

    def iterate_keys(self) -> Iterator[TileKey]:
        return product(range(self.min_x, self.max_x + 1), range(self.min_y, self.max_y + 1))


def get_tile_bounds(key: TileKey) -> Bounds:
    west, south = key[0] * TILE_SIZE_DEG, key[1] * TILE_SIZE_DEG
    return Bounds(west, south, west + TILE_SIZE_DEG, south + TILE_SIZE_DEG)


def is_in_tile(microdegrees: Ints, key: TileKey) -> Bools:
    return np.asarray((microdegrees // TILE_SIZE_MICRODEGREES == key).all(axis=1))


def encode_edges(edges: Edges) -> bytes:
    buffer = BytesIO()
    for array in (
        edges.node_keys.astype("<i8"),
        edges.microdegrees.astype("<i4"),
        edges.offsets.astype("<i4"),
        edges.way_types.astype("u1"),
        edges.flags.astype("u1"),
        edges.name_indices.astype("<i4"),
    ):
        np.save(buffer, array)
    return buffer.getvalue()


def decode_edges(data: bytes, names: list[str]) -> Edges:
    buffer = BytesIO(data)
    return Edges(
        node_keys=np.load(buffer),
        microdegrees=np.load(buffer),
        offsets=np.load(buffer),
        way_types=np.load(buffer),
        flags=np.load(buffer),
        name_indices=np.load(buffer),
        names=names,
    )
