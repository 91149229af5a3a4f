from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

from stillin.auth.sessions import LAST_USED_RESOLUTION, create_session_token
from stillin.auth.sign_in import delete_codes
from stillin.users.deletion import delete_account
from test.support.operation_cases import call_operation
from test.support.race import hold_game_lock, wait_until_blocked
from test.support.season_driver import A
from test.support.sign_in import SignInClient
from test.support.snapshot import DatabaseSnapshot


def test_no_operation_fails_when_its_caller_is_deleted_meanwhile(
    stage_operation_ids, app, game, runtime, parameters, create_user
):
    users = (game.organiser, create_user("Eve"))
    snapshot = DatabaseSnapshot(runtime)

    def call_during_deletion(user, operation_id):
        def delete_caller():
            with runtime.begin() as context:
                delete_account(context, user.id, user.email)

        # The last hook runs between authentication and the view.
        hooks = [*app.before_request_funcs[None], delete_caller]
        with patch.dict(app.before_request_funcs, {None: hooks}):
            result = call_operation(user, operation_id, parameters)
        snapshot.restore()
        return result

    # A pick holds its game's lock from authentication on, so a deletion cannot overtake it.
    names = [name for name in stage_operation_ids if name != "putPick"]
    results = {name: [call_during_deletion(user, name) for user in users] for name in names}

    assert [name for name, each in results.items() if any(r.startswith("5") for r in each)] == []


def test_pick_with_an_idle_session_does_not_deadlock_with_its_deletion(game, runtime, clock):
    clock.advance(LAST_USED_RESOLUTION)

    with hold_game_lock(runtime, game.id) as enqueue:
        pick = enqueue(game.put_pick, "Ann", 1, A)
        deletion = enqueue(game.users["Ann"].request, "DELETE", "/me")

    assert (pick.result().status_code, deletion.result().status_code) == (200, 200)


def test_pick_behind_the_deletion_of_its_caller_is_refused(game, runtime):
    with hold_game_lock(runtime, game.id) as enqueue:
        enqueue(game.users["Ann"].request, "DELETE", "/me")
        pick = enqueue(game.put_pick, "Ann", 1, A)

    assert pick.result().status_code == 404


def test_deletion_waits_for_a_sign_in_and_ends_its_session(app, runtime, mailer, create_user):
    user = create_user("Ann")
    SignInClient(app, mailer).receive_code(user.email)

    with ThreadPoolExecutor() as executor, runtime.begin() as context:
        delete_codes(context, user.email)
        deletion = executor.submit(user.request, "DELETE", "/me")
        wait_until_blocked(runtime, 1)
        new_token = create_session_token(context, user.id)

    assert deletion.result().status_code == 200
    user.token = new_token
    assert user.request("GET", "/me").status_code == 401
