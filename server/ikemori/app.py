"""The application factory."""

from flask_mail import Mail
from flask_openapi3.blueprint import APIBlueprint
from werkzeug.middleware.proxy_fix import ProxyFix

from ikemori.account_deletion import feature as account_deletion
from ikemori.account_export import feature as account_export
from ikemori.accounts import feature as accounts
from ikemori.accounts.sockets import register_socket_handlers
from ikemori.advisor import feature as advisor
from ikemori.alerts import feature as alerts
from ikemori.billing import feature as billing
from ikemori.breeding import feature as breeding
from ikemori.core import health, pages
from ikemori.core.api import ApiApplication
from ikemori.core.background import init_celery
from ikemori.core.crash_reports import init_crash_reports
from ikemori.core.database import init_database
from ikemori.core.errors import register_error_handlers
from ikemori.core.feature import Feature
from ikemori.core.rate_limits import init_rate_limits
from ikemori.core.realtime import init_realtime
from ikemori.core.redis import init_redis
from ikemori.core.settings import Settings
from ikemori.devices import feature as devices
from ikemori.energy import feature as energy
from ikemori.inbox import feature as inbox
from ikemori.integrations.services import Services
from ikemori.koi import feature as koi
from ikemori.market import feature as market
from ikemori.media import feature as media
from ikemori.ponds import feature as ponds
from ikemori.shop import feature as shop
from ikemori.studio import feature as studio
from ikemori.sync import feature as sync
from ikemori.transfers import feature as transfers
from ikemori.vets import feature as vets

FEATURES = [
    Feature(blueprints=[health.blueprint, pages.blueprint]),
    account_deletion.FEATURE,
    account_export.FEATURE,
    accounts.FEATURE,
    advisor.FEATURE,
    alerts.FEATURE,
    billing.FEATURE,
    breeding.FEATURE,
    devices.FEATURE,
    energy.FEATURE,
    inbox.FEATURE,
    koi.FEATURE,
    market.FEATURE,
    media.FEATURE,
    ponds.FEATURE,
    shop.FEATURE,
    studio.FEATURE,
    sync.FEATURE,
    transfers.FEATURE,
    vets.FEATURE,
]


def create_app(settings: Settings, services: Services) -> ApiApplication:
    init_crash_reports(settings.sentry_dsn)
    app = ApiApplication()
    app.extensions.update(settings=settings, services=services)
    Mail(app)
    init_database(app, settings.database_url)
    init_redis(app, settings.redis_url)
    init_rate_limits(app, settings)
    init_celery(app, settings, FEATURES)
    register_socket_handlers(init_realtime(app, settings))
    register_error_handlers(app)
    for feature in FEATURES:
        _register_feature(app, feature)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.proxy_count, x_proto=settings.proxy_count)  # type: ignore[method-assign]
    return app


def _register_feature(app: ApiApplication, feature: Feature) -> None:
    for blueprint in feature.blueprints:
        if isinstance(blueprint, APIBlueprint):
            app.register_api(blueprint)
        else:
            app.register_blueprint(blueprint)
    for command in feature.commands:
        app.cli.add_command(command)
