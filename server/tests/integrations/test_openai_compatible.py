"""The production model adapter, over HTTP against a local mock."""

from base64 import b64encode
from threading import Event

import pytest
from werkzeug import Response

from ikemori.integrations.model import ModelError, ModelReply, ReplyText
from ikemori.integrations.openai_compatible import ModelSettings, OpenAiCompatibleClient
from ikemori.integrations.prompts import ChatPrompt
from tests.support.model import build_completion, create_http_model_client
from tests.support.network import find_free_port

CHAT_PATH = "/v1/chat/completions"
PROMPT = ChatPrompt("greeting", "en", "Greet the koi.", {"name": "紅葉"})
IMAGE_LIST = {"data": [{"b64_json": b64encode(b"image bytes").decode()}]}


class GreetingReply(ModelReply):
    greeting_text: ReplyText


def send_chat(httpserver, prompt=PROMPT, **setting_values):
    """Return the request that the mock received."""
    httpserver.expect_request(CHAT_PATH, method="POST").respond_with_json(build_completion("{}"))
    create_http_model_client(httpserver, **setting_values).complete_chat(prompt, GreetingReply)
    return httpserver.log[0][0]


def get_chat_error_code(model_client):
    with pytest.raises(ModelError) as raised:
        model_client.complete_chat(PROMPT, GreetingReply)
    return raised.value.body.code


def test_chat_sends_instructions_and_data_as_separate_messages(httpserver):
    assert send_chat(httpserver).json["messages"] == [
        {"role": "system", "content": "Greet the koi."},
        {"role": "user", "content": '{"name":"紅葉"}'},
    ]


def test_chat_sends_photo_as_data_uri(httpserver):
    request = send_chat(httpserver, ChatPrompt("greeting", "en", "Look.", {}, (b"abc",)))

    assert request.json["messages"][1]["content"][1] == {
        "type": "image_url",
        "image_url": {"url": "data:image/jpeg;base64,YWJj"},
    }


def test_chat_sends_reply_schema_without_string_constraints(httpserver):
    schema = send_chat(httpserver).json["response_format"]["json_schema"]["schema"]

    assert schema["properties"] == {"greetingText": {"title": "Greetingtext", "type": "string"}}


def test_chat_sends_model_name_and_api_key(httpserver):
    request = send_chat(httpserver, chat_model_name="pond-7b", chat_model_api_key="secret")

    assert request.json["model"] == "pond-7b"
    assert request.headers["Authorization"] == "Bearer secret"


def test_chat_does_not_send_api_key_of_image_server(httpserver):
    assert "Authorization" not in send_chat(httpserver, image_model_api_key="secret").headers


@pytest.mark.parametrize("content", ["{}", "<think>a {b}\nc</think>{}", "no opening tag</think>{}"])
def test_chat_returns_content_without_reasoning(httpserver, content):
    httpserver.expect_request(CHAT_PATH).respond_with_json(build_completion(content))

    assert create_http_model_client(httpserver).complete_chat(PROMPT, GreetingReply) == "{}"


@pytest.mark.parametrize(
    "body",
    [
        build_completion("{}", finish_reason="length"),
        build_completion("{}", finish_reason="content_filter"),
        build_completion(None),
        {"choices": []},
        {"error": {"code": "overloaded"}},
        [],
    ],
)
def test_chat_fails_on_incomplete_completion(httpserver, body):
    httpserver.expect_request(CHAT_PATH).respond_with_json(body)

    assert get_chat_error_code(create_http_model_client(httpserver)) == "modelFailed"


@pytest.mark.parametrize(
    ("status", "body"),
    [
        (401, '{"error": {"code": "invalid_api_key"}}'),
        (503, '{"error": {"code": 503, "message": "Loading model"}}'),
        (502, "<html>Bad Gateway</html>"),
        (200, "<html>Welcome</html>"),
    ],
)
def test_chat_fails_on_error_response(httpserver, status, body):
    httpserver.expect_request(CHAT_PATH).respond_with_data(body, status)

    assert get_chat_error_code(create_http_model_client(httpserver)) == "modelFailed"


def test_chat_fails_when_server_is_down():
    settings = ModelSettings(chat_model_url=f"http://127.0.0.1:{find_free_port()}/v1")

    assert get_chat_error_code(OpenAiCompatibleClient(settings)) == "modelFailed"


def test_chat_is_unavailable_without_url(httpserver):
    model_client = create_http_model_client(httpserver, chat_model_url=None)

    assert get_chat_error_code(model_client) == "modelUnavailable"


@pytest.mark.parametrize("chunk", [b"", b" "], ids=["silent", "trickling"])
def test_timeout_applies_to_whole_call(httpserver, chunk):
    call_finished = Event()

    def stream_chunks():
        while not call_finished.wait(0.05):
            yield chunk

    httpserver.expect_request(CHAT_PATH).respond_with_handler(lambda _: Response(stream_chunks()))

    try:
        error_code = get_chat_error_code(create_http_model_client(httpserver, timeout_seconds=0.5))
    finally:
        call_finished.set()

    assert error_code == "modelTimeout"


def test_generate_image_returns_decoded_bytes(httpserver):
    body = {"prompt": "Koi fry", "size": "1024x1024", "response_format": "b64_json"}
    httpserver.expect_request("/v1/images/generations", json=body).respond_with_json(IMAGE_LIST)

    assert create_http_model_client(httpserver).generate_image("Koi fry") == b"image bytes"


def test_edit_image_sends_multipart_form(httpserver):
    received = {}

    def record_form(request):
        received.update(prompt=request.form["prompt"], image=request.files["image"].read())
        return Response('{"data": [{"b64_json": "YWJj"}]}')

    httpserver.expect_request("/v1/images/edits").respond_with_handler(record_form)

    create_http_model_client(httpserver).edit_image("Blue backdrop", b"photo")

    assert received == {"prompt": "Blue backdrop", "image": b"photo"}


def test_generate_image_fails_on_url_in_place_of_data(httpserver):
    body = {"data": [{"url": httpserver.url_for("/image.png")}]}
    httpserver.expect_request("/v1/images/generations").respond_with_json(body)

    with pytest.raises(ModelError, match="answered no ImageList"):
        create_http_model_client(httpserver).generate_image("Koi fry")
