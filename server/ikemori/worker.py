"""Production entry point for the Celery worker and beat."""

from ikemori.production import create_production_app

celery = create_production_app().extensions["celery"]
