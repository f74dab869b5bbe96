"""The `/dev/*` routes, which answer loopback callers only. Each module has a `blueprint`."""

from importlib import import_module
from ipaddress import ip_address
from pkgutil import iter_modules

from flask import Blueprint, abort, request


def create_dev_blueprint() -> Blueprint:
    blueprint = Blueprint("dev", __name__, url_prefix="/dev")
    blueprint.before_request(_refuse_remote_caller)
    for module in iter_modules(__path__):
        blueprint.register_blueprint(import_module(f"{__name__}.{module.name}").blueprint)
    return blueprint


def _refuse_remote_caller() -> None:
    if not request.remote_addr or not ip_address(request.remote_addr).is_loopback:
        abort(404)
