import pytest

from tests.streets import StreetMap, list_instructions, list_maneuvers, list_points

ARRIVAL = "Arrive at your destination"
JUNCTION = (200, 0)


def create_mill_lane():
    return StreetMap().add_way((0, 0), JUNCTION, (400, 0), name="Mill Lane")


def get_route(server, town, start, end):
    server.import_map(town)
    return server.get_route(start, end)


@pytest.mark.parametrize(
    ("end", "maneuver", "text"),
    [
        ((360, 110), "keep_left", "Keep left onto Oak Road"),
        ((200, 200), "left", "Turn left onto Oak Road"),
        ((30, 100), "sharp_left", "Turn sharp left onto Oak Road"),
        ((200, -200), "right", "Turn right onto Oak Road"),
        ((30, -100), "sharp_right", "Turn sharp right onto Oak Road"),
    ],
)
def test_turn_at_a_junction_names_the_new_street(server, end, maneuver, text):
    town = create_mill_lane().add_way(JUNCTION, end, name="Oak Road")
    route = get_route(server, town, (0, 0), end)
    assert list_maneuvers(route) == ["depart", maneuver, "arrive"]
    assert list_instructions(route) == ["Head east on Mill Lane", text, ARRIVAL]


def test_steps_point_at_their_vertex_and_measure_to_the_next_step(server):
    town = create_mill_lane().add_way(JUNCTION, (200, 50), (200, 100), name="Oak Road")
    route = get_route(server, town, (0, 0), (200, 100))
    points = list_points(route)
    assert [(points[step["fromIndex"]], round(step["distanceM"])) for step in route["steps"]] == [
        ((0, 0), 200),
        (JUNCTION, 100),
        ((200, 100), 0),
    ]


def test_bend_without_a_junction_has_no_instruction(server):
    town = StreetMap().add_way((0, 0), JUNCTION, (200, 200), name="Mill Lane")
    assert list_maneuvers(get_route(server, town, (0, 0), (200, 200))) == ["depart", "arrive"]


def test_bend_where_two_unnamed_ways_meet_has_no_instruction(server):
    town = StreetMap().add_way((0, 0), JUNCTION).add_way(JUNCTION, (200, 200))
    assert list_maneuvers(get_route(server, town, (0, 0), (200, 200))) == ["depart", "arrive"]


def test_bend_past_a_driveway_has_no_instruction(server):
    town = StreetMap().add_way((0, 0), JUNCTION, (200, 200), name="Mill Lane")
    town.add_way(JUNCTION, (230, 0), highway="service", service="driveway")
    assert list_maneuvers(get_route(server, town, (0, 0), (200, 200))) == ["depart", "arrive"]


def test_passing_a_side_street_has_no_instruction(server):
    town = create_mill_lane().add_way(JUNCTION, (200, 200))
    assert list_maneuvers(get_route(server, town, (0, 0), (400, 0))) == ["depart", "arrive"]


@pytest.mark.parametrize(
    ("end", "maneuver"), [((400, 50), "keep_left"), ((400, -50), "keep_right")]
)
def test_fork_says_which_side_to_keep(server, end, maneuver):
    town = StreetMap().add_way((0, 0), JUNCTION, (400, 50)).add_way(JUNCTION, (400, -50))
    assert list_maneuvers(get_route(server, town, (0, 0), end)) == ["depart", maneuver, "arrive"]


def test_t_junction_has_an_instruction_even_on_the_same_street(server):
    town = StreetMap().add_way((0, 0), JUNCTION, (200, 200), name="Mill Lane")
    town.add_way(JUNCTION, (200, -200), name="Oak Road")
    route = get_route(server, town, (0, 0), (200, 200))
    assert list_instructions(route)[1] == "Turn left to stay on Mill Lane"


def test_slight_turn_says_bear(server):
    town = StreetMap().add_way((0, 0), JUNCTION, (200, 200), name="Mill Lane")
    route = get_route(
        server, town.add_way(JUNCTION, (360, -110), name="Oak Road"), (0, 0), (360, -110)
    )
    assert list_instructions(route)[1] == "Bear right onto Oak Road"


def test_change_of_name_is_announced(server):
    town = create_mill_lane().add_way((400, 0), (600, 0), name="Oak Road")
    assert list_instructions(get_route(server, town, (0, 0), (600, 0)))[1:] == [
        "Continue onto Oak Road",
        ARRIVAL,
    ]


def test_steps_are_announced(server):
    town = create_mill_lane().add_way((400, 0), (420, 0), highway="steps")
    route = get_route(server, town.add_way((420, 0), (600, 0), highway="path"), (0, 0), (600, 0))
    assert list_maneuvers(route) == ["depart", "stairs", "arrive"]
    assert list_instructions(route)[1] == "Take the steps"


def test_staggered_junction_is_one_instruction(server):
    town = StreetMap().add_way((0, 0), JUNCTION, name="Mill Lane")
    town.add_way((200, -100), JUNCTION, (200, 15), (200, 100), name="High Street")
    town.add_way((200, 15), (400, 15), name="Oak Road")
    assert list_instructions(get_route(server, town, (0, 0), (400, 15)))[1:] == [
        "Turn left, then right onto Oak Road",
        ARRIVAL,
    ]


def test_turn_that_begins_to_the_other_side_tells_both_parts(server):
    town = StreetMap().add_way((0, 0), JUNCTION, name="Mill Lane")
    town.add_way((200, -100), JUNCTION, (200, 15), (200, 100), name="High Street")
    town.add_way((200, 15), (350, -100), name="Oak Road")
    route = get_route(server, town, (0, 0), (350, -100))
    assert list_instructions(route)[1] == "Turn left, then right onto Oak Road"


def test_steps_down_to_an_underpass_say_so(server):
    town = create_mill_lane().add_way((400, 0), (410, 0), highway="steps")
    town.add_way((410, 0), (470, 0), highway="footway", tunnel="yes").add_way((470, 0), (600, 0))
    route = get_route(server, town, (0, 0), (600, 0))
    assert list_instructions(route)[1] == "Take the steps to the underpass"


@pytest.mark.parametrize("branches", [[], [(100, 0), (112, 0)], [(100, 4), (112, 4)]], ids=str)
def test_jog_over_a_crossing_has_no_instruction(server, branches):
    town = StreetMap().add_way((0, 0), (100, 0), (100, 4), highway="footway")
    town.add_way((100, 4), (106, 4), (112, 4), highway="footway", footway="crossing")
    town.add_way((112, 4), (112, 0), (212, 0), highway="footway")
    town.add_way((106, -100), (106, 4), (106, 100), name="Oak Road")
    for x, y in branches:
        town.add_way((x, y), (x, 100 if y else -100), highway="footway")
    assert list_maneuvers(get_route(server, town, (0, 0), (212, 0))) == ["depart", "arrive"]


def test_crossing_to_the_other_sidewalk_is_one_instruction_and_no_turn(server):
    town = StreetMap().add_way((0, 0), (400, 0), name="Mill Lane", foot="no")
    town.add_way((0, 8), (200, 8), (400, 8), highway="footway", footway="sidewalk")
    town.add_way((0, -8), (200, -8), (400, -8), highway="footway", footway="sidewalk")
    town.add_way((200, 8), (200, -8), highway="footway", footway="crossing")
    assert list_instructions(get_route(server, town, (0, 8), (400, -8))) == [
        "Head east on Mill Lane",
        "Cross the street and continue on Mill Lane",
        ARRIVAL,
    ]


@pytest.mark.parametrize("tags", [{}, {"footway": "sidewalk"}], ids=str)
def test_unnamed_sidewalk_takes_the_name_of_its_street(server, tags):
    town = create_mill_lane().add_way((0, 0), (0, 8), (400, 8), highway="footway", **tags)
    route = get_route(server, town, (50, 8), (350, 8))
    assert list_instructions(route)[0] == "Head east on Mill Lane"


@pytest.mark.parametrize("path", [(JUNCTION, (200, 30)), ((400, 0), (425, 0))], ids=str)
def test_path_that_leads_away_from_a_street_does_not_take_its_name(server, path):
    town = create_mill_lane().add_way(*path, highway="footway")
    assert list_instructions(get_route(server, town, *path))[0].endswith("on the path")


def test_sidewalk_round_a_corner_is_a_turn_onto_the_next_street(server):
    town = create_mill_lane().add_way(JUNCTION, (200, 200), name="Oak Road")
    sidewalk = ((0, 0), (0, 8), (189, 8), (192, 11), (192, 200))
    town.add_way(*sidewalk, highway="footway", footway="sidewalk")
    assert list_instructions(get_route(server, town, (50, 8), (192, 200))) == [
        "Head east on Mill Lane",
        "Turn left onto Oak Road",
        ARRIVAL,
    ]


def test_street_name_stays_text(server):
    name = "Улица <b>'; DROP TABLE tile; & Söhne"
    town = StreetMap().add_way((0, 0), (0, 200), name=name)
    assert (
        list_instructions(get_route(server, town, (0, 0), (0, 200)))[0] == f"Head north on {name}"
    )
