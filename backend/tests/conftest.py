"""Tests run on SQLite, or on the PostgreSQL database in TEST_DATABASE_URL, which they empty."""

import os

import pytest
from flask_migrate import downgrade, upgrade
from hypothesis import settings

from longway import create_app
from longway.cli import BUNDLED_EXTRACT
from longway.streets.graph_cache import GraphCache
from longway.streets.models import db
from longway.streets.repository import delete_region, list_regions
from tests.streets import to_position

settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
settings.load_profile("seeded")


class Server:
    """The app under test, driven through its CLI and HTTP API. Points are in metres."""

    def __init__(self, app, directory):
        self.app = app
        self.client = app.test_client()
        self.directory = directory

    def run_command(self, *arguments):
        return self.app.test_cli_runner().invoke(args=["streets", *map(str, arguments)])

    def import_file(self, path):
        result = self.run_command("import", path)
        assert result.exit_code == 0, result.output

    def import_map(self, street_map, name="town"):
        self.import_file(street_map.write(self.directory / f"{name}.osm"))

    def post_route(self, start, end, via=None, avoid=None):
        body = {"from": to_position(start), "to": to_position(end)}
        if via is not None:
            body["via"] = to_position(via)
        if avoid is not None:
            body["avoid"] = [to_position(point) for point in avoid]
        return self.client.post("/route", json=body)

    def get_route(self, start, end, via=None, avoid=None):
        response = self.post_route(start, end, via, avoid)
        assert response.status_code == 200, response.json
        return response.json


def create_empty_server(app, directory):
    with app.app_context():
        for region in list_regions():
            delete_region(region.name)
        db.session.commit()
    app.extensions["graph_cache"] = GraphCache()
    return Server(app, directory)


@pytest.fixture(scope="session")
def app(tmp_path_factory):
    sqlite_url = f"sqlite:///{tmp_path_factory.mktemp('database') / 'streets.sqlite3'}"
    app = create_app(os.environ.get("TEST_DATABASE_URL") or sqlite_url)
    app.testing = True
    with app.app_context():
        downgrade(revision="base")
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def server(app, tmp_path):
    """A server without streets."""
    return create_empty_server(app, tmp_path)


@pytest.fixture(scope="module")
def city_client(app, tmp_path_factory):
    """A client of a server with the bundled extract. Do not mix it with `server` in a module."""
    server = create_empty_server(app, tmp_path_factory.mktemp("city"))
    server.import_file(BUNDLED_EXTRACT)
    return server.client
