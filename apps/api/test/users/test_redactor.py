import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stillin.users.redactor import Redactor, list_name_words


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("Sam", "SAM's pick, from sam.", "Former player's pick, from Former player."),
        ("Sam", "Same as Samuel", "Same as Samuel"),
        ("Sam", "Sam Jones paid for Sam", "Sam Jones paid for Former player"),
        ("Sam Jones", "Ask Sam\nJones", "Ask Former player"),
        ("J. (Jo)*", "J. (Jo)* and JX Jo", "Former player and JX Jo"),
        ("王伟", "王伟已付款", "Former player已付款"),
        ("Player", "Former player is out", "Former player is out"),
    ],
)
def test_name_is_replaced_where_it_stands_for_the_user(name, text, expected):
    assert Redactor([name], other_names=["Dan", "Sam Jones"]).redact(text) == expected


def test_short_words_of_a_name_are_not_terms():
    assert list_name_words("Ana de la Cruz") == ["Ana", "Cruz"]


@settings(derandomize=True, deadline=None)
@given(st.text(st.characters(categories=["L", "N", "P", "S"]), min_size=2, max_size=24))
def test_any_name_is_replaced(name):
    assert Redactor([name], other_names=[]).redact(f"\n{name}\n") == "\nFormer player\n"
