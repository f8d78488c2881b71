import gzip
import json
import logging

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from longway.database import parse_database_url
from longway.routing.limits import MAX_AVOID_POINT_COUNT, MAX_BODY_BYTES
from longway.streets import graph_cache
from longway.streets.models import db
from tests.streets import StreetMap, to_position

BODY = {"from": to_position((0, 0)), "to": to_position((400, 0))}


@pytest.fixture
def town(server):
    server.import_map(StreetMap().add_way(*((x, 0) for x in range(0, 401, 10))))
    return server


def describe_error(response):
    return response.status_code, response.json["code"], response.json.get("field")


def test_health_is_ok_once_streets_are_imported(town):
    response = town.client.get("/health")
    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_server_without_streets_is_unavailable(server):
    for response in (server.client.get("/health"), server.client.post("/route", json=BODY)):
        assert describe_error(response) == (503, "service_unavailable", None)


def test_route_is_compressed_and_not_cacheable(town):
    response = town.client.post("/route", json=BODY, headers={"Accept-Encoding": "gzip"})
    assert json.loads(gzip.decompress(response.data))["distanceM"] == pytest.approx(400, abs=1)
    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("from", None),
        ("from", "11,50"),
        ("from", [11]),
        ("from", [11, 50, 0]),
        ("from", ["11", "50"]),
        ("from", [True, 50]),
        ("to", [181, 50]),
        ("to", [11, -90.5]),
        ("to", [10**30, 50]),
        ("via", {"lon": 11, "lat": 50}),
        ("avoid", [11, 50]),
        ("avoid", [[11, 50], [11]]),
        ("avoid", [[11, 50]] * (MAX_AVOID_POINT_COUNT + 1)),
        ("deviceId", "abc"),
    ],
    ids=lambda value: str(value)[:20],
)
def test_invalid_value_names_its_field(town, field, value):
    response = town.client.post("/route", data=json.dumps({**BODY, field: value}))
    assert describe_error(response) == (422, "invalid_request", field)


def test_missing_field_is_named(town):
    response = town.client.post("/route", json={"from": BODY["from"]})
    assert describe_error(response) == (422, "invalid_request", "to")


@pytest.mark.parametrize(
    "data", [b"", b"{", b"[]", b"null", b"\xff", b'{"from": [NaN, 0]}', b"[" * 100_000], ids=len
)
def test_body_that_is_no_json_object_is_invalid(town, data):
    response = town.client.post("/route", data=data, content_type="application/json")
    assert describe_error(response) == (422, "invalid_request", None)


def test_oversized_body_is_refused(town):
    response = town.client.post("/route", data=b" " * (MAX_BODY_BYTES + 1))
    assert describe_error(response) == (413, "body_too_large", None)


def test_oversized_chunked_body_is_refused(town):
    response = town.client.post(
        "/route",
        data=b" " * (MAX_BODY_BYTES + 1),
        headers={"Transfer-Encoding": "chunked"},
        environ_overrides={"wsgi.input_terminated": True},
    )
    assert describe_error(response) == (413, "body_too_large", None)


@pytest.mark.parametrize("field", ["from", "to", "via"])
def test_point_outside_the_imported_area_is_named(town, field):
    response = town.client.post("/route", json={**BODY, field: [-70, -30]})
    assert describe_error(response) == (422, "outside_coverage", field)


def create_distant_streets(gap_m):
    return StreetMap().add_way((0, 0), (3000, 0)).add_way((0, gap_m), (3000, gap_m))


def test_point_in_the_area_with_no_street_near_it_has_no_route(server):
    server.import_map(create_distant_streets(6000))
    assert describe_error(server.post_route((0, 0), (0, 3000))) == (422, "no_route", "to")


def test_point_in_a_gap_of_a_region_is_outside_the_imported_area(server):
    server.import_map(create_distant_streets(200_000))
    response = server.post_route((0, 100_000), (0, 101_000))
    assert describe_error(response) == (422, "outside_coverage", "from")


def test_unconnected_ends_have_no_route(server):
    server.import_map(create_distant_streets(800))
    assert describe_error(server.post_route((0, 0), (0, 800))) == (422, "no_route", None)


def test_ends_beyond_the_distance_limit_are_refused(server):
    server.import_map(create_distant_streets(31_000))
    response = server.post_route((0, 0), (0, 31_000))
    assert describe_error(response) == (422, "distance_too_long", "to")


def test_avoid_line_beyond_the_distance_limit_is_refused(town):
    response = town.post_route((0, 0), (400, 0), avoid=[(0, 0), (0, 31_000)])
    assert describe_error(response) == (422, "distance_too_long", "avoid")


def test_unknown_path_and_method_have_the_common_error_shape(town):
    assert describe_error(town.client.get("/walks")) == (404, "not_found", None)
    assert describe_error(town.client.get("/route")) == (405, "method_not_allowed", None)


def test_lost_database_gives_503_and_then_recovers(town, monkeypatch):
    monkeypatch.setattr(graph_cache, "REGION_REFRESH_INTERVAL_S", 0)

    def refuse_connection(*_arguments):
        raise OperationalError(None, None, ConnectionRefusedError())

    with town.app.app_context():
        engine = db.engine
    engine.dispose()
    event.listen(engine, "do_connect", refuse_connection)
    responses = [town.client.get("/health"), town.client.post("/route", json=BODY)]
    event.remove(engine, "do_connect", refuse_connection)
    assert {describe_error(item) for item in responses} == {(503, "service_unavailable", None)}
    assert town.client.post("/route", json=BODY).status_code == 200


def test_log_holds_only_method_path_status_and_duration(town, caplog):
    with caplog.at_level(logging.INFO):
        caplog.clear()
        town.client.post("/route?from=11.5", json=BODY)
        town.client.get("/11.5,50.5")
    assert [message.split()[:-2] for message in caplog.messages] == [
        ["POST", "/route", "200"],
        ["GET", "-", "404"],
    ]


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_postgresql_url_selects_psycopg(scheme):
    assert parse_database_url(f"{scheme}://walker@db/streets").drivername == "postgresql+psycopg"


def test_malformed_database_url_names_the_variable():
    with pytest.raises(SystemExit, match="DATABASE_URL"):
        parse_database_url("localhost/streets")
