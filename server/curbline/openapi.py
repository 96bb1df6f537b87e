"""`python -m curbline.openapi` prints the OpenAPI document. It needs no settings or database."""

import json
from typing import Any

from curbline.app import create_unconfigured_app
from curbline.orders.schemas import PushMessage


def build_openapi_document() -> dict[str, Any]:
    document = create_unconfigured_app().openapi()
    # OpenAPI cannot describe a WebSocket route, but the app generates this message's type too.
    document["components"]["schemas"]["PushMessage"] = PushMessage.model_json_schema()
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
