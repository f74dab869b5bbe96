"""Development entry point for gunicorn, Celery and the `flask` command."""

from dev.app import create_development_app

app = create_development_app()
celery = app.extensions["celery"]
