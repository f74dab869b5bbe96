import pytest


def test_update_keeps_absent_fields(keeper):
    keeper.client.patch("/profile", json={"volumeUnit": "usGallon"})

    profile = keeper.client.patch("/profile", json={"language": "nl"}).json

    assert (profile["volumeUnit"], profile["language"]) == ("usGallon", "nl")


@pytest.mark.parametrize(
    "changes",
    [{"plan": "premium"}, {"language": None}, {"displayName": "a" * 101}, {"displayName": "\0"}],
)
def test_update_refuses_invalid_changes(keeper, changes):
    assert keeper.client.patch("/profile", json=changes).status_code == 422
