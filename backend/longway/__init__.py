from flask import Flask

from longway.api import register_api


def create_app() -> Flask:
    app = Flask(__name__, static_folder=None)
    register_api(app)
    return app
