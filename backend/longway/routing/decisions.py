"""Where along a track a walker may need an instruction.

Sidewalks, crossings and staggered junctions put several turns within a few metres. A walker sees
them as one place, so they form one decision, judged by the direction before and after it.
"""

from bisect import bisect_left
from itertools import islice
from typing import NamedTuple

import numpy as np

from longway.routing.edges import WayType
from longway.routing.graph import StreetGraph
from longway.routing.labels import CROSSING_LABEL
from longway.routing.tracks import Track

MAX_GAP_M = 18.0
MAX_CROSSING_GAP_M = 40.0
MAX_SPAN_M = 55.0
# A turn this close to either end of the route is within the error of a GPS fix.
END_CLEARANCE_M = 8.0
NAME_CHANGE_CLEARANCE_M = 40.0
# A direction is measured between these distances from a decision, which skips kerbs and jogs.
HEADING_NEAR_M = 5.0
HEADING_FAR_M = 22.0
HEADING_FRACTIONS = np.array([[1.0], [HEADING_NEAR_M / HEADING_FAR_M], [0.0]])
# A way is called after what most of this distance consists of.
NAMING_DISTANCE_M = 60.0
STEPS = WayType.STEPS.value


class Decision(NamedTuple):
    """A departure, an arrival, a group of choices or a change of name.

    `first` and `last` index the arcs that begin at its first and last junction. Angles are in
    degrees, positive to the left: the whole turn, and its parts at the first and last junction.
    """

    first: int
    last: int
    is_choice: bool
    turn_deg: float
    first_turn_deg: float
    last_turn_deg: float
    # How far the last junction lies to the side of the approach.
    sidestep_m: float
    # The direction afterwards, anticlockwise from east.
    heading_deg: float


class Itinerary:
    """The arcs of a track as lists, which Python reads faster than arrays."""

    def __init__(self, graph: StreetGraph, track: Track) -> None:
        self.graph = graph
        self.track = track
        edges = track.arcs >> 1
        labels = graph.labels[edges]
        is_steps = graph.way_types[edges] == STEPS
        is_choice = graph.continuations.obvious[track.arcs[:-1]] != track.arcs[1:]
        is_choice |= is_steps[1:] > is_steps[:-1]
        is_renamed = (labels[1:] != labels[:-1]) & (labels[1:] > 0)
        self.labels: list[int] = labels.tolist()
        self.is_steps: list[bool] = is_steps.tolist()
        self.stations_m: list[float] = track.distances_m[track.arc_offsets].tolist()
        self._is_choice: list[bool] = [False, *is_choice.tolist()]
        self._events: list[int] = ((is_choice | is_renamed).nonzero()[0] + 1).tolist()

    def list_decisions(self) -> list[list[Decision]]:
        """Return the decisions of each route, from its departure to its arrival."""
        groups = [self._group_events(*route) for route in self.track.routes]
        firsts, lasts, choices = zip(*(group for route in groups for group in route), strict=True)
        decisions = map(Decision, firsts, lasts, choices, *self._measure_turns(firsts, lasts))
        return [list(islice(decisions, len(route))) for route in groups]

    def find_label(self, first: int, end_m: float) -> int:
        """Return the label of the way that begins at arc `first`, looking up to `end_m`."""
        stations_m = self.stations_m
        best_label, best_length_m = self.labels[first], 0.0
        end_m = min(end_m, stations_m[first] + NAMING_DISTANCE_M)
        if stations_m[first + 1] >= end_m:
            return best_label
        lengths_m: dict[int, float] = {}
        while (start_m := stations_m[first]) < end_m:
            label = self.labels[first]
            first += 1
            length_m = lengths_m.get(label, 0.0) + min(stations_m[first], end_m) - start_m
            lengths_m[label] = length_m
            if length_m > best_length_m and label != CROSSING_LABEL:
                best_label, best_length_m = label, length_m
        return best_label

    def _group_events(self, departure: int, arrival: int) -> list[tuple[int, int, bool]]:
        """Return `first`, `last` and `is_choice` of each decision of one route."""
        stations_m, events = self.stations_m, self._events
        start_m = stations_m[departure] + END_CLEARANCE_M
        end_m = stations_m[arrival] - END_CLEARANCE_M
        groups = [(departure, departure, False)]
        for arc in events[bisect_left(events, departure) : bisect_left(events, arrival)]:
            station_m = stations_m[arc]
            if not start_m < station_m < end_m:
                continue
            first, last, is_after_choice = groups[-1]
            gap_m = station_m - stations_m[last]
            if not self._is_choice[arc]:
                if gap_m >= NAME_CHANGE_CLEARANCE_M <= end_m - station_m:
                    groups.append((arc, arc, False))
            elif (
                is_after_choice and gap_m <= MAX_CROSSING_GAP_M and self._is_near(first, last, arc)
            ):
                groups[-1] = (first, arc, True)
            elif not is_after_choice and first != departure and gap_m < NAME_CHANGE_CLEARANCE_M:
                groups[-1] = (arc, arc, True)
            else:
                groups.append((arc, arc, True))
        return [*groups, (arrival, arrival, False)]

    def _is_near(self, first: int, last: int, arc: int) -> bool:
        gap_m = self.stations_m[arc] - self.stations_m[last]
        span_m = self.stations_m[arc] - self.stations_m[first]
        is_close = gap_m <= MAX_GAP_M or CROSSING_LABEL in self.labels[last:arc]
        return gap_m < HEADING_NEAR_M or (is_close and span_m <= MAX_SPAN_M)

    def _measure_turns(self, firsts: tuple[int, ...], lasts: tuple[int, ...]) -> list[list[float]]:
        """Return the columns of `Decision` from `turn_deg` on."""
        track = self.track
        firsts_m, lasts_m = track.distances_m[track.arc_offsets.take((firsts, lasts))]
        reaches_m = np.zeros(len(firsts) + 1)
        np.minimum(firsts_m[1:] - lasts_m[:-1], HEADING_FAR_M, out=reaches_m[1:-1])
        stations_m = np.concatenate(
            [
                firsts_m - reaches_m[:-1] * HEADING_FRACTIONS,
                lasts_m + reaches_m[1:] * HEADING_FRACTIONS[::-1],
            ]
        )
        points = np.interp(stations_m.T, track.distances_m, track.points).T
        approach, shift, departure = points[1::2] - points[0::2]
        backward = approach.conj()
        turns = np.array(
            [departure * backward, shift * backward, departure * shift.conj(), departure]
        )
        turn_deg, first_turn_deg, last_turn_deg, heading_deg = np.angle(turns, deg=True).tolist()
        sidesteps_m = np.abs(turns[1].imag) / np.maximum(np.abs(approach), 1.0)
        return [turn_deg, first_turn_deg, last_turn_deg, sidesteps_m.tolist(), heading_deg]
