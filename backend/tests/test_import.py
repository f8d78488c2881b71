import pytest
from flask_migrate import check

from longway import create_app
from longway.cli import BUNDLED_EXTRACT
from longway.streets import graph_cache, importer
from longway.streets.models import db
from tests.conftest import Server
from tests.streets import StreetMap, list_instructions, list_maneuvers, list_points


def create_street(name="Mill Lane", y=0):
    return StreetMap().add_way((0, y), (400, y), name=name)


def get_departure(server):
    return list_instructions(server.get_route((0, 0), (400, 0)))[0]


def list_region_names(server):
    return [line.split("\t")[0] for line in server.run_command("list").stdout.splitlines()]


@pytest.fixture
def worker(app, server, monkeypatch):
    """A second process's view of the same database, which checks it on every request."""
    monkeypatch.setattr(graph_cache, "REGION_REFRESH_INTERVAL_S", 0)
    worker_app = create_app(app.config["SQLALCHEMY_DATABASE_URI"])
    yield Server(worker_app, server.directory)
    with worker_app.app_context():
        db.engine.dispose()


def test_migrations_match_the_models(app):
    with app.app_context():
        assert check() is None


def test_way_with_missing_nodes_keeps_the_parts_that_exist(server):
    town = StreetMap(missing_nodes={(-100, 0), (300, 0)})
    town.add_way((-100, 0), (0, 0), (200, 0), (300, 0), (400, 0), (600, 0))
    server.import_map(town.add_way((200, 0), (300, 200), (400, 0)))
    route = server.get_route((0, 0), (600, 0))
    assert list_points(route) == [(0, 0), (200, 0), (300, 200), (400, 0), (600, 0)]


def test_file_with_ways_before_nodes_imports(server, tmp_path):
    path = create_street().write(tmp_path / "overpass.osm")
    head, way = path.read_text().removesuffix("</osm>").split("<way")
    path.write_text(head.replace("<node", f"<way{way}<node", 1) + "</osm>")
    server.import_file(path)
    assert get_departure(server) == "Head east on Mill Lane"


def test_file_saved_by_an_editor_with_negative_ids_imports(server, tmp_path):
    path = create_street().write(tmp_path / "drawn.osm")
    path.write_text(path.read_text().replace('id="', 'id="-').replace('ref="', 'ref="-'))
    server.import_file(path)
    assert get_departure(server) == "Head east on Mill Lane"


@pytest.mark.parametrize(("tags", "expected_m"), [({}, 110), ({"bridge": "yes"}, 510)], ids=str)
def test_crossing_drawn_without_a_node_joins_a_street_on_its_level(server, tags, expected_m):
    town = StreetMap().add_way((100, 200), (500, 200), **tags)
    town.add_way((500, 200), (500, 210), (200, 210), (100, 210), highway="footway")
    town.add_way((200, 210), (200, 190), highway="footway", footway="crossing")
    server.import_map(town)
    assert server.get_route((300, 200), (200, 210))["distanceM"] == pytest.approx(expected_m, abs=1)


def test_route_crosses_many_tile_borders(server):
    server.import_map(StreetMap().add_way(*((step, step) for step in range(-4000, 4001, 250))))
    route = server.get_route((-4000, -4000), (4000, 4000))
    assert route["distanceM"] == pytest.approx(8000 * 2**0.5, rel=0.001)
    assert list_maneuvers(route) == ["depart", "arrive"]


def test_regions_coexist(server):
    server.import_map(create_street(), "south")
    server.import_map(create_street("Oak Road", y=90_000), "north")
    assert list_region_names(server) == ["north", "south"]
    assert get_departure(server) == "Head east on Mill Lane"
    assert server.post_route((0, 90_000), (400, 90_000)).status_code == 200


def test_route_passes_from_one_region_into_the_next(server):
    server.import_map(create_street(), "west")
    server.import_map(StreetMap().add_way((400, 0), (800, 0)), "east")
    assert server.get_route((0, 0), (800, 0))["distanceM"] == pytest.approx(800, abs=1)


def test_overlapping_regions_share_their_common_street(server):
    common = ((0, 0), (100, 0), (300, 0), (400, 0))
    server.import_map(StreetMap().add_way(*common).add_way((100, 0), (100, -200)), "south")
    server.import_map(StreetMap().add_way(*common).add_way((300, 0), (300, 200)), "north")
    route = server.get_route((100, -200), (300, 200))
    assert route["distanceM"] == pytest.approx(600, abs=1)
    assert list_maneuvers(route) == ["depart", "right", "left", "arrive"]


def test_later_region_takes_precedence_where_two_overlap(server):
    server.import_map(create_street("Old Name"), "country")
    server.import_map(create_street("New Name"), "city")
    assert get_departure(server) == "Head east on New Name"


def test_running_worker_picks_up_a_replaced_region(server, worker):
    server.import_map(create_street("Old Name"))
    assert get_departure(worker) == "Head east on Old Name"
    server.import_map(create_street("New Name"))
    assert get_departure(worker) == "Head east on New Name"
    assert list_region_names(server) == ["town"]


def test_running_worker_drops_a_removed_region(server, worker):
    server.import_map(create_street(), "south")
    server.import_map(create_street(y=90_000), "north")
    get_departure(worker)
    assert server.run_command("remove", "south").exit_code == 0
    assert worker.post_route((0, 0), (400, 0)).json["code"] == "outside_coverage"


def test_removing_an_unknown_region_fails_and_names_it(server):
    result = server.run_command("remove", "atlantis")
    assert (result.exit_code, result.stderr) == (1, "Error: No region is named 'atlantis'.\n")


@pytest.mark.parametrize(
    ("file_name", "content", "message"),
    [
        ("town.osm.pbf", BUNDLED_EXTRACT.read_bytes()[:500_000], "is not a complete"),
        ("town.osm.pbf", b"", "is not a complete"),
        ("town.osm.pbf", b"<html>Not found</html>", "is not a complete"),
        ("town.osm", b'<osm version="0.6"><node id="1" lon="11" lat=', "is not a complete"),
        (
            "town.osm",
            b'<osm version="0.6"><node id="1" lon="x" lat="5"/></osm>',
            "is not a complete",
        ),
        ("town.txt", b"streets", "is not a complete"),
        ("town.osm", b'<osm version="0.6"></osm>', "holds no walkable way"),
    ],
    ids=["truncated", "empty", "html", "truncated xml", "bad number", "other type", "no ways"],
)
def test_bad_file_is_refused_and_leaves_the_region_whole(server, file_name, content, message):
    server.import_map(create_street())
    path = server.directory / file_name
    path.write_bytes(content)
    result = server.run_command("import", path, "--name", "town")
    assert result.exit_code == 1
    assert f"{file_name} {message}" in result.stderr
    assert get_departure(server) == "Head east on Mill Lane"


def test_import_that_fails_while_writing_is_never_visible(server, worker, monkeypatch):
    server.import_map(create_street("Old Name"))
    build_tiles, departures = importer.build_tiles, []

    def build_tiles_then_fail(store, keys):
        yield from build_tiles(store, keys)
        departures.append(get_departure(worker))
        raise MemoryError

    monkeypatch.setattr(importer, "build_tiles", build_tiles_then_fail)
    result = server.run_command(
        "import", create_street("New Name").write(server.directory / "town.osm")
    )
    assert result.exit_code == 1
    assert [*departures, get_departure(worker)] == ["Head east on Old Name"] * 2
