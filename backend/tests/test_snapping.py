import pytest

from tests.streets import StreetMap, list_points


def create_street():
    return StreetMap().add_way((0, 0), (400, 0))


def test_route_starts_and_ends_beside_the_middle_of_a_long_edge(server):
    server.import_map(create_street().add_way((400, 0), (400, 400)))
    route = server.get_route((200, 12), (390, 250))
    assert list_points(route) == [(200, 0), (400, 0), (400, 250)]


@pytest.mark.parametrize(("start_x", "end_x"), [(100, 300), (300, 100)])
def test_route_between_two_points_of_one_edge_is_direct(server, start_x, end_x):
    server.import_map(create_street())
    assert list_points(server.get_route((start_x, 5), (end_x, 5))) == [(start_x, 0), (end_x, 0)]


def test_point_snaps_past_an_unconnected_footway(server):
    server.import_map(create_street().add_way((90, 35), (110, 35), highway="footway"))
    assert list_points(server.get_route((100, 30), (400, 0)))[0] == (100, 0)


def create_street_with_structure(structure):
    """A bridge or tunnel from (0, 0) to (400, 0), 17 m north of the street in between."""
    points = ((0, 0), (20, 17), (380, 17), (400, 0))
    return create_street().add_way(*points, highway="footway", **{structure: "yes"})


@pytest.mark.parametrize("structure", ["tunnel", "bridge"])
def test_point_snaps_to_the_surface_street_and_not_to_a_nearer_structure(server, structure):
    server.import_map(create_street_with_structure(structure))
    assert list_points(server.get_route((200, 15), (400, 0)))[0] == (200, 0)


def test_point_of_an_earlier_route_stays_on_its_bridge(server):
    server.import_map(create_street_with_structure("bridge"))
    assert list_points(server.get_route((200, 17), (400, 0)))[0] == (200, 17)


def test_tunnel_is_usable_in_transit(server):
    town = create_street().add_way((400, 0), (600, 0), tunnel="yes").add_way((600, 0), (800, 0))
    server.import_map(town)
    assert server.get_route((0, 0), (800, 0))["distanceM"] == pytest.approx(800, abs=1)


def test_end_in_a_lake_snaps_to_the_shore(server):
    server.import_map(create_street())
    assert list_points(server.get_route((0, 0), (300, 1800)))[-1] == (300, 0)


def test_end_beside_an_enclosed_network_snaps_to_the_network_of_the_start(server):
    town = StreetMap().add_way((0, 0), (5000, 0)).add_way((500, 100), (3000, 100))
    server.import_map(town)
    assert list_points(server.get_route((0, 0), (1000, 90)))[-1] == (1000, 0)


@pytest.mark.parametrize(("end", "expected"), [((260, 100), (260, 0)), ((210, 100), (200, 100))])
def test_end_snaps_to_a_driveway_only_when_it_is_right_beside_it(server, end, expected):
    town = StreetMap().add_way((0, 0), (200, 0), (400, 0))
    server.import_map(town.add_way((200, 0), (200, 120), highway="service", service="driveway"))
    assert list_points(server.get_route((0, 0), end))[-1] == expected
