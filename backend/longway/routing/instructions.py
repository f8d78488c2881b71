"""Turn-by-turn steps for a track."""

from cmath import phase
from math import degrees, remainder

from longway.routing.decisions import END_CLEARANCE_M, Decision, Itinerary, measure_turn
from longway.routing.edges import UNNAMED, WayType
from longway.routing.graph import StreetGraph
from longway.routing.junctions import NO_ARC
from longway.routing.phrases import (
    ACTIONS,
    ARRIVAL,
    CROSS_STREET,
    TAKE_STEPS,
    phrase_actions,
    phrase_departure,
)
from longway.routing.tracks import Track
from longway.routing.types import Maneuver, Route, RouteStep

WALKING_SPEED_M_PER_S = 5 / 3.6
MAX_STRAIGHT_DEG = 25.0
MAX_SLIGHT_DEG = 44.0
MAX_TURN_DEG = 135.0
MAX_SHARP_DEG = 170.0
MAX_FORK_BRANCH_DEG = 60.0
# Two turns are both told if the walk between them leads this far to the side.
MIN_SIDESTEP_M = 10.0
DEPARTURE_HEADING_M = 25.0

Directions = tuple[Maneuver, list[str]]


def classify_turn(angle_deg: float) -> Maneuver:
    size_deg, is_left = abs(angle_deg), angle_deg > 0
    if size_deg <= MAX_STRAIGHT_DEG:
        return Maneuver.STRAIGHT
    if size_deg <= MAX_SLIGHT_DEG:
        return Maneuver.SLIGHT_LEFT if is_left else Maneuver.SLIGHT_RIGHT
    if size_deg <= MAX_TURN_DEG:
        return Maneuver.LEFT if is_left else Maneuver.RIGHT
    if size_deg <= MAX_SHARP_DEG:
        return Maneuver.SHARP_LEFT if is_left else Maneuver.SHARP_RIGHT
    return Maneuver.U_TURN


def classify_fork(itinerary: Itinerary, index: int) -> Maneuver | None:
    """Return the side to keep to at the start of arc `index`, if another branch leads ahead."""
    graph, arcs = itinerary.graph, itinerary.track.arcs
    arrival, taken = arcs.item(index - 1), arcs.item(index)
    rival = graph.continuations.likeliest.item(arrival)
    if rival == taken:
        rival = graph.continuations.second.item(arrival)
    if rival == NO_ARC:
        return None
    name_index = itinerary.name_indices[index]
    if name_index != UNNAMED and name_index == graph.name_indices.item(rival >> 1):
        # The branches are a street and its own sidewalk or second carriageway.
        return None
    ahead_deg = graph.headings_deg.item(arrival ^ 1) + 180
    rival_deg = remainder(graph.headings_deg.item(rival) - ahead_deg, 360)
    taken_deg = remainder(graph.headings_deg.item(taken) - ahead_deg, 360)
    if max(abs(rival_deg), abs(taken_deg)) > MAX_FORK_BRANCH_DEG:
        return None
    return Maneuver.KEEP_LEFT if taken_deg > rival_deg else Maneuver.KEEP_RIGHT


def direct_walker(itinerary: Itinerary, decision: Decision) -> Directions | None:
    """Return the manoeuvre and the actions at a decision, or None to just keep walking."""
    way_types = itinerary.way_types[decision.first : decision.last + 1]
    angle_deg = measure_turn(decision.approach, decision.departure)
    turn = classify_turn(angle_deg)
    first_turn = classify_turn(measure_turn(decision.approach, decision.shift))
    second_turn = classify_turn(measure_turn(decision.shift, decision.departure))

    if WayType.STEPS in way_types:
        if way_types[-1] == WayType.STEPS:
            first_turn, second_turn = turn, Maneuver.STRAIGHT
        before = [] if first_turn is Maneuver.STRAIGHT else [ACTIONS[first_turn]]
        after = [] if second_turn is Maneuver.STRAIGHT else [ACTIONS[second_turn]]
        return Maneuver.STAIRS, [*before, TAKE_STEPS, *after]

    sidestep_m = abs((decision.shift * decision.approach.conjugate()).imag)
    is_sidestep = sidestep_m > MIN_SIDESTEP_M * abs(decision.approach)
    if is_sidestep and (turn is Maneuver.STRAIGHT or abs(angle_deg) > MAX_TURN_DEG):
        if WayType.CROSSING in way_types and turn is Maneuver.STRAIGHT:
            return turn, [CROSS_STREET, ACTIONS[turn]]
        if Maneuver.STRAIGHT not in (first_turn, second_turn):
            return first_turn, [ACTIONS[first_turn], ACTIONS[second_turn]]

    is_single_choice = decision.first == decision.last and not decision.is_name_change
    if is_single_choice and abs(angle_deg) <= MAX_SLIGHT_DEG:
        turn = classify_fork(itinerary, decision.first) or turn
    return None if turn is Maneuver.STRAIGHT else (turn, [ACTIONS[turn]])


def list_instructions(itinerary: Itinerary) -> list[tuple[int, Maneuver, str]]:
    """Return the arc index, manoeuvre and text of each step before the arrival."""
    names, stations_m = itinerary.graph.names, itinerary.stations_m
    decisions = [(item, direct_walker(itinerary, item)) for item in itinerary.decisions]
    # A way is named by looking ahead as far as the next turn.
    end_m = itinerary.length_m
    way_ends_m = [end_m]
    for decision, directions in reversed(decisions):
        end_m = stations_m[decision.first] if directions else end_m
        way_ends_m.append(end_m)
    way_ends_m.reverse()

    current_name, way_type = itinerary.find_way(0, way_ends_m[0])
    ahead_m = min(way_ends_m[0], END_CLEARANCE_M + DEPARTURE_HEADING_M)
    start, ahead = itinerary.locate([0.0, ahead_m]).tolist()
    departure = phrase_departure(degrees(phase(ahead - start)), names[current_name], way_type)
    instructions = [(0, Maneuver.DEPART, departure)]

    for (decision, directions), end_m in zip(decisions, way_ends_m[1:], strict=True):
        name_index, way_type = itinerary.find_way(decision.last, end_m)
        is_same_name = name_index == current_name
        if decision.is_name_change and is_same_name:
            continue
        if directions is None and (is_same_name or name_index == UNNAMED):
            continue
        maneuver, actions = directions or (Maneuver.STRAIGHT, ["continue"])
        text = phrase_actions(actions, names[name_index], way_type, is_same_name)
        instructions.append((decision.first, maneuver, text))
        current_name = name_index
    return instructions


def describe_route(graph: StreetGraph, track: Track) -> Route:
    itinerary = Itinerary(graph, track)
    instructions = list_instructions(itinerary)
    instructions.append((len(track.arcs), Maneuver.ARRIVE, ARRIVAL))
    stations_dm = [round(itinerary.stations_m[arc] * 10) for arc, _, _ in instructions]
    steps: list[RouteStep] = [
        {
            "instruction": text,
            "distanceM": (end_dm - start_dm) / 10,
            "fromIndex": track.arc_offsets.item(arc),
            "maneuver": maneuver,
        }
        for (arc, maneuver, text), start_dm, end_dm in zip(
            instructions, stations_dm, [*stations_dm[1:], stations_dm[-1]], strict=True
        )
    ]
    return {
        "geometry": track.positions,
        "distanceM": stations_dm[-1] / 10,
        "durationS": round(itinerary.length_m / WALKING_SPEED_M_PER_S),
        "steps": steps,
    }
