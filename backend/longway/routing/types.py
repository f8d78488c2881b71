from dataclasses import dataclass
from enum import StrEnum
from typing import TypedDict

import numpy as np
from numpy.typing import NDArray

Bools = NDArray[np.bool_]
Floats = NDArray[np.floating]
Ints = NDArray[np.integer]
# Planar metres as complex numbers: east is the real part and north the imaginary part.
Points = NDArray[np.complexfloating]


class Maneuver(StrEnum):
    DEPART = "depart"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    LEFT = "left"
    SHARP_LEFT = "sharp_left"
    SLIGHT_RIGHT = "slight_right"
    RIGHT = "right"
    SHARP_RIGHT = "sharp_right"
    KEEP_LEFT = "keep_left"
    KEEP_RIGHT = "keep_right"
    U_TURN = "u_turn"
    STAIRS = "stairs"
    ARRIVE = "arrive"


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
