from dataclasses import dataclass
from typing import Literal, TypedDict

import numpy as np
from numpy.typing import NDArray

Bools = NDArray[np.bool_]
Floats = NDArray[np.floating]
Ints = NDArray[np.integer]
# Planar metres as complex numbers: east is the real part and north the imaginary part.
Points = NDArray[np.complexfloating]

Maneuver = Literal[
    "depart",
    "straight",
    "slight_left",
    "left",
    "sharp_left",
    "slight_right",
    "right",
    "sharp_right",
    "keep_left",
    "keep_right",
    "u_turn",
    "stairs",
    "arrive",
]


@dataclass(frozen=True)
class RouteRequest:
    """Positions are [longitude, latitude] arrays, and `avoid` has one position per row."""

    start: Floats
    end: Floats
    via: Floats | None = None
    avoid: Floats | None = None


class RouteStep(TypedDict):
    instruction: str
    distanceM: float
    fromIndex: int
    maneuver: Maneuver


class Route(TypedDict):
    geometry: Floats
    distanceM: float
    durationS: int
    steps: list[RouteStep]
