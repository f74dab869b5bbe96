from dev.model.behavior import ModelBehavior, set_model_behavior
from ikemori.integrations.openai_compatible import ModelSettings, OpenAiCompatibleClient


def configure_fake_model(keeper, **behavior):
    """Set the `outcome`, `delaySeconds` or `reply` of the fake model for `keeper`."""
    with keeper.app.app_context():
        set_model_behavior(keeper.id, ModelBehavior(**behavior))


def create_http_model_client(httpserver, timeout_seconds=20, **setting_values):
    """Return the production adapter, pointed at the local mock `httpserver`."""
    url = httpserver.url_for("/v1")
    settings = ModelSettings(**{"chat_model_url": url, "image_model_url": url, **setting_values})
    return OpenAiCompatibleClient(settings, timeout_seconds)


def build_completion(content, finish_reason="stop"):
    message = {"role": "assistant", "content": content}
    return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}
