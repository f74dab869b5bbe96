import pytest

from tests.support.records import add_pond


def add_device(keeper):
    """Add a plug on a new pond, and return the ids of all devices of `keeper`."""
    keeper.client.post(f"/ponds/{add_pond(keeper).id}/plugs", json={"channel": "light"})
    return {item["devices"][0]["id"] for item in keeper.client.get("/equipment").json["ponds"]}


def create_panel(keeper, device_ids):
    return keeper.client.post("/panels", json={"name": "Evening", "deviceIds": list(device_ids)})


@pytest.fixture
def premium_keeper(create_keeper):
    return create_keeper(plan="premium")


def test_free_account_gets_402(keeper):
    assert create_panel(keeper, add_device(keeper)).status_code == 402


def test_panel_keeps_order_of_its_tiles(premium_keeper):
    add_device(premium_keeper)
    device_ids = sorted(add_device(premium_keeper))
    panel_id = create_panel(premium_keeper, device_ids).json["id"]

    fields = {"name": "Night", "deviceIds": device_ids[::-1]}
    premium_keeper.client.put(f"/panels/{panel_id}", json=fields)

    assert premium_keeper.client.get("/panels").json["panels"] == [{"id": panel_id, **fields}]


def test_panel_cannot_hold_device_of_other_keeper(premium_keeper, other_keeper):
    assert create_panel(premium_keeper, add_device(other_keeper)).status_code == 404


def test_other_keeper_cannot_delete_panel(premium_keeper, other_keeper):
    panel_id = create_panel(premium_keeper, add_device(premium_keeper)).json["id"]

    assert other_keeper.client.delete(f"/panels/{panel_id}").status_code == 404
