"""Generated requests against the bundled extract."""

import json
from itertools import pairwise

import numpy as np
import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from longway.routing.geometry import measure_segments

town_positions = st.tuples(st.floats(13.22, 13.31), st.floats(53.53, 53.59)).map(list)
edge_positions = st.tuples(
    st.sampled_from([-180, 180, 0, 179.9999, 13.26]), st.sampled_from([-90, 90, 0, 53.56])
).map(list)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(max_size=5),
    lambda children: (
        st.lists(children, max_size=3) | st.dictionaries(st.text(max_size=3), children)
    ),
    max_leaves=6,
)
valid_positions = st.one_of(
    town_positions,
    st.tuples(st.floats(13.0, 13.6), st.floats(53.3, 53.7)).map(list),
    town_positions.map(lambda position: position[::-1]),
    edge_positions,
)
huge_lines = st.builds(
    lambda line, count: line * count, st.lists(town_positions, max_size=2), st.integers(1, 6000)
)


def generate_bodies(positions, lines):
    return st.fixed_dictionaries(
        {"from": positions, "to": positions}, optional={"via": positions, "avoid": lines}
    )


def check_route(route):
    geometry, steps = route["geometry"], route["steps"]
    lengths_m = measure_segments(np.array(geometry))
    indices = [step["fromIndex"] for step in steps]
    assert (steps[0]["maneuver"], steps[-1]["maneuver"]) == ("depart", "arrive")
    assert (indices[0], indices[-1]) == (0, len(geometry) - 1)
    assert all(first < second for first, second in pairwise(indices))
    assert route["distanceM"] == pytest.approx(lengths_m.sum(), abs=0.1)
    expected_m = [lengths_m[first:second].sum() for first, second in pairwise(indices)]
    assert [step["distanceM"] for step in steps] == pytest.approx([*expected_m, 0], abs=0.11)
    assert all(before != after for before, after in zip(geometry, geometry[2:], strict=False))


def check_response(response):
    assert response.status_code in (200, 413, 422)
    if response.status_code == 200:
        for route in [response.json, *response.json["alternatives"]]:
            check_route(route)
    else:
        assert response.json["message"]


@settings(max_examples=200)
@given(body=generate_bodies(valid_positions | json_values, json_values) | json_values)
def test_any_json_gets_a_route_or_a_client_error(city_client, body):
    check_response(city_client.post("/route", data=json.dumps(body)))


@settings(max_examples=150)
@given(body=generate_bodies(valid_positions, st.lists(valid_positions, max_size=3) | huge_lines))
def test_any_coordinates_get_a_route_or_a_client_error(city_client, body):
    check_response(city_client.post("/route", json=body))


@settings(max_examples=150)
@given(body=generate_bodies(town_positions, st.lists(town_positions, max_size=3)))
def test_routes_in_town_have_consistent_steps_and_no_u_turn(city_client, body):
    check_response(city_client.post("/route", json=body))


@settings(max_examples=60)
@given(home=town_positions, target=town_positions, via=valid_positions)
def test_return_leg_joins_the_ends_of_its_outbound_leg(city_client, home, target, via):
    outbound = city_client.post("/route", json={"from": home, "to": target})
    assume(outbound.status_code == 200)
    line = outbound.json["geometry"]
    body = {"from": line[-1], "to": line[0], "via": via, "avoid": line}
    response = city_client.post("/route", json=body).json
    for route in [response, *response["alternatives"]]:
        check_route(route)
        assert route["geometry"][0] == pytest.approx(line[-1], abs=3e-6)
        assert route["geometry"][-1] == pytest.approx(line[0], abs=3e-6)
