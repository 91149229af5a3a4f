"""Writes the OpenAPI document: `python -m stillin.openapi OUTPUT_PATH`."""

import json
import re
import sys
from pathlib import Path

from pydantic.alias_generators import to_camel

from stillin.app import create_routing_app
from stillin.auth.guard import public_views

ERROR_SCHEMA = {
    "type": "object",
    "required": ["error"],
    "properties": {
        "error": {
            "type": "object",
            "required": ["code", "message", "fields"],
            "properties": {
                "code": {"type": "string"},
                "message": {"type": "string"},
                "fields": {"type": "object", "additionalProperties": {"type": "string"}},
            },
        }
    },
}
ERROR_CONTENT = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
ERROR_RESPONSES = {
    "4XX": {"description": "The request was refused.", "content": ERROR_CONTENT},
    "5XX": {"description": "The server or a dependency failed.", "content": ERROR_CONTENT},
}


def generate_document() -> str:
    app = create_routing_app()
    app.config.update(
        AUTO_OPERATION_ID=True, AUTO_404_RESPONSE=False, AUTO_VALIDATION_ERROR_RESPONSE=False
    )
    app.security_schemes = {"session": {"type": "http", "scheme": "bearer"}}
    # APIFlask names a nested model `Parent.Child` once per parent. The app needs one `Child`.
    qualified_json = json.dumps(app.spec)
    document = json.loads(re.sub(r'(?<=["/])[A-Z]\w+\.(?=[A-Z]\w+")', "", qualified_json))
    document["components"]["schemas"]["ErrorBody"] = ERROR_SCHEMA

    # A generated operation id is `<method>_<endpoint>`, with underscores for the endpoint's dots.
    views = {name.replace(".", "_"): view for name, view in app.view_functions.items()}
    for operations in document["paths"].values():
        for method, operation in operations.items():
            view = views[operation["operationId"].removeprefix(f"{method}_")]
            operation["operationId"] = to_camel(view.__name__)
            operation["security"] = [] if view in public_views else [{"session": []}]
            operation["responses"].update(ERROR_RESPONSES)
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return json.dumps(document, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(generate_document(), encoding="utf-8")
