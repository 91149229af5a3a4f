"""Generated requests, valid and invalid, from the organiser of a real game."""

import os

import schemathesis
from hypothesis import HealthCheck, Phase, example, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from test.support.operation_cases import create_body
from test.support.operations import DOCUMENT_PATH
from test.support.snapshot import DatabaseSnapshot

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def test_no_request_fails_or_leaves_the_schema(stage_operation_ids, app, game, runtime, parameters):
    schema = schemathesis.openapi.from_path(DOCUMENT_PATH)
    schema.app = app
    snapshot = DatabaseSnapshot(runtime)
    headers = {"Authorization": f"Bearer {game.organiser.token}"}

    def fuzz_operation(operation_id):
        operation = schema.find_operation_by_id(operation_id)
        real_ids = {each.name: parameters[each.name] for each in operation.path_parameters}
        body = create_body(operation_id, parameters)
        valid_case = operation.Case(
            path_parameters=real_ids, **({} if body is None else {"body": body})
        )
        # Generated ids stop at a 404, so only real ones carry a body or a query to the rules.
        cases = st.one_of(
            operation.as_strategy(GenerationMode.POSITIVE, path_parameters=real_ids),
            operation.as_strategy(GenerationMode.NEGATIVE, path_parameters=real_ids)
            if body is not None or list(operation.query)
            else st.nothing(),
            operation.as_strategy(GenerationMode.POSITIVE),
        )

        @settings(
            max_examples=EXAMPLE_COUNT,
            derandomize=True,
            deadline=None,
            phases=[Phase.explicit, Phase.generate],
            suppress_health_check=list(HealthCheck),
        )
        @example(valid_case)
        @given(cases)
        def send_case(case):
            response = case.call_and_validate(headers=headers, checks=CHECKS)
            if response.status_code < 300 and case.method.upper() != "GET":
                snapshot.restore()

        send_case()

    for operation_id in stage_operation_ids:
        fuzz_operation(operation_id)
