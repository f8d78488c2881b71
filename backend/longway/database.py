import os
import sqlite3
from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from sqlalchemy import URL, event, make_url
from sqlalchemy.exc import ArgumentError

from longway.streets.models import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
DEFAULT_DATABASE_URL = "sqlite:///streets.sqlite3"
# Without timeouts, a database host that has vanished holds a request for minutes.
POSTGRESQL_OPTIONS = {"connect_timeout": 3, "tcp_user_timeout": 5_000}


def parse_database_url(text: str) -> URL:
    try:
        url = make_url(text)
    except ArgumentError:
        raise SystemExit(
            "DATABASE_URL must be a URL such as postgresql://user@host/name."
        ) from None
    is_plain_postgresql = url.drivername in ("postgres", "postgresql")
    return url.set(drivername="postgresql+psycopg") if is_plain_postgresql else url


def enable_write_ahead_log(connection: sqlite3.Connection, _record: object) -> None:
    """Let the server keep reading while an import writes."""
    connection.execute("PRAGMA journal_mode = WAL")


def register_database(app: Flask, database_url: str | None) -> None:
    url = parse_database_url(database_url or os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    is_sqlite = url.get_backend_name() == "sqlite"
    app.config["SQLALCHEMY_DATABASE_URI"] = url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {} if is_sqlite else POSTGRESQL_OPTIONS,
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    if is_sqlite:
        with app.app_context():
            event.listen(db.engine, "connect", enable_write_ahead_log)
