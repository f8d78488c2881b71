"""The only record of a request: its method, endpoint path, status and duration."""

import logging
from time import perf_counter

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def start_timer() -> None:
    g.started_at = perf_counter()


def log_request(response: Response) -> Response:
    # A path that matches no endpoint is the client's own text, and may hold anything.
    path = request.url_rule.rule if request.url_rule else "-"
    duration_ms = (perf_counter() - g.started_at) * 1000
    logger.info("%s %s %d %.1f ms", request.method, path, response.status_code, duration_ms)
    return response


def register_request_log(app: Flask) -> None:
    app.logger.setLevel(logging.INFO)
    app.before_request(start_timer)
    app.after_request(log_request)
