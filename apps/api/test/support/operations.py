"""The operations in the committed OpenAPI document."""

import json
from dataclasses import dataclass
from pathlib import Path

from stillin.web.blueprints import API_PREFIX

DOCUMENT_PATH = Path(__file__).parents[2] / "openapi.json"
DOCUMENT = json.loads(DOCUMENT_PATH.read_text(encoding="utf-8"))


@dataclass(frozen=True)
class Operation:
    method: str
    # Relative to the API prefix, with a `str.format` placeholder for each path parameter.
    path: str
    query_names: list[str]
    body_names: list[str]


def _list_body_names(operation):
    if "requestBody" not in operation:
        return []
    reference = operation["requestBody"]["content"]["application/json"]["schema"]["$ref"]
    return list(DOCUMENT["components"]["schemas"][reference.rpartition("/")[2]]["properties"])


OPERATIONS = {
    operation["operationId"]: Operation(
        method.upper(),
        path.removeprefix(API_PREFIX),
        [each["name"] for each in operation["parameters"] if each["in"] == "query"],
        _list_body_names(operation),
    )
    for path, operations in DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
