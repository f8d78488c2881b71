from itertools import pairwise

import pytest

from tests.streets import StreetMap, list_maneuvers, list_points, measure_line


def create_grid():
    return StreetMap().add_grid(range(0, 601, 100), range(0, 601, 100))


def test_route_across_a_grid_turns_once_and_is_no_staircase(server):
    server.import_map(create_grid())
    route = server.get_route((100, 150), (450, 500))
    assert route["distanceM"] == pytest.approx(700, abs=1)
    assert len(route["steps"]) == 3


def test_duration_is_for_five_kilometres_an_hour(server):
    server.import_map(create_grid())
    assert server.get_route((0, 0), (500, 0))["durationS"] == 360


def test_equal_ends_give_a_route_of_length_zero(server):
    server.import_map(create_grid())
    route = server.get_route((150, 5), (150, 5))
    assert list_points(route) == [(150, 0), (150, 0)]
    assert [(step["maneuver"], step["fromIndex"]) for step in route["steps"]] == [
        ("depart", 0),
        ("arrive", 1),
    ]


@pytest.mark.parametrize("via", [(300, 300), (250, 300), (300, 305)])
def test_route_passes_its_via_point_without_turning_back(server, via):
    server.import_map(create_grid())
    points = list_points(server.get_route((100, 0), (500, 0), via))
    assert (300, 300) in points
    assert len(set(points)) == len(points)


def test_via_point_on_a_dead_end_leaves_no_spur_and_no_instruction(server):
    server.import_map(StreetMap().add_way((0, 0), (200, 0), (400, 0)).add_way((200, 0), (200, 80)))
    route = server.get_route((0, 0), (400, 0), via=(200, 85))
    assert route["distanceM"] == pytest.approx(400, abs=1)
    assert list_maneuvers(route) == ["depart", "arrive"]


@pytest.mark.parametrize(("start", "end"), [((50, 0), (150, 0)), ((50, 0), (300, 0))])
def test_via_point_past_the_end_of_the_only_street_is_left_out(server, start, end):
    server.import_map(StreetMap().add_way((0, 0), (200, 0)).add_way((200, 0), (900, 0)))
    route = server.get_route(start, end, via=(800, 0))
    assert route["distanceM"] == pytest.approx(measure_line([start, end]), abs=1)


def test_equal_ends_with_a_via_point_give_a_loop_that_repeats_no_street(server):
    server.import_map(create_grid())
    points = list_points(server.get_route((100, 0), (100, 0), via=(350, 200)))
    assert (300, 200) in points
    assert len(set(map(frozenset, pairwise(points)))) == len(points) - 1


def test_route_keeps_away_from_the_avoid_line(server):
    server.import_map(create_grid())
    route = server.get_route((600, 0), (0, 0), avoid=[(0, 0), (600, 0)])
    assert (300, 100) in list_points(route)


def test_avoid_line_covers_the_sidewalk_beside_it(server):
    town = create_grid().add_way((0, 0), (10, -8), (590, -8), (600, 0), highway="footway")
    server.import_map(town)
    route = server.get_route((600, 0), (0, 0), avoid=[(0, 0), (600, 0)])
    assert (300, 100) in list_points(route)


def test_empty_avoid_line_is_no_avoid_line(server):
    server.import_map(create_grid())
    assert (300, 300) in list_points(server.get_route((100, 0), (500, 0), (300, 300), avoid=[]))


def test_route_takes_the_shorter_of_two_ways_between_the_same_junctions(server):
    town = StreetMap().add_way((-50, 0), (0, 0), (100, 90), (200, 0), (250, 0))
    server.import_map(town.add_way((0, 0), (100, -20), (200, 0)))
    assert (100, -20) in list_points(server.get_route((-50, 0), (250, 0)))


def test_route_goes_the_short_way_round_a_closed_way(server):
    server.import_map(StreetMap().add_way((0, 0), (300, 0), (300, 300), (0, 300), (0, 0)))
    assert list_points(server.get_route((50, 0), (0, 50))) == [(50, 0), (0, 0), (0, 50)]


def test_bridge_does_not_join_the_street_below_it(server):
    town = StreetMap().add_way((0, 0), (100, 0), (200, 0), (100, 100))
    server.import_map(town.add_way((100, 100), (100, 0, 1), (100, -100), bridge="yes"))
    assert (200, 0) in list_points(server.get_route((0, 0), (100, -100)))


def create_river_town():
    """The river runs along y = 150, and its only bridge is 3 km east of home at (0, 0)."""
    home_bank = StreetMap().add_grid(range(-600, 3001, 100), range(-600, 101, 100))
    both_banks = home_bank.add_grid(range(-600, 3001, 100), range(200, 901, 100))
    return both_banks.add_way((3000, 100), (3000, 200), bridge="yes")


def test_route_across_a_river_finds_a_bridge_three_kilometres_away(server):
    server.import_map(create_river_town())
    assert server.get_route((0, 0), (0, 770))["distanceM"] == pytest.approx(6770, abs=5)


def test_bearing_across_a_river_still_gives_a_loop_of_the_target_length_on_the_home_bank(server):
    server.import_map(create_river_town())
    target_m = 2000
    # As the app does: cut the outbound leg at 40% of the target, and choose a return leg.
    outbound = list_points(server.get_route((0, 0), (0, 770)))[:9]
    response = server.get_route(outbound[-1], (0, 0), via=(280, 480), avoid=outbound)
    totals = {
        measure_line(outbound) + route["distanceM"]: outbound + list_points(route)
        for route in [response, *response["alternatives"]]
    }
    total_m = min(totals, key=lambda total: abs(total - target_m))
    assert total_m == pytest.approx(target_m, rel=0.15)
    assert max(y for _, y in totals[total_m]) < 150
