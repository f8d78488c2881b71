from pathlib import Path

from dotenv import load_dotenv
from flask import Flask

from longway.api import register_api
from longway.cli import register_commands
from longway.database import register_database
from longway.request_log import register_request_log

# Flask looks for this file only in the working directory, and the npm scripts run from the root.
ENVIRONMENT_FILE = Path(__file__).parent.parent / ".env"


def create_app(database_url: str | None = None) -> Flask:
    """Create the server on `database_url`, which defaults to the DATABASE_URL variable."""
    load_dotenv(ENVIRONMENT_FILE)
    app = Flask(__name__, static_folder=None)
    register_request_log(app)
    register_database(app, database_url)
    register_api(app)
    register_commands(app)
    return app
