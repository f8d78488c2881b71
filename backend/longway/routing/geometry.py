from collections.abc import Iterable
from math import cos, pi, radians
from typing import NamedTuple

import numpy as np

from longway.routing.types import Bools, Floats, Ints, Points, Position

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = EARTH_RADIUS_M * pi / 180
POSITION_DECIMALS = 6
MICRODEGREES_PER_DEGREE = 1_000_000


class Bounds(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    @classmethod
    def from_positions(cls, positions: Iterable[Position]) -> "Bounds":
        longitudes, latitudes = zip(*positions, strict=True)
        return cls(min(longitudes), min(latitudes), max(longitudes), max(latitudes))

    def pad(self, margin_m: float) -> "Bounds":
        latitude_margin = margin_m / METRES_PER_DEGREE
        longitude_margin = min(latitude_margin / cos(radians((self.south + self.north) / 2)), 360)
        return Bounds(
            self.west - longitude_margin,
            self.south - latitude_margin,
            self.east + longitude_margin,
            self.north + latitude_margin,
        )

    def contains(self, position: Position) -> bool:
        return self.west <= position[0] <= self.east and self.south <= position[1] <= self.north


class Projection:
    """Equirectangular projection about an origin, accurate to 0.3% within 10 km of it."""

    def __init__(self, origin: Position | Floats) -> None:
        self._origin = (float(origin[0]), float(origin[1]))
        self._scale = (METRES_PER_DEGREE * cos(radians(origin[1])), METRES_PER_DEGREE)

    def project_position(self, position: Position) -> complex:
        (longitude, latitude), (east_scale, north_scale) = self._origin, self._scale
        return complex(
            (position[0] - longitude) * east_scale, (position[1] - latitude) * north_scale
        )

    def project(self, positions: Floats) -> Points:
        metres: Floats = (positions - self._origin) * self._scale
        return metres.view(np.complex128)[..., 0]

    def unproject(self, points: Points) -> Floats:
        positions: Floats = to_columns(points) / self._scale + self._origin
        return positions.round(POSITION_DECIMALS)


def to_columns(points: Points) -> Floats:
    return np.ascontiguousarray(points, dtype=np.complex128).view(np.float64).reshape(-1, 2)


def measure_segments(positions: Floats) -> Floats:
    """Return the length in metres between consecutive [longitude, latitude] rows."""
    deltas = positions[1:] - positions[:-1]
    deltas[:, 0] *= np.cos(np.radians(positions[1:, 1] - deltas[:, 1] / 2))
    lengths: Floats = np.abs(deltas.view(np.complex128)[:, 0]) * METRES_PER_DEGREE
    return lengths


def accumulate_lengths(lengths_m: Floats) -> Floats:
    """Return 0 and then the running totals."""
    distances_m = np.zeros(len(lengths_m) + 1)
    np.add.accumulate(lengths_m, out=distances_m[1:])
    return distances_m


def count_offsets(counts: Ints | Bools) -> Ints:
    """Return where each of consecutive ranges starts, and then where the last one ends."""
    offsets = np.zeros(len(counts) + 1, dtype=np.intp)
    np.add.accumulate(counts, out=offsets[1:])
    return offsets


def expand_ranges(starts: Ints, counts: Ints) -> Ints:
    """Concatenate arange(start, start + count) for each start and count."""
    offsets = count_offsets(counts)
    indices: Ints = (starts - offsets[:-1]).repeat(counts)
    indices += np.arange(len(indices))
    return indices


def sample_segments(starts: Points, ends: Points, spacing_m: float) -> tuple[Points, Ints, Floats]:
    """Cut each segment into equal pieces no longer than `spacing_m`.

    Returns the midpoint, segment index and length of every piece.
    """
    counts = (np.abs(ends - starts) // spacing_m).astype(np.intp) + 1
    segments = np.arange(len(starts)).repeat(counts)
    pieces = ((ends - starts) / counts)[segments]
    ranks = expand_ranges(np.zeros_like(counts), counts)
    return starts[segments] + pieces * (ranks + 0.5), segments, np.abs(pieces)
