from itertools import pairwise

import pytest

from tests.streets import StreetMap, list_points

HOME = (0, 0)
DESTINATION = (1000, 0)
OUTBOUND = [HOME, DESTINATION]
NORTH = (500, 500)
SOUTH = (500, -500)


@pytest.fixture
def grid(server):
    server.import_map(StreetMap().add_grid(range(-600, 1601, 50), range(-1000, 1001, 50)))
    return server


def list_routes(response):
    return [response, *response["alternatives"]]


def test_return_leg_has_twelve_alternatives_on_a_grid(grid):
    assert len(grid.get_route(DESTINATION, HOME, NORTH, OUTBOUND)["alternatives"]) == 12


def test_alternatives_join_the_same_ends(grid):
    routes = list_routes(grid.get_route(DESTINATION, HOME, NORTH, OUTBOUND))
    assert {(list_points(r)[0], list_points(r)[-1]) for r in routes} == {(DESTINATION, HOME)}


def test_lengths_spread_evenly_up_to_two_and_a_half_times_the_avoid_line(grid):
    routes = list_routes(grid.get_route(DESTINATION, HOME, NORTH, OUTBOUND))
    lengths = sorted(route["distanceM"] for route in routes)
    assert lengths[0] < 1250
    assert 2300 < lengths[-1] < 2700
    assert max(longer - shorter for shorter, longer in pairwise(lengths)) < 250


@pytest.mark.parametrize("via", [NORTH, SOUTH])
def test_alternatives_stay_on_the_side_of_the_via_point(grid, via):
    for route in list_routes(grid.get_route(DESTINATION, HOME, via, OUTBOUND)):
        assert sum(y for _, y in list_points(route)) * via[1] > 0


def test_no_alternative_visits_a_point_twice(grid):
    for route in list_routes(grid.get_route(DESTINATION, HOME, NORTH, OUTBOUND)):
        assert len(set(list_points(route))) == len(route["geometry"])


def test_via_point_outside_the_imported_area_does_not_fail_a_return_leg(grid):
    assert grid.post_route(DESTINATION, HOME, (500, 90_000), OUTBOUND).status_code == 200


def test_only_street_home_is_walked_back_although_it_is_avoided(server):
    server.import_map(StreetMap().add_way(HOME, (500, 0), DESTINATION).add_way((500, 0), (500, 80)))
    route = server.get_route(DESTINATION, HOME, NORTH, OUTBOUND)
    assert route["distanceM"] == pytest.approx(1000, abs=1)
    assert route["alternatives"] == []


def test_shortest_path_is_among_the_alternatives(server):
    streets = StreetMap().add_way(HOME, (200, 0), (800, 0), DESTINATION)
    server.import_map(streets.add_way((200, 0), (200, 300), (800, 300), (800, 0)))
    routes = list_routes(server.get_route(DESTINATION, HOME, NORTH, OUTBOUND))
    assert [round(route["distanceM"], -1) for route in routes] == [1600, 1000]


def test_direct_path_is_offered_between_two_points_of_one_edge(grid):
    routes = list_routes(grid.get_route((10, 0), (40, 0), NORTH, OUTBOUND))
    assert min(route["distanceM"] for route in routes) == pytest.approx(30, abs=1)


def test_wide_loop_is_preferred_to_a_cheaper_narrow_detour_of_the_same_length(server):
    streets = StreetMap().add_way(HOME, DESTINATION)
    streets.add_way(DESTINATION, (1000, 300), (500, 300), (0, 300), HOME)
    narrow = [(900, 100), (530, 100), (530, 360), (470, 360), (470, 100), (100, 100)]
    server.import_map(streets.add_way(DESTINATION, *narrow, HOME, highway="footway"))
    assert (1000, 300) in list_points(server.get_route(DESTINATION, HOME, NORTH, OUTBOUND))


@pytest.mark.parametrize("options", [{}, {"via": NORTH}, {"avoid": OUTBOUND}])
def test_alternatives_need_both_via_and_avoid(grid, options):
    assert grid.get_route(DESTINATION, HOME, **options)["alternatives"] == []
