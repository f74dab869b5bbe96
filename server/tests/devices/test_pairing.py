import json
from pathlib import Path

import pytest
from sqlalchemy import select

from ikemori.core.database import db_session
from ikemori.devices.models import Gateway
from ikemori.ponds.models import Pond
from tests.support.equipment import provision_controller
from tests.support.records import add_pond


def pair_controller(keeper, code):
    return keeper.client.post(f"/ponds/{add_pond(keeper).id}/controllers", json={"code": code})


def test_provision_command_writes_qr_and_pairable_code(app, keeper, tmp_path):
    arguments = ["devices", "provision", "--channel=pump", f"--output-directory={tmp_path}"]
    result = json.loads(app.test_cli_runner().invoke(args=arguments).output)

    response = pair_controller(keeper, result["pairingCode"])

    assert Path(result["qrFile"]).read_bytes().startswith(b"\x89PNG")
    assert [device["channel"] for device in response.json["devices"]] == ["pump"]


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f"IKEMORI:{code}",
        lambda code: f" {code.lower().replace('-', ' ')} ",
        lambda code: code.replace("0", "O").replace("1", "l"),
    ],
)
def test_code_is_accepted_as_scanned_or_typed(app, keeper, format_code):
    code = format_code(provision_controller(app).pairing_code)

    assert pair_controller(keeper, code).status_code == 200


def test_unknown_code_is_refused(keeper):
    assert pair_controller(keeper, "AAAA-BBBB-CCCC").json["code"] == "pairingCodeUnknown"


def test_pairing_links_controller_to_pond(app, keeper):
    credentials = provision_controller(app)

    pair_controller(keeper, credentials.pairing_code)

    with app.app_context():
        assert db_session.scalar(select(Pond.controller_id)) == credentials.id


def test_paired_controller_cannot_be_claimed(app, keeper, other_keeper):
    code = provision_controller(app).pairing_code
    pair_controller(keeper, code)

    assert pair_controller(other_keeper, code).json["code"] == "controllerTaken"


def test_removed_controller_can_be_claimed(app, keeper, other_keeper):
    credentials = provision_controller(app)
    pair_controller(keeper, credentials.pairing_code)
    keeper.client.delete(f"/gateways/{credentials.id}")

    assert pair_controller(other_keeper, credentials.pairing_code).status_code == 200


def test_plug_secret_is_stored_hashed(harness):
    plug = harness.add_plug("pump")

    with harness.app.app_context():
        assert plug.secret not in str(db_session.execute(select(Gateway.__table__)).one())


def test_new_plug_address_disconnects_old_one(harness):
    plug = harness.add_plug("pump")

    response = harness.send_request("POST", f"/gateways/{plug.id}/address")

    assert plug.secret not in response.json["url"]
    assert plug.session is None


def test_other_keeper_sees_no_equipment(controller, other_keeper):
    assert other_keeper.client.get("/equipment").json == {"ponds": []}


SCHEDULE = {"time": "08:00", "weekdays": [1], "action": "on"}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/devices/{device}/mode", {"mode": "off"}),
        ("POST", "/devices/{device}/runs", {}),
        ("PATCH", "/devices/{device}", {"name": "Mine"}),
        ("DELETE", "/devices/{device}", None),
        ("POST", "/devices/{device}/schedules", SCHEDULE),
        ("PUT", "/schedules/{schedule}", SCHEDULE),
        ("DELETE", "/schedules/{schedule}", None),
        ("PATCH", "/gateways/{gateway}", {"name": "Mine"}),
        ("DELETE", "/gateways/{gateway}", None),
        ("POST", "/gateways/{gateway}/address", None),
        ("POST", "/gateways/{gateway}/devices", {"channel": "pump"}),
        ("POST", "/ponds/{pond}/plugs", {"channel": "pump"}),
        ("POST", "/ponds/{pond}/controllers", {"code": "A"}),
        ("GET", "/ponds/{pond}/readings", None),
        ("GET", "/ponds/{pond}/energy", None),
    ],
)
def test_other_keeper_gets_404(harness, other_keeper, method, path, body):
    gateway = harness.add_controller("pump")
    [pump] = harness.add_schedule("pump", "08:00").json["devices"]
    url = path.format(
        device=pump["id"],
        schedule=pump["schedules"][0]["id"],
        gateway=gateway.id,
        pond=harness.pond.id,
    )

    assert other_keeper.client.open(url, method=method, json=body).status_code == 404
