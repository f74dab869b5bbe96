"""Builds the OpenAPI document, including the payloads of socket events."""

from copy import deepcopy
from typing import Any

from ikemori.core.api import ApiApplication
from ikemori.core.realtime import SOCKET_EVENT_SCHEMAS

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document(app: ApiApplication) -> dict[str, Any]:
    document: dict[str, Any] = deepcopy(app.api_doc)
    components = document["components"]["schemas"]
    event_references = {}
    for event_name, event_class in sorted(SOCKET_EVENT_SCHEMAS.items()):
        schema = event_class.model_json_schema(
            mode="serialization", ref_template=REFERENCE_TEMPLATE
        )
        for name, definition in schema.pop("$defs", {}).items():
            components.setdefault(name, definition)
        components[event_class.__name__] = schema
        reference = REFERENCE_TEMPLATE.format(model=event_class.__name__)
        event_references[event_name] = {"$ref": reference}
    components["SocketEvents"] = {
        "description": "The payload of each Socket.IO event that the server sends.",
        "type": "object",
        "properties": event_references,
        "required": list(event_references),
    }
    return document
