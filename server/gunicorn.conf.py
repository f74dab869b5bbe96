"""gunicorn settings. `WEB_CONCURRENCY` sets the worker count and `--bind` the address."""

from psycogreen.gevent import patch_psycopg

worker_class = "gevent"
worker_connections = 4000
# Sockets never finish by themselves, and their clients reconnect.
graceful_timeout = 5
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Make psycopg2 yield to other greenlets while it waits for PostgreSQL."""
    patch_psycopg()
