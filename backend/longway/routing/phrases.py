"""The words of instructions. They hold no distances, because the phone chooses the units."""

from longway.routing.edges import WayType
from longway.routing.types import Maneuver

COMPASS_POINTS = (
    "east", "north-east", "north", "north-west", "west", "south-west", "south", "south-east",
)  # fmt: skip
UNNAMED_WAYS: dict[int, str] = {
    WayType.PATH: "the path",
    WayType.SIDEWALK: "the pavement",
    WayType.CROSSING: "the crossing",
    WayType.STEPS: "the steps",
    WayType.PEDESTRIAN: "the walkway",
    WayType.TRACK: "the track",
    WayType.SERVICE: "the service road",
    WayType.MINOR_SERVICE: "the service road",
    WayType.RESIDENTIAL: "the street",
    WayType.TERTIARY: "the road",
    WayType.SECONDARY: "the main road",
    WayType.PRIMARY: "the main road",
}
ACTIONS = {
    Maneuver.STRAIGHT: "continue straight",
    Maneuver.SLIGHT_LEFT: "bear left",
    Maneuver.LEFT: "turn left",
    Maneuver.SHARP_LEFT: "turn sharp left",
    Maneuver.SLIGHT_RIGHT: "bear right",
    Maneuver.RIGHT: "turn right",
    Maneuver.SHARP_RIGHT: "turn sharp right",
    Maneuver.KEEP_LEFT: "keep left",
    Maneuver.KEEP_RIGHT: "keep right",
    Maneuver.U_TURN: "turn back",
}
TAKE_STEPS = "take the steps"
CROSS_STREET = "cross the street"
ARRIVAL = "Arrive at your destination"


def phrase_departure(heading_deg: float, name: str, way_type: int) -> str:
    """`heading_deg` is anticlockwise from east."""
    compass_point = COMPASS_POINTS[round(heading_deg / 45) % len(COMPASS_POINTS)]
    return f"Head {compass_point} on {name or UNNAMED_WAYS[way_type]}"


def phrase_actions(actions: list[str], name: str, way_type: int, is_same_name: bool) -> str:
    """Join `actions` to one sentence that ends with the way they lead to."""
    sentence = ", then ".join(actions)
    if name:
        sentence += f" to stay on {name}" if is_same_name else f" onto {name}"
    elif actions[-1] != TAKE_STEPS:
        sentence += f" onto {UNNAMED_WAYS[way_type]}"
    return sentence[0].upper() + sentence[1:]
