from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import delete

from ikemori.media.models import Photo
from ikemori.ponds.models import WaterTest
from tests.support.advisor import REPLY, ask_advisor
from tests.support.model import configure_fake_model
from tests.support.records import add_koi, add_photo, add_water_test


def run_during_model_call(services, monkeypatch, callback):
    complete_chat = services.model_client.complete_chat

    def complete_chat_after_callback(*arguments):
        callback()
        return complete_chat(*arguments)

    monkeypatch.setattr(services.model_client, "complete_chat", complete_chat_after_callback)


def list_threads(keeper):
    return keeper.client.get("/advisor/threads").json["threads"]


def test_guest_cannot_ask(client):
    assert client.post("/advisor/messages", json={}).status_code == 401


def test_answer_holds_reply_of_model(keeper):
    configure_fake_model(keeper, reply={**REPLY, "needsVet": True})

    answer = ask_advisor(keeper).json["answer"]

    assert (answer["headline"], answer["steps"]) == (REPLY["headline"], REPLY["steps"])
    assert answer["needsVet"] is True


@pytest.mark.parametrize("language", ["en", "no", "de", "nl", "ja"])
def test_fake_model_reads_test_in_each_language(keeper, language):
    test = add_water_test(keeper, nitrite_mg_l=2)

    answer = ask_advisor(keeper, waterTestId=test.id, language=language).json["answer"]

    assert "2 mg/L" in answer["text"]


@pytest.mark.parametrize("text", ["", " \n ", "a" * 4001, "a\x00b", None, 5])
def test_unusable_text_is_refused(keeper, text):
    response = ask_advisor(keeper, text=text)

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, ["text"])


@pytest.mark.parametrize(
    ("behavior", "status", "code"),
    [
        ({"outcome": "timeout"}, 504, "modelTimeout"),
        ({"outcome": "refusal"}, 502, "modelFailed"),
        ({"outcome": "nonsense"}, 502, "modelFailed"),
        ({"outcome": "unavailable"}, 503, "modelUnavailable"),
        ({"reply": {**REPLY, "text": " "}}, 502, "modelFailed"),
        ({"reply": {**REPLY, "steps": ["a\x00"]}}, 502, "modelFailed"),
    ],
)
def test_model_failure_is_reported_and_stores_nothing(keeper, behavior, status, code):
    configure_fake_model(keeper, **behavior)

    response = ask_advisor(keeper)

    assert (response.status_code, response.json["code"]) == (status, code)
    assert list_threads(keeper) == []


def test_repeated_question_returns_stored_answer_without_model_call(keeper, services):
    ids = {"id": uuid4(), "threadId": uuid4()}
    first_response = ask_advisor(keeper, **ids)

    assert ask_advisor(keeper, **ids).json == first_response.json
    assert len(services.model_client.chat_prompts) == 1


def test_concurrent_retries_store_one_answer(keeper):
    configure_fake_model(keeper, delaySeconds=0.3)
    ids = {"id": uuid4(), "threadId": uuid4()}

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: ask_advisor(keeper, **ids), range(3)))

    assert len({response.json["answer"]["id"] for response in responses}) == 1


def test_model_call_holds_no_database_connection(app, keeper, services, monkeypatch):
    pool, connection_counts = app.extensions["engine"].pool, []
    run_during_model_call(
        services, monkeypatch, lambda: connection_counts.append(pool.checkedout())
    )

    ask_advisor(keeper, waterTestId=add_water_test(keeper).id)

    assert connection_counts == [0]


def test_test_deleted_during_model_call_is_not_found(app, keeper, services, monkeypatch):
    def delete_tests():
        with app.extensions["engine"].begin() as connection:
            connection.execute(delete(WaterTest))

    run_during_model_call(services, monkeypatch, delete_tests)

    assert ask_advisor(keeper, waterTestId=add_water_test(keeper).id).status_code == 404


def test_model_calls_are_limited_to_60_an_hour(keeper):
    configure_fake_model(keeper, outcome="refusal")

    statuses = [ask_advisor(keeper).status_code for _ in range(61)]

    assert statuses == [502] * 60 + [429]


@pytest.mark.parametrize(
    ("field_name", "add_record"),
    [("photoId", add_photo), ("koiId", add_koi), ("waterTestId", add_water_test)],
)
def test_record_of_other_keeper_cannot_be_attached(
    keeper, other_keeper, services, field_name, add_record
):
    response = ask_advisor(keeper, **{field_name: add_record(other_keeper).id})

    assert response.status_code == 404
    assert not services.model_client.chat_prompts


def test_photo_without_uploaded_image_cannot_be_attached(keeper):
    photo = keeper.add_record(Photo(taken_at=datetime.now(UTC)))

    assert ask_advisor(keeper, photoId=photo.id).status_code == 404


@pytest.mark.parametrize(
    ("field_name", "part"), [("threadId", "thread"), ("id", "question"), ("id", "answer")]
)
def test_id_of_other_keeper_cannot_be_reused(keeper, other_keeper, field_name, part):
    foreign_id = ask_advisor(other_keeper).json[part]["id"]

    assert ask_advisor(keeper, **{field_name: foreign_id}).status_code == 404
