"""Production entry point for gunicorn and the `flask` command."""

from ikemori.production import create_production_app

app = create_production_app()
