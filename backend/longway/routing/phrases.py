"""The words of instructions. They hold no distances, because the phone chooses the units."""

from functools import cache

from longway.routing.labels import FOOTBRIDGE_LABEL, UNDERPASS_LABEL, get_label_text
from longway.routing.types import Maneuver

COMPASS_POINTS = (
    "east", "north-east", "north", "north-west", "west", "south-west", "south", "south-east",
)  # fmt: skip
TURNS: dict[Maneuver, str] = {
    "straight": "continue",
    "slight_left": "bear left",
    "left": "turn left",
    "sharp_left": "turn sharp left",
    "slight_right": "bear right",
    "right": "turn right",
    "sharp_right": "turn sharp right",
    "keep_left": "keep left",
    "keep_right": "keep right",
    "u_turn": "turn back",
}
CROSS_STREET = "Cross the street and continue"
ARRIVAL = "Arrive at your destination"
LANDMARK_LABELS = (FOOTBRIDGE_LABEL, UNDERPASS_LABEL)


def phrase_departure(heading_deg: float, way: str) -> str:
    """`heading_deg` is anticlockwise from east."""
    return f"Head {COMPASS_POINTS[round(heading_deg / 45) % len(COMPASS_POINTS)]} on {way}"


@cache
def phrase_turn(turn: Maneuver) -> str:
    return TURNS[turn].capitalize()


@cache
def phrase_two_turns(first: Maneuver, second: Maneuver) -> str:
    again = " again" if first == second else ""
    return f"{phrase_turn(first)}, then {TURNS[second].removeprefix('turn ')}{again}"


@cache
def phrase_stairs(before: Maneuver, after: Maneuver) -> str:
    action = (
        "Take the steps" if before == "straight" else f"{phrase_turn(before)} and take the steps"
    )
    return action if after == "straight" else f"{action}, then {TURNS[after]}"


def phrase_instruction(action: str, label: int, is_same_street: bool, names: list[str]) -> str:
    """Complete `action` with the way that it leads to."""
    way = get_label_text(label, names)
    if action.endswith("steps"):
        if label > 0:
            return f"{action} {'along' if is_same_street else 'to'} {way}"
        return f"{action} to {way}" if label in LANDMARK_LABELS else action
    if is_same_street:
        return f"{action} on {way}" if action == CROSS_STREET else f"{action} to stay on {way}"
    return f"{action} {'into' if label == UNDERPASS_LABEL else 'onto'} {way}"
