from functools import partial

import pytest

from stillin.rate_limits.join_codes import MISSES_PER_USER
from test.support.api_user import get_refusal
from test.support.threads import run_concurrently


@pytest.fixture
def invite_path(create_game):
    return f"/invites/{create_game('Priya').join_code}"


@pytest.fixture
def blocked_user(create_user):
    user = create_user("Maya")
    for _ in range(MISSES_PER_USER.max_hit_count):
        assert user.request("GET", "/invites/AAAAAA").status_code == 404
    return user


def test_too_many_misses_block_even_a_correct_code(invite_path, blocked_user):
    assert get_refusal(blocked_user.request("GET", invite_path)) == (429, "rate_limited")
    assert blocked_user.request("POST", f"{invite_path}/accept").status_code == 429


def test_block_ends_with_the_window(invite_path, blocked_user, clock):
    clock.advance(MISSES_PER_USER.window)

    assert blocked_user.request("GET", invite_path).status_code == 200


@pytest.mark.usefixtures("blocked_user")
def test_block_spares_another_user_on_the_same_network(invite_path, create_user):
    assert create_user("Dan").request("GET", invite_path).status_code == 200


def test_correct_codes_do_not_count(invite_path, create_user):
    user = create_user("Maya")

    for _ in range(MISSES_PER_USER.max_hit_count + 1):
        assert user.request("GET", invite_path).status_code == 200


def test_concurrent_misses_stop_at_the_limit(create_user):
    guess = partial(create_user("Maya").request, "GET", "/invites/AAAAAA")

    responses = run_concurrently([guess] * (MISSES_PER_USER.max_hit_count + 3))

    assert [response.status_code for response in responses].count(429) == 3
