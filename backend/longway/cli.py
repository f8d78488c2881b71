import re
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import click
from flask import Flask
from flask.cli import AppGroup, ScriptInfo, with_appcontext
from flask_migrate import upgrade
from sqlalchemy.exc import DBAPIError
from werkzeug.serving import WSGIRequestHandler, make_server

from longway.streets.importer import StreetImportError, import_region
from longway.streets.models import db
from longway.streets.repository import delete_region, list_regions

BUNDLED_EXTRACT = Path(__file__).parent.parent / "data" / "neubrandenburg.osm.pbf"
DEFAULT_PORT = 5001

streets = AppGroup("streets", help="Import, list and remove regions.")


class SilentRequestHandler(WSGIRequestHandler):
    def log(self, type: str, message: str, *args: object) -> None:
        """Replace Werkzeug's log, every line of which starts with the client's address."""


@contextmanager
def use_migrated_database() -> Iterator[None]:
    try:
        upgrade()
        yield
    except DBAPIError as error:
        raise click.ClickException(f"Database {db.engine.url} failed: {error.orig}") from error


def import_file(path: Path, name: str | None = None) -> None:
    name = name or re.sub(r"(\.osm)?(\.pbf|\.bz2|\.gz)?$", "", path.name)
    try:
        summary = import_region(path, name)
    except StreetImportError as error:
        raise click.ClickException(f"{error} Nothing was changed.") from error
    click.echo(f"Imported region {name}: {summary.edge_count} edges.")
    if summary.incomplete_way_count:
        click.echo(f"{summary.incomplete_way_count} ways lack nodes; their other parts were kept.")


@streets.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--name", help="Region to create or replace. Defaults to the file's name.")
def import_streets(file: Path, name: str | None) -> None:
    """Import a .osm.pbf or .osm FILE as a region."""
    with use_migrated_database():
        import_file(file, name)


@streets.command("list")
def list_streets() -> None:
    """List the imported regions."""
    with use_migrated_database():
        regions = list_regions()
    for region in regions:
        click.echo(
            f"{region.name}\t{region.edge_count} edges\t{region.imported_at:%Y-%m-%d}\t"
            f"{region.west:.4f},{region.south:.4f},{region.east:.4f},{region.north:.4f}"
        )
    if not regions:
        click.echo("No regions are imported.")


@streets.command("remove")
@click.argument("name")
def remove_streets(name: str) -> None:
    """Remove the region NAME."""
    with use_migrated_database():
        if not delete_region(name):
            raise click.ClickException(f"No region is named {name!r}.")
        db.session.commit()
    click.echo(f"Removed region {name}.")


@click.command("dev")
@click.option("--port", envvar="PORT", default=DEFAULT_PORT, show_default=True)
@with_appcontext
def run_development_server(port: int) -> None:
    """Migrate, import the bundled extract if there are no streets, and serve on the LAN."""
    with use_migrated_database():
        if not list_regions():
            import_file(BUNDLED_EXTRACT)
    db.session.remove()
    app = click.get_current_context().ensure_object(ScriptInfo).load_app()
    server = make_server("0.0.0.0", port, app, threaded=True, request_handler=SilentRequestHandler)
    click.echo(f"Longway API listening on http://localhost:{server.port}")
    server.serve_forever()


def register_commands(app: Flask) -> None:
    app.cli.add_command(streets)
    app.cli.add_command(run_development_server)
