"""Routes with turn-by-turn steps."""

from itertools import pairwise

from longway.routing.decisions import Decision, Itinerary
from longway.routing.graph import StreetGraph
from longway.routing.labels import get_label_text
from longway.routing.maneuvers import Action, choose_action
from longway.routing.phrases import ARRIVAL, phrase_departure, phrase_instruction, phrase_turn
from longway.routing.tracks import Track
from longway.routing.types import Maneuver, Route, RouteStep

WALKING_SPEED_M_PER_S = 5 / 3.6
CONTINUE: Action = ("straight", phrase_turn("straight"))


def list_instructions(
    itinerary: Itinerary, decisions: list[Decision]
) -> list[tuple[int, Maneuver, str]]:
    """Return the arc index, manoeuvre and text of each step of one route."""
    names, stations_m = itinerary.graph.names, itinerary.stations_m
    departure, *inner_decisions, arrival = decisions
    # Working backwards, because a way is named by looking ahead as far as the next action.
    end_m = stations_m[arrival.first]
    candidates = []
    for decision in reversed(inner_decisions):
        action = choose_action(itinerary, decision)
        candidates.append((decision, action, itinerary.find_label(decision.last, end_m)))
        if action:
            end_m = stations_m[decision.first]

    current_label = itinerary.find_label(departure.first, end_m)
    text = phrase_departure(departure.heading_deg, get_label_text(current_label, names))
    instructions: list[tuple[int, Maneuver, str]] = [(departure.first, "depart", text)]
    for decision, action, label in reversed(candidates):
        is_same_street = 0 < label == current_label
        is_new_street = 0 < label != current_label
        if is_new_street or (action and decision.is_choice):
            maneuver, words = action or CONTINUE
            text = phrase_instruction(words, label, is_same_street, names)
            instructions.append((decision.first, maneuver, text))
            current_label = label
    return [*instructions, (arrival.first, "arrive", ARRIVAL)]


def describe_route(itinerary: Itinerary, decisions: list[Decision]) -> Route:
    track, stations_m = itinerary.track, itinerary.stations_m
    departure, arrival = decisions[0].first, decisions[-1].first
    first_point, last_point = track.arc_offsets.item(departure), track.arc_offsets.item(arrival)
    instructions = list_instructions(itinerary, decisions)
    # Rounding the stations, and not the steps, keeps the steps' sum equal to the whole.
    stations_dm = [
        round((stations_m[arc] - stations_m[departure]) * 10) for arc, _, _ in instructions
    ]
    steps: list[RouteStep] = [
        {
            "instruction": text,
            "distanceM": (end_dm - start_dm) / 10,
            "fromIndex": track.arc_offsets.item(arc) - first_point,
            "maneuver": maneuver,
        }
        for (arc, maneuver, text), (start_dm, end_dm) in zip(
            instructions, pairwise([*stations_dm, stations_dm[-1]]), strict=True
        )
    ]
    geometry = track.positions[first_point : last_point + 1]
    if len(geometry) == 1:
        # A route of length 0 is still a line.
        geometry, steps[-1]["fromIndex"] = geometry.repeat(2, axis=0), 1
    distance_m = stations_dm[-1] / 10
    return {
        "geometry": geometry,
        "distanceM": distance_m,
        "durationS": round(distance_m / WALKING_SPEED_M_PER_S),
        "steps": steps,
    }


def describe_routes(graph: StreetGraph, track: Track) -> list[Route]:
    itinerary = Itinerary(graph, track)
    return [describe_route(itinerary, decisions) for decisions in itinerary.list_decisions()]
