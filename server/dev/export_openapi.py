"""Prints the OpenAPI document. Needs neither PostgreSQL nor Redis."""

import json

from dev.app import create_development_app
from ikemori.core.openapi_export import build_openapi_document

if __name__ == "__main__":
    document = build_openapi_document(create_development_app())
    print(json.dumps(document, indent=2, sort_keys=True))
