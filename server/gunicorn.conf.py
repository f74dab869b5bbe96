"""gunicorn settings. `WEB_CONCURRENCY` sets the worker count and `--bind` the address."""

from gevent import spawn_later
from psycogreen.gevent import patch_psycopg

worker_class = "gevent"
worker_connections = 4000
# Sockets never finish by themselves, and their clients reconnect.
graceful_timeout = 5
control_socket_disable = True

# Leaves the first seconds of a worker to the sockets that reconnect.
CITY_INDEX_DELAY_SECONDS = 15


def post_worker_init(_worker: object) -> None:
    # Imported here, after gevent has patched the modules that it uses.
    from ikemori.vets.cities import get_city_index

    # Makes psycopg2 yield to other greenlets while it waits for PostgreSQL.
    patch_psycopg()
    # Building the index takes seconds, which a keeper looking for a vet should not wait.
    spawn_later(CITY_INDEX_DELAY_SECONDS, get_city_index)
