"""Production settings, which `gunicorn` reads when it starts in this directory."""

import os

wsgi_app = "longway:create_app()"
bind = f"{os.environ.get('HOST', '127.0.0.1')}:{os.environ.get('PORT', '5001')}"
# Routing is CPU-bound, so threads add nothing.
workers = int(os.environ.get("WEB_CONCURRENCY") or os.cpu_count() or 1)
# gunicorn's warnings about malformed requests, like its access log, name the client's address.
loglevel = "error"
