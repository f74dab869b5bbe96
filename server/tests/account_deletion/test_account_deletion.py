import re
from uuid import UUID

from sqlalchemy import select

from ikemori.account_deletion.tasks import purge_closed_accounts
from ikemori.accounts.models import Profile
from ikemori.core.database import Base, db_session
from ikemori.media.conversion import DecodedImage
from ikemori.media.storage import store_image
from tests.support.accounts import open_session
from tests.support.demo import create_demo_keeper
from tests.support.live_server import connect_socket
from tests.support.market import add_listing, open_thread, send_message, transfer_koi
from tests.support.network import wait_until
from tests.support.records import add_koi
from tests.support.sync import build_delete, create_record, pull_records, push_operations


def fill_account(keeper):
    """Give `keeper` a record of every writable synced type, a tombstone and an image."""
    pond_id = create_record(keeper, "pond")
    for record_type in ("waterTest", "feedingPlan", "pondEvent", "reminder"):
        create_record(keeper, record_type, pondId=pond_id)
    mother_id = create_record(keeper, "koi", pondId=pond_id, sex="f")
    koi_id = create_record(keeper, "koi", pondId=pond_id, motherId=mother_id)
    create_record(keeper, "measurement", koiId=koi_id)
    create_record(keeper, "historyEvent", koiId=koi_id)
    push_operations(keeper, build_delete("koi", create_record(keeper, "koi")))
    photo_id = create_record(keeper, "photo", koiId=koi_id)
    with keeper.app.app_context():
        store_image(keeper.id, UUID(photo_id), DecodedImage(b"full", b"thumbnail"))


def find_tables_mentioning(app, *texts):
    with app.app_context():
        return {
            table.name
            for table in Base.metadata.tables.values()
            for row in db_session.execute(select(table))
            if any(str(text) in str(row) for text in texts)
        }


def test_guest_cannot_delete_an_account(client):
    assert client.delete("/account").status_code == 401


def test_other_phone_learns_that_the_account_was_deleted(app, keeper):
    other_phone = open_session(app, keeper.email)

    keeper.client.delete("/account")

    response = other_phone.client.get("/profile")
    assert (response.status_code, response.json["code"]) == (401, "accountDeleted")


def test_phone_that_returns_after_the_purge_learns_of_the_deletion(keeper, run_purge):
    keeper.client.delete("/account")
    run_purge()

    assert keeper.client.get("/profile").json["code"] == "accountDeleted"


def test_deletion_closes_sockets(keeper, live_server_url):
    with connect_socket(live_server_url, keeper.token) as socket:
        keeper.client.delete("/account")

        assert wait_until(lambda: not socket.connected)


def test_address_can_sign_up_again_before_the_purge(client, keeper, emails):
    keeper.client.delete("/account")

    client.post("/auth/code", json={"email": keeper.email})
    code = re.search(r"\d{6}", emails[-1].body).group()
    response = client.post("/auth/verify", json={"email": keeper.email, "code": code})

    assert response.json["profile"]["id"] != str(keeper.id)


def test_address_is_erased_at_once(app, client, keeper):
    client.post("/auth/code", json={"email": keeper.email})

    keeper.client.delete("/account")

    assert find_tables_mentioning(app, keeper.email) == set()


def test_devices_are_released_at_once(app):
    keeper = create_demo_keeper(app)
    tables_before = find_tables_mentioning(app, keeper.id)

    keeper.client.delete("/account")

    assert "gateways" in tables_before - find_tables_mentioning(app, keeper.id)


def test_purge_leaves_no_row(app, keeper, run_purge):
    fill_account(keeper)

    keeper.client.delete("/account")
    run_purge()

    assert find_tables_mentioning(app, keeper.id) == {"deleted_accounts"}


def test_purge_leaves_no_row_of_the_demo_account(app, other_keeper, run_purge):
    keeper = create_demo_keeper(app)
    send_message(keeper, open_thread(keeper, add_listing(other_keeper)))
    transfer_koi(other_keeper, add_koi(other_keeper).id, keeper)
    transfer_koi(keeper, add_koi(keeper).id, other_keeper)

    keeper.client.delete("/account")
    run_purge()

    assert find_tables_mentioning(app, keeper.id, keeper.email) == {"deleted_accounts"}


def test_purge_removes_only_the_files_of_the_deleted_account(
    settings, keeper, other_keeper, run_purge
):
    fill_account(keeper)
    fill_account(other_keeper)

    keeper.client.delete("/account")
    run_purge()

    assert [path.name for path in settings.media_directory.iterdir()] == [str(other_keeper.id)]


def test_purge_keeps_the_records_of_other_accounts(keeper, other_keeper, run_purge):
    fill_account(other_keeper)
    expected_records = pull_records(other_keeper)

    keeper.client.delete("/account")
    run_purge()

    assert pull_records(other_keeper) == expected_records


def test_purge_waits_for_requests_that_began_before_the_deletion(app, keeper):
    keeper.client.delete("/account")

    with app.app_context():
        purge_closed_accounts.run()

    assert "profiles" in find_tables_mentioning(app, keeper.id)


def test_failed_purge_keeps_its_profile_and_does_not_stop_others(
    app, settings, keeper, other_keeper, run_purge
):
    # A file in place of the media directory makes its removal fail.
    (settings.media_directory / str(keeper.id)).touch()
    keeper.client.delete("/account")
    other_keeper.client.delete("/account")

    run_purge()

    with app.app_context():
        assert db_session.scalars(select(Profile.id)).all() == [keeper.id]


def test_beat_schedules_the_purge(app):
    assert purge_closed_accounts.name in app.extensions["celery"].conf.beat_schedule
