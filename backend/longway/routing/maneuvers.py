"""What a walker must do at a decision."""

from math import remainder

from longway.routing.decisions import Decision, Itinerary
from longway.routing.junctions import NO_ARC
from longway.routing.labels import CROSSING_LABEL
from longway.routing.phrases import CROSS_STREET, phrase_stairs, phrase_turn, phrase_two_turns
from longway.routing.types import Maneuver

MAX_STRAIGHT_DEG = 25.0
MAX_SLIGHT_DEG = 44.0
MAX_TURN_DEG = 135.0
MAX_SHARP_DEG = 170.0
MAX_FORK_BRANCH_DEG = 60.0
# Two turns are both told if the walk between them leads this far to the side.
MIN_SIDESTEP_M = 10.0

# A manoeuvre, and the words that begin its instruction.
Action = tuple[Maneuver, str]


def classify_turn(angle_deg: float) -> Maneuver:
    size_deg = abs(angle_deg)
    if size_deg <= MAX_STRAIGHT_DEG:
        return "straight"
    if size_deg <= MAX_SLIGHT_DEG:
        return "slight_left" if angle_deg > 0 else "slight_right"
    if size_deg <= MAX_TURN_DEG:
        return "left" if angle_deg > 0 else "right"
    if size_deg <= MAX_SHARP_DEG:
        return "sharp_left" if angle_deg > 0 else "sharp_right"
    return "u_turn"


def classify_fork(itinerary: Itinerary, index: int) -> Maneuver | None:
    """Return the side to keep to at the start of arc `index`, if another branch leads ahead."""
    graph = itinerary.graph
    arrival, taken = itinerary.track.arcs[index - 1 : index + 1].tolist()
    rival = graph.continuations.likeliest.item(arrival)
    if rival == taken:
        rival = graph.continuations.second.item(arrival)
    # Branches of one name are a street and its own sidewalk or second carriageway.
    if rival == NO_ARC or 0 < itinerary.labels[index] == graph.labels.item(rival >> 1):
        return None
    ahead_deg = graph.headings_deg.item(arrival ^ 1) + 180
    rival_deg = remainder(graph.headings_deg.item(rival) - ahead_deg, 360)
    taken_deg = remainder(graph.headings_deg.item(taken) - ahead_deg, 360)
    if max(abs(rival_deg), abs(taken_deg)) > MAX_FORK_BRANCH_DEG:
        return None
    return "keep_left" if taken_deg > rival_deg else "keep_right"


def choose_sidestep_action(itinerary: Itinerary, decision: Decision) -> Action | None:
    """Tell a step to the side that the decision's whole turn would hide or contradict."""
    is_straight = abs(decision.turn_deg) <= MAX_STRAIGHT_DEG
    is_reversal = abs(decision.turn_deg) > MAX_TURN_DEG
    is_opposite = decision.turn_deg * decision.first_turn_deg < 0
    if not is_reversal and CROSSING_LABEL in itinerary.labels[decision.first : decision.last]:
        return ("straight", CROSS_STREET) if is_straight else None
    first, second = classify_turn(decision.first_turn_deg), classify_turn(decision.last_turn_deg)
    if (is_straight or is_reversal or is_opposite) and first != "straight" != second:
        return first, phrase_two_turns(first, second)
    return None


def choose_action(itinerary: Itinerary, decision: Decision) -> Action | None:
    """Return what to do at a decision, or None to just keep walking."""
    first, last = decision.first, decision.last
    turn = classify_turn(decision.turn_deg)
    if itinerary.is_steps[last]:
        return "stairs", phrase_stairs(turn, "straight")
    if first == last:
        if decision.is_choice and abs(decision.turn_deg) <= MAX_SLIGHT_DEG:
            turn = classify_fork(itinerary, first) or turn
    elif True in itinerary.is_steps[first:last]:
        before, after = (
            classify_turn(decision.first_turn_deg),
            classify_turn(decision.last_turn_deg),
        )
        return "stairs", phrase_stairs(before, after)
    elif decision.sidestep_m > MIN_SIDESTEP_M and (
        action := choose_sidestep_action(itinerary, decision)
    ):
        return action
    return None if turn == "straight" else (turn, phrase_turn(turn))
