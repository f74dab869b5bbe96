from ikemori.accounts.authentication import create_authenticated_blueprint, get_current_profile
from ikemori.alerts import service
from ikemori.alerts.schemas import AlertListResponse, AlertResponse
from ikemori.core.schemas import IdPath

blueprint = create_authenticated_blueprint("alerts", __name__)


@blueprint.get("/alerts", responses={200: AlertListResponse})
def list_alerts() -> AlertListResponse:
    """Return the caller's latest alerts."""
    alerts = service.list_alerts(get_current_profile().id)
    return AlertListResponse.model_validate({"alerts": alerts})


@blueprint.post("/alerts/<id>/acknowledge", responses={200: AlertResponse})
def acknowledge_alert(path: IdPath) -> AlertResponse:
    """Mark an alert as seen. It stays open until its condition ends."""
    alert = service.acknowledge_alert(get_current_profile().id, path.id)
    return AlertResponse.model_validate(alert)
