"""Where along a track a walker may need an instruction.

Sidewalks, crossings and staggered junctions put several turns within a few metres. A walker sees
them as one place, so they form one decision, judged by the direction before and after it.
"""

from bisect import bisect_left
from cmath import phase
from dataclasses import dataclass
from math import degrees

import numpy as np

from longway.routing.edges import UNNAMED, WayType
from longway.routing.graph import StreetGraph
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
# A way is named after what most of this distance consists of.
NAMING_DISTANCE_M = 60.0


@dataclass(slots=True)
class Decision:
    """`first` and `last` index the arcs that begin at its first and last junction."""

    first: int
    last: int
    is_name_change: bool = False
    # Directions as complex numbers, and the vector from the first junction to the last.
    approach: complex = 0j
    departure: complex = 0j
    shift: complex = 0j


def measure_turn(before: complex, after: complex) -> float:
    """Return the angle between two directions in degrees, positive to the left."""
    return degrees(phase(after * before.conjugate()))


class Itinerary:
    """The arcs of a track as lists, which Python reads faster than arrays."""

    def __init__(self, graph: StreetGraph, track: Track) -> None:
        self.graph = graph
        self.track = track
        edges = track.arcs >> 1
        way_types, name_indices = graph.way_types[edges], graph.name_indices[edges]
        self.way_types: list[int] = way_types.tolist()
        self.name_indices: list[int] = name_indices.tolist()
        self.stations_m: list[float] = track.distances_m[track.arc_offsets].tolist()
        self.length_m = self.stations_m[-1]

        is_steps = way_types == WayType.STEPS.value
        is_choice = graph.continuations.obvious[track.arcs[:-1]] != track.arcs[1:]
        is_choice |= is_steps[1:] > is_steps[:-1]
        is_renamed = (name_indices[1:] != name_indices[:-1]) & (name_indices[1:] != UNNAMED)
        self.decisions = self._group_choices(self._list_inner_arcs(is_choice))
        self._add_name_changes(self._list_inner_arcs(is_renamed))
        self._measure_directions()

    def find_way(self, first: int, end_m: float) -> tuple[int, int]:
        """Return the name index and type of the way from arc `first`, looking up to `end_m`."""
        end_m = min(end_m, self.stations_m[first] + NAMING_DISTANCE_M)
        best_way, best_length_m = (self.name_indices[first], self.way_types[first]), 0.0
        lengths_m: dict[int, float] = {}
        for index in range(first, bisect_left(self.stations_m, end_m, first)):
            name_index, way_type = self.name_indices[index], self.way_types[index]
            if way_type == WayType.CROSSING:
                continue
            length_m = min(self.stations_m[index + 1], end_m) - self.stations_m[index]
            # Unnamed ways compete by type, under keys that no name index has.
            key = name_index or -1 - way_type
            lengths_m[key] = length_m = lengths_m.get(key, 0.0) + length_m
            if length_m > best_length_m:
                best_way, best_length_m = (name_index, way_type), length_m
        return best_way

    def _list_inner_arcs(self, is_marked_junction: np.ndarray) -> list[int]:
        last_m = self.length_m - END_CLEARANCE_M
        arcs = (is_marked_junction.nonzero()[0] + 1).tolist()
        return [arc for arc in arcs if END_CLEARANCE_M < self.stations_m[arc] < last_m]

    def _group_choices(self, arcs: list[int]) -> list[Decision]:
        decisions: list[Decision] = []
        for arc in arcs:
            if decisions and self._is_same_place(decisions[-1], arc):
                decisions[-1].last = arc
            else:
                decisions.append(Decision(arc, arc))
        return decisions

    def _is_same_place(self, decision: Decision, arc: int) -> bool:
        gap_m = self.stations_m[arc] - self.stations_m[decision.last]
        if gap_m > MAX_CROSSING_GAP_M:
            return False
        span_m = self.stations_m[arc] - self.stations_m[decision.first]
        is_close = gap_m <= MAX_GAP_M or WayType.CROSSING in self.way_types[decision.last : arc]
        return gap_m < HEADING_NEAR_M or (is_close and span_m <= MAX_SPAN_M)

    def _add_name_changes(self, arcs: list[int]) -> None:
        for arc in arcs:
            index = bisect_left(self.decisions, arc, key=lambda decision: decision.last)
            previous_m, next_m = self._get_free_stretch(index - 1, index)
            station_m = self.stations_m[arc]
            if (
                previous_m + NAME_CHANGE_CLEARANCE_M
                <= station_m
                <= next_m - NAME_CHANGE_CLEARANCE_M
            ):
                self.decisions.insert(index, Decision(arc, arc, is_name_change=True))

    def _get_free_stretch(self, before: int, after: int) -> tuple[float, float]:
        """Return the distances at which decision `before` ends and decision `after` begins."""
        is_last = after == len(self.decisions)
        return (
            self.stations_m[self.decisions[before].last] if before >= 0 else 0.0,
            self.length_m if is_last else self.stations_m[self.decisions[after].first],
        )

    def _measure_directions(self) -> None:
        stations_m: list[float] = []
        for index, decision in enumerate(self.decisions):
            previous_m, next_m = self._get_free_stretch(index - 1, index + 1)
            first_m, last_m = self.stations_m[decision.first], self.stations_m[decision.last]
            back_m = min(first_m - previous_m, HEADING_FAR_M)
            ahead_m = min(next_m - last_m, HEADING_FAR_M)
            near = HEADING_NEAR_M / HEADING_FAR_M
            stations_m += (first_m - back_m, first_m - back_m * near, first_m)
            stations_m += (last_m, last_m + ahead_m * near, last_m + ahead_m)
        rows = self.locate(stations_m).reshape(-1, 6).tolist()
        for decision, row in zip(self.decisions, rows, strict=True):
            decision.approach = row[1] - row[0]
            decision.shift = row[3] - row[2]
            decision.departure = row[5] - row[4]

    def locate(self, stations_m: list[float]) -> np.ndarray:
        """Return the points at the given distances along the track."""
        return np.interp(stations_m, self.track.distances_m, self.track.points)
