"""Every operation, called as a stranger, a removed member, a player and the organiser."""

import pytest

from stillin.web.blueprints import API_PREFIX
from test.support.operation_cases import (
    CASES,
    OK,
    STAGES,
    call_operation,
    create_parameters,
    play_to_stage,
)
from test.support.operations import OPERATIONS
from test.support.snapshot import DatabaseSnapshot


@pytest.fixture
def parameters(game, console, runtime):
    return create_parameters(game, console, runtime)


def test_table_lists_every_operation():
    assert set(CASES) == set(OPERATIONS)


@pytest.mark.parametrize("stage", STAGES)
def test_each_role_gets_its_result(stage, game, console, season, runtime, create_user, parameters):
    play_to_stage(stage, game, console, season)
    users = (create_user("Eve"), game.users["Dan"], game.users["Bob"], game.organiser)
    snapshot = DatabaseSnapshot(runtime)
    expected = {name: case.expected for name, case in CASES.items() if case.stage == stage}

    def get_result(user, operation_id):
        result = call_operation(user, operation_id, parameters)
        if result == OK and OPERATIONS[operation_id].method != "GET":
            snapshot.restore()
        return result

    assert {name: tuple(get_result(user, name) for user in users) for name in expected} == expected


def test_only_sign_in_works_without_a_session(app, parameters):
    open_operation_ids = {
        operation_id
        for operation_id, operation in OPERATIONS.items()
        if app.test_client()
        .open(API_PREFIX + operation.path.format(**parameters), method=operation.method)
        .status_code
        != 401
    }

    assert open_operation_ids == {"requestSignInCode", "createSession"}
