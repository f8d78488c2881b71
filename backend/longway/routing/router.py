from itertools import pairwise
from typing import Protocol

from longway.routing.alternatives import MAX_LENGTH_PER_AVOID_LENGTH, find_return_paths
from longway.routing.errors import ErrorCode, RoutingError
from longway.routing.geometry import Bounds, Projection, measure_segments
from longway.routing.graph import StreetGraph
from longway.routing.instructions import describe_routes
from longway.routing.limits import (
    MAX_DISTANCE_M,
    MAX_START_SNAP_DISTANCE_M,
    MAX_TARGET_SNAP_DISTANCE_M,
)
from longway.routing.penalties import penalise_line
from longway.routing.search import find_path
from longway.routing.snapping import Snap, snap_points, snap_to_network
from longway.routing.tracks import build_track
from longway.routing.types import Floats, Ints, Position, Route, RouteRequest
from longway.routing.via import find_path_through

MIN_MARGIN_M = 1_000.0
MAX_MARGIN_M = 5_000.0
MARGIN_PER_DISTANCE = 0.4
# How much farther a point may snap to reach the network that the other end is on.
MAX_NETWORK_CHANGE_M = 300.0
# A return leg may be this many times the straight line, however short `avoid` is.
MIN_RETURN_DETOUR_FACTOR = 1.8
MAX_SNAP_DISTANCES_M = {
    "from": MAX_START_SNAP_DISTANCE_M,
    "to": MAX_TARGET_SNAP_DISTANCE_M,
    "via": MAX_TARGET_SNAP_DISTANCE_M,
}

Waypoints = dict[str, Position]


class GraphSource(Protocol):
    def is_covered(self, position: Position, margin_m: float) -> bool:
        """Tell whether `position` is within `margin_m` of an imported region's bounds."""

    def get_graph(self, bounds: Bounds) -> StreetGraph | None:
        """Return a graph with all the streets in `bounds`, or None if there are none."""


def list_waypoints(request: RouteRequest) -> Waypoints:
    """Return the positions that the route must reach, by request field, in walking order."""
    if request.via is not None and request.avoid is None:
        return {"from": request.start, "via": request.via, "to": request.end}
    return {"from": request.start, "to": request.end}


def create_snap_error(source: GraphSource, field: str, position: Position) -> RoutingError:
    surroundings = Bounds.from_positions([position]).pad(MAX_MARGIN_M)
    if source.is_covered(position, 0) and source.get_graph(surroundings):
        message = f"No walkable street is within {MAX_SNAP_DISTANCES_M[field]} m of `{field}`."
        return RoutingError(ErrorCode.NO_ROUTE, message, field)
    message = f"`{field}` is outside the imported area."
    return RoutingError(ErrorCode.OUTSIDE_COVERAGE, message, field)


def check_length(length_m: float, description: str, field: str) -> None:
    if length_m > MAX_DISTANCE_M:
        message = f"{description} is {length_m:.0f} m long; the limit is {MAX_DISTANCE_M} m."
        raise RoutingError(ErrorCode.DISTANCE_TOO_LONG, message, field)


def measure_reach(waypoints: Waypoints, avoid: Floats | None) -> float:
    """Return the straight line through the waypoints, or with `avoid` the longest alternative."""
    points = project_waypoints(Projection(waypoints["from"]), waypoints)
    straight_m = sum(abs(end - start) for start, end in pairwise(points))
    check_length(straight_m, "The straight line to `to`", "to")
    if avoid is None:
        return straight_m
    avoid_m = float(measure_segments(avoid).sum())
    check_length(avoid_m, "`avoid`", "avoid")
    reach_m = max(straight_m * MIN_RETURN_DETOUR_FACTOR, avoid_m * MAX_LENGTH_PER_AVOID_LENGTH)
    return min(reach_m, MAX_DISTANCE_M)


def project_waypoints(projection: Projection, waypoints: Waypoints) -> list[complex]:
    return [projection.project_position(position) for position in waypoints.values()]


def move_to_one_network(graph: StreetGraph, waypoints: Waypoints, snaps: list[Snap]) -> list[Snap]:
    """Snap again, to the larger of the two ends' networks that both ends are close to."""
    networks = {snaps[0].network, snaps[-1].network}
    points = project_waypoints(graph.projection, waypoints)
    for network in sorted(networks, key=graph.network_lengths_m.item, reverse=True):
        moved = [
            snap if snap.network == network else snap_to_network(graph, point, network)
            for snap, point in zip(snaps, points, strict=True)
        ]
        if all(moved[i].distance_m <= snaps[i].distance_m + MAX_NETWORK_CHANGE_M for i in (0, -1)):
            return moved
    raise RoutingError(ErrorCode.NO_ROUTE, "No walkable street connects `from` and `to`.")


def snap_waypoints(
    source: GraphSource, waypoints: Waypoints, margin_m: float
) -> tuple[StreetGraph, list[Snap]]:
    """Snap the waypoints to one network, loading more streets if those nearby are not enough."""
    bounds = Bounds.from_positions(waypoints.values())
    if graph := source.get_graph(bounds.pad(margin_m)):
        snaps = snap_points(graph, project_waypoints(graph.projection, waypoints))
        if all(s.network == snaps[0].network and s.distance_m <= MIN_MARGIN_M for s in snaps):
            return graph, snaps

    graph = source.get_graph(bounds.pad(MAX_MARGIN_M))
    if graph is None:
        raise create_snap_error(source, "from", waypoints["from"])
    snaps = snap_points(graph, project_waypoints(graph.projection, waypoints))
    check_snap_distances(source, waypoints, snaps)
    snaps = move_to_one_network(graph, waypoints, snaps)
    check_snap_distances(source, waypoints, snaps)
    return graph, snaps


def check_snap_distances(source: GraphSource, waypoints: Waypoints, snaps: list[Snap]) -> None:
    for (field, position), snap in zip(waypoints.items(), snaps, strict=True):
        if snap.distance_m > MAX_SNAP_DISTANCES_M[field]:
            raise create_snap_error(source, field, position)


def find_paths(
    graph: StreetGraph, request: RouteRequest, snaps: list[Snap], max_length_m: float
) -> list[Ints]:
    start, end = snaps[0], snaps[-1]
    if request.avoid is None:
        if request.via is None:
            return [find_path(graph, start, end)]
        return [find_path_through(graph, *snaps)]
    penalties = penalise_line(graph, graph.projection.project(request.avoid))
    if request.via is None:
        return [find_path(graph, start, end, penalties)]
    via = graph.projection.project_position(request.via)
    return find_return_paths(graph, start, end, via, max_length_m, penalties)


def find_routes(request: RouteRequest, source: GraphSource) -> list[Route]:
    """Return the route, followed by its alternatives."""
    waypoints = list_waypoints(request)
    for field, position in waypoints.items():
        if not source.is_covered(position, MAX_SNAP_DISTANCES_M[field]):
            raise create_snap_error(source, field, position)
    reach_m = measure_reach(waypoints, request.avoid)
    margin_m = min(max(reach_m * MARGIN_PER_DISTANCE, MIN_MARGIN_M), MAX_MARGIN_M)
    graph, snaps = snap_waypoints(source, waypoints, margin_m)
    paths = find_paths(graph, request, snaps, reach_m)
    return describe_routes(graph, build_track(graph, paths, snaps[0], snaps[-1]))
