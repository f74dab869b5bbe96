import pytest
from sqlalchemy import delete

from ikemori.ponds.models import WaterTest
from tests.support.advisor import ask_advisor
from tests.support.records import add_koi, add_photo, add_water_test
from tests.support.statements import record_statements


def pull_record(keeper, record):
    changes = keeper.client.get("/sync?cursor=0").json["changes"]
    return next(change["record"] for change in changes if change["recordId"] == str(record.id))


def start_thread(keeper, **fields):
    return ask_advisor(keeper, **fields).json["thread"]["id"]


def test_threads_are_listed_by_latest_answer(keeper, other_keeper):
    first_id, second_id = start_thread(keeper), start_thread(keeper)
    start_thread(other_keeper)
    ask_advisor(keeper, threadId=first_id)

    threads = keeper.client.get("/advisor/threads").json["threads"]

    assert [thread["id"] for thread in threads] == [first_id, second_id]


def test_conversation_lists_messages_oldest_first(keeper):
    thread_id = start_thread(keeper, text="First")
    ask_advisor(keeper, threadId=thread_id, text="Second")

    messages = keeper.client.get(f"/advisor/threads/{thread_id}").json["messages"]

    assert [message["role"] for message in messages] == ["user", "assistant"] * 2
    assert [message["text"] for message in messages[::2]] == ["First", "Second"]


def test_conversation_statement_count_does_not_grow(app, keeper):
    thread_id = start_thread(keeper)
    with record_statements(app) as statements_before:
        keeper.client.get(f"/advisor/threads/{thread_id}")
    for _ in range(4):
        ask_advisor(keeper, threadId=thread_id)

    with record_statements(app) as statements_after:
        keeper.client.get(f"/advisor/threads/{thread_id}")

    assert len(statements_after) == len(statements_before)


def test_answer_is_linked_from_synced_test(keeper):
    test = add_water_test(keeper)
    exchange = ask_advisor(keeper, waterTestId=test.id).json

    read_id = pull_record(keeper, test)["advisorReadId"]

    assert keeper.client.get(f"/advisor/messages/{read_id}").json == exchange


def test_question_keeps_values_of_deleted_test(app, keeper):
    thread_id = start_thread(keeper, waterTestId=add_water_test(keeper, ph=6.2).id)
    with app.extensions["engine"].begin() as connection:
        connection.execute(delete(WaterTest))

    question = keeper.client.get(f"/advisor/threads/{thread_id}").json["messages"][0]

    assert (question["waterTestId"], question["waterTest"]["values"]["pH"]) == (None, 6.2)


def test_deleted_thread_is_not_found(keeper):
    path = f"/advisor/threads/{start_thread(keeper)}"

    assert keeper.client.delete(path).status_code == 204
    assert keeper.client.get(path).status_code == 404


def test_deleting_thread_unlinks_test(keeper):
    test = add_water_test(keeper)

    keeper.client.delete(f"/advisor/threads/{start_thread(keeper, waterTestId=test.id)}")

    assert pull_record(keeper, test)["advisorReadId"] is None


def test_deleting_thread_deletes_photo_taken_for_it(keeper):
    photo = add_photo(keeper)

    keeper.client.delete(f"/advisor/threads/{start_thread(keeper, photoId=photo.id)}")

    assert pull_record(keeper, photo) is None
    assert keeper.client.get(f"/media/{photo.id}").status_code == 404


def test_deleting_thread_keeps_photo_of_koi(keeper):
    photo = add_photo(keeper, koi_id=add_koi(keeper).id)

    keeper.client.delete(f"/advisor/threads/{start_thread(keeper, photoId=photo.id)}")

    assert keeper.client.get(f"/media/{photo.id}").status_code == 200


def test_deleting_thread_keeps_photo_of_other_thread(keeper):
    photo = add_photo(keeper)
    start_thread(keeper, photoId=photo.id)

    keeper.client.delete(f"/advisor/threads/{start_thread(keeper, photoId=photo.id)}")

    assert keeper.client.get(f"/media/{photo.id}").status_code == 200


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/advisor/threads/{thread[id]}"),
        ("DELETE", "/advisor/threads/{thread[id]}"),
        ("GET", "/advisor/messages/{answer[id]}"),
    ],
)
def test_thread_of_other_keeper_is_not_found(keeper, other_keeper, method, path):
    exchange = ask_advisor(other_keeper).json

    assert keeper.client.open(path.format(**exchange), method=method).status_code == 404
