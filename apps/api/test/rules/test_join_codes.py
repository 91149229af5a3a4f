"""docs/rules.md, rule 1.4."""

import pytest

from stillin.rules.join_codes import JOIN_CODE_ALPHABET, parse_join_code


@pytest.mark.parametrize("lookalikes", ["0O", "1IL", "2Z", "5S", "8B", "UV"])
def test_1_4_alphabet_has_no_lookalike_characters(lookalikes):
    assert len(set(lookalikes) & set(JOIN_CODE_ALPHABET)) <= 1


@pytest.mark.parametrize(
    "text",
    [
        "k7m4qx",
        " K7M-4QX\r\n",
        "k7m 4qx",
        "app://join/K7M4QX",
        "https://stillin.example/join/k7m4qx?from=chat",
        "Join CHEERY on Still In with code K7M4QX.",
        "Join CARPET: https://stillin.example/join/K7M4QX",
    ],
)
def test_1_4_code_is_found_in_typed_and_pasted_input(text):
    assert parse_join_code(text) == "K7M4QX"


@pytest.mark.parametrize("text", ["", "K7M4Q", "K7M4QXA", "https://stillin.example/join/"])
def test_1_4_input_without_a_code_gives_none(text):
    assert parse_join_code(text) is None
