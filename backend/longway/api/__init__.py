import os

from flask import Flask
from flask_compress import Compress
from flask_smorest import Api

from longway.api.errors import register_error_handlers
from longway.api.json_provider import OrjsonProvider
from longway.api.schemas import ApiErrorSchema
from longway.api.views import blueprint
from longway.routing.limits import MAX_BODY_BYTES
from longway.streets.graph_cache import DEFAULT_CACHE_SIZE_MB, GraphCache


class LongwayApi(Api):
    ERROR_SCHEMA = ApiErrorSchema


def register_api(app: Flask) -> None:
    app.config.update(
        API_TITLE="Longway routing API",
        API_VERSION="1.0.0",
        OPENAPI_VERSION="3.0.3",
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        # Higher levels take three times as long and save little on coordinates.
        COMPRESS_LEVEL=1,
        COMPRESS_BR_LEVEL=1,
    )
    app.json = OrjsonProvider(app)
    app.extensions["graph_cache"] = GraphCache(
        float(os.environ.get("GRAPH_CACHE_MB") or DEFAULT_CACHE_SIZE_MB)
    )
    Compress(app)
    LongwayApi(app).register_blueprint(blueprint)
    register_error_handlers(app)
