"""Builds the application with fakes, the `/dev` routes and access for the browser preview."""

from flask_cors import CORS

from dev.routes import create_dev_blueprint
from dev.services import create_fake_services
from dev.settings import DevelopmentSettings
from ikemori.app import create_app
from ikemori.core.api import ApiApplication


def create_development_app() -> ApiApplication:
    app = create_app(DevelopmentSettings(), create_fake_services())
    app.register_blueprint(create_dev_blueprint())
    CORS(app, max_age=600)
    return app
