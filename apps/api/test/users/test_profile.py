import pytest

from test.support.api_user import get_refusal


@pytest.fixture
def user(create_user):
    return create_user("Maya")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "Zoë ⚽"),
        ("displayName", "مريم"),
        ("shareUsage", True),
        ("pushToken", "installation-1"),
        ("notifyLockReminder", False),
        ("notifyResults", False),
        ("notifyGameStart", False),
        ("notifyByEmail", False),
        ("timeZone", "America/New_York"),
    ],
)
def test_update_changes_only_the_given_field(user, field, value):
    expected = {**user.get_json("/me"), field: value}

    assert user.request_json("PATCH", "/me", {field: value}) == expected
    assert user.get_json("/me") == expected


def test_display_name_is_normalised(user):
    updated = user.request_json("PATCH", "/me", {"displayName": "  Zoe\u0308   Ball\n"})

    assert updated["displayName"] == "Zoë Ball"


def test_null_clears_the_push_token(user):
    user.request_json("PATCH", "/me", {"pushToken": "installation-1"})

    assert user.request_json("PATCH", "/me", {"pushToken": None})["pushToken"] is None


def test_address_and_id_are_read_only(user):
    before = user.get_json("/me")

    assert user.request_json("PATCH", "/me", {"email": "dan@example.com", "id": "1"}) == before


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " M "),
        ("displayName", "M" * 25),
        ("displayName", "Ma\0ya"),
        ("displayName", None),
        ("shareUsage", "yes"),
        ("shareUsage", None),
        ("pushToken", "a\0b"),
        ("pushToken", "\ud800"),
        ("pushToken", "a" * 257),
        ("timeZone", "Mars/Olympus"),
        ("timeZone", "\ud800"),
    ],
    ids=ascii,
)
def test_invalid_value_is_refused_and_nothing_changes(user, field, value):
    before = user.get_json("/me")

    response = user.request("PATCH", "/me", {"notifyResults": False, field: value})

    assert get_refusal(response) == (422, "invalid_input")
    assert list(response.json["error"]["fields"]) == [field]
    assert user.get_json("/me") == before
