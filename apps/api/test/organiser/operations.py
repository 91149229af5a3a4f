"""The operations in the committed OpenAPI document."""

import json
from dataclasses import dataclass
from pathlib import Path

from stillin.web.blueprints import API_PREFIX

DOCUMENT_PATH = Path(__file__).parents[2] / "openapi.json"


@dataclass(frozen=True)
class Operation:
    method: str
    # Relative to the API prefix, with a `str.format` placeholder for each path parameter.
    path: str


OPERATIONS = {
    operation["operationId"]: Operation(method.upper(), path.removeprefix(API_PREFIX))
    for path, operations in json.loads(DOCUMENT_PATH.read_text(encoding="utf-8"))["paths"].items()
    for method, operation in operations.items()
}
