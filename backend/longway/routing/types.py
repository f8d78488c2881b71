from typing import Literal, NamedTuple, TypedDict

import numpy as np
from numpy.typing import NDArray

Bools = NDArray[np.bool_]
Floats = NDArray[np.floating]
Ints = NDArray[np.integer]
# Planar metres as complex numbers: east is the real part and north the imaginary part.
Points = NDArray[np.complexfloating]
# Longitude and latitude. A single one is a tuple, because NumPy is slow on two numbers.
Position = tuple[float, float]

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


class RouteRequest(NamedTuple):
    start: Position
    end: Position
    via: Position | None = None
    # One position per row.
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
