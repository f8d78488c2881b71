import pytest

from tests.streets import StreetMap, list_points

WEST, MIDDLE, EAST = (0, 0), (200, 0), (400, 0)
START, END = (-100, 0), (500, 0)


def create_town(detour_y=600):
    """Two ends and a detour between them. The test adds the direct way from WEST to EAST."""
    detour = (START, WEST, (0, detour_y), (400, detour_y), EAST, END)
    return StreetMap().add_way(*detour)


def is_direct(server, town):
    server.import_map(town)
    return MIDDLE in list_points(server.get_route(START, END))


@pytest.mark.parametrize(
    "highway",
    [
        "footway",
        "path",
        "pedestrian",
        "steps",
        "living_street",
        "residential",
        "service",
        "track",
        "unclassified",
        "tertiary",
        "secondary",
        "primary",
        "primary_link",
    ],
)
def test_route_uses_walkable_highway(server, highway):
    assert is_direct(server, create_town().add_way(WEST, MIDDLE, EAST, highway=highway))


@pytest.mark.parametrize(
    "tags",
    [
        {"access": "private", "foot": "yes"},
        {"access": "no", "foot": "designated"},
        {"access": "destination"},
        {"highway": "trunk", "sidewalk": "both"},
        {"highway": "trunk", "sidewalk:left": "yes"},
        {"highway": "trunk", "foot": "yes"},
        {"highway": "cycleway", "foot": "designated"},
        {"highway": "bridleway", "foot": "permissive"},
        {"highway": "path", "sac_scale": "hiking"},
        {"sidewalk": "separate"},
        {"foot": "use_sidepath"},
        {"oneway": "-1"},
        {"indoor": "no"},
        {"highway": "footway", "opening_hours": "24/7"},
        {"motor_vehicle:conditional": "no @ (22:00-06:00)"},
    ],
    ids=str,
)
def test_route_uses_way_open_to_walkers(server, tags):
    assert is_direct(server, create_town().add_way(WEST, MIDDLE, EAST, **tags))


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway", "foot": "yes"},
        {"highway": "motorway_link"},
        {"highway": "primary", "motorroad": "yes"},
        {"highway": "construction"},
        {"highway": "proposed"},
        {"highway": "footway", "route": "ferry"},
        {"highway": "footway", "indoor": "yes"},
        {"highway": "corridor"},
        {"highway": "path", "sac_scale": "mountain_hiking"},
        {"access": "no"},
        {"access": "private"},
        {"access": "customers"},
        {"access": "permit"},
        {"access": "private", "sidewalk": "both"},
        {"access": "yes", "foot": "no"},
        {"highway": "trunk"},
        {"highway": "trunk", "sidewalk": "no"},
        {"highway": "cycleway"},
        {"highway": "bridleway"},
    ],
    ids=str,
)
def test_route_never_uses_excluded_way(server, tags):
    assert not is_direct(server, create_town(detour_y=4000).add_way(WEST, MIDDLE, EAST, **tags))


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "primary"},
        {"highway": "secondary"},
        {"highway": "service", "service": "alley"},
        {"highway": "service", "service": "driveway"},
        {"highway": "service", "service": "parking_aisle"},
        {"sidewalk": "separate"},
        {"foot": "use_sidepath"},
    ],
    ids=str,
)
def test_route_prefers_a_slightly_longer_quiet_street_to_a_penalised_way(server, tags):
    assert not is_direct(server, create_town(detour_y=25).add_way(WEST, MIDDLE, EAST, **tags))


@pytest.mark.parametrize(
    "tags",
    [
        {"barrier": "gate"},
        {"barrier": "bollard"},
        {"barrier": "stile"},
        {"barrier": "gate", "access": "private", "foot": "yes"},
    ],
    ids=str,
)
def test_route_passes_open_barrier(server, tags):
    assert is_direct(server, create_town().add_way(WEST, MIDDLE, EAST).tag_node(MIDDLE, **tags))


@pytest.mark.parametrize(
    "tags",
    [
        {"barrier": "gate", "locked": "yes"},
        {"barrier": "gate", "access": "private"},
        {"barrier": "stile", "foot": "no"},
        {"barrier": "wall"},
        {"barrier": "fence"},
        {"barrier": "gate", "opening_hours": "08:00-20:00"},
        {"barrier": "gate", "locked:conditional": "yes @ (sunset-sunrise)"},
    ],
    ids=str,
)
def test_route_avoids_closed_barrier(server, tags):
    town = create_town().add_way(WEST, MIDDLE, EAST).tag_node(MIDDLE, **tags)
    assert not is_direct(server, town)


def test_locked_gate_between_two_ways_blocks(server):
    town = create_town().add_way(WEST, MIDDLE).add_way(MIDDLE, EAST)
    assert not is_direct(server, town.tag_node(MIDDLE, barrier="gate", locked="yes"))


def test_street_is_walkable_up_to_a_locked_gate(server):
    town = create_town().add_way(WEST, MIDDLE, EAST).tag_node(MIDDLE, barrier="gate", locked="yes")
    server.import_map(town)
    assert list_points(server.get_route(START, (190, 0)))[-1] == (190, 0)


@pytest.mark.parametrize(
    "tags",
    [
        {"access:conditional": "no @ (22:00-06:00)"},
        {"foot": "yes", "foot:conditional": "no @ (sunset-sunrise)"},
        {"opening_hours": "06:00-22:00"},
    ],
    ids=str,
)
def test_route_avoids_way_that_closes_at_times(server, tags):
    town = create_town().add_way(WEST, MIDDLE, EAST, highway="footway", **tags)
    assert not is_direct(server, town)


def test_route_avoids_park_that_is_locked_at_night(server):
    town = create_town().add_way(WEST, MIDDLE, EAST, highway="footway")
    town.add_area((5, -50), (395, -50), (395, 50), (5, 50), leisure="park", opening_hours="8-20")
    assert not is_direct(server, town)


def test_way_that_closes_at_times_is_used_when_it_is_the_only_one(server):
    town = StreetMap().add_way(START, WEST).add_way(EAST, END)
    assert is_direct(server, town.add_way(WEST, MIDDLE, EAST, opening_hours="06:00-22:00"))


def create_two_paths():
    """A path through MIDDLE, and a slightly longer one north of it, that fork alike."""
    town = StreetMap().add_way(START, WEST).add_way(EAST, END)
    town.add_way(WEST, (50, -15), MIDDLE, (350, -15), EAST, highway="footway")
    return town.add_way(WEST, (50, 15), (200, 70), (350, 15), EAST, highway="footway")


PARK_CORNERS = ((0, 10), (400, 10), (400, 100), (0, 100))


def test_route_takes_the_shorter_of_two_like_paths(server):
    assert is_direct(server, create_two_paths())


def test_route_prefers_the_path_through_a_park(server):
    assert not is_direct(server, create_two_paths().add_area(*PARK_CORNERS, leisure="park"))


def test_route_prefers_the_path_through_a_forest_mapped_as_a_multipolygon(server):
    outlines = (PARK_CORNERS[:3], (*PARK_CORNERS[2:], PARK_CORNERS[0]))
    assert not is_direct(server, create_two_paths().add_multipolygon(*outlines, landuse="forest"))
